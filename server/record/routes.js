import { record, recordQuery } from '@turnout/rules/record.js';
import { readRecord } from './record.js';

export async function recordRoutes(app) {
    app.get(
        '/me/record',
        {
            schema: {
                summary: 'My activities by week and sport, and the people I go out with most',
                querystring: recordQuery,
                response: { 200: record },
            },
        },
        ({ viewer, query }) => readRecord(app.db, viewer, query),
    );
}
