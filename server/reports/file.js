import { REPORT_NOTE_LENGTH } from '@turnout/rules/reports.js';
import { newRow, sql } from '../database/sql.js';
import { found, invalid } from '../http/errors.js';
import { changeReports, isAbout } from './resolve.js';
import { findReportable } from './targets.js';

const MAX_GATHERED_NOTES_LENGTH = 10 * REPORT_NOTE_LENGTH.max;

function addNote(tx, report, note) {
    if (!note || report.note?.includes(note)) return report;
    return tx.one(sql`
        update reports
        set note = right(concat_ws(chr(10), note, ${note}::text), ${MAX_GATHERED_NOTES_LENGTH})
        where id = ${report.id} returning *`);
}

/** Files a report. A person has one open report on a target: reporting again adds to its note. */
export async function fileReport(tx, viewer, input) {
    const earlier = await tx.one(sql`
        select r.* from reports r
        where ${isAbout(input)} and r.reporter_id = ${viewer.id} and r.status = 'open'`);
    if (earlier) return addNote(tx, earlier, input.note);

    const target = found(await findReportable(tx, viewer, input));
    if (target.userId === viewer.id) {
        throw invalid({ targetId: 'You cannot report yourself or what you posted' });
    }
    const row = newRow({
        ...input,
        reporterId: viewer.id,
        reportedUserId: target.userId,
        reportedText: target.text,
        createdAt: tx.now(),
    });
    return changeReports(tx, input, () => tx.one(sql`insert into reports ${row} returning *`));
}
