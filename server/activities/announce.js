import { NEARBY_KM } from '@turnout/rules/geo.js';
import { sql } from '../database/sql.js';
import { membersOf } from '../groups/roles.js';
import { notify } from '../notifications/notify.js';
import { isInsider, knownPlace } from './visibility.js';

/** Tells the members of the group that an activity is posted to, and returns who was told. */
export function announceToGroup(tx, { id, hostId, groupId }) {
    return notify(tx, {
        type: 'group_activity',
        to: membersOf(groupId),
        actorId: hostId,
        activityId: id,
        groupId,
    });
}

/** Tells its group, then the host's other friends who play the sport and live nearby. */
export async function announceActivity(tx, activity) {
    const told = activity.groupId ? await announceToGroup(tx, activity) : [];
    const home = { lat: sql`friend.home_lat`, lng: sql`friend.home_lng` };
    const { distanceKm } = knownPlace(isInsider(sql`friend.id`), home);
    await notify(tx, {
        type: 'friend_activity',
        to: sql`
            select friend.id
            from activities a
            join friends on friends.user_id = a.host_id
            join users friend on friend.id = friends.friend_id
            where a.id = ${activity.id} and a.sport = any(friend.sports)
                and ${distanceKm} <= ${NEARBY_KM}
            except select unnest(${told}::uuid[])`,
        actorId: activity.hostId,
        activityId: activity.id,
    });
}
