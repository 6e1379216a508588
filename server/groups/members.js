import { isModerator, mayRemove, showsMembers } from '@turnout/rules/groups.js';
import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { conflict, forbidden, found, notFound } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { nameMatches } from '../people/names.js';
import { personColumns } from '../people/person.js';
import { seesPerson } from '../people/relations.js';
import {
    accessGroup,
    findMembership,
    lockGroup,
    requireModerator,
    requireOwner,
} from './access.js';
import { afterRemoval } from './departure.js';

const BY_SENIORITY = pagedBy([
    ['roleRank', 'm.role_rank', 'bigint'],
    ['joinedAt', 'm.joined_at', 'timestamptz'],
    ['id', 'm.user_id', 'uuid'],
]);

/** The owner, then moderators, then members. Those who manage them see past blocks. */
export async function listMembers(db, viewer, groupId, query) {
    const group = await accessGroup(db, viewer, groupId);
    if (!showsMembers(group)) throw notFound();

    const rows = await db.many(sql`
        select ${personColumns('u')}, m.role, m.role_rank, m.status, m.joined_at
        from group_members m join users u on u.id = m.user_id
        where m.group_id = ${groupId} and m.status = 'active' and ${BY_SENIORITY.after(query)}
            and ${isModerator(group) ? sql`u.listed` : seesPerson(viewer.id, 'u')} and ${nameMatches(query.q)}
        ${BY_SENIORITY.take(query)}`);
    return BY_SENIORITY.toPage(rows, query);
}

export async function setRole(tx, groupId, userId, role) {
    await tx.run(sql`
        update group_members set role = ${role} where group_id = ${groupId} and user_id = ${userId}`);
}

/** Appoints a moderator, or makes one a plain member again. */
export async function changeRole(tx, viewer, groupId, userId, { role }) {
    requireOwner(await lockGroup(tx, viewer, groupId));
    if (userId === viewer.id) throw conflict('owner', 'Transfer ownership to step down');
    const membership = await findMembership(tx, groupId, userId);
    if (membership?.status !== 'active') throw notFound();
    await setRole(tx, groupId, userId, role);
    if (role === 'moderator' && membership.role === 'member') {
        await notify(tx, { type: 'moderator_added', to: [userId], actorId: viewer.id, groupId });
    }
}

export async function removeMember(tx, viewer, groupId, userId) {
    const group = await lockGroup(tx, viewer, groupId);
    requireModerator(group);
    const { role, status } = found(await findMembership(tx, groupId, userId));
    if (!mayRemove(group, role)) {
        throw forbidden(
            role === 'owner'
                ? 'The owner cannot be removed'
                : 'Only the owner can remove a moderator',
        );
    }
    if (status === 'removed') return;

    await tx.run(sql`
        update group_members set status = 'removed', role = 'member'
        where group_id = ${groupId} and user_id = ${userId}`);
    await afterRemoval(tx, groupId, userId, viewer.id);
}
