// What a viewer may know of the `users` row with the given alias, to decide whether to meet them.
import { raw, sql } from '../database/sql.js';
import { areFriends } from './relations.js';

/** A query for the ids of a person's friends, but for any who are deleted or suspended. */
export function friendsOf(userId) {
    // Reading the few who are gone is far quicker than looking up every friend.
    return sql`
        select theirs.friend_id from friends theirs
        where theirs.user_id = ${userId}
            and theirs.friend_id not in (select id from users where not listed and handle is not null)`;
}

/** A query for the ids of the friends that both have. */
export function mutualFriends(viewerId, alias) {
    const userId = sql`${raw(alias)}.id`;
    // "is true" reads the viewer's friends once for a whole list, not once for each of its rows.
    return sql`
        ${friendsOf(userId)} and ${userId} <> ${viewerId}
            and ${areFriends(viewerId, sql`theirs.friend_id`)} is true`;
}

export function mutualFriendCount(viewerId, alias) {
    return sql`(select count(*) from (${mutualFriends(viewerId, alias)}) mutual)`;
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
