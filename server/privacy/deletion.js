import { hasEnded } from '../activities/phase.js';
import { sql } from '../database/sql.js';
import { found } from '../http/errors.js';
import { lockFriendsOfFriendsActivities, releaseUnsighted } from '../participation/release.js';
import { withdrawPerson } from './withdraw.js';

/** Two of a person's friends may have been friends of friends through that person alone. */
async function releaseStrangers(tx, friendIds) {
    const hostedIds = await lockFriendsOfFriendsActivities(tx, friendIds);
    await releaseUnsighted(
        tx,
        sql`p.activity_id = any(${hostedIds})
            and p.user_id in (select unnest(${friendIds}::uuid[])) is true`,
    );
}

async function endFriendships(tx, userId) {
    await tx.run(sql`delete from friendships where ${userId} in (requester_id, addressee_id)`);
    await tx.run(sql`delete from friends where friend_id = ${userId}`);
    const friends = await tx.many(
        sql`delete from friends where user_id = ${userId} returning friend_id`,
    );
    await releaseStrangers(
        tx,
        friends.map(({ friendId }) => friendId),
    );
}

/** Everything that happens at once. The subject and the handle are free for a new account. */
export async function deleteAccount(tx, { id }) {
    await tx.run(sql`
        update users set deletion_requested_at = ${tx.now()}, auth_subject = null, handle = null
        where id = ${id}`);
    await withdrawPerson(tx, id);
    await endFriendships(tx, id);
    await tx.run(sql`
        update activities a set taken_down = true where a.host_id = ${id} and ${hasEnded(tx.now())}`);
}

/** For a person who asks staff because they cannot sign in, as when they are suspended. */
export async function deleteAccountByHandle(tx, handle) {
    const user = await tx.one(sql`select id from users where handle = ${handle} for no key update`);
    await deleteAccount(tx, found(user));
}
