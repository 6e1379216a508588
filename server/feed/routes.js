import { activity } from '@turnout/rules/activities.js';
import { feedQuery, nearbyQuery, pins, plansQuery } from '@turnout/rules/feed.js';
import { pageOf } from '@turnout/rules/paging.js';
import { listFeed } from './feed.js';
import { listPins } from './pins.js';
import { listPlans } from './plans.js';

export async function feedRoutes(app) {
    app.get(
        '/activities',
        {
            schema: {
                summary: 'Upcoming activities nearby',
                querystring: feedQuery,
                response: { 200: pageOf(activity) },
            },
        },
        ({ viewer, query }) => listFeed(app.db, viewer, query),
    );

    app.get(
        '/activities/pins',
        {
            schema: {
                summary: 'Map pins for every match of the feed',
                querystring: nearbyQuery,
                response: { 200: pins },
            },
        },
        ({ viewer, query }) => listPins(app.db, viewer, query),
    );

    app.get(
        '/me/plans',
        {
            schema: {
                summary: 'My plans',
                querystring: plansQuery,
                response: { 200: pageOf(activity) },
            },
        },
        ({ viewer, query }) => listPlans(app.db, viewer, query),
    );
}
