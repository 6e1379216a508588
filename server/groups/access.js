import { isModerator } from '@turnout/rules/groups.js';
import { sql } from '../database/sql.js';
import { forbidden, found } from '../http/errors.js';

/** The viewer's standing, from their `group_members` row aliased `mine`. */
export const MY_MEMBERSHIP = sql`
    mine.status as my_status, case when mine.status = 'active' then mine.role end as my_role`;

/** What decisions about a group need: its `type`, `myRole` and `myStatus`. */
export async function accessGroup(db, viewer, groupId) {
    return found(
        await db.one(sql`
            select g.type, ${MY_MEMBERSHIP}
            from groups g
            left join group_members mine on mine.group_id = g.id and mine.user_id = ${viewer.id}
            where g.id = ${groupId}`),
    );
}

/** The same, holding the group's lock, which every change to it or its members needs. */
export async function lockGroup(tx, viewer, groupId) {
    // Two statements: one that waited for the lock would still read roles as they were before.
    await tx.run(sql`select from groups where id = ${groupId} for no key update`);
    return accessGroup(tx, viewer, groupId);
}

export function requireModerator(group) {
    if (!isModerator(group)) throw forbidden('Only the owner and moderators can do this');
}

export function requireOwner(group) {
    if (group.myRole !== 'owner') throw forbidden('Only the owner can do this');
}

/** A person's `role` and `status` in a group, or undefined. */
export function findMembership(db, groupId, userId) {
    return db.one(sql`
        select role, status from group_members where group_id = ${groupId} and user_id = ${userId}`);
}
