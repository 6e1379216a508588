import { cancelActivities } from '../activities/cancel.js';
import { tellParticipants } from '../activities/notices.js';
import { hasEnded } from '../activities/phase.js';
import { sql } from '../database/sql.js';
import { removeGroup } from '../groups/lifecycle.js';
import { conflict, found } from '../http/errors.js';
import { HAS_SIGNED_UP } from '../participation/seats.js';
import { resolveReports } from '../reports/resolve.js';
import { suspend } from './suspensions.js';

/** The other dates of its series go too where they say the same. */
async function takeDownActivity(tx, activityId) {
    const locked = await tx.many(sql`
        select a.id from activities reported
        join activities a on a.id = reported.id or a.series_id = reported.series_id
        where reported.id = ${activityId} and not a.taken_down
            and (a.title, a.description) is not distinct from (reported.title, reported.description)
        order by a.id for no key update of a`);
    const taken = sql`a.id = any(${locked.map(({ id }) => id)})`;
    await tellParticipants(
        tx,
        sql`${taken} and a.status = 'scheduled' and not ${hasEnded(tx.now())} and ${HAS_SIGNED_UP}`,
        { type: 'activity_cancelled', outOfSight: true },
    );
    await tx.run(sql`update activities a set taken_down = true where ${taken}`);
    // Nobody can see them now, so this sends no second notice.
    await cancelActivities(tx, taken);
}

async function action(tx, report) {
    const { targetType, targetId } = report;
    if (targetType === 'user') await suspend(tx, targetId);
    if (targetType === 'group') await removeGroup(tx, targetId);
    if (targetType === 'activity') await takeDownActivity(tx, targetId);
    await resolveReports(tx, report, 'actioned');
}

/**
 * Decides a report. Actioning settles every open report on its target, and is final. Dismissing
 * settles this one, or with `wholeTarget` all of them, and may be changed to actioning later.
 */
export async function decideReport(tx, reportId, { status, suspendsAuthor, wholeTarget }) {
    const report = found(await tx.one(sql`select * from reports where id = ${reportId}`));
    // Also where a host or moderator has actioned it already, by removing the comment.
    if (status === 'actioned' && suspendsAuthor) await suspend(tx, report.reportedUserId);
    if (report.status === status) return;
    if (report.status === 'actioned')
        throw conflict('actioned', 'This report was already actioned');

    if (status === 'actioned') await action(tx, report);
    else if (wholeTarget) await resolveReports(tx, report, status);
    await resolveReports(tx, report, status, { reportId });
}
