import { isFull } from '@turnout/rules/activities.js';
import { leaveActivity } from '../../services/participation';
import { useConfirm } from '../useConfirm';
import { ownPlaceScope, useSeatWrite } from './useSeatWrite';

/** What joining again would not bring back, if anything. */
function costOfLeaving(activity) {
    if (activity.myStatus === 'waiting') return "You'll lose your place in line.";
    if (activity.myStatus !== 'going') return null;
    if (activity.myRole === 'cohost') return "You'll stop being a co-host.";
    if (activity.needsApproval) return "You'd have to ask again to come back.";
    return isFull(activity) ? "It's full, so your seat may go to someone else." : null;
}

/** Leaves at once where that is easy to undo, and otherwise asks first. */
export function useLeave(activity) {
    const confirm = useConfirm();
    const write = useSeatWrite({
        mutationFn: () => leaveActivity(activity.id),
        scope: ownPlaceScope(activity.id),
    });

    async function leave() {
        const message = costOfLeaving(activity);
        const question = {
            title: 'Leave this activity?',
            confirmLabel: 'Leave',
            cancelLabel: 'Stay',
        };
        if (!message || (await confirm({ ...question, message, danger: true }))) write.mutate();
    }

    return { leave, isLeaving: write.isPending };
}
