import { lockActivities } from '../activities/access.js';
import { oncePerSeries, tellEach, tellParticipants } from '../activities/notices.js';
import { isUpcoming } from '../activities/phase.js';
import { canSee } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { dropAbsentLeaders } from './paceGroups.js';
import { fillSeats, HOLDS_A_PLACE, SEATS_TAKEN } from './seats.js';

function tellHostsOfOpenSeats(tx, onceFullIds, actorId) {
    const hostsWithRoom = sql`
        a.id = any(${onceFullIds}) and ${SEATS_TAKEN} < a.capacity
        and (p.user_id = a.host_id or p.is_cohost) and p.user_id is distinct from ${actorId}`;
    return tellParticipants(tx, hostsWithRoom, { type: 'seat_opened' });
}

/**
 * The one way out of an upcoming activity. Ends each seat, waitlist place, invitation and request
 * that meets `where` (a condition on `a` and its participation `p`), then refills the seats. Hosts
 * other than `actorId` hear of a full activity that now has room. The host's own seat never ends.
 *
 * @returns the people released, as `oncePerSeries` groups them
 */
export async function releasePlaces(tx, where, { status = 'left', actorId } = {}) {
    const released = sql`
        p.activity_id = a.id and ${isUpcoming(tx.now())} and ${HOLDS_A_PLACE}
        and p.user_id <> a.host_id and ${where}`;
    const activityIds = await lockActivities(
        tx,
        sql`a.id = any(array(select a.id from activities a, participations p where ${released}))`,
    );
    if (activityIds.length === 0) return [];

    const full = await tx.many(sql`
        select a.id from activities a where a.id = any(${activityIds}) and ${SEATS_TAKEN} >= a.capacity`);
    await tx.run(sql`
        delete from invitations i using activities a, participations p
        where a.id = any(${activityIds}) and ${released}
            and i.activity_id = a.id and i.invitee_id = p.user_id`);
    const people = await oncePerSeries(
        tx,
        sql`
            update participations p
            set status = ${status}, is_cohost = false, pace_group_id = null, message = null,
                pre_approved = false, attended = null
            from activities a
            where a.id = any(${activityIds}) and ${released}
            returning p.activity_id, p.user_id`,
    );
    await dropAbsentLeaders(tx, activityIds);
    await fillSeats(tx, activityIds);
    await tellHostsOfOpenSeats(
        tx,
        full.map(({ id }) => id),
        actorId,
    );
    return people;
}

/** Releases places and tells their holders. `before` and `silentFor` are `tellEach`'s. */
export async function takePlaces(tx, where, { actorId, before, silentFor } = {}) {
    const released = await releasePlaces(tx, where, { actorId });
    await tellEach(tx, released, { type: 'seat_lost', outOfSight: true, before, silentFor });
}

/** The same, for those who can no longer see their activity. Call it whenever sight may narrow. */
export function releaseUnsighted(tx, where, options) {
    return takePlaces(tx, sql`${where} and not ${canSee(sql`p.user_id`)}`, options);
}

/** Locks even those that nobody is in yet, to wait for a join that is under way. */
export function lockFriendsOfFriendsActivities(tx, hostIds) {
    return lockActivities(
        tx,
        sql`a.host_id = any(${hostIds}) and a.visibility = 'friends_of_friends'
            and ${isUpcoming(tx.now())}`,
    );
}

/**
 * `releaseUnsighted` after these people's friendships or blocks changed. That touches their own
 * places, and the places of friends of friends in the activities that they host.
 */
export async function releaseUnsightedAround(tx, userIds, options) {
    const hostedIds = await lockFriendsOfFriendsActivities(tx, userIds);
    const where = sql`(p.user_id = any(${userIds}) or p.activity_id = any(${hostedIds}))`;
    await releaseUnsighted(tx, where, options);
}
