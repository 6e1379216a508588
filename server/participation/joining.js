import { isFull } from '@turnout/rules/activities.js';
import { hasSignedUp } from '@turnout/rules/seats.js';
import { lockActivity } from '../activities/access.js';
import { requireUpcoming } from '../activities/phase.js';
import { newRow, sql } from '../database/sql.js';
import { conflict } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { dropAbsentLeaders, requirePaceGroup } from './paceGroups.js';
import { releasePlaces } from './release.js';
import { hostsOf } from './seats.js';

const HOSTS_HEAR_OF = { going: 'join', requested: 'join_request' };

export const activityIsFull = () => conflict('full', 'Activity is full');

async function mustAsk(tx, viewer, activity) {
    if (activity.insider) return false;
    const preApproved = await tx.run(sql`
        select from participations
        where activity_id = ${activity.id} and user_id = ${viewer.id} and pre_approved`);
    return !preApproved;
}

async function statusOnJoining(tx, viewer, activity, mayWait) {
    if (activity.myStatus === 'going') return 'going';
    if (activity.myStatus === 'removed') {
        throw conflict('removed', 'A host removed you from this activity');
    }
    if (await mustAsk(tx, viewer, activity)) {
        if (activity.myStatus === 'declined') {
            throw conflict('declined', 'A host declined your request');
        }
        return 'requested';
    }
    if (!isFull(activity)) return 'going';
    if (!mayWait) throw activityIsFull();
    return 'waiting';
}

/** Takes a seat, asks for one where that needs approval, or with `mayWait` gets in line for one. */
export async function joinActivity(tx, viewer, activityId, { paceGroupId, message, mayWait } = {}) {
    const activity = await lockActivity(tx, viewer, activityId);
    requireUpcoming(activity, tx.now());
    const status = await statusOnJoining(tx, viewer, activity, mayWait);
    if (status === activity.myStatus) return;
    await requirePaceGroup(tx, activityId, paceGroupId);

    const place = {
        activityId,
        userId: viewer.id,
        status,
        joinedAt: tx.now(),
        paceGroupId,
        message: status === 'requested' ? message : null,
    };
    await tx.run(sql`
        insert into participations ${newRow(place)}
        on conflict (activity_id, user_id) do update
        set status = excluded.status, joined_at = excluded.joined_at, turn = excluded.turn,
            pace_group_id = excluded.pace_group_id, message = excluded.message`);

    const type = HOSTS_HEAR_OF[status];
    if (type) await notify(tx, { type, to: hostsOf(activity), actorId: viewer.id, activityId });
}

export function joinWaitlist(tx, viewer, activityId, choices) {
    return joinActivity(tx, viewer, activityId, { ...choices, mayWait: true });
}

/** Gives up a seat, a place in line, a request or an invitation. */
export async function leaveActivity(tx, viewer, activityId) {
    const activity = await lockActivity(tx, viewer, activityId);
    if (activity.myRole === 'host') {
        throw conflict('host', 'The host cannot leave. Cancel the activity instead.');
    }
    requireUpcoming(activity, tx.now());
    await releasePlaces(tx, sql`a.id = ${activityId} and p.user_id = ${viewer.id}`);
}

export async function switchPaceGroup(tx, viewer, activityId, { paceGroupId }) {
    const activity = await lockActivity(tx, viewer, activityId);
    requireUpcoming(activity, tx.now());
    if (!hasSignedUp(activity)) throw conflict('not_going', 'Join before you pick a pace group');
    await requirePaceGroup(tx, activityId, paceGroupId);
    await tx.run(sql`
        update participations set pace_group_id = ${paceGroupId}
        where activity_id = ${activityId} and user_id = ${viewer.id}`);
    await dropAbsentLeaders(tx, [activityId]);
}
