import { oncePerSeries, tellEach } from '../activities/notices.js';
import { isUpcoming } from '../activities/phase.js';
import { sql } from '../database/sql.js';

/** How many seats of the activity `a` are taken. */
export const SEATS_TAKEN = sql`(
    (select count(*) from participations where activity_id = a.id and status = 'going')
    + (select count(*) from held_seats where activity_id = a.id))`;

/** Whether the participation `p` has a seat or has asked for one. */
export const HAS_SIGNED_UP = sql`p.status in ('going', 'waiting', 'requested')`;

/** The same, or an open invitation. */
export const HOLDS_A_PLACE = sql`p.status in ('going', 'waiting', 'requested', 'invited')`;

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
 * Gives each free seat to the first in line, and tells them unless they are in `silentFor`.
 * Call it, holding the locks, whenever a seat may be free.
 */
export async function fillSeats(tx, activityIds, { silentFor = [] } = {}) {
    const promotions = await oncePerSeries(
        tx,
        sql`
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
            returning p.activity_id, p.user_id`,
    );
    await tellEach(tx, promotions, { type: 'waitlist_promoted', silentFor });
}
