import { accessActivity, requireManager } from '../activities/access.js';
import { canSee, isInsider, managingRole } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { moderates } from '../groups/roles.js';
import { forbidden, found, notFound } from '../http/errors.js';
import { resolveReports } from '../reports/resolve.js';
import { publishThreadChange } from './audience.js';
import { commentsAcrossBlocks, showsComment } from './view.js';

async function removeLocked(tx, viewer, comment) {
    // Authors cannot close the reports against themselves: those keep the text, for staff.
    if (comment.authorId !== viewer.id) {
        await resolveReports(tx, { targetType: 'comment', targetId: comment.id }, 'actioned');
    }
    // Before the removal, while the comment still makes its author one of the people involved.
    await publishThreadChange(tx, comment);
    await tx.run(sql`delete from comments where id = ${comment.id}`);
}

/** Its author and the group's moderators need no sight of the activity: a block must not stop them. */
export async function removeComment(tx, viewer, commentId) {
    const comment = found(
        await tx.one(sql`
            select c.id, c.activity_id, c.author_id,
                sight.reads and ${showsComment(viewer.id)} as shown,
                c.author_id = ${viewer.id} or ${moderates(viewer.id, sql`a.group_id`)}
                    or (sight.reads and ${managingRole(viewer.id)} is not null) as removable
            from comments c
            join activities a on a.id = c.activity_id
            cross join lateral (select ${canSee(viewer.id)} and ${isInsider(viewer.id)} as reads) sight
            where c.id = ${commentId}
            for update of c`),
    );
    if (!comment.removable) {
        throw comment.shown
            ? forbidden('Only its author, the hosts and moderators can remove a comment')
            : notFound();
    }
    await removeLocked(tx, viewer, comment);
}

/** Clears a host's thread of what they cannot read, and so cannot remove one comment at a time. */
export async function removeBlockedComments(tx, viewer, activityId) {
    requireManager(await accessActivity(tx, viewer, activityId));
    const comments = await tx.many(sql`
        ${commentsAcrossBlocks(viewer.id, activityId)} order by c.id for update of c`);
    for (const comment of comments) await removeLocked(tx, viewer, comment);
}
