import { isFull } from '@turnout/rules/activities.js';
import { oncePerSeries, tellEach } from '../activities/notices.js';
import { isUpcoming } from '../activities/phase.js';
import { sql } from '../database/sql.js';
import { conflict } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { lockToManage, placeOf } from './managing.js';
import { releasePlaces } from './release.js';
import { fillSeats } from './seats.js';

function requireRequest(status) {
    if (status !== 'requested') throw conflict('no_request', 'This request is no longer open');
}

/** Seats the person, or puts them at the end of the line where no seat is free. */
export async function approveRequest(tx, viewer, activityId, { userId }) {
    const activity = await lockToManage(tx, viewer, activityId);
    const { status } = await placeOf(tx, viewer, activity, userId);
    if (status === 'going' || status === 'waiting') return;
    requireRequest(status);

    await tx.run(sql`
        update participations
        set status = ${isFull(activity) ? 'waiting' : 'going'}, joined_at = ${tx.now()},
            turn = default, message = null
        where activity_id = ${activityId} and user_id = ${userId}`);
    await notify(tx, { type: 'join_approved', to: [userId], actorId: viewer.id, activityId });
}

export async function declineRequest(tx, viewer, activityId, { userId }) {
    const activity = await lockToManage(tx, viewer, activityId);
    const { status } = await placeOf(tx, viewer, activity, userId);
    if (status === 'declined') return;
    requireRequest(status);

    await releasePlaces(tx, sql`a.id = ${activityId} and p.user_id = ${userId}`, {
        status: 'declined',
    });
    // No actor: someone who was turned away does not get to see who is inside.
    await notify(tx, { type: 'join_declined', to: [userId], activityId });
}

/** Lets in, in the order they asked, everyone asking to join where that no longer needs approval. */
export async function admitRequests(tx, activityIds) {
    const admissions = await oncePerSeries(
        tx,
        // New turns, so that they queue behind the people who were approved before them.
        sql`
            update participations p set status = 'waiting', turn = asker.new_turn, message = null
            from (
                select activity_id, user_id, nextval('participation_turns') as new_turn
                from activities a join participations on activity_id = a.id
                where a.id = any(${activityIds}) and not a.needs_approval and ${isUpcoming(tx.now())}
                    and participations.status = 'requested'
                order by turn
            ) asker
            where p.activity_id = asker.activity_id and p.user_id = asker.user_id
            returning p.activity_id, p.user_id`,
    );
    await fillSeats(tx, activityIds, { silentFor: admissions.flatMap(({ userIds }) => userIds) });
    await tellEach(tx, admissions, { type: 'join_approved' });
}
