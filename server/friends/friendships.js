// Every change here needs both people's locks.
import { newRow, sql } from '../database/sql.js';
import { conflict, forbidden, found, invalid } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { releaseUnsightedAround } from '../participation/release.js';
import { requirePerson } from '../people/access.js';
import { SENDER_WAITS } from './status.js';

const sentBy = (requesterId, addresseeId) =>
    sql`(f.requester_id = ${requesterId} and f.addressee_id = ${addresseeId})`;

/** Asks someone to be friends, or accepts if they asked first. Returns the friendship's id. */
export async function requestFriendship(tx, viewer, userId) {
    if (userId === viewer.id) throw invalid({ userId: 'You cannot add yourself as a friend' });
    await requirePerson(tx, viewer, userId);

    const theirs = await tx.one(sql`
        select id from friendships f where ${sentBy(userId, viewer.id)} and not withdrawn`);
    if (theirs) {
        await acceptFriendship(tx, viewer, theirs.id);
        return theirs.id;
    }

    const earlier = await tx.one(sql`
        update friendships f
        set withdrawn = false, created_at = case when withdrawn then ${tx.now()} else created_at end
        where ${sentBy(viewer.id, userId)}
        returning id`);
    if (earlier) return earlier.id;

    const request = { requesterId: viewer.id, addresseeId: userId, status: 'pending' };
    const { id } = await tx.one(sql`
        insert into friendships ${newRow({ ...request, createdAt: tx.now() })} returning id`);
    await notify(tx, { type: 'friend_request', to: [userId], actorId: viewer.id });
    return id;
}

/** The `requesterId` and `status` of a request that is the viewer's to answer. */
export async function accessRequest(db, viewer, requestId) {
    const request = found(
        await db.one(sql`
            select f.requester_id, f.status
            from friendships f join users requester on requester.id = f.requester_id
            where f.id = ${requestId} and ${viewer.id} in (f.requester_id, f.addressee_id)
                and not f.withdrawn and requester.listed`),
    );
    if (request.requesterId === viewer.id) {
        throw forbidden('Only the person you asked can answer this request');
    }
    return request;
}

export async function acceptFriendship(tx, viewer, requestId) {
    const { requesterId, status } = await accessRequest(tx, viewer, requestId);
    if (status === 'accepted') return;

    await tx.run(sql`update friendships set status = 'accepted' where id = ${requestId}`);
    await tx.run(sql`
        insert into friends (user_id, friend_id)
        values (${viewer.id}, ${requesterId}), (${requesterId}, ${viewer.id})`);
    await notify(tx, { type: 'friend_accepted', to: [requesterId], actorId: viewer.id });
}

export async function declineRequest(tx, viewer, requestId) {
    const { status } = await accessRequest(tx, viewer, requestId);
    if (status === 'accepted') throw conflict('already_friends', 'You are already friends');
    await tx.run(sql`update friendships set status = 'declined' where id = ${requestId}`);
}

export async function withdrawRequest(tx, requesterId, addresseeId) {
    await tx.run(sql`
        update friendships f set withdrawn = true
        where ${sentBy(requesterId, addresseeId)} and ${SENDER_WAITS}`);
}

/** Ends a friendship, and says whether there was one. The caller releases the seats it gave. */
export async function endFriendship(tx, oneId, otherId) {
    const ended = await tx.run(sql`
        delete from friends
        where (user_id, friend_id) in ((${oneId}, ${otherId}), (${otherId}, ${oneId}))`);
    if (ended === 0) return false;
    await tx.run(sql`
        delete from friendships f where ${sentBy(oneId, otherId)} or ${sentBy(otherId, oneId)}`);
    return true;
}

/** Unfriends someone, or takes back the viewer's request to them. */
export async function removeFriend(tx, viewer, userId) {
    await withdrawRequest(tx, viewer.id, userId);
    if (await endFriendship(tx, viewer.id, userId)) {
        await releaseUnsightedAround(tx, [viewer.id, userId], { actorId: viewer.id });
    }
}
