import { selectActivities, SOONEST_FIRST } from '../activities/view.js';
import { isListedFor } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { originOf } from '../feed/origin.js';
import { accessGroup } from './access.js';

/**
 * A query for the activities posted or shared to a group that meet `where` (a condition on `a`) and
 * are listed for the viewer. `take` orders and limits them.
 */
export function activitiesOnPage(viewerId, groupId, { where, take }) {
    const from = (source) => sql`(
        select a.id, a.title, a.sport, a.start_at
        from ${source} and ${where} and ${isListedFor(viewerId)} ${take})`;
    const posted = from(sql`activities a where a.group_id = ${groupId}`);
    const shared = from(sql`
        activity_shares share join activities a on a.id = share.activity_id
        where share.group_id = ${groupId} and share.status = 'active' and a.visibility = 'public'`);
    return sql`select * from (${posted} union ${shared}) a ${take}`;
}

export async function listGroupActivities(db, viewer, groupId, page) {
    await accessGroup(db, viewer, groupId);
    const take = SOONEST_FIRST.take(page);
    const where = sql`a.start_at > ${db.now()} and ${SOONEST_FIRST.after(page)}`;
    const ids = sql`select id from (${activitiesOnPage(viewer.id, groupId, { where, take })}) listed`;
    const origin = originOf(viewer, page);
    const rows = await db.many(sql`${selectActivities(viewer, ids, { origin })} ${take}`);
    return SOONEST_FIRST.toPage(rows, page);
}
