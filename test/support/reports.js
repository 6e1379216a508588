import { DAYS_UNTIL_PURGE } from '@turnout/rules/privacy.js';
import { hoursFromNow } from './activities.js';

export const report = (reporter, targetType, { id }, fields) =>
    reporter.post('/reports', { targetType, targetId: id, reason: 'spam', ...fields });

export const decide = (staff, { id }, status, fields) =>
    staff.patch(`/admin/reports/${id}`, { status, ...fields });

/** Runs the purge as it would run so many days from now. */
export async function purge(server, days = DAYS_UNTIL_PURGE) {
    server.clock.set(hoursFromNow(days * 24 + 1));
    await server.runJob('purge_deleted_accounts');
    server.clock.reset();
}
