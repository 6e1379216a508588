import { report, reportInput } from '@turnout/rules/reports.js';
import { fileReport } from './file.js';

export async function reportRoutes(app) {
    app.post(
        '/reports',
        {
            config: { rateLimit: { perMinute: 60 } },
            schema: {
                summary: 'Report a person, an activity, a comment or a group',
                body: reportInput,
                response: { 201: report },
            },
        },
        async (request, reply) => {
            const filed = await request.write((tx) => fileReport(tx, request.viewer, request.body));
            return reply.status(201).send(filed);
        },
    );
}
