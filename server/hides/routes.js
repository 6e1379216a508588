import { hiddenItem, hideTarget } from '@turnout/rules/hides.js';
import { pageOf, pageQuery } from '@turnout/rules/paging.js';
import { noContent } from '../http/schemas.js';
import { writeOnly } from '../http/writes.js';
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
        writeOnly((tx, { viewer, body }) => hide(tx, viewer, body)),
    );

    app.delete(
        '/hides/:targetType/:targetId',
        { schema: { summary: 'Show something again', params: hideTarget, response: noContent } },
        writeOnly((tx, { viewer, params }) => unhide(tx, viewer, params)),
    );
}
