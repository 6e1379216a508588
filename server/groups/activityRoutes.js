import { activity } from '@turnout/rules/activities.js';
import { activityListQuery } from '@turnout/rules/feed.js';
import { newShare } from '@turnout/rules/groups.js';
import { pageOf } from '@turnout/rules/paging.js';
import { idParams, noContent } from '../http/schemas.js';
import { writeOnly } from '../http/writes.js';
import { listGroupActivities } from './activities.js';
import { shareActivity, unshareActivity } from './shares.js';

export async function groupActivityRoutes(app) {
    app.get(
        '/groups/:id/activities',
        {
            schema: {
                summary: 'Upcoming activities posted or shared to a group',
                params: idParams('id'),
                querystring: activityListQuery,
                response: { 200: pageOf(activity) },
            },
        },
        ({ viewer, params, query }) => listGroupActivities(app.db, viewer, params.id, query),
    );

    app.post(
        '/activities/:id/shares',
        {
            config: { rateLimit: { perMinute: 60 } },
            schema: {
                summary: 'Share an activity to a group',
                params: idParams('id'),
                body: newShare,
                response: noContent,
            },
        },
        writeOnly((tx, { viewer, params, body }) =>
            shareActivity(tx, viewer, params.id, body.groupId),
        ),
    );

    app.delete(
        '/activities/:id/shares/:groupId',
        {
            schema: {
                summary: "Take a shared activity off a group's page",
                params: idParams('id', 'groupId'),
                response: noContent,
            },
        },
        writeOnly((tx, { viewer, params }) =>
            unshareActivity(tx, viewer, params.id, params.groupId),
        ),
    );
}
