import { canSee, isInsider } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { notify } from '../notifications/notify.js';
import { peopleIn } from '../participation/seats.js';
import { seesPerson } from '../people/relations.js';
import { publish } from '../realtime/publish.js';

// Writing or being named in one of the latest so many comments keeps a person in the conversation.
const CONVERSATION_LENGTH = 50;
const READER = sql`reader.id`;

function conversation(activityId) {
    return sql`(
        select id, author_id from comments where activity_id = ${activityId}
        order by seq desc limit ${CONVERSATION_LENGTH}) recent`;
}

/** Tells each person once: as a mention if it names them, else as an announcement or a comment. */
export async function notifyOfComment(tx, { id, activityId, authorId, isAnnouncement }, mentions) {
    const about = { actorId: authorId, activityId, targetId: id };
    const told = await notify(tx, { ...about, type: 'mention', to: mentions });
    const audience = isAnnouncement
        ? peopleIn([activityId], ['going', 'waiting'])
        : sql`${peopleIn([activityId], ['going'])} union select author_id from ${conversation(activityId)}`;
    await notify(tx, {
        ...about,
        type: isAnnouncement ? 'announcement' : 'comment',
        to: sql`${audience} except select unnest(${told}::uuid[])`,
    });
}

/** Has the open threads of the people involved reload, when a comment comes or goes. */
export async function publishThreadChange(tx, { activityId, authorId }) {
    const readers = await tx.many(sql`
        select reader.id from activities a, users reader
        where a.id = ${activityId}
            and reader.id = any(array(
                ${peopleIn([activityId], ['going', 'waiting', 'invited'])}
                union select author_id from ${conversation(activityId)}
                union select user_id from ${conversation(activityId)}
                    join comment_mentions on comment_id = recent.id
                union select user_id from group_members
                    where group_id = a.group_id and role <> 'member'))
            and (${seesPerson(authorId, 'reader')} and ${canSee(READER)} and ${isInsider(READER)})
                is true`);
    await publish(
        tx,
        { type: 'comments_changed', activityId },
        readers.map(({ id }) => [id]),
    );
}
