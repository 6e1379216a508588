import { COMMENT_LIMITS } from '@turnout/rules/comments.js';
import { accessAsInsider } from '../activities/insiders.js';
import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { found } from '../http/errors.js';
import { commentsAcrossBlocks, selectComments, showsComment } from './view.js';

const NEWEST_FIRST = pagedBy([['seq', 'c.seq', 'bigint']], 'desc');

/** The `seq` of the comment to start from, and the ids of up to `count` that follow it. */
function findStart(db, viewer, activityId, commentId, count) {
    return db.one(sql`
        select start.seq, array(
            select c.id from comments c
            where c.activity_id = ${activityId} and c.seq > start.seq and ${showsComment(viewer.id)}
            order by c.seq limit ${count}
        ) as newer_ids
        from (
            select c.seq from comments c
            where c.id = ${commentId} and c.activity_id = ${activityId}
                and ${showsComment(viewer.id)}
        ) start`);
}

async function countBlocked(db, viewer, activityId) {
    const { count } = await db.one(sql`
        select count(*) from (${commentsAcrossBlocks(viewer.id, activityId)}) blocked`);
    return count;
}

/** One page of a thread, as `threadPage` declares it. */
export async function readThread(db, viewer, activityId, { from, ...page }) {
    const { myRole } = await accessAsInsider(db, viewer, activityId);
    const isFirstPage = !page.cursor;
    const step = Math.ceil(page.limit / 2);
    const start =
        isFirstPage && from ? await findStart(db, viewer, activityId, from, step + 1) : undefined;
    const select = (where) =>
        selectComments(viewer.id, sql`c.activity_id = ${activityId} and ${where}`);

    const range = start ? sql`c.seq <= ${start.seq}` : NEWEST_FIRST.after(page);
    const [rows, pinned, blockedCount] = await Promise.all([
        db.many(sql`${select(range)} ${NEWEST_FIRST.take(page)}`),
        isFirstPage
            ? db.many(sql`
                ${select(sql`c.is_announcement`)} order by c.seq desc limit ${COMMENT_LIMITS.pinned}`)
            : [],
        isFirstPage && myRole ? countBlocked(db, viewer, activityId) : 0,
    ]);

    const newerIds = start?.newerIds ?? [];
    return {
        ...NEWEST_FIRST.toPage(rows, page),
        pinned,
        blockedCount,
        hasNewer: newerIds.length > 0,
        newerFrom: newerIds.length > step ? newerIds[step - 1] : null,
    };
}

export async function readOwnComment(db, viewer, commentId) {
    const isOwn = sql`c.id = ${commentId} and c.author_id = ${viewer.id}`;
    return found(await db.one(selectComments(viewer.id, isOwn)));
}
