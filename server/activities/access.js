import { sql } from '../database/sql.js';
import { forbidden, found } from '../http/errors.js';
import { SEATS_TAKEN } from '../participation/seats.js';
import { canSee, isInsider, managingRole } from './visibility.js';

/**
 * The stored activity, with `myStatus`, `myRole`, `insider` and `goingCount`; a 404 where the
 * viewer cannot see it. For decisions only: it holds the exact pin, so never send it.
 */
export async function accessActivity(db, viewer, activityId) {
    return found(
        await db.one(sql`
            select a.*, mine.status as my_status, ${managingRole(viewer.id)} as my_role,
                ${isInsider(viewer.id)} as insider, ${SEATS_TAKEN} as going_count
            from activities a
            left join participations mine on mine.activity_id = a.id and mine.user_id = ${viewer.id}
            where a.id = ${activityId} and ${canSee(viewer.id)}`),
    );
}

/** Locks the activities that meet `where`, a condition on `a`, and returns their ids. */
export async function lockActivities(tx, where) {
    const locked = await tx.many(sql`
        select a.id from activities a where ${where} order by a.id for no key update`);
    return locked.map(({ id }) => id);
}

/** `accessActivity`, holding the lock that every change to an activity or its seats needs. */
export async function lockActivity(tx, viewer, activityId) {
    // Two statements: one that waited for the lock would still count seats as they were before.
    await lockActivities(tx, sql`a.id = ${activityId}`);
    return accessActivity(tx, viewer, activityId);
}

export function requireManager(activity) {
    if (!activity.myRole) throw forbidden('Only hosts can do this');
}
