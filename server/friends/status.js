import { sql } from '../database/sql.js';
import { personColumns } from '../people/person.js';
import { areFriends } from '../people/relations.js';
import { mutualFriendCount } from '../people/standing.js';

/** Whether the sender of the request `f` still waits. They cannot tell that it was declined. */
export const SENDER_WAITS = sql`(f.status <> 'accepted' and not f.withdrawn)`;

/** Whether the addressee of the request `f` has yet to answer. */
export const NEEDS_ANSWER = sql`(f.status = 'pending' and not f.withdrawn)`;

function incomingRequest(viewerId) {
    return sql`(
        select f.id from friendships f
        where f.requester_id = u.id and f.addressee_id = ${viewerId} and ${NEEDS_ANSWER})`;
}

/** Where the viewer stands with the person `u`. */
function friendStatus(viewerId) {
    return sql`case
        when u.id = ${viewerId} then 'self'
        when ${areFriends(viewerId, sql`u.id`)} then 'friends'
        when exists ${incomingRequest(viewerId)} then 'incoming'
        when exists (
            select from friendships f
            where f.requester_id = ${viewerId} and f.addressee_id = u.id and ${SENDER_WAITS}
        ) then 'outgoing'
        else 'none'
    end`;
}

/** The person `u`, as the `relatedPerson` schema declares them. */
export function relatedPersonColumns(viewerId) {
    return sql`
        ${personColumns('u')}, ${friendStatus(viewerId)} as friend_status,
        ${incomingRequest(viewerId)} as friend_request_id,
        ${mutualFriendCount(viewerId, 'u')} as mutual_friend_count`;
}
