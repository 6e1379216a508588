import { found } from '../../server/http/errors.js';

export const isBlocked = ({ blocks }, one, other) =>
    Boolean(
        blocks.one({ blockerId: one, blockedId: other }) ??
        blocks.one({ blockerId: other, blockedId: one }),
    );

export const friendshipOf = ({ friendships }, one, other) =>
    friendships.one({ requesterId: one, addresseeId: other }) ??
    friendships.one({ requesterId: other, addresseeId: one });

export const areFriends = (store, one, other) =>
    friendshipOf(store, one, other)?.status === 'accepted';

export const friendsOf = (store, userId) =>
    store.users.all().filter(({ id }) => areFriends(store, userId, id));

export const mutualFriends = (store, one, other) =>
    friendsOf(store, one).filter(({ id }) => one !== other && areFriends(store, other, id));

export const standingOf = (store, me, user) => ({
    memberSince: user.createdAt.toISOString(),
    hostedCount: 0,
    mutualFriendCount: mutualFriends(store, me.id, user.id).length,
});

export const hasHidden = (store, me, ...targetIds) =>
    targetIds.some((targetId) => store.hides.one({ userId: me.id, targetId }));

export const visiblePeople = (store, me) =>
    store.users.all({ isNew: false }).filter(({ id }) => !isBlocked(store, me.id, id));

export const findPerson = (store, me, userId) =>
    found(visiblePeople(store, me).find(({ id }) => id === userId));

function canSee(store, me, { hostId, groupId, visibility }) {
    const isFriend = areFriends(store, me.id, hostId);
    const audiences = {
        public: true,
        friends: isFriend,
        friends_of_friends: isFriend || mutualFriends(store, me.id, hostId).length > 0,
        group: store.members.one({ groupId, user: me, status: 'active' }),
    };
    return hostId === me.id || (audiences[visibility] && !isBlocked(store, me.id, hostId));
}

/** Soonest first. */
export const visibleActivities = (store, me, example) =>
    store.activities
        .all(example)
        .filter((activity) => canSee(store, me, activity))
        .sort((a, b) => a.startAt - b.startAt);

export const findActivity = ({ store, me, params }) =>
    found(visibleActivities(store, me, { id: params.id })[0]);
