import { readAccount } from '../account/profile.js';
import { listNotifications } from '../notifications/inbox.js';
import { readMutedTypes } from '../notifications/settings.js';
import { EXPORT_SECTIONS } from './exportSections.js';

const ONE_PAGE_OF_EVERYTHING = { limit: 2 ** 31 };

/** The viewer's own data. The queries take turns, so that an export holds one connection. */
export async function exportData(db, viewer) {
    const { items } = await listNotifications(db, viewer, ONE_PAGE_OF_EVERYTHING);
    const data = {
        exportedAt: db.now(),
        profile: await readAccount(db, viewer),
        mutedNotifications: await readMutedTypes(db, viewer),
        notifications: items.filter(({ type }) => type !== 'join_declined'),
    };
    for (const [section, query] of Object.entries(EXPORT_SECTIONS)) {
        data[section] = await db.many(query(viewer.id));
    }
    return data;
}
