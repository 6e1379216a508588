// One action on a series sends each person one notification, however many dates it touches.
import { sql } from '../database/sql.js';
import { notify } from '../notifications/notify.js';

/**
 * Runs a statement that returns `activity_id` and `user_id`, and groups its people by activity.
 * Someone on several dates of a series is kept for the first alone.
 */
export function oncePerSeries(tx, statement) {
    return tx.many(sql`
        with touched as (${statement})
        select activity_id, title, start_at, array_agg(user_id) as user_ids
        from (
            select distinct on (user_id, coalesce(a.series_id, a.id))
                activity_id, user_id, a.title, a.start_at
            from touched join activities a on a.id = activity_id
            order by user_id, coalesce(a.series_id, a.id), a.start_at
        ) firsts
        group by activity_id, title, start_at`);
}

/**
 * Notifies the people whom `oncePerSeries` grouped.
 *
 * @param silentFor people who are not told
 * @param outOfSight they can no longer see the activity, so the notice holds its title and date
 * @param before the activities before an edit, since such a notice holds only what its reader knew
 */
export async function tellEach(
    tx,
    audiences,
    { type, actorId, silentFor = [], outOfSight = false, before = [] },
) {
    for (const { activityId, userIds, ...current } of audiences) {
        const to = userIds.filter((userId) => !silentFor.includes(userId));
        const known = outOfSight
            ? (before.find(({ id }) => id === activityId) ?? current)
            : undefined;
        await notify(tx, { type, to, actorId, activityId, known });
    }
}

/** The same for the people who meet `where`, a condition on `a` and its participation `p`. */
export async function tellParticipants(tx, where, notice) {
    const people = sql`
        select p.activity_id, p.user_id
        from activities a join participations p on p.activity_id = a.id where ${where}`;
    await tellEach(tx, await oncePerSeries(tx, people), notice);
}
