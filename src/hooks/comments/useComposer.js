import { zodResolver } from '@hookform/resolvers/zod';
import { newComment } from '@turnout/rules/comments.js';
import { useForm, useWatch } from 'react-hook-form';
import { postComment } from '../../services/comments';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { useLeaveForm } from '../useLeaveForm';
import { useWrite } from '../useWrite';
import { threadKey } from './useThread';

/** The comment being written. Its text stays until the server has it, and leaving asks first. */
export function useComposer(activityId, { startWith, onSent }) {
    const form = useForm({ resolver: zodResolver(newComment), defaultValues: { body: startWith } });
    const body = useWatch({ control: form.control, name: 'body' });
    const write = useWrite({
        silent: true,
        mutationFn: useIdempotencyKey((comment, key) => postComment(activityId, comment, key)),
        invalidates: [threadKey(activityId)],
        onSuccess(sent) {
            // Keeps whatever was typed while it was on its way.
            const unsent = form.getValues('body').replace(sent.body, '').trimStart();
            form.reset({ body: '' });
            setBody(unsent);
            onSent();
        },
    });
    useLeaveForm(form);

    function setBody(next) {
        form.setValue('body', next, { shouldDirty: true });
        form.clearErrors();
        if (write.isError) write.reset();
    }

    return {
        body,
        setBody,
        send: (options) =>
            form.handleSubmit((comment) => write.mutate({ ...comment, ...options }))(),
        isSending: write.isPending,
        problem: (form.formState.errors.body ?? write.error)?.message,
    };
}
