import {
    friendRequests,
    friendRequestsQuery,
    friendship,
    otherPerson,
    peopleQuery,
} from '@turnout/rules/friends.js';
import { pageOf } from '@turnout/rules/paging.js';
import { person } from '@turnout/rules/people.js';
import { idParams, noContent } from '../http/schemas.js';
import { writeOnly } from '../http/writes.js';
import { listFriends } from './friendList.js';
import {
    acceptFriendship,
    accessRequest,
    declineRequest,
    removeFriend,
    requestFriendship,
} from './friendships.js';
import { listRequests, readFriendship } from './requestList.js';

export async function friendRoutes(app) {
    const answerWith = (answer) => async (request, reply) => {
        const { viewer, params } = request;
        const { requesterId } = await accessRequest(app.db, viewer, params.id);
        await request.write((tx) => answer(tx, viewer, params.id), { alsoLock: requesterId });
        return reply.status(204).send();
    };

    app.get(
        '/friends',
        {
            schema: {
                summary: 'My friends, by name',
                querystring: peopleQuery,
                response: { 200: pageOf(person) },
            },
        },
        ({ viewer, query }) => listFriends(app.db, viewer, query),
    );

    app.delete(
        '/friends/:userId',
        {
            schema: {
                summary: 'Unfriend someone, or withdraw my request to them',
                params: idParams('userId'),
                response: noContent,
            },
        },
        writeOnly(
            (tx, { viewer, params }) => removeFriend(tx, viewer, params.userId),
            ({ params }) => params.userId,
        ),
    );

    app.get(
        '/friends/requests',
        {
            schema: {
                summary: 'Open friend requests, newest first',
                querystring: friendRequestsQuery,
                response: { 200: friendRequests },
            },
        },
        ({ viewer, query }) => listRequests(app.db, viewer, query),
    );

    app.post(
        '/friends/requests',
        {
            schema: {
                summary: 'Ask to be friends',
                body: otherPerson,
                response: { 201: friendship },
            },
        },
        async (request, reply) => {
            const { viewer, body } = request;
            const asked = await request.write(
                async (tx) =>
                    readFriendship(tx, viewer, await requestFriendship(tx, viewer, body.userId)),
                { alsoLock: body.userId },
            );
            return reply.status(201).send(asked);
        },
    );

    const answerSchema = { params: idParams('id'), response: noContent };
    app.post(
        '/friends/requests/:id/accept',
        { schema: { ...answerSchema, summary: 'Accept a friend request' } },
        answerWith(acceptFriendship),
    );
    app.post(
        '/friends/requests/:id/decline',
        { schema: { ...answerSchema, summary: 'Decline a friend request, without telling' } },
        answerWith(declineRequest),
    );
}
