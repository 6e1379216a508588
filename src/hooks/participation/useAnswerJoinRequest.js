import { isFull } from '@turnout/rules/activities.js';
import { answerJoinRequest } from '../../services/participation';
import { useToast } from '../useToast';
import { useSeatWrite } from './useSeatWrite';

/** A mutation that takes 'approve' or 'decline'. */
export function useAnswerJoinRequest(activity, { id, displayName }) {
    const toast = useToast();
    const outcomes = {
        approve: `${displayName} is ${isFull(activity) ? 'on the waitlist' : 'going'}.`,
        decline: `You declined ${displayName}.`,
    };
    return useSeatWrite({
        mutationFn: (verdict) => answerJoinRequest(activity.id, id, verdict),
        onSuccess: (_nothing, verdict) => toast(outcomes[verdict]),
    });
}
