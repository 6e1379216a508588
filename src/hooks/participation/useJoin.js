import { hasSignedUp } from '@turnout/rules/seats.js';
import { getActivity } from '../../services/activities';
import { joinActivity, joinWaitlist } from '../../services/participation';
import { describeMyPlace } from '../../utils/participation';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';
import { ownPlaceScope, useSeatWrite } from './useSeatWrite';

/** Where the activity is full, resolves to it as it now is, with the length of its line. */
async function joinUnlessFull(activityId, body) {
    try {
        return await joinActivity(activityId, body);
    } catch (error) {
        if (error.code !== 'full') throw error;
        return getActivity(activityId, {});
    }
}

/** Joins or asks to, and offers the waitlist of a full activity. `onSignedUp` gets the activity. */
export function useJoin(activityId, { onSignedUp }) {
    const confirm = useConfirm();
    const toast = useToast();

    function announce(activity) {
        const { message } = describeMyPlace(activity);
        const { overlappingPlan, myStatus } = activity;
        if (overlappingPlan) toast(`${message} It overlaps “${overlappingPlan.title}”.`);
        else if (myStatus !== 'going') toast(message);
        onSignedUp(activity);
    }

    const wait = useSeatWrite({ mutationFn: () => joinWaitlist(activityId), onSuccess: announce });

    async function offerWaitlist({ waitingCount }) {
        const accepted = await confirm({
            title: 'Activity is full',
            message: `You'd be number ${waitingCount + 1} on the waitlist. A free seat goes to the first in line.`,
            confirmLabel: 'Join waitlist',
            cancelLabel: 'Not now',
        });
        if (accepted) wait.mutate();
    }

    const join = useSeatWrite({
        mutationFn: (body) => joinUnlessFull(activityId, body),
        scope: ownPlaceScope(activityId),
        onSuccess: (activity) => (hasSignedUp(activity) ? announce : offerWaitlist)(activity),
    });

    return { join: join.mutate, isJoining: join.isPending || wait.isPending };
}
