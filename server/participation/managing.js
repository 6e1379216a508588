import { managesCohosts } from '@turnout/rules/seats.js';
import { lockActivity, requireManager } from '../activities/access.js';
import { requireUpcoming } from '../activities/phase.js';
import { sql } from '../database/sql.js';
import { moderates } from '../groups/roles.js';
import { conflict, forbidden, found } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { seesPerson } from '../people/relations.js';
import { releasePlaces } from './release.js';

/** Whether a manager can act on the person `u`. A block shields nobody from a group's moderators. */
export function isWithinReach(viewer, activity) {
    return sql`(
        ${seesPerson(viewer.id, 'u')} or (u.listed and ${moderates(viewer.id, activity.groupId)}))`;
}

/** The locked activity, for a manager's change to who is in it. */
export async function lockToManage(tx, viewer, activityId) {
    const activity = await lockActivity(tx, viewer, activityId);
    requireManager(activity);
    requireUpcoming(activity, tx.now());
    return activity;
}

/** A person's `status` and `isCohost`, null if they never took part; a 404 if out of reach. */
export async function placeOf(tx, viewer, activity, userId) {
    return found(
        await tx.one(sql`
            select p.status, p.is_cohost
            from users u
            left join participations p on p.activity_id = ${activity.id} and p.user_id = u.id
            where u.id = ${userId} and ${isWithinReach(viewer, activity)}`),
    );
}

export async function dropParticipant(tx, viewer, activityId, { userId }) {
    const activity = await lockToManage(tx, viewer, activityId);
    if (userId === activity.hostId) throw conflict('host', 'The host cannot be removed');
    if (userId === viewer.id) throw forbidden('Leave the activity instead');
    const { isCohost } = await placeOf(tx, viewer, activity, userId);
    if (isCohost && !managesCohosts(activity)) throw forbidden('A co-host cannot remove another');

    const released = await releasePlaces(tx, sql`a.id = ${activityId} and p.user_id = ${userId}`, {
        status: 'removed',
        actorId: viewer.id,
    });
    // Leaving a moment before being removed must not keep the door open.
    await tx.run(sql`
        update participations set status = 'removed'
        where activity_id = ${activityId} and user_id = ${userId} and status = 'left'`);
    if (released.length === 0) return;
    await notify(tx, { type: 'participant_removed', to: [userId], actorId: viewer.id, activityId });
}

function setCohost(tx, activityId, userId, isCohost) {
    return tx.run(sql`
        update participations set is_cohost = ${isCohost}
        where activity_id = ${activityId} and user_id = ${userId}`);
}

export async function appointCohost(tx, viewer, activityId, { userId }) {
    const activity = await lockToManage(tx, viewer, activityId);
    if (!managesCohosts(activity)) throw forbidden('A co-host cannot appoint another');
    if (userId === activity.hostId) throw conflict('host', 'This person is the host already');
    const { status, isCohost } = await placeOf(tx, viewer, activity, userId);
    if (status !== 'going') throw conflict('not_going', 'Only someone who is going can co-host');
    if (isCohost) return;

    await setCohost(tx, activityId, userId, true);
    await notify(tx, { type: 'cohost_added', to: [userId], actorId: viewer.id, activityId });
}

/** A co-host may also step down. */
export async function dismissCohost(tx, viewer, activityId, { userId }) {
    const activity = await lockToManage(tx, viewer, activityId);
    if (userId !== viewer.id && !managesCohosts(activity)) {
        throw forbidden('A co-host cannot dismiss another');
    }
    await placeOf(tx, viewer, activity, userId);
    await setCohost(tx, activityId, userId, false);
}
