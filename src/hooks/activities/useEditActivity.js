import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { noop } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { editActivity } from '../../services/activities';
import { changedFields } from '../../utils/activityForm';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import { useActivityWrite } from './useActivityWrite';
import { useConfirmEdit } from './useConfirmEdit';

const DISCARD = {
    title: 'Discard your changes?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
};

/** Sends what the form changed and goes back. Leaving with changes unsent asks first. */
export function useEditActivity(form, activity) {
    const navigation = useNavigation();
    const toast = useToast();
    const confirm = useConfirm();
    const confirmEdit = useConfirmEdit(activity);
    const [done, setDone] = useState(false);
    const write = useActivityWrite({
        form,
        silent: true,
        mutationFn: (changes) => editActivity(activity.id, changes),
        onSuccess() {
            toast('Changes saved');
            setDone(true);
        },
    });

    usePreventRemove(form.formState.isDirty && !done, async ({ data }) => {
        if (await confirm(DISCARD)) navigation.dispatch(data.action);
    });
    useEffect(() => {
        if (done) navigation.goBack();
    }, [done, navigation]);

    async function send(changes) {
        if (Object.keys(changes).length === 0) return setDone(true);
        const scope = await confirmEdit(changes);
        if (scope) await write.mutateAsync({ ...changes, scope });
    }

    return {
        save: (fields) => send(changedFields(activity, fields)).catch(noop),
        isPending: write.isPending,
        error: write.error,
    };
}
