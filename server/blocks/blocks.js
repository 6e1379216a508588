import { pagedBy } from '../database/paging.js';
import { newRow, sql } from '../database/sql.js';
import { endFriendship, withdrawRequest } from '../friends/friendships.js';
import { found, invalid } from '../http/errors.js';
import { releaseUnsightedAround } from '../participation/release.js';
import { personColumns } from '../people/person.js';

const LATEST_BLOCK_FIRST = pagedBy(
    [
        ['blockedAt', 'b.created_at', 'timestamptz'],
        ['id', 'b.blocked_id', 'uuid'],
    ],
    'desc',
);

/** Needs both people's locks. */
export async function blockPerson(tx, viewer, userId) {
    if (userId === viewer.id) throw invalid({ userId: 'You cannot block yourself' });
    // Their block does not prevent this one, or they could lift theirs and come back at will.
    found(await tx.one(sql`select from users where id = ${userId} and listed`));

    await tx.run(sql`
        insert into blocks ${newRow({ blockerId: viewer.id, blockedId: userId, createdAt: tx.now() })}
        on conflict do nothing`);
    await endFriendship(tx, viewer.id, userId);
    await withdrawRequest(tx, viewer.id, userId);
    await withdrawRequest(tx, userId, viewer.id);

    const both = [viewer.id, userId];
    await releaseUnsightedAround(tx, both, { actorId: viewer.id, silentFor: both });
}

export async function unblockPerson(tx, viewer, userId) {
    await tx.run(
        sql`delete from blocks where blocker_id = ${viewer.id} and blocked_id = ${userId}`,
    );
}

export async function listBlocked(db, viewer, page) {
    const rows = await db.many(sql`
        select ${personColumns('u')}, b.created_at as blocked_at
        from blocks b join users u on u.id = b.blocked_id
        where b.blocker_id = ${viewer.id} and u.listed and ${LATEST_BLOCK_FIRST.after(page)}
        ${LATEST_BLOCK_FIRST.take(page)}`);
    return LATEST_BLOCK_FIRST.toPage(rows, page);
}
