import {
    friendRequests,
    friendRequestsQuery,
    friendship,
    otherPerson,
    peopleQuery,
    personProfile,
    relatedPerson,
    suggestedPerson,
} from '@turnout/rules/friends.js';
import { pageOf } from '@turnout/rules/paging.js';
import { person } from '@turnout/rules/people.js';
import { found } from '../../server/http/errors.js';
import { notify } from './notifications.js';
import {
    findPerson,
    friendshipOf,
    friendsOf,
    hasHidden,
    mutualFriends,
    standingOf,
    visiblePeople,
} from './sight.js';
import { page } from './store.js';

function friendStatus(me, user, link) {
    if (!link) return user === me ? 'self' : 'none';
    if (link.status === 'accepted') return 'friends';
    return link.requesterId === me.id ? 'outgoing' : 'incoming';
}

function viewPerson(store, me, user) {
    const link = friendshipOf(store, me.id, user.id);
    const status = friendStatus(me, user, link);
    return {
        ...user,
        friendStatus: status,
        friendRequestId: status === 'incoming' ? link.id : null,
        friendCount: friendsOf(store, user.id).length,
        mutualFriends: mutualFriends(store, me.id, user.id),
        sharedSports: user.sports.filter((sport) => me.sports.includes(sport)),
        ...standingOf(store, me, user),
        memberSince: user.createdAt,
        hidden: hasHidden(store, me, user.id),
    };
}

function viewFriendship(store, me, user) {
    return { ...friendshipOf(store, me.id, user.id), person: viewPerson(store, me, user) };
}

/** Lists the people who match the search, where `friendStatus` is one of `statuses`. */
const listPeople = (schema, statuses) => ({
    input: peopleQuery,
    output: pageOf(schema),
    answer: ({ store, me, input: { q = '' } }) =>
        page(
            visiblePeople(store, me)
                .filter((user) =>
                    `${user.handle} ${user.displayName}`.toLowerCase().includes(q.toLowerCase()),
                )
                .map((user) => viewPerson(store, me, user))
                .filter((seen) => statuses.includes(seen.friendStatus)),
        ),
});

export const peopleRoutes = {
    'GET /users': listPeople(relatedPerson, ['none', 'outgoing', 'incoming', 'friends']),
    'GET /users/suggestions': listPeople(suggestedPerson, ['none']),
    'GET /users/:id': {
        output: personProfile,
        answer: ({ store, me, params }) => viewPerson(store, me, findPerson(store, me, params.id)),
    },
    'GET /friends': listPeople(person, ['friends']),
    'GET /friends/requests': {
        input: friendRequestsQuery,
        output: friendRequests,
        answer({ store, me, input: { direction } }) {
            const links = visiblePeople(store, me).map((user) => viewFriendship(store, me, user));
            const heading = (way) => links.filter((link) => link.person.friendStatus === way);
            const ways = direction ? [direction] : ['incoming', 'outgoing'];
            return page(ways.flatMap(heading), { incomingCount: heading('incoming').length });
        },
    },
    'POST /friends/requests': {
        status: 201,
        input: otherPerson,
        output: friendship,
        answer({ store, me, input }) {
            const user = findPerson(store, me, input.userId);
            store.friendships.ensure(
                { requesterId: me.id, addresseeId: user.id },
                { status: 'pending' },
            );
            notify(store, [user], { type: 'friend_request', actor: me, targetId: me.id });
            return viewFriendship(store, me, user);
        },
    },
    'POST /friends/requests/:id/accept': {
        answer({ store, me, params }) {
            found(store.friendships.one({ id: params.id, addresseeId: me.id })).status = 'accepted';
        },
    },
};
