import { sql } from '../database/sql.js';

/** Those of `sessions`, each `{ userId, sessionId }`, that are no longer signed in. */
export async function endedAmong(db, sessions) {
    const rows = await db.many(sql`
        select s.id from sessions s join users u on u.id = s.user_id
        where s.id = any(${sessions.map(({ sessionId }) => sessionId)})
            and u.deletion_requested_at is null and u.suspended_at is null`);
    const open = new Set(rows.map(({ id }) => id));
    return sessions.filter(({ sessionId }) => !open.has(sessionId));
}
