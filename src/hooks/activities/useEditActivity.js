import { noop } from '@tanstack/react-query';
import { editActivity } from '../../services/activities';
import { withUploadedPhotos } from '../../services/pickedPhotos';
import { changedFields } from '../../utils/activityForm';
import { useLeaveForm } from '../useLeaveForm';
import { useToast } from '../useToast';
import { useActivityWrite } from './useActivityWrite';
import { useConfirmEdit } from './useConfirmEdit';

/** Sends what the form changed and goes back. Leaving with changes unsent asks first. */
export function useEditActivity(form, activity) {
    const toast = useToast();
    const confirmEdit = useConfirmEdit(activity);
    const leave = useLeaveForm(form);
    const write = useActivityWrite({
        form,
        silent: true,
        mutationFn: withUploadedPhotos((changes) => editActivity(activity.id, changes)),
        onSuccess() {
            toast('Changes saved');
            leave();
        },
    });

    async function send(changes) {
        if (Object.keys(changes).length === 0) return leave();
        const scope = await confirmEdit(changes);
        if (scope) await write.mutateAsync({ ...changes, scope });
    }

    return {
        save: (fields) => send(changedFields(activity, fields)).catch(noop),
        isPending: write.isPending,
        error: write.error,
    };
}
