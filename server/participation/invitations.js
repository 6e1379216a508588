import { lockActivity } from '../activities/access.js';
import { requireUpcoming } from '../activities/phase.js';
import { canSee } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { invalid } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { areFriends } from '../people/relations.js';
import { mayBeInvited, pastPartners, requireInviter } from './invitees.js';

async function requireInvitable(tx, viewer, activity, userIds) {
    const isPartner = activity.myRole
        ? sql`u.id in (select user_id from (${pastPartners(viewer, activity, tx.now())}) partners)`
        : sql`false`;
    const invitable = await tx.run(sql`
        select from activities a, users u
        where a.id = ${activity.id} and u.id = any(${userIds}) and ${mayBeInvited(viewer)}
            and (${areFriends(viewer.id, sql`u.id`)} or ${isPartner})`);
    if (invitable < userIds.length) {
        throw invalid({ userIds: 'Invite only friends who can see this activity' });
    }
}

/**
 * Invites friends, or for a manager past partners too. Only a manager's invitation skips approval.
 * One that cannot be delivered, for a reason that is not the inviter's to know, looks sent.
 */
export async function invitePeople(tx, viewer, activityId, { userIds }) {
    const activity = await lockActivity(tx, viewer, activityId);
    requireInviter(activity);
    requireUpcoming(activity, tx.now());
    await requireInvitable(tx, viewer, activity, userIds);

    const delivered = await tx.many(sql`
        with sent as (
            insert into invitations (activity_id, inviter_id, invitee_id)
            select ${activityId}, ${viewer.id}, unnest(${userIds}::uuid[])
            on conflict do nothing
            returning invitee_id
        )
        insert into participations as p (activity_id, user_id, status, joined_at, pre_approved)
        select a.id, invitee_id, 'invited', ${tx.now()}, ${activity.myRole !== null}
        from sent, activities a
        where a.id = ${activityId} and ${canSee(sql`sent.invitee_id`)}
        on conflict (activity_id, user_id) do update
        set status = 'invited', joined_at = excluded.joined_at,
            pre_approved = p.pre_approved or excluded.pre_approved
        where p.status in ('invited', 'left') or (p.status = 'declined' and excluded.pre_approved)
        returning user_id`);
    await notify(tx, {
        type: 'invitation',
        to: delivered.map(({ userId }) => userId),
        actorId: viewer.id,
        activityId,
    });
}
