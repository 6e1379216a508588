import { sql } from '../database/sql.js';
import { HOLDS_A_PLACE } from '../participation/seats.js';
import { lockActivities } from './access.js';
import { cancelActivities } from './cancel.js';
import { tellParticipants } from './notices.js';
import { isUpcoming } from './phase.js';
import { isInAudience } from './visibility.js';

/** Whoever left the audience is still down as going to past and cancelled dates. */
function dropFormerAudience(tx, activityIds) {
    return tx.run(sql`
        update participations p set status = 'left', is_cohost = false
        from activities a
        where p.activity_id = a.id and a.id = any(${activityIds}) and p.status = 'going'
            and p.user_id <> a.host_id and not ${isInAudience(sql`p.user_id`)}`);
}

/** Tells the people with no seat, but for those whom another date's cancellation will reach. */
function tellUnseated(tx, activityIds) {
    const calledOff = sql`a.id = any(${activityIds}) and ${isUpcoming(tx.now())}`;
    const unseated = sql`
        ${calledOff} and ${HOLDS_A_PLACE} and (p.user_id, coalesce(a.series_id, a.id)) not in (
            select p.user_id, coalesce(a.series_id, a.id)
            from activities a join participations p on p.activity_id = a.id
            where ${calledOff} and p.status = 'going')`;
    return tellParticipants(tx, unseated, { type: 'activity_cancelled', outOfSight: true });
}

/**
 * For the activities that meet `where` (a condition on `a`), as their host or their only audience
 * goes. Upcoming ones are cancelled. Just the people going still see them, and nobody regains sight.
 */
export async function orphanActivities(tx, where, { actorId } = {}) {
    const activityIds = await lockActivities(tx, sql`${where} and not a.orphaned`);
    await dropFormerAudience(tx, activityIds);
    await tellUnseated(tx, activityIds);
    await tx.run(sql`update activities set orphaned = true where id = any(${activityIds})`);
    await cancelActivities(tx, sql`a.id = any(${activityIds})`, { actorId });
}

/** Shows a returning host's activities again, but for those whose only audience is gone. */
export async function restoreActivities(tx, hostId) {
    await tx.run(sql`
        update activities set orphaned = (visibility = 'group' and group_id is null)
        where host_id = ${hostId}`);
}
