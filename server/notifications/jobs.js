import { sql } from '../database/sql.js';
import { DAY_MS } from '../time.js';

const KEPT_DAYS = 180;

export async function notificationJobs(app) {
    app.schedule('forget_old_notifications', '41 3 * * *', async (db) => {
        const cutoff = new Date(db.now() - KEPT_DAYS * DAY_MS);
        await db.run(sql`delete from notifications where created_at < ${cutoff}`);
    });
}
