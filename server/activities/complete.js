import { sql } from '../database/sql.js';

/** Marks what has ended as completed. An activity that a write is holding waits for the next run. */
export async function completeFinished(db) {
    await db.run(sql`
        update activities set status = 'completed'
        where id = any(array(
            select id from activities
            where status = 'scheduled' and ends_at(start_at, duration_min) <= ${db.now()}
            for no key update skip locked))`);
}
