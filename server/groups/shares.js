import { isModerator } from '@turnout/rules/groups.js';
import { lockActivity } from '../activities/access.js';
import { requireUpcoming } from '../activities/phase.js';
import { newRow, sql } from '../database/sql.js';
import { conflict, forbidden } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { hasHidden } from '../people/relations.js';
import { lockGroup, requireModerator } from './access.js';
import { membersOf } from './roles.js';

/** Lists a public activity on a group's page, and tells its members the first time. */
export async function shareActivity(tx, viewer, activityId, groupId) {
    const group = await lockGroup(tx, viewer, groupId);
    const activity = await lockActivity(tx, viewer, activityId);
    if (!group.myRole) throw forbidden('Join the group before you share to it');
    if (activity.visibility !== 'public') {
        throw conflict('not_public', 'Only an activity that everyone can see can be shared');
    }
    requireUpcoming(activity, tx.now());
    if (activity.groupId === groupId) return;

    const existingShare = await tx.one(sql`
        select status from activity_shares
        where group_id = ${groupId} and activity_id = ${activityId}`);
    if (existingShare?.status === 'removed' && !isModerator(group)) {
        throw conflict('share_removed', "A moderator took this off the group's page");
    }
    await tx.run(sql`
        insert into activity_shares ${newRow({ groupId, activityId })}
        on conflict (group_id, activity_id) do update set status = 'active'`);
    if (existingShare) return;

    const to = sql`
        select m.user_id from (${membersOf(groupId)}) m
        where not ${hasHidden(sql`m.user_id`, 'user', activity.hostId)}`;
    await notify(tx, { type: 'group_activity', to, actorId: viewer.id, activityId, groupId });
}

export async function unshareActivity(tx, viewer, activityId, groupId) {
    requireModerator(await lockGroup(tx, viewer, groupId));
    await tx.run(sql`
        update activity_shares set status = 'removed'
        where group_id = ${groupId} and activity_id = ${activityId}`);
}
