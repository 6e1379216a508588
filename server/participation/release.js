import { canSee } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { notify } from '../notifications/notify.js';
import { dropAbsentLeaders } from './paceGroups.js';
import { fillSeats, isUpcoming, oncePerSeries, SEATS_TAKEN } from './seats.js';

export const HOLDS_A_PLACE = sql`p.status in ('going', 'waiting', 'invited', 'requested')`;

async function tellHostsOfOpenSeats(tx, onceFullIds, actorId) {
    const openings = await tx.many(
        oncePerSeries(sql`
            select p.activity_id, p.user_id
            from activities a join participations p on p.activity_id = a.id
            where a.id = any(${onceFullIds}) and ${SEATS_TAKEN} < a.capacity
                and (p.user_id = a.host_id or p.is_cohost)
                and p.user_id is distinct from ${actorId}`),
    );
    for (const { activityId, userIds } of openings) {
        await notify(tx, { type: 'seat_opened', to: userIds, activityId });
    }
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
    const locked = await tx.many(sql`
        select id from activities
        where id = any(array(select a.id from activities a, participations p where ${released}))
        order by id for no key update`);
    if (locked.length === 0) return [];

    const activityIds = locked.map(({ id }) => id);
    const full = await tx.many(sql`
        select a.id from activities a where a.id = any(${activityIds}) and ${SEATS_TAKEN} >= a.capacity`);
    await tx.run(sql`
        delete from invitations i using activities a, participations p
        where a.id = any(${activityIds}) and ${released}
            and i.activity_id = a.id and i.invitee_id = p.user_id`);
    const people = await tx.many(
        oncePerSeries(sql`
            update participations p
            set status = ${status}, is_cohost = false, pace_group_id = null, message = null,
                pre_approved = false, attended = null
            from activities a
            where a.id = any(${activityIds}) and ${released}
            returning p.activity_id, p.user_id`),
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

/**
 * Releases everyone within `scope` (a condition on `a` and `p`) who can no longer see their
 * activity, and tells them. Call it after anything that can narrow sight.
 *
 * @param before the activities as they were before an edit, since the notice holds only what its
 *     reader already knew
 * @param silentFor people who are not told, since a block is never announced
 */
export async function releaseUnsighted(tx, scope, { actorId, before = [], silentFor = [] } = {}) {
    const released = await releasePlaces(tx, sql`${scope} and not ${canSee(sql`p.user_id`)}`, {
        actorId,
    });
    for (const { activityId, userIds, ...current } of released) {
        await notify(tx, {
            type: 'seat_lost',
            to: userIds.filter((userId) => !silentFor.includes(userId)),
            activityId,
            known: before.find(({ id }) => id === activityId) ?? current,
        });
    }
}

/**
 * The same, after these people's friendships or blocks changed. That touches their own places,
 * and the places of friends of friends in the activities that they host.
 */
export async function releaseUnsightedAround(tx, userIds, options) {
    // Locked whether or not anyone is in them yet, to wait for a join that is under way.
    const hosted = await tx.many(sql`
        select a.id from activities a
        where a.host_id = any(${userIds}) and ${isUpcoming(tx.now())}
            and a.visibility = 'friends_of_friends'
        order by a.id for no key update`);
    const scope = sql`(p.user_id = any(${userIds}) or p.activity_id = any(${hosted.map(({ id }) => id)}))`;
    await releaseUnsighted(tx, scope, options);
}
