// What becomes of a person's activities and seats once they are out of a group.
import { cancelActivities } from '../activities/cancel.js';
import { sql } from '../database/sql.js';
import { releaseUnsighted, takePlaces } from '../participation/release.js';

/**
 * Only members host under a group's name. What they posted for its members is cancelled, since a
 * host would keep seeing it, and what they posted for everyone goes on as their own.
 */
async function stopHosting(tx, { groupId, userId, actorId }) {
    const hosted = sql`a.group_id = ${groupId} and a.host_id = ${userId}`;
    await cancelActivities(tx, sql`${hosted} and a.visibility = 'group'`, { actorId });
    await tx.run(sql`
        update activities a set group_id = null, updated_at = ${tx.now()}
        where ${hosted} and a.visibility = 'public' and a.start_at > ${tx.now()}`);
}

/** Someone who leaves keeps their seats in the group's public activities. */
export async function afterLeaving(tx, groupId, userId) {
    await stopHosting(tx, { groupId, userId, actorId: userId });
    await releaseUnsighted(tx, sql`a.group_id = ${groupId} and p.user_id = ${userId}`);
}

/** Someone who is removed loses every seat, and nothing that they host stays on the group's page. */
export async function afterRemoval(tx, groupId, userId, actorId) {
    await stopHosting(tx, { groupId, userId, actorId });
    await takePlaces(tx, sql`a.group_id = ${groupId} and p.user_id = ${userId}`);
    await tx.run(sql`
        update activity_shares share set status = 'removed' from activities a
        where share.group_id = ${groupId} and a.id = share.activity_id and a.host_id = ${userId}`);
}
