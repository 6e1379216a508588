import { useQueryClient } from '@tanstack/react-query';
import { unlistActivity } from '../../services/activityCache';
import { hideTarget } from '../../services/hides';
import { useToast } from '../useToast';
import { useWrite } from '../useWrite';
import { KEYS_OF_SIGHT } from './peopleKeys';
import { useUnhide } from './useUnhide';

const MESSAGES = {
    activity: 'Activity hidden',
    user: 'Their activities and comments are hidden',
    comment: 'Comment hidden',
};

/** Gives `hide(targetType, targetId)`, which offers Undo and resolves to whether it worked. */
export function useHide() {
    const queryClient = useQueryClient();
    const toast = useToast();
    const unhide = useUnhide();
    const { mutateAsync } = useWrite({
        mutationFn: hideTarget,
        invalidates: KEYS_OF_SIGHT,
        onSuccess(_, target) {
            if (target.targetType === 'activity') unlistActivity(queryClient, target.targetId);
            toast(MESSAGES[target.targetType], {
                action: { label: 'Undo', onPress: () => unhide.mutate(target) },
            });
        },
    });

    return (targetType, targetId) =>
        mutateAsync({ targetType, targetId }).then(
            () => true,
            () => false,
        );
}
