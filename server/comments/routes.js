import { comment, newComment, threadPage, threadQuery } from '@turnout/rules/comments.js';
import { thenDone } from '../activities/changes.js';
import { createOnce, idempotencyHeaders } from '../http/idempotency.js';
import { idParams, noContent } from '../http/schemas.js';
import { writeOnly } from '../http/writes.js';
import { postComment } from './comments.js';
import { removeBlockedComments, removeComment } from './removal.js';
import { readOwnComment, readThread } from './thread.js';

export async function commentRoutes(app) {
    app.get(
        '/activities/:id/comments',
        {
            schema: {
                summary: "An activity's comments, newest first",
                params: idParams('id'),
                querystring: threadQuery,
                response: { 200: threadPage },
            },
        },
        ({ viewer, params, query }) => readThread(app.db, viewer, params.id, query),
    );

    app.post(
        '/activities/:id/comments',
        {
            schema: {
                summary: 'Comment, or make an announcement',
                params: idParams('id'),
                headers: idempotencyHeaders,
                body: newComment,
                response: { 201: comment },
            },
        },
        async (request, reply) => {
            const { viewer, params, body } = request;
            const posted = await request.write(async (tx) => {
                const post = () => postComment(tx, viewer, params.id, body);
                return readOwnComment(tx, viewer, await createOnce(tx, request, post));
            });
            return reply.status(201).send(posted);
        },
    );

    app.delete(
        '/activities/:id/blocked-comments',
        thenDone(removeBlockedComments, {
            summary: 'Remove the comments that a block hides from me, as a host',
        }),
    );

    app.delete(
        '/comments/:id',
        { schema: { summary: 'Remove a comment', params: idParams('id'), response: noContent } },
        writeOnly((tx, { viewer, params }) => removeComment(tx, viewer, params.id)),
    );
}
