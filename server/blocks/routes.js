import { otherPerson } from '@turnout/rules/friends.js';
import { pageOf, pageQuery } from '@turnout/rules/paging.js';
import { person } from '@turnout/rules/people.js';
import { idParams, noContent } from '../http/schemas.js';
import { writeOnly } from '../http/writes.js';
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
        writeOnly(
            (tx, { viewer, body }) => blockPerson(tx, viewer, body.userId),
            ({ body }) => body.userId,
        ),
    );

    app.delete(
        '/blocks/:userId',
        { schema: { summary: 'Unblock someone', params: idParams('userId'), response: noContent } },
        writeOnly((tx, { viewer, params }) => unblockPerson(tx, viewer, params.userId)),
    );
}
