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
            where a.cell = searched.cell and ${SOONEST_FIRST.after(query)}
                and ${condition} and ${matches} ${take}
        ) a ${take}`;

    // Public activities are cheap to check, and a page of them bounds how far ahead this page can
    // reach. Only the others inside that bound are checked, however many the viewer cannot see.
    const withinHorizon = sql`(a.start_at, a.id) <= (
        coalesce((select start_at from horizon), 'infinity'), (select id from horizon))`;
    const ids = sql`
        with open as (${firstPageWhere(sql`a.visibility = 'public'`)}),
        horizon as (select * from open order by start_at, id offset ${query.limit})
        select a.id from (
            select * from open
            union all (${firstPageWhere(sql`a.visibility <> 'public' and ${withinHorizon}`)})
        ) a ${take}`;
    return sql`${selectActivities(viewer, ids, { origin })} ${take}`;
}

export async function listFeed(db, viewer, query) {
    return SOONEST_FIRST.toPage(await db.many(feedStatement(viewer, query, db.now())), query);
}
