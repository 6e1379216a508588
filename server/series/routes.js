import { activity } from '@turnout/rules/activities.js';
import { pageOf } from '@turnout/rules/paging.js';
import { series, seriesDatesQuery, seriesExtension } from '@turnout/rules/series.js';
import { idParams } from '../http/schemas.js';
import { listSeriesDates } from './dates.js';
import { extendSeries } from './extend.js';

export async function seriesRoutes(app) {
    app.get(
        '/series/:id/activities',
        {
            schema: {
                summary: 'The dates of a series',
                params: idParams('id'),
                querystring: seriesDatesQuery,
                response: { 200: pageOf(activity) },
            },
        },
        ({ viewer, params, query }) => listSeriesDates(app.db, viewer, params.id, query),
    );

    app.post(
        '/series/:id/extend',
        {
            schema: {
                summary: 'Add dates to the end of a series',
                params: idParams('id'),
                body: seriesExtension,
                response: { 200: series },
            },
        },
        (request) =>
            request.write((tx) =>
                extendSeries(tx, request.viewer, request.params.id, request.body),
            ),
    );
}
