import { sql } from '../database/sql.js';
import { invalid } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { lockGroup, requireModerator, requireOwner } from './access.js';
import { dropRequests } from './joining.js';
import { removeGroup } from './lifecycle.js';
import { setRole } from './members.js';

async function makeOwner(tx, groupId, userId, actorId) {
    await setRole(tx, groupId, userId, 'owner');
    await notify(tx, { type: 'group_transferred', to: [userId], actorId, groupId });
}

/** Hands the group to a member. The former owner stays on as a moderator. */
export async function transferGroup(tx, viewer, groupId, { userId }) {
    const group = await lockGroup(tx, viewer, groupId);
    requireModerator(group);
    const heir = await tx.one(sql`
        select m.role from group_members m join users u on u.id = m.user_id
        where m.group_id = ${groupId} and m.user_id = ${userId} and m.status = 'active' and u.listed`);
    // A repeated request comes from someone who is no longer the owner.
    if (heir?.role === 'owner') return;
    requireOwner(group);
    if (!heir) throw invalid({ userId: 'Pick a member of the group' });

    await setRole(tx, groupId, viewer.id, 'moderator');
    await makeOwner(tx, groupId, userId, viewer.id);
}

/**
 * Takes a deleted or suspended account out of every group. Each one that it owned passes to the
 * longest-standing moderator, else member, and is removed if nobody is left.
 */
export async function leaveAllGroups(tx, userId) {
    await tx.run(sql`
        select from groups
        where id in (select group_id from group_members where user_id = ${userId})
        order by id for no key update`);
    // A removal stays on record, since a suspension may be lifted.
    await dropRequests(tx, sql`user_id = ${userId}`);
    const memberships = await tx.many(sql`
        delete from group_members where user_id = ${userId} and status = 'active'
        returning group_id, role`);

    for (const { groupId } of memberships.filter(({ role }) => role === 'owner')) {
        const heir = await tx.one(sql`
            select u.id from group_members m join users u on u.id = m.user_id
            where m.group_id = ${groupId} and m.status = 'active'
            order by u.listed desc, m.role_rank, m.joined_at, m.user_id limit 1`);
        await (heir ? makeOwner(tx, groupId, heir.id) : removeGroup(tx, groupId));
    }
}
