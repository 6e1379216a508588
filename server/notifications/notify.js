import { canSee, isInsider } from '../activities/visibility.js';
import { NOTIFICATION_TARGETS } from '@turnout/rules/notifications.js';
import { sql } from '../database/sql.js';
import { blockedEitherWay, hasHidden } from '../people/relations.js';
import { publish } from '../realtime/publish.js';

// Nobody should turn up to a cancelled run because they hid the co-host who cancelled it. These
// still arrive in that case, without the name.
const PLAN_CHANGES = new Set([
    'activity_changed',
    'activity_cancelled',
    'participant_removed',
    'join_approved',
]);

const RECIPIENT = sql`recipient.id`;

function mayHearOf(activityId, type) {
    const needsInsider = NOTIFICATION_TARGETS[type] === 'comment';
    return sql`exists (
        select from activities a
        where a.id = ${activityId} and ${canSee(RECIPIENT)}
            and ${needsInsider ? isInsider(RECIPIENT) : sql`true`}
            and (${PLAN_CHANGES.has(type)} or not ${hasHidden(RECIPIENT, 'activity', activityId)}))`;
}

/**
 * The one way to notify. Call it in the transaction of the cause. It leaves out the actor, and
 * anyone whose blocks, hides, settings or sight of the activity rule it out.
 *
 * @param to ids, or a query for them; a person named twice is told once
 * @param known `{ title, startAt }` for people who can no longer see the activity
 * @returns the ids of the people told
 */
export async function notify(
    tx,
    {
        type,
        to,
        actorId = null,
        activityId = null,
        groupId = null,
        targetId = activityId ?? groupId ?? actorId,
        known,
    },
) {
    const createdAt = tx.now();
    const recipients = Array.isArray(to) ? sql`${to}::uuid[]` : sql`array(${to})`;
    const told = await tx.many(sql`
        insert into notifications (
            user_id, type, actor_id, target_id, activity_id, group_id, known_title, known_start_at,
            created_at)
        select recipient.id, ${type}, case when not actor.shunned then ${actorId}::uuid end,
            ${targetId}, ${activityId}, ${groupId}, ${known?.title}, ${known?.startAt}, ${createdAt}
        from users recipient
        cross join lateral (
            select ${blockedEitherWay(RECIPIENT, actorId)}
                or ${hasHidden(RECIPIENT, 'user', actorId)} as shunned
            offset 0
        ) actor
        where recipient.id = any(${recipients})
            and recipient.listed
            and recipient.id is distinct from ${actorId}
            and ${type} <> all(recipient.muted_notifications)
            and (${PLAN_CHANGES.has(type)} or not actor.shunned)
            and ${activityId && !known ? mayHearOf(activityId, type) : sql`true`}
        returning user_id, id`);

    await publish(
        tx,
        { type, targetId, activityId, groupId, createdAt },
        told.map(({ userId, id }) => [userId, id]),
    );
    return told.map(({ userId }) => userId);
}
