import { queueItem, queueQuery } from '@turnout/rules/groups.js';
import { pageOf } from '@turnout/rules/paging.js';
import { idParams } from '../http/schemas.js';
import { listQueue } from './moderation.js';

export default async function moderationRoutes(app) {
    app.get(
        '/groups/:id/moderation',
        {
            schema: {
                summary: "A group's join requests and reported comments",
                params: idParams('id'),
                querystring: queueQuery,
                response: { 200: pageOf(queueItem) },
            },
        },
        ({ viewer, params, query }) => listQueue(app.db, viewer, params.id, query),
    );
}
