import { addDays, latestUntilDate, TOO_FAR } from '@turnout/rules/series.js';
import { announceActivity } from '../activities/announce.js';
import { requireMembership } from '../activities/audience.js';
import { insertDates } from '../activities/insertDates.js';
import { sql } from '../database/sql.js';
import { conflict, forbidden, invalid } from '../http/errors.js';
import { copyPaceGroups } from '../participation/paceGroups.js';
import { setActivityPhotos } from '../photos/attachments.js';
import { toLocal } from '../time.js';
import { accessSeries } from './dates.js';
import { weeklyStarts } from './localTimes.js';
import { lockSeries } from './scope.js';

/** Adds dates like the latest one that was not edited on its own. */
async function addDates(tx, viewer, seriesId, starts) {
    const model = await tx.one(sql`
        select a.*, array(
            select photo_id from activity_photos where activity_id = a.id order by position
        ) as photo_ids
        from activities a where a.series_id = ${seriesId} and not a.taken_down
        order by a.edited_alone, a.start_at desc limit 1`);
    if (model.groupId) await requireMembership(tx, viewer, model.groupId);
    else if (model.visibility === 'group') {
        throw conflict('group_deleted', 'The group that this series was for has been deleted');
    }

    const ids = await insertDates(tx, model, starts);
    await setActivityPhotos(tx, ids, model.photoIds);
    await copyPaceGroups(tx, model.id, ids);
    await announceActivity(tx, { ...model, id: ids[0] });
}

/** Carries a series on to `untilDate`, or as far as it may go. It is never shortened. */
export async function extendSeries(tx, viewer, seriesId, { untilDate }) {
    await lockSeries(tx, seriesId);
    const series = await accessSeries(tx, viewer, seriesId);
    if (series.hostId !== viewer.id) throw forbidden('Only the host can extend a series');

    const today = toLocal(tx.now(), series.timeZone).date;
    const extended = { ...series, untilDate: untilDate ?? latestUntilDate(today) };
    if (extended.untilDate > latestUntilDate(today)) throw invalid({ untilDate: TOO_FAR });
    if (extended.untilDate <= series.untilDate) return series;

    const firstDate = series.untilDate < today ? today : addDays(series.untilDate, 1);
    const starts = weeklyStarts(firstDate, extended).filter((start) => start > tx.now());
    if (starts.length > 0) await addDates(tx, viewer, seriesId, starts);
    await tx.run(sql`
        update series set until_date = ${extended.untilDate}, ending_notice_due = true
        where id = ${seriesId}`);
    return extended;
}
