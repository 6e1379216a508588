import { queueItem, queueQuery } from '@turnout/rules/groups.js';
import { pageOf } from '@turnout/rules/paging.js';
import { idParams, noContent } from '../http/schemas.js';
import { writeOnly } from '../http/writes.js';
import { listQueue, settleComment } from './moderation.js';

const VERDICTS = {
    remove: { status: 'actioned', summary: 'Remove a reported comment' },
    keep: { status: 'dismissed', summary: 'Keep a reported comment' },
};

export async function moderationRoutes(app) {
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

    for (const [verdict, { status, summary }] of Object.entries(VERDICTS)) {
        app.post(
            `/groups/:id/moderation/comments/:commentId/${verdict}`,
            { schema: { summary, params: idParams('id', 'commentId'), response: noContent } },
            writeOnly((tx, { viewer, params }) =>
                settleComment(tx, viewer, params.id, params.commentId, status),
            ),
        );
    }
}
