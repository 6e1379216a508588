import { pageOf, pageQuery } from '@turnout/rules/paging.js';
import { handle } from '@turnout/rules/text.js';
import { z } from 'zod';
import { idParams, noContent } from '../http/schemas.js';
import { deleteAccountByHandle } from '../privacy/deletion.js';
import { decideReport } from './decisions.js';
import { listReports, readReport } from './reports.js';
import { decision, reportsQuery, staffReport, suspension } from './schemas.js';
import { liftSuspension, listSuspensions } from './suspensions.js';

const config = { access: 'staff' };

export async function staffRoutes(app) {
    app.get(
        '/admin/reports',
        {
            config,
            schema: {
                summary: 'Reports with what they are about, newest first',
                querystring: reportsQuery,
                response: { 200: pageOf(staffReport) },
            },
        },
        ({ query }) => listReports(app.db, query),
    );

    app.patch(
        '/admin/reports/:id',
        {
            config,
            schema: {
                summary: 'Action or dismiss a report',
                params: idParams('id'),
                body: decision,
                response: { 200: staffReport },
            },
        },
        ({ params, body }) =>
            app.db.transaction(async (tx) => {
                await decideReport(tx, params.id, body);
                return readReport(tx, params.id);
            }),
    );

    app.get(
        '/admin/suspensions',
        {
            config,
            schema: {
                summary: 'Suspensions, newest first',
                querystring: pageQuery,
                response: { 200: pageOf(suspension) },
            },
        },
        ({ query }) => listSuspensions(app.db, query),
    );

    app.delete(
        '/admin/suspensions/:id',
        {
            config,
            schema: { summary: 'Lift a suspension', params: idParams('id'), response: noContent },
        },
        async ({ params }, reply) => {
            await app.db.transaction((tx) => liftSuspension(tx, params.id));
            return reply.status(204).send();
        },
    );

    app.delete(
        '/admin/accounts/:handle',
        {
            config,
            schema: {
                summary: "Delete an account at its owner's request",
                params: z.object({ handle }),
                response: noContent,
            },
        },
        async ({ params }, reply) => {
            await app.db.transaction((tx) => deleteAccountByHandle(tx, params.handle));
            return reply.status(204).send();
        },
    );
}
