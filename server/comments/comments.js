import { mentionedHandles } from '@turnout/rules/mentions.js';
import { requireManager } from '../activities/access.js';
import { accessAsInsider } from '../activities/insiders.js';
import { newRow, sql } from '../database/sql.js';
import { areFriends } from '../people/relations.js';
import { notifyOfComment, publishThreadChange } from './audience.js';
import { countComment } from './pace.js';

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
