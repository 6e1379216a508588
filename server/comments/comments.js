import { mentionedHandles } from '@turnout/rules/mentions.js';
import { requireManager } from '../activities/access.js';
import { accessAsInsider } from '../activities/insiders.js';
import { canSee, isInsider, managingRole } from '../activities/visibility.js';
import { newRow, sql } from '../database/sql.js';
import { moderates } from '../groups/roles.js';
import { forbidden, found, notFound } from '../http/errors.js';
import { areFriends } from '../people/relations.js';
import { resolveReports } from '../reports/resolve.js';
import { notifyOfComment, publishThreadChange } from './audience.js';
import { countComment } from './pace.js';
import { showsComment } from './view.js';

/** Records the friends whom the text names, and returns their ids. */
async function resolveMentions(tx, { id, authorId, body }) {
    const mentions = await tx.many(sql`
        insert into comment_mentions (comment_id, user_id, handle)
        select ${id}, u.id, u.handle from users u
        where u.handle = any(${mentionedHandles(body)}) and u.listed
            and ${areFriends(authorId, sql`u.id`)} is true
        returning user_id`);
    return mentions.map(({ userId }) => userId);
}

/** Posts a comment and returns its id. */
export async function postComment(tx, viewer, activityId, { body, isAnnouncement }) {
    const activity = await accessAsInsider(tx, viewer, activityId, { verb: 'comment' });
    if (isAnnouncement) requireManager(activity);
    await countComment(tx, viewer);

    const comment = await tx.one(sql`
        insert into comments
        ${newRow({ activityId, authorId: viewer.id, body, isAnnouncement, createdAt: tx.now() })}
        returning *`);
    await notifyOfComment(tx, comment, await resolveMentions(tx, comment));
    await publishThreadChange(tx, comment);
    return comment.id;
}

/** Its author and the group's moderators need no sight of the activity: a block must not stop them. */
export async function removeComment(tx, viewer, commentId) {
    const comment = found(
        await tx.one(sql`
            select c.activity_id, c.author_id,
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
    // Authors cannot close the reports against themselves: those keep the text, for staff.
    if (comment.authorId !== viewer.id) {
        await resolveReports(tx, { targetType: 'comment', targetId: commentId }, 'actioned');
    }
    // Before the removal, while the comment still makes its author one of the people involved.
    await publishThreadChange(tx, comment);
    await tx.run(sql`delete from comments where id = ${commentId}`);
}
