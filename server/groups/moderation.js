import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { forbidden, found } from '../http/errors.js';
import { personJson } from '../people/person.js';
import { standingJson } from '../people/standing.js';
import { resolveReports } from '../reports/resolve.js';
import { accessGroup, requireModerator } from './access.js';
import { joinRequests, reportedComments } from './queue.js';

const LONGEST_WAIT_FIRST = pagedBy([
    ['waitingSince', 'item.waiting_since', 'timestamptz'],
    ['id', 'item.id', 'uuid'],
]);

/** Join requests and reported comments, or only those of `query.kind`. */
export async function listQueue(db, viewer, groupId, query) {
    requireModerator(await accessGroup(db, viewer, groupId));
    const take = LONGEST_WAIT_FIRST.take(query);
    const pageOf = (items) =>
        sql`(select * from (${items}) item where ${LONGEST_WAIT_FIRST.after(query)} ${take}) item`;
    const kinds = {
        request: sql`
            select 'request' as kind, item.id, item.waiting_since,
                ${personJson('u')}::jsonb || jsonb_build_object(
                    'wasRemoved', item.was_removed, 'standing', ${standingJson(viewer.id, 'u')}
                ) as details
            from ${pageOf(joinRequests(groupId))} join users u on u.id = item.id`,
        comment: sql`
            select 'comment' as kind, item.id, item.waiting_since,
                jsonb_build_object(
                    'author', ${personJson('u')}, 'body', item.body, 'hidden', item.hidden,
                    'activityId', item.activity_id, 'activityTitle', item.activity_title,
                    'reportCount', item.report_count, 'reasons', item.reasons
                ) as details
            from ${pageOf(reportedComments(viewer.id, groupId))}
            join users u on u.id = item.author_id`,
    };
    const items = kinds[query.kind] ?? sql`${kinds.request} union all ${kinds.comment}`;
    const rows = await db.many(sql`select * from (${items}) item ${take}`);
    return LONGEST_WAIT_FIRST.toPage(
        rows.map(({ details, ...item }) => ({ ...details, ...item })),
        query,
    );
}

/** Closes the reports on a comment under one of the group's activities, which hides or restores it. */
export async function settleComment(tx, viewer, groupId, commentId, status) {
    requireModerator(await accessGroup(tx, viewer, groupId));
    const { authorId } = found(
        await tx.one(sql`
            select c.author_id from comments c join activities a on a.id = c.activity_id
            where c.id = ${commentId} and a.group_id = ${groupId}`),
    );
    if (authorId === viewer.id) throw forbidden('Someone else has to judge your own comment');
    await resolveReports(tx, { targetType: 'comment', targetId: commentId }, status);
}
