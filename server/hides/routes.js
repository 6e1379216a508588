import { hiddenItem, hideTarget } from '@turnout/rules/hides.js';
import { pageOf, pageQuery } from '@turnout/rules/paging.js';
import { noContent } from '../http/schemas.js';
import { hide, listHidden, unhide } from './hides.js';

export async function hideRoutes(app) {
    app.get(
        '/hides',
        {
            schema: {
                summary: 'What I have hidden',
                querystring: pageQuery,
                response: { 200: pageOf(hiddenItem) },
            },
        },
        ({ viewer, query }) => listHidden(app.db, viewer, query),
    );

    app.post(
        '/hides',
        {
            schema: {
                summary: 'Hide an activity, a person or a comment from me',
                body: hideTarget,
                response: noContent,
            },
        },
        async (request, reply) => {
            await request.write((tx) => hide(tx, request.viewer, request.body));
            return reply.status(204).send();
        },
    );

    app.delete(
        '/hides/:targetType/:targetId',
        { schema: { summary: 'Show something again', params: hideTarget, response: noContent } },
        async (request, reply) => {
            await request.write((tx) => unhide(tx, request.viewer, request.params));
            return reply.status(204).send();
        },
    );
}
