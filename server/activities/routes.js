import {
    activityChanges,
    activityDetail,
    audienceLoss,
    audienceQuery,
    cancellation,
    newActivity,
} from '@turnout/rules/activities.js';
import { originQuery } from '@turnout/rules/feed.js';
import { createOnce, idempotencyHeaders } from '../http/idempotency.js';
import { idParams } from '../http/schemas.js';
import { countAudienceLoss } from './audience.js';
import { cancelActivity } from './cancel.js';
import { thenActivity } from './changes.js';
import { createActivity } from './create.js';
import { readActivity } from './detail.js';
import { editActivity } from './edit.js';

export async function activityRoutes(app) {
    app.post(
        '/activities',
        {
            schema: {
                summary: 'Post an activity or a weekly series',
                headers: idempotencyHeaders,
                body: newActivity,
                response: { 201: activityDetail },
            },
        },
        async (request, reply) => {
            const { viewer, body } = request;
            const created = await request.write(async (tx) => {
                const id = await createOnce(tx, request, () => createActivity(tx, viewer, body));
                return readActivity(tx, viewer, id);
            });
            return reply.status(201).send(created);
        },
    );

    app.get(
        '/activities/:id',
        {
            schema: {
                summary: 'One activity',
                params: idParams('id'),
                querystring: originQuery,
                response: { 200: activityDetail },
            },
        },
        ({ viewer, params, query }) => readActivity(app.db, viewer, params.id, query),
    );

    app.patch(
        '/activities/:id',
        thenActivity(editActivity, {
            summary: 'Edit one date, or it and all later ones',
            body: activityChanges,
        }),
    );

    app.post(
        '/activities/:id/cancel',
        thenActivity(cancelActivity, {
            summary: 'Cancel one date, or it and all later ones',
            body: cancellation,
        }),
    );

    app.get(
        '/activities/:id/audience-loss',
        {
            schema: {
                summary: 'How many people another audience would leave out',
                params: idParams('id'),
                querystring: audienceQuery,
                response: { 200: audienceLoss },
            },
        },
        ({ viewer, params, query }) => countAudienceLoss(app.db, viewer, params.id, query),
    );
}
