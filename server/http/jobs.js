import { sql } from '../database/sql.js';
import { KEPT_DAYS } from '../privacy/retention.js';
import { daysAgo } from '../time.js';

export async function requestJobs(app) {
    app.schedule('forget_old_requests', '7 * * * *', async (db) => {
        await db.run(sql`delete from rate_limits where expire < ${db.now().getTime()}`);
        await db.run(sql`
            delete from idempotency_keys
            where created_at < ${daysAgo(db, KEPT_DAYS.idempotencyKey)}`);
    });
}
