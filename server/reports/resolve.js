import { REPORTERS_TO_HIDE_A_COMMENT } from '@turnout/rules/reports.js';
import { publishThreadChange } from '../comments/audience.js';
import { sql } from '../database/sql.js';

/** Whether the report `r` is about this target. */
export const isAbout = ({ targetType, targetId }) =>
    sql`(r.target_type = ${targetType} and r.target_id = ${targetId})`;

/** Hides a comment if enough people have open reports on it or one was actioned, else shows it. */
async function judgeComment(tx, target) {
    // Deleted accounts do not count, or one person could report, start afresh and report again.
    const changed = await tx.one(sql`
        update comments set hidden = not hidden
        where id = ${target.targetId} and hidden <> (
            select count(*) filter (where r.status = 'actioned') > 0
                or count(*) filter (where r.status = 'open' and reporter.listed)
                    >= ${REPORTERS_TO_HIDE_A_COMMENT}
            from reports r join users reporter on reporter.id = r.reporter_id
            where ${isAbout(target)})
        returning activity_id, author_id`);
    if (changed) await publishThreadChange(tx, changed);
}

/** Runs `change` on a target's reports, and keeps a reported comment in step with them. */
export async function changeReports(tx, target, change) {
    if (target.targetType !== 'comment') return change();

    // Without the lock, simultaneous reporters would not count each other.
    await tx.run(sql`select from comments where id = ${target.targetId} for no key update`);
    const result = await change();
    await judgeComment(tx, target);
    return result;
}

/**
 * Marks a target's open reports, or its one with `reportId`, 'actioned' or 'dismissed'. That hides
 * or restores a comment. Taking anything else down is the caller's job.
 *
 * @returns how many reports it marked
 */
export function resolveReports(tx, target, status, { reportId } = {}) {
    const which = reportId ? sql`r.id = ${reportId}` : sql`r.status = 'open'`;
    return changeReports(tx, target, () =>
        tx.run(sql`
            update reports r set status = ${status}
            where ${isAbout(target)} and ${which} and r.status <> 'actioned'`),
    );
}

/** Drops these people's open reports, so that no comment stays hidden with nothing to review. */
export async function withdrawReports(tx, reporterIds) {
    const reports = await tx.many(sql`
        select id, target_type, target_id from reports
        where reporter_id = any(${reporterIds}) and status = 'open' order by target_id`);
    for (const report of reports) {
        await changeReports(tx, report, () =>
            tx.run(sql`delete from reports where id = ${report.id}`),
        );
    }
}
