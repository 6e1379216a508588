import { addDays } from '@turnout/rules/series.js';
import { sql } from '../database/sql.js';
import { notify } from '../notifications/notify.js';
import { toLocal } from '../time.js';

// The last date can be six days before the end date, so this leaves the host at least four.
const NOTICE_DAYS = 10;

/** Tells each host, once, that a series is about to run out. The notice opens its last date. */
export function noticeEndingSeries(db) {
    return db.transaction(async (tx) => {
        const ending = await tx.many(sql`
            update series set ending_notice_due = false
            where ending_notice_due and until_date <= ${tx.now()}::timestamptz::date + ${NOTICE_DAYS}::integer
            returning host_id, (
                select id from activities where series_id = series.id and status <> 'cancelled'
                order by start_at desc limit 1
            ) as activity_id`);
        for (const { hostId, activityId } of ending) {
            if (activityId) await notify(tx, { type: 'series_ending', to: [hostId], activityId });
        }
    });
}

/** Ends a series before one of its dates. That is on purpose, so its host needs no notice. */
export async function endSeriesBefore(tx, { seriesId, startAt, timeZone }) {
    const dayBefore = addDays(toLocal(startAt, timeZone).date, -1);
    await tx.run(sql`
        update series set until_date = least(until_date, ${dayBefore}), ending_notice_due = false
        where id = ${seriesId}`);
}
