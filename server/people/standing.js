// What a viewer may know of the `users` row with the given alias, to decide whether to meet them.
import { raw, sql } from '../database/sql.js';
import { areFriends } from './relations.js';

/** The `from` and `where` of a query over the friends that both have, aliased `mutual`. */
export function mutualFriends(viewerId, alias) {
    const user = raw(alias);
    // "is true" reads the viewer's friends once for a whole list, not once for each of its rows.
    return sql`
        from friends theirs join users mutual on mutual.id = theirs.friend_id
        where theirs.user_id = ${user}.id and ${user}.id <> ${viewerId} and mutual.listed
            and ${areFriends(viewerId, sql`theirs.friend_id`)} is true`;
}

export function mutualFriendCount(viewerId, alias) {
    return sql`(select count(*) ${mutualFriends(viewerId, alias)})`;
}

export function hostedCount(alias) {
    return sql`(
        select count(*) from activities hosted
        where hosted.host_id = ${raw(alias)}.id and hosted.status = 'completed'
            and not hosted.taken_down)`;
}

/** As the `standing` schema declares it. */
export function standingJson(viewerId, alias) {
    return sql`json_build_object(
        'memberSince', ${raw(alias)}.created_at,
        'hostedCount', ${hostedCount(alias)},
        'mutualFriendCount', ${mutualFriendCount(viewerId, alias)})`;
}
