// SQL conditions on two people. Each argument is an id, or an `sql` fragment that names a column.
import { raw, sql } from '../database/sql.js';

export function areFriends(userId, otherId) {
    return sql`exists (
        select from friends pair where pair.user_id = ${userId} and pair.friend_id = ${otherId})`;
}

/** `inBulk` suits thousands of others: it gathers all of the user's friends of friends once. */
export function shareAFriend(userId, otherId, { inBulk = false } = {}) {
    if (inBulk) {
        return sql`${otherId} in (
            select theirs.friend_id from friends mine
            join friends theirs on theirs.user_id = mine.friend_id
            where mine.user_id = ${userId})`;
    }
    // "is true" keeps this a walk over the other's friends. As a join, it would read all of the
    // viewer's friends again for each row.
    return sql`exists (
        select from friends theirs
        where theirs.user_id = ${otherId} and ${areFriends(userId, sql`theirs.friend_id`)} is true)`;
}

export function hasBlocked(blockerId, blockedId) {
    return sql`exists (
        select from blocks block
        where block.blocker_id = ${blockerId} and block.blocked_id = ${blockedId})`;
}

export function blockedEitherWay(userId, otherId) {
    return sql`(${hasBlocked(userId, otherId)} or ${hasBlocked(otherId, userId)})`;
}

export function hasHidden(userId, targetType, targetId) {
    return sql`exists (
        select from hides hide
        where hide.user_id = ${userId} and hide.target_type = ${targetType}
            and hide.target_id = ${targetId})`;
}

/** Whether the `users` row with this alias exists for the viewer. */
export function seesPerson(viewerId, alias) {
    const user = raw(alias);
    return sql`(${user}.listed and not ${blockedEitherWay(viewerId, sql`${user}.id`)})`;
}
