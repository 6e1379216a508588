import { orphanActivities } from '../activities/orphan.js';
import { assignments, newRow, sql } from '../database/sql.js';
import { lockGroup, requireModerator, requireOwner } from './access.js';
import { admitRequests } from './joining.js';

/** Starts a group with the viewer as its owner, and returns its id. */
export async function createGroup(tx, viewer, fields) {
    const createdAt = tx.now();
    const { id } = await tx.one(
        sql`insert into groups ${newRow({ ...fields, createdAt })} returning id`,
    );
    await tx.run(sql`
        insert into group_members (group_id, user_id, role, status, joined_at)
        values (${id}, ${viewer.id}, 'owner', 'active', ${createdAt})`);
    return id;
}

export async function editGroup(tx, viewer, groupId, changes) {
    requireModerator(await lockGroup(tx, viewer, groupId));
    if (Object.keys(changes).length === 0) return;
    await tx.run(sql`update groups set ${assignments(changes)} where id = ${groupId}`);
    if (changes.type === 'open') await admitRequests(tx, groupId, sql`not was_removed`, viewer.id);
}

/**
 * Removes a group without asking who may. Its public activities go on without it. Those for its
 * members are cancelled if upcoming, and stay visible only to the members who were going.
 */
export async function removeGroup(tx, groupId, { actorId } = {}) {
    // The stronger lock also waits for an activity that is being posted to the group.
    await tx.run(sql`select from groups where id = ${groupId} for update`);
    await orphanActivities(tx, sql`a.group_id = ${groupId} and a.visibility = 'group'`, {
        actorId,
    });
    await tx.run(sql`delete from groups where id = ${groupId}`);
}

export async function deleteGroup(tx, viewer, groupId) {
    requireOwner(await lockGroup(tx, viewer, groupId));
    await removeGroup(tx, groupId, { actorId: viewer.id });
}
