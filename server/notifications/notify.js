import { sql } from '../database/sql.js';
import { publish } from '../realtime/publish.js';
import { changesPlans, mayHearOf, shuns } from './audience.js';

const RECIPIENT = sql`recipient.id`;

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
    const insert = sql`
        insert into notifications (
            user_id, type, actor_id, target_id, activity_id, group_id, known_title, known_start_at,
            created_at)
        select recipient.id, ${type}, case when not recipient.shuns_actor then ${actorId}::uuid end,
            ${targetId}, ${activityId}, ${groupId}, ${known?.title}, ${known?.startAt}, ${createdAt}
        from (
            select id, ${shuns(sql`users.id`, actorId)} as shuns_actor from users
            where id = any(${recipients}) and listed and id is distinct from ${actorId}
                and ${type} <> all(muted_notifications)
            offset 0
        ) recipient
        where (${changesPlans(type)} or not recipient.shuns_actor)
            and ${activityId && !known ? mayHearOf(RECIPIENT, activityId, type) : sql`true`}
        returning user_id, id`;
    // As one value: thousands of rows would cost the driver several times the memory.
    const { deliveries } = await tx.one(sql`
        with told as (${insert})
        select coalesce(json_agg(array[user_id, id]), '[]') as deliveries from told`);

    await publish(tx, { type, targetId, activityId, groupId, createdAt }, deliveries);
    return deliveries.map(([userId]) => userId);
}
