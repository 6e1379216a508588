import { selectActivities, SOONEST_FIRST } from '../activities/view.js';
import { sql } from '../database/sql.js';
import { nearbySearch } from './search.js';

/** The statement for one page of the feed. */
export function feedStatement(viewer, query, now) {
    const { origin, cells, matches } = nearbySearch(viewer, query, now);
    const take = SOONEST_FIRST.take(query);
    const firstPageWhere = (condition) => sql`
        select a.id, a.start_at from ${cells}
        cross join lateral (
            select a.id, a.start_at from activities a
            where ${condition} and ${SOONEST_FIRST.after(query)} and ${matches} ${take}
        ) a ${take}`;

    // Public activities are cheap to check, and a page of them bounds how far ahead this page can
    // reach. Only the others inside that bound are checked, however many the viewer cannot see.
    const horizon = sql`coalesce(
        (select start_at from open order by start_at offset ${query.limit}), 'infinity')`;
    const ids = sql`
        with open as (${firstPageWhere(sql`a.visibility = 'public'`)})
        select a.id from (
            select * from open
            union all (${firstPageWhere(sql`a.visibility <> 'public' and a.start_at <= ${horizon}`)})
        ) a ${take}`;
    return sql`${selectActivities(viewer, ids, { origin })} ${take}`;
}

export async function listFeed(db, viewer, query) {
    return SOONEST_FIRST.toPage(await db.many(feedStatement(viewer, query, db.now())), query);
}
