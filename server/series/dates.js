import { hasEnded } from '../activities/phase.js';
import { listActivities } from '../activities/view.js';
import { canSee } from '../activities/visibility.js';
import { empty, sql } from '../database/sql.js';
import { found } from '../http/errors.js';

/** The stored series, or a 404 where the viewer can see none of its dates. */
export async function accessSeries(db, viewer, seriesId) {
    return found(
        await db.one(sql`
            select * from series
            where id = ${seriesId} and exists (
                select from activities a where a.series_id = ${seriesId} and ${canSee(viewer.id)})`),
    );
}

export async function listSeriesDates(db, viewer, seriesId, query) {
    const notOver = sql`and not ${hasEnded(db.now())}`;
    const page = await listActivities(db, viewer, {
        where: sql`a.series_id = ${seriesId} ${query.when === 'upcoming' ? notOver : empty}`,
        page: query,
    });
    if (page.items.length === 0) await accessSeries(db, viewer, seriesId);
    return page;
}
