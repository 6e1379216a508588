// Foreign keys erase most of a person with their row. This erases what names them without one.
import { splitMentions } from '@turnout/rules/mentions.js';
import { DAYS_UNTIL_PURGE } from '@turnout/rules/privacy.js';
import { sql } from '../database/sql.js';
import { withdrawReports } from '../reports/resolve.js';
import { daysAgo } from '../time.js';

// Each batch reads through the notifications once.
const BATCH_SIZE = 200;
const ERASED_MENTION = '[deleted]';

async function eraseMentions(tx, userIds) {
    const comments = await tx.many(sql`
        select c.id, c.body, array_agg(m.handle) as handles
        from comment_mentions m join comments c on c.id = m.comment_id
        where m.user_id = any(${userIds}) group by c.id`);
    for (const { id, body, handles } of comments) {
        const erased = splitMentions(body)
            .map(({ text, handle }) => (handles.includes(handle) ? ERASED_MENTION : text))
            .join('');
        await tx.run(sql`update comments set body = ${erased} where id = ${id}`);
        await tx.run(sql`update reports set reported_text = ${erased} where target_id = ${id}`);
    }
}

async function purge(tx, userIds) {
    const hosted = sql`select id from activities where host_id = any(${userIds})`;
    const erased = sql`
        select unnest(${userIds}::uuid[])
        union ${hosted}
        union select id from comments where author_id = any(${userIds})
        union select id from comments where activity_id in (${hosted})`;
    await eraseMentions(tx, userIds);
    await withdrawReports(tx, userIds);
    await tx.run(sql`delete from hides where target_id in (${erased})`);
    await tx.run(sql`
        delete from notifications
        where user_id = any(${userIds}) or actor_id = any(${userIds})
            or target_id in (${erased}) or activity_id in (${hosted})`);
    await tx.run(sql`delete from rate_limits where split_part(key, ' ', 1) = any(${userIds})`);
    await tx.run(sql`delete from users where id = any(${userIds})`);
}

/** Erases the accounts that were deleted long enough ago. */
export async function purgeDeletedAccounts(db) {
    const { ids } = await db.one(sql`
        select array(
            select id from users
            where deletion_requested_at <= ${daysAgo(db, DAYS_UNTIL_PURGE)}
            limit ${BATCH_SIZE}
        ) as ids`);
    if (ids.length === 0) return;
    await db.transaction((tx) => purge(tx, ids));
    await purgeDeletedAccounts(db);
}
