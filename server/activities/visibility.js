// Who may see and do what, as SQL conditions on the `activities` row aliased `a`. Every way to an
// activity uses these. `viewerId` is an id, or a fragment that names a column of many people.
import { raw, sql } from '../database/sql.js';
import { isMember, moderates } from '../groups/roles.js';
import { areFriends, blockedEitherWay, hasHidden, shareAFriend } from '../people/relations.js';

const HOST = sql`a.host_id`;
const GROUP = sql`a.group_id`;

function takesPart(viewerId, condition) {
    return sql`exists (
        select from participations own
        where own.activity_id = a.id and own.user_id = ${viewerId} and ${raw(condition)})`;
}

/** Whether the audience that the host chose holds the viewer. `options` are `shareAFriend`'s. */
export function isInAudience(viewerId, options) {
    return sql`case
        when a.visibility = 'public' then true
        when a.visibility = 'group' then ${isMember(viewerId, GROUP)}
        when ${areFriends(viewerId, HOST)} then true
        else a.visibility = 'friends_of_friends' and ${shareAFriend(viewerId, HOST, options)}
    end`;
}

/** The visibility rule. */
export function canSee(viewerId, options) {
    return sql`case
        when a.taken_down then false
        when a.host_id = ${viewerId} then true
        when ${blockedEitherWay(viewerId, HOST)} then false
        when a.orphaned then ${takesPart(viewerId, "own.status = 'going'")}
        else ${isInAudience(viewerId, options)}
    end`;
}

/** For lists: visible, and the viewer has hidden neither it nor its host. */
export function isListedFor(viewerId, options) {
    return sql`case
        when ${hasHidden(viewerId, 'activity', sql`a.id`)} then false
        when ${hasHidden(viewerId, 'user', HOST)} then false
        else ${canSee(viewerId, options)}
    end`;
}

/** The null check skips the `group_members` lookup for an activity that has no group. */
function moderatesActivityGroup(viewerId) {
    return sql`(a.group_id is not null and ${moderates(viewerId, GROUP)})`;
}

/** Why the viewer may run the activity: 'host', 'cohost' or 'moderator'. Null for anyone else. */
export function managingRole(viewerId) {
    return sql`case
        when a.host_id = ${viewerId} then 'host'
        when ${takesPart(viewerId, 'own.is_cohost')} then 'cohost'
        when ${moderatesActivityGroup(viewerId)} then 'moderator'
    end`;
}

/** Whether a viewer who can see it also gets its exact place, route, people and comments. */
export function isInsider(viewerId) {
    // Hosts and co-hosts are always going.
    return sql`(
        not a.needs_approval
        or a.id in (
            select own.activity_id from participations own
            where own.user_id = ${viewerId} and own.status in ('going', 'waiting'))
        or ${moderatesActivityGroup(viewerId)})`;
}

/** The pin and its distance from `origin`, as the viewer may know them. `insider` is a condition. */
export function knownPlace(insider, origin) {
    const known = (valueAt) => sql`case
        when ${insider} then ${valueAt(sql`a.lat`, sql`a.lng`)}
        else ${valueAt(sql`round_coordinate(a.lat)`, sql`round_coordinate(a.lng)`)}
    end`;
    return {
        lat: known((lat) => lat),
        lng: known((lat, lng) => lng),
        distanceKm: known(
            (lat, lng) => sql`haversine_km(${origin.lat}, ${origin.lng}, ${lat}, ${lng})`,
        ),
    };
}
