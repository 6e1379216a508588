import { sql } from '../database/sql.js';
import { KEPT_DAYS } from '../privacy/retention.js';
import { daysAgo } from '../time.js';

export async function notificationJobs(app) {
    app.schedule('forget_old_notifications', '41 3 * * *', async (db) => {
        const cutoff = daysAgo(db, KEPT_DAYS.notification);
        await db.run(sql`delete from notifications where created_at < ${cutoff}`);
    });
}
