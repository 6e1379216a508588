import { sql } from '../database/sql.js';
import { notify } from '../notifications/notify.js';

/** How many seats of the activity `a` are taken. */
export const SEATS_TAKEN = sql`(
    (select count(*) from participations where activity_id = a.id and status = 'going')
    + (select count(*) from held_seats where activity_id = a.id))`;

/** Whether the activity `a` can still gain and lose people. */
export const isUpcoming = (now) => sql`(a.status = 'scheduled' and a.start_at > ${now})`;

/** A query for the ids of the people with one of these statuses in any of these activities. */
export function peopleIn(activityIds, statuses) {
    return sql`
        select user_id from participations
        where activity_id = any(${activityIds}) and status = any(${statuses})`;
}

/** A query for the ids of a stored activity's host and co-hosts. */
export function hostsOf({ id, hostId }) {
    return sql`
        select user_id from participations
        where activity_id = ${id} and (is_cohost or user_id = ${hostId})`;
}

/**
 * Wraps a statement that returns `activity_id` and `user_id`, and groups its people by activity.
 * Someone touched on several dates of a series is kept for the first alone, to be told once.
 */
export function oncePerSeries(change) {
    return sql`
        with changed as (${change})
        select activity_id, title, start_at, array_agg(user_id) as user_ids
        from (
            select distinct on (user_id, coalesce(a.series_id, a.id))
                activity_id, user_id, a.title, a.start_at
            from changed join activities a on a.id = activity_id
            order by user_id, coalesce(a.series_id, a.id), a.start_at
        ) firsts
        group by activity_id, title, start_at`;
}

/**
 * Gives each free seat to the first in line, and tells them unless they are in `silentFor`.
 * Call it, holding the locks, whenever a seat may be free.
 */
export async function fillSeats(tx, activityIds, { silentFor = [] } = {}) {
    const promotions = await tx.many(
        oncePerSeries(sql`
            update participations p set status = 'going', joined_at = ${tx.now()}
            from activities a
            cross join lateral (
                select user_id from participations
                where activity_id = a.id and status = 'waiting'
                order by turn
                limit case when a.capacity is not null then greatest(a.capacity - ${SEATS_TAKEN}, 0) end
            ) next
            where a.id = any(${activityIds}) and ${isUpcoming(tx.now())}
                and p.activity_id = a.id and p.user_id = next.user_id
            returning p.activity_id, p.user_id`),
    );
    for (const { activityId, userIds } of promotions) {
        const to = userIds.filter((userId) => !silentFor.includes(userId));
        await notify(tx, { type: 'waitlist_promoted', to, activityId });
    }
}
