import { visibilitiesFor } from '@turnout/rules/activities.js';
import { sql } from '../database/sql.js';
import { isMember } from '../groups/roles.js';
import { forbidden, invalid } from '../http/errors.js';
import { releaseUnsighted } from '../participation/release.js';
import { HOLDS_A_PLACE } from '../participation/seats.js';
import { inScope } from '../series/scope.js';
import { accessActivity } from './access.js';
import { announceToGroup } from './announce.js';
import { isUpcoming } from './phase.js';
import { canSee } from './visibility.js';

export function requireAudienceRights({ myRole }) {
    if (myRole !== 'host') throw forbidden('Only the host can change who sees this');
}

export function checkAudience({ groupId, visibility }) {
    if (visibilitiesFor(groupId).includes(visibility)) return;
    if (!groupId) throw invalid({ groupId: 'Pick a group' });
    throw invalid({ visibility: 'A group activity is for its members or for everyone' });
}

export async function requireMembership(tx, viewer, groupId) {
    // The lock keeps a removal or the group's deletion from passing this post unseen.
    await tx.run(sql`select from groups where id = ${groupId} for share`);
    const { allowed } = await tx.one(sql`select ${isMember(viewer.id, groupId)} as allowed`);
    if (!allowed) throw forbidden('Join the group before you post to it');
}

/** How many people would lose their place if the host chose this audience. */
export async function countAudienceLoss(db, viewer, activityId, { visibility, groupId, scope }) {
    const activity = await accessActivity(db, viewer, activityId);
    requireAudienceRights(activity);
    return db.one(sql`
        select count(distinct p.user_id)
        from (
            select a.id, a.host_id, a.taken_down, a.orphaned,
                ${visibility}::text as visibility, ${groupId}::uuid as group_id
            from activities a where ${inScope(activity, scope)} and ${isUpcoming(db.now())}
        ) a
        join participations p on p.activity_id = a.id
        where ${HOLDS_A_PLACE} and not ${canSee(sql`p.user_id`)}`);
}

/** What follows a new visibility or group. `before` holds the dates as they were, by start. */
export async function settleAudience(tx, viewer, before, { groupId }) {
    const ids = before.map(({ id }) => id);
    await releaseUnsighted(tx, sql`a.id = any(${ids})`, { actorId: viewer.id, before });
    const endedShares = await tx.many(sql`
        update activity_shares share set status = 'withdrawn' from activities a
        where a.id = any(${ids}) and share.activity_id = a.id and share.status = 'active'
            and (a.visibility <> 'public' or share.group_id = a.group_id)
        returning share.group_id`);

    const arrival = before.find((date) => date.groupId !== groupId && date.status === 'scheduled');
    const alreadyTold = endedShares.some((share) => share.groupId === groupId);
    if (groupId && arrival && !alreadyTold) await announceToGroup(tx, { ...arrival, groupId });
}
