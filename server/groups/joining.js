import { newRow, sql } from '../database/sql.js';
import { conflict, notFound } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { findMembership, lockGroup, requireModerator } from './access.js';
import { afterLeaving } from './departure.js';

async function tellModerators(tx, groupId, askerId) {
    // Asking, withdrawing and asking again must not pile up notices.
    const to = sql`
        select m.user_id from group_members m
        where m.group_id = ${groupId} and m.role <> 'member' and not exists (
            select from notifications n
            where n.user_id = m.user_id and not n.read and n.type = 'group_request'
                and n.group_id = m.group_id and n.actor_id = ${askerId})`;
    await notify(tx, { type: 'group_request', to, actorId: askerId, groupId });
}

/** Lets in the people whose requests meet `where` (a condition on `group_members`). */
export async function admitRequests(tx, groupId, where, actorId) {
    const admitted = await tx.many(sql`
        update group_members set status = 'active', was_removed = false, joined_at = ${tx.now()}
        where group_id = ${groupId} and status = 'requested' and ${where}
        returning user_id`);
    const to = admitted.map(({ userId }) => userId);
    await notify(tx, { type: 'group_approved', to, actorId, groupId });
}

/** Puts people back where they were before the requests that meet `where`. */
export async function dropRequests(tx, where) {
    const request = sql`${where} and status = 'requested'`;
    await tx.run(sql`update group_members set status = 'removed' where ${request} and was_removed`);
    await tx.run(sql`delete from group_members where ${request}`);
}

/** Joins an open group, or asks to join where that takes approval. */
export async function joinGroup(tx, viewer, groupId) {
    const { type, myStatus } = await lockGroup(tx, viewer, groupId);
    if (myStatus === 'active' || myStatus === 'requested') return;

    const wasRemoved = myStatus === 'removed';
    const status = type === 'open' && !wasRemoved ? 'active' : 'requested';
    await tx.run(sql`
        insert into group_members
        ${newRow({ groupId, userId: viewer.id, status, wasRemoved, joinedAt: tx.now() })}
        on conflict (group_id, user_id) do update
        set status = excluded.status, was_removed = excluded.was_removed,
            joined_at = excluded.joined_at`);
    if (status === 'requested') await tellModerators(tx, groupId, viewer.id);
}

/** Leaves a group, or withdraws a request to join it. */
export async function leaveGroup(tx, viewer, groupId) {
    const { myRole, myStatus } = await lockGroup(tx, viewer, groupId);
    if (myRole === 'owner') throw conflict('owner', 'Transfer ownership before you leave');
    const mine = sql`group_id = ${groupId} and user_id = ${viewer.id}`;
    if (myStatus !== 'active') return dropRequests(tx, mine);

    await tx.run(sql`delete from group_members where ${mine}`);
    await afterLeaving(tx, groupId, viewer.id);
}

export async function approveRequest(tx, viewer, groupId, userId) {
    requireModerator(await lockGroup(tx, viewer, groupId));
    await admitRequests(tx, groupId, sql`user_id = ${userId}`, viewer.id);
    const membership = await findMembership(tx, groupId, userId);
    if (membership?.status !== 'active') throw notFound();
}

export async function declineRequest(tx, viewer, groupId, userId) {
    requireModerator(await lockGroup(tx, viewer, groupId));
    const membership = await findMembership(tx, groupId, userId);
    if (membership?.status === 'active') throw conflict('member', 'They have already been let in');
    await dropRequests(tx, sql`group_id = ${groupId} and user_id = ${userId}`);
}
