import { otherPerson } from '@turnout/rules/friends.js';
import { pageOf, pageQuery } from '@turnout/rules/paging.js';
import { person } from '@turnout/rules/people.js';
import { idParams, noContent } from '../http/schemas.js';
import { blockPerson, listBlocked, unblockPerson } from './blocks.js';

export async function blockRoutes(app) {
    app.get(
        '/blocks',
        {
            schema: {
                summary: 'The people I blocked',
                querystring: pageQuery,
                response: { 200: pageOf(person) },
            },
        },
        ({ viewer, query }) => listBlocked(app.db, viewer, query),
    );

    app.post(
        '/blocks',
        { schema: { summary: 'Block someone', body: otherPerson, response: noContent } },
        async (request, reply) => {
            const { userId } = request.body;
            await request.write((tx) => blockPerson(tx, request.viewer, userId), {
                alsoLock: userId,
            });
            return reply.status(204).send();
        },
    );

    app.delete(
        '/blocks/:userId',
        { schema: { summary: 'Unblock someone', params: idParams('userId'), response: noContent } },
        async (request, reply) => {
            await request.write((tx) => unblockPerson(tx, request.viewer, request.params.userId));
            return reply.status(204).send();
        },
    );
}
