import {
    cheer,
    cheerCounts,
    cheersQuery,
    cheerTarget,
    cheerTargetQuery,
} from '@turnout/rules/cheers.js';
import { pageOf } from '@turnout/rules/paging.js';
import { thenDone } from '../activities/changes.js';
import { idParams, noContent } from '../http/schemas.js';
import { writeOnly } from '../http/writes.js';
import { countCheers, giveCheer, listCheers, withdrawCheer } from './cheers.js';

export async function cheerRoutes(app) {
    app.get(
        '/activities/:id/cheers',
        {
            schema: {
                summary: 'Who cheered an activity or its participants',
                params: idParams('id'),
                querystring: cheersQuery,
                response: { 200: pageOf(cheer) },
            },
        },
        ({ viewer, params, query }) => listCheers(app.db, viewer, params.id, query),
    );

    app.get(
        '/activities/:id/cheers/counts',
        {
            schema: {
                summary: 'How many cheers an activity and each participant have',
                params: idParams('id'),
                response: { 200: cheerCounts },
            },
        },
        ({ viewer, params }) => countCheers(app.db, viewer, params.id),
    );

    app.post(
        '/activities/:id/cheers',
        thenDone(giveCheer, { summary: 'Cheer an activity or a participant', body: cheerTarget }),
    );

    app.delete(
        '/activities/:id/cheers',
        {
            schema: {
                summary: 'Take a cheer back',
                description: '`targetUserId` may be in the query or the body.',
                params: idParams('id'),
                querystring: cheerTargetQuery,
                body: cheerTarget,
                response: noContent,
            },
        },
        writeOnly((tx, { viewer, params, query, body }) =>
            withdrawCheer(tx, viewer, params.id, { ...query, ...body }),
        ),
    );
}
