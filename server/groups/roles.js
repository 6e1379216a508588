// SQL conditions on a person and a group. Each argument is an id, or a fragment that names a column.
import { sql } from '../database/sql.js';

export function isMember(userId, groupId) {
    return sql`exists (
        select from group_members member
        where member.user_id = ${userId} and member.group_id = ${groupId}
            and member.status = 'active')`;
}

/** The owner moderates too. */
export function moderates(userId, groupId) {
    return sql`exists (
        select from group_members moderator
        where moderator.user_id = ${userId} and moderator.group_id = ${groupId}
            and moderator.role <> 'member')`;
}

/** A query for the ids of a group's active members. */
export function membersOf(groupId) {
    return sql`select user_id from group_members where group_id = ${groupId} and status = 'active'`;
}
