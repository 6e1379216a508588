import { sql } from '../database/sql.js';
import { KEPT_DAYS } from '../privacy/retention.js';
import { daysAgo } from '../time.js';

const BATCH_SIZE = 500;

const IS_UNATTACHED = sql`(
    not exists (select from users where photo_id = p.id)
    and not exists (select from activity_photos where photo_id = p.id))`;

/** Removes those of these photos that no profile or activity holds. */
export async function removeUnattached(tx, photoIds) {
    if (photoIds.length === 0) return;
    // Two statements: one that waited for the lock would miss the attachment that it waited for.
    await tx.run(sql`select from photos where id = any(${photoIds}) order by id for update`);
    await tx.run(sql`delete from photos p where id = any(${photoIds}) and ${IS_UNATTACHED}`);
}

/** Removes the uploads that are a day old and attached to nothing. */
export async function removeAbandonedUploads(db) {
    const { ids } = await db.one(sql`
        select array(
            select id from photos p
            where created_at <= ${daysAgo(db, KEPT_DAYS.unattachedPhoto)} and ${IS_UNATTACHED}
        ) as ids`);
    for (let start = 0; start < ids.length; start += BATCH_SIZE) {
        await db.transaction((tx) => removeUnattached(tx, ids.slice(start, start + BATCH_SIZE)));
    }
}
