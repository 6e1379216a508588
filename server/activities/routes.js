import { activityDetail, newActivity } from '@turnout/rules/activities.js';
import { createOnce, idempotencyHeaders } from '../http/idempotency.js';
import { idParams } from '../http/schemas.js';
import { createActivity } from './create.js';
import { readActivity } from './detail.js';

export default async function activityRoutes(app) {
    app.post(
        '/activities',
        {
            schema: {
                summary: 'Post an activity',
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
                response: { 200: activityDetail },
            },
        },
        ({ viewer, params }) => readActivity(app.db, viewer, params.id),
    );
}
