import { REPORTERS_TO_HIDE_A_COMMENT } from '@turnout/rules/reports.js';
import { sql } from '../database/sql.js';

/** Whether the report `r` is about this target. */
export const isAbout = ({ targetType, targetId }) =>
    sql`(r.target_type = ${targetType} and r.target_id = ${targetId})`;

/**
 * Runs `change` on a target's reports. A comment is then hidden if enough people have open reports
 * on it or one was actioned, and shown otherwise.
 */
export async function changeReports(tx, target, change) {
    if (target.targetType !== 'comment') return change();

    // Without the lock, simultaneous reporters would not count each other.
    await tx.run(sql`select from comments where id = ${target.targetId} for no key update`);
    const result = await change();
    // Deleted accounts do not count, or one person could report, start afresh and report again.
    await tx.run(sql`
        update comments set hidden = (
            select count(*) filter (where r.status = 'actioned') > 0
                or count(*) filter (where r.status = 'open' and reporter.listed)
                    >= ${REPORTERS_TO_HIDE_A_COMMENT}
            from reports r join users reporter on reporter.id = r.reporter_id
            where ${isAbout(target)})
        where id = ${target.targetId}`);
    return result;
}

/**
 * Closes a target's open reports as 'actioned' or 'dismissed': all of them, or the one with
 * `reportId`. That hides or restores a comment. Taking anything else down is the caller's job.
 *
 * @returns how many reports it closed
 */
export function resolveReports(tx, target, status, { reportId } = {}) {
    return changeReports(tx, target, () =>
        tx.run(sql`
            update reports r set status = ${status}
            where ${isAbout(target)} and r.status = 'open'
                and ${reportId ? sql`r.id = ${reportId}` : sql`true`}`),
    );
}
