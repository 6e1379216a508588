import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { personById } from '../people/person.js';
import { REPORTED_CONTENT } from './content.js';

const REPORTS_SHOWN_PER_TARGET = 20;
const FILING_KEYS = [
    ['createdAt', 'r.created_at', 'timestamptz'],
    ['id', 'r.id', 'uuid'],
];
const OLDEST_FIRST = pagedBy(FILING_KEYS);
const NEWEST_FIRST = pagedBy(FILING_KEYS, 'desc');

const COLUMNS = sql`
    r.*, ${personById(sql`r.reporter_id`)} as reporter,
    ${personById(sql`r.reported_user_id`)} as reported_user, ${REPORTED_CONTENT} as content`;

export function readReport(db, reportId) {
    return db.one(sql`select ${COLUMNS} from reports r where r.id = ${reportId}`);
}

export async function listReports(db, { status, ...page }) {
    const rows = await db.many(sql`
        select ${COLUMNS} from reports r
        where ${status ? sql`r.status = ${status}` : sql`true`} and ${NEWEST_FIRST.after(page)}
        ${NEWEST_FIRST.take(page)}`);
    return NEWEST_FIRST.toPage(rows, page);
}

/** The first open report on each target, with `reportCount` and the target's open `reports`. */
export async function listReportedTargets(db, page) {
    const onTheSameTarget = sql`
        from reports fellow where fellow.target_id = r.target_id and fellow.status = 'open'`;
    const rows = await db.many(sql`
        select ${COLUMNS}, (select count(*) ${onTheSameTarget}) as report_count,
            array_to_json(array(
                select json_build_object(
                    'reporter', ${personById(sql`fellow.reporter_id`)}, 'reason', fellow.reason,
                    'note', fellow.note, 'reportedText', fellow.reported_text,
                    'createdAt', fellow.created_at)
                ${onTheSameTarget}
                order by fellow.created_at limit ${REPORTS_SHOWN_PER_TARGET}
            )) as reports
        from reports r
        where r.status = 'open' and ${OLDEST_FIRST.after(page)} and not exists (
            select ${onTheSameTarget} and (fellow.created_at, fellow.id) < (r.created_at, r.id))
        ${OLDEST_FIRST.take(page)}`);
    return OLDEST_FIRST.toPage(rows, page);
}
