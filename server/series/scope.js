import { lockActivities, lockActivity, requireManager } from '../activities/access.js';
import { canSee, managingRole } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { SEATS_TAKEN } from '../participation/seats.js';

/** A condition on `a`: this activity, and with `future` the later dates of its series too. */
export function inScope(activity, scope) {
    if (scope === 'this' || !activity.seriesId) return sql`a.id = ${activity.id}`;
    return sql`a.series_id = ${activity.seriesId} and a.start_at >= ${activity.startAt}`;
}

export function lockSeries(tx, seriesId) {
    return lockActivities(tx, sql`a.series_id = ${seriesId} and a.status <> 'completed'`);
}

/**
 * Locks what an edit or cancellation is for.
 *
 * @returns the stored `activity`; the `dates` in scope that the viewer may manage, by start; and
 *     `toTheEnd`, where those are the whole rest of a series
 */
export async function lockScope(tx, viewer, activityId, scope) {
    if (scope === 'future') {
        await lockSeries(tx, sql`(select series_id from activities where id = ${activityId})`);
    }
    const activity = await lockActivity(tx, viewer, activityId);
    requireManager(activity);
    if (scope === 'this' || !activity.seriesId) {
        return { activity, dates: [activity], toTheEnd: false };
    }

    const rest = await tx.many(sql`
        select a.*, ${SEATS_TAKEN} as going_count,
            ${canSee(viewer.id)} and ${managingRole(viewer.id)} is not null as managed
        from activities a
        where ${inScope(activity, scope)} and a.status <> 'completed' and not a.taken_down
        order by a.start_at, a.id`);
    const dates = rest.filter(({ managed }) => managed);
    return { activity, dates, toTheEnd: dates.length === rest.length };
}
