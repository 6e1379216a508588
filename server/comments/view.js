import { canSee, isInsider } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { personById } from '../people/person.js';
import { areFriends, hasHidden, seesPerson } from '../people/relations.js';

/** Whether the comment `c` is shown to a viewer who may read its thread. */
export function showsComment(viewerId) {
    // A subquery, not a join, so that a page is always read in the order of the thread's index.
    return sql`(
        not c.hidden and (
            select ${seesPerson(viewerId, 'author')}
                and not ${hasHidden(viewerId, 'user', sql`author.id`)}
                and not ${hasHidden(viewerId, 'comment', sql`c.id`)}
            from users author where author.id = c.author_id))`;
}

/** Whether the viewer may read the comment `c` by `u` on the activity `a`, hides aside. */
export function mayReadComment(viewerId) {
    return sql`(
        not c.hidden and ${seesPerson(viewerId, 'u')} and ${canSee(viewerId)} and ${isInsider(viewerId)})`;
}

/** A query for an activity's comments `c` that only a block keeps from the viewer. */
export function commentsAcrossBlocks(viewerId, activityId) {
    return sql`
        select c.id, c.activity_id, c.author_id
        from comments c join users author on author.id = c.author_id
        where c.activity_id = ${activityId} and not c.hidden and author.listed
            and c.author_id = any(array(
                select blocked_id from blocks where blocker_id = ${viewerId}
                union all
                select blocker_id from blocks where blocked_id = ${viewerId}))`;
}

/** Selects the comments `c` that meet `where` and are shown to the viewer. */
export function selectComments(viewerId, where) {
    return sql`
        select c.id, c.seq, c.activity_id, c.author_id, c.body, c.is_announcement, c.hidden,
            c.created_at,
            ${personById(sql`c.author_id`)} as author,
            ${areFriends(viewerId, sql`c.author_id`)} as author_is_friend,
            coalesce(mentioned.ids, '{}') as mentions,
            coalesce(mentioned.handles, '{}') as mention_handles
        from comments c
        cross join lateral (
            select array_agg(m.user_id order by m.handle) as ids,
                array_agg(m.handle order by m.handle) as handles
            from comment_mentions m join users u on u.id = m.user_id
            where m.comment_id = c.id and ${seesPerson(viewerId, 'u')} is true
        ) mentioned
        where ${where} and ${showsComment(viewerId)}`;
}
