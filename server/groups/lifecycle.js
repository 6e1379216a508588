import { cancelActivities } from '../activities/cancel.js';
import { assignments, newRow, sql } from '../database/sql.js';
import { lockGroup, requireModerator, requireOwner } from './access.js';
import { takePlaces } from './departure.js';
import { admitRequests } from './joining.js';
import { isMember } from './roles.js';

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
    const groupOnly = sql`a.group_id = ${groupId} and a.visibility = 'group' and not a.orphaned`;
    await tx.run(sql`select from activities a where ${groupOnly} order by id for no key update`);

    // A former member is still down as going to past and cancelled dates, and must not get them back.
    await tx.run(sql`
        update participations p set status = 'left', is_cohost = false
        from activities a
        where p.activity_id = a.id and ${groupOnly} and p.status = 'going'
            and p.user_id <> a.host_id and not ${isMember(sql`p.user_id`, groupId)}`);
    // People without a seat are about to lose sight of it, so their notice has to stand alone.
    await takePlaces(tx, sql`${groupOnly} and p.status <> 'going'`);
    await cancelActivities(tx, groupOnly, { actorId });
    await tx.run(sql`update activities a set orphaned = true where ${groupOnly}`);
    await tx.run(sql`delete from groups where id = ${groupId}`);
}

export async function deleteGroup(tx, viewer, groupId) {
    requireOwner(await lockGroup(tx, viewer, groupId));
    await removeGroup(tx, groupId, { actorId: viewer.id });
}
