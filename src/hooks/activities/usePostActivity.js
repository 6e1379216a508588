import { useNavigation } from '@react-navigation/native';
import { noop } from '@tanstack/react-query';
import { postActivity } from '../../services/activities';
import { withUploadedPhotos } from '../../services/pickedPhotos';
import { useConfirm } from '../useConfirm';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { useActivityWrite } from './useActivityWrite';

// A pin that nobody moved may well be the host's front door.
const UNMOVED_PIN = {
    device: {
        title: 'Meet where you are now?',
        message: 'The pin is still at your location, so that is where people will be sent.',
    },
    home: {
        title: 'Meet in your home area?',
        message:
            'The pin is still in the middle of your home area, so that is where people will be sent.',
    },
};

/** Posts the form, then opens the new activity. */
export function usePostActivity(form, draft) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const postOnce = useIdempotencyKey(postActivity);
    const write = useActivityWrite({
        form,
        silent: true,
        mutationFn: withUploadedPhotos(postOnce),
        onSuccess({ id }) {
            draft.remove();
            if (navigation.isFocused()) navigation.replace('Activity', { activityId: id });
        },
    });

    async function save(fields) {
        const { source, ...pin } = form.getValues('pin');
        const question = UNMOVED_PIN[source];
        if (
            question &&
            !(await confirm({
                ...question,
                confirmLabel: 'Meet here',
                cancelLabel: 'Move the pin',
            }))
        ) {
            form.setError('pin', { message: 'Tap the map where you will meet' });
            return;
        }
        // It now counts as placed, so a retry does not ask again.
        form.setValue('pin', pin);
        await write.mutateAsync(fields).catch(noop);
    }

    return { save, isPending: write.isPending, error: write.error };
}
