// What waits for a group's moderators. No query here asks about blocks: they shield nobody.
import { sql } from '../database/sql.js';

/** A query for the people who ask to join. */
export function joinRequests(groupId) {
    return sql`
        select m.user_id as id, m.joined_at as waiting_since, m.was_removed
        from group_members m join users asker on asker.id = m.user_id
        where m.group_id = ${groupId} and m.status = 'requested' and asker.listed`;
}

/**
 * A query for the comments with open reports on the group's activities. A moderator's own are left
 * for others to judge. Reporters and their notes, which could name them, are never read.
 */
export function reportedComments(moderatorId, groupId) {
    return sql`
        select c.id, c.author_id, c.body, c.hidden, c.activity_id, a.title as activity_title,
            min(r.created_at) as waiting_since, count(*) as report_count,
            array_agg(distinct r.reason) as reasons
        from reports r
        join comments c on c.id = r.target_id
        join activities a on a.id = c.activity_id
        join users author on author.id = c.author_id
        where r.status = 'open' and r.target_type = 'comment' and a.group_id = ${groupId}
            and not a.taken_down and not a.orphaned and author.listed and author.id <> ${moderatorId}
        group by c.id, a.id`;
}
