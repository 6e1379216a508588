import { isFull } from '@turnout/rules/activities.js';
import { lockActivity } from '../activities/access.js';
import { newRow, sql } from '../database/sql.js';
import { conflict } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { releasePlaces } from './release.js';

export function requireUpcoming(activity, now) {
    if (activity.status === 'cancelled') throw conflict('cancelled', 'This activity was cancelled');
    if (activity.status === 'completed' || activity.startAt <= now) {
        throw conflict('started', 'This activity has already started');
    }
}

export async function joinActivity(tx, viewer, activityId) {
    const activity = await lockActivity(tx, viewer, activityId);
    requireUpcoming(activity, tx.now());
    if (activity.myStatus === 'going') return;
    if (activity.myStatus === 'removed')
        throw conflict('removed', 'A host removed you from this activity');
    if (isFull(activity)) throw conflict('full', 'Activity is full');

    await tx.run(sql`
        insert into participations
        ${newRow({ activityId, userId: viewer.id, status: 'going', joinedAt: tx.now() })}
        on conflict (activity_id, user_id) do update
        set status = excluded.status, joined_at = excluded.joined_at, turn = excluded.turn`);
    await notify(tx, { type: 'join', to: [activity.hostId], actorId: viewer.id, activityId });
}

export async function leaveActivity(tx, viewer, activityId) {
    const activity = await lockActivity(tx, viewer, activityId);
    if (activity.myRole === 'host')
        throw conflict('host', 'The host cannot leave. Cancel the activity instead.');
    requireUpcoming(activity, tx.now());
    await releasePlaces(tx, sql`a.id = ${activityId} and p.user_id = ${viewer.id}`);
}
