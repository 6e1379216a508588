import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { moderates } from '../groups/roles.js';
import { personJson } from '../people/person.js';
import { blockedEitherWay, hasHidden } from '../people/relations.js';
import { changesPlans, mayHearOf, shuns, targets } from './audience.js';

const NEWEST_FIRST = pagedBy([['seq', 'n.seq', 'bigint']], 'desc');
const TYPE = sql`n.type`;

function mayNameActor(viewerId) {
    return sql`(
        not ${shuns(viewerId, sql`n.actor_id`)}
        and (select listed from users where id = n.actor_id))`;
}

/**
 * A notice with a known title outlives sight of the activity, but not a block. Only a cancellation
 * also outlives a takedown or its host's account, so that nobody turns up.
 */
function mayRecallActivity(viewerId) {
    return sql`(
        select not ${blockedEitherWay(viewerId, sql`host.id`)}
            and (n.type = 'activity_cancelled' or (host.listed and not a.taken_down))
        from activities a join users host on host.id = a.host_id
        where a.id = n.activity_id)`;
}

/** Whether the notification `n` is the viewer's, and about things that they may still see. */
function isShownTo(viewerId) {
    return sql`n.user_id = ${viewerId} and case
        when n.actor_id is not null and not ${changesPlans(TYPE)}
            and not ${mayNameActor(viewerId)} then false
        when ${targets(TYPE, 'comment')}
            and ${hasHidden(viewerId, 'comment', sql`n.target_id`)} then false
        when n.known_title is not null then ${mayRecallActivity(viewerId)}
        when n.activity_id is not null then ${mayHearOf(viewerId, sql`n.activity_id`, TYPE)}
        else n.type <> 'group_request' or ${moderates(viewerId, sql`n.group_id`)}
    end`;
}

async function countUnread(db, viewer) {
    const { count } = await db.one(sql`
        select count(*) from notifications n where not n.read and ${isShownTo(viewer.id)}`);
    return count;
}

async function readPage(db, viewer, query) {
    const rows = await db.many(sql`
        select n.seq, n.id, n.user_id, n.type, n.target_id, n.activity_id, n.group_id, n.read,
            n.created_at, g.name as group_name, c.body as comment_body,
            coalesce(n.known_title, a.title) as activity_title,
            coalesce(n.known_start_at, a.start_at) as activity_start_at,
            case when ${mayNameActor(viewer.id)} then ${personJson('actor')} end as actor,
            case
                when ${targets(TYPE, 'activity')} then a.id is null
                when ${targets(TYPE, 'comment')} then c.id is null
                else ${targets(TYPE, 'group')} and g.id is null
            end as target_gone
        from (
            select * from notifications n
            where ${query.unread ? sql`not n.read` : sql`true`} and ${NEWEST_FIRST.after(query)}
                and ${isShownTo(viewer.id)}
            ${NEWEST_FIRST.take(query)}
        ) n
        left join users actor on actor.id = n.actor_id
        left join activities a on a.id = n.activity_id and n.known_title is null
        left join groups g on g.id = n.group_id
        left join comments c on c.id = n.target_id and not c.hidden
        ${NEWEST_FIRST.take(query)}`);
    return NEWEST_FIRST.toPage(rows, query);
}

export async function listNotifications(db, viewer, query) {
    const [page, unreadCount] = await Promise.all([
        readPage(db, viewer, query),
        countUnread(db, viewer),
    ]);
    return { ...page, unreadCount };
}

/** Marks the notifications with these ids, or all of them. */
export async function markRead(tx, viewer, { ids }) {
    await tx.run(sql`
        update notifications set read = true
        where user_id = ${viewer.id} and not read and ${ids ? sql`id = any(${ids})` : sql`true`}`);
}
