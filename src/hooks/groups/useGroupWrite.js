import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../services/queryKeys';
import { SHOWING_ACTIVITIES } from '../activities/useActivityWrite';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import { useWrite } from '../useWrite';

// These refusals mean that someone else changed the group first.
const OUT_OF_DATE = [403, 404, 409];

/**
 * `useWrite` for a change to a group, which may also change which activities a person sees. `run`
 * starts it, once they agree to `question` if there is one.
 * @param {object} options
 * @param {object} [options.question] As `useConfirm` takes it.
 * @param {(result, variables) => string} [options.done] What a toast says afterwards.
 */
export function useGroupWrite({ question, done, onSuccess, ...options }) {
    const queryClient = useQueryClient();
    const confirm = useConfirm();
    const toast = useToast();
    const write = useWrite({
        ...options,
        invalidates: SHOWING_ACTIVITIES,
        onSuccess(group, variables) {
            if (group) queryClient.setQueryData(queryKeys.group(group.id), group);
            if (done) toast(done(group, variables));
            onSuccess?.(group);
        },
        onError({ status }) {
            if (OUT_OF_DATE.includes(status)) {
                queryClient.invalidateQueries({ queryKey: queryKeys.groups });
            }
        },
    });

    async function run(variables) {
        if (!question || (await confirm(question))) write.mutate(variables);
    }

    return { ...write, run };
}
