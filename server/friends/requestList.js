import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { NEEDS_ANSWER, relatedPersonColumns, SENDER_WAITS } from './status.js';

const NEWEST_FIRST = pagedBy(
    [
        ['createdAt', 'f.created_at', 'timestamptz'],
        ['id', 'f.id', 'uuid'],
    ],
    'desc',
);

async function selectFriendships(db, viewer, clauses) {
    const rows = await db.many(sql`
        select f.id as friendship_id, f.requester_id, f.addressee_id, f.created_at,
            case f.status when 'declined' then 'pending' else f.status end as status,
            ${relatedPersonColumns(viewer.id)}
        from friendships f
        join users u on u.listed and u.id =
            case when f.requester_id = ${viewer.id} then f.addressee_id else f.requester_id end
        ${clauses}`);
    return rows.map(({ friendshipId, requesterId, addresseeId, createdAt, status, ...person }) => ({
        id: friendshipId,
        requesterId,
        addresseeId,
        createdAt,
        status,
        person,
    }));
}

export async function readFriendship(db, viewer, friendshipId) {
    const [friendship] = await selectFriendships(db, viewer, sql`where f.id = ${friendshipId}`);
    return friendship;
}

/** The open requests to and from the viewer, or those in one `direction`. */
export async function listRequests(db, viewer, { direction = 'both', ...page }) {
    const incoming = sql`f.addressee_id = ${viewer.id} and ${NEEDS_ANSWER}`;
    const outgoing = sql`f.requester_id = ${viewer.id} and ${SENDER_WAITS}`;
    const wanted = { incoming, outgoing, both: sql`(${incoming} or ${outgoing})` }[direction];

    const rows = await selectFriendships(
        db,
        viewer,
        sql`where ${wanted} and ${NEWEST_FIRST.after(page)} ${NEWEST_FIRST.take(page)}`,
    );
    const counts = await db.one(sql`
        select count(*) as incoming_count
        from friendships f join users u on u.id = f.requester_id
        where ${incoming} and u.listed`);
    return { ...NEWEST_FIRST.toPage(rows, page), ...counts };
}
