// What a viewer may do about who is in an activity, judged from the activity as they see it.
import { phaseOf } from './activities.js';

export const ROLL_CALL_LEAD_MIN = 30;

export function isRollCallOpen({ status, startAt }, now) {
    return status !== 'cancelled' && new Date(startAt) - now <= ROLL_CALL_LEAD_MIN * 60_000;
}

/** Whether people can still join, leave and be managed. */
export function isOpen(activity, now) {
    return phaseOf(activity, now) === 'upcoming';
}

/** Whether the viewer has a seat, or has asked for one. */
export function hasSignedUp({ myStatus }) {
    return ['going', 'waiting', 'requested'].includes(myStatus);
}

/** A decline stands only while joining needs approval. */
export function mayJoin({ myStatus, approximate }) {
    const refused = myStatus === 'removed' || (myStatus === 'declined' && approximate);
    return !refused && !hasSignedUp({ myStatus });
}

export function mayInvite({ myStatus, myRole }) {
    return myStatus === 'going' || myRole !== null;
}

/** Co-hosts manage everyone else, but not each other. */
export function managesCohosts({ myRole }) {
    return myRole === 'host' || myRole === 'moderator';
}
