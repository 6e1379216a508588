import { NOTIFICATION_TYPES } from '@turnout/rules/notifications.js';
import { sql } from '../database/sql.js';

export async function readMutedTypes(db, viewer) {
    const { muted } = await db.one(sql`
        select muted_notifications as muted from users where id = ${viewer.id}`);
    return muted;
}

export async function readNotificationSettings(db, viewer) {
    const muted = await readMutedTypes(db, viewer);
    return Object.fromEntries(NOTIFICATION_TYPES.map((type) => [type, !muted.includes(type)]));
}

export async function changeNotificationSettings(tx, viewer, changes) {
    const settings = { ...(await readNotificationSettings(tx, viewer)), ...changes };
    const muted = NOTIFICATION_TYPES.filter((type) => !settings[type]);
    await tx.run(sql`update users set muted_notifications = ${muted} where id = ${viewer.id}`);
    return settings;
}
