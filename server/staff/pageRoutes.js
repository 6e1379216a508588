import formBody from '@fastify/formbody';
import { pageQuery } from '@turnout/rules/paging.js';
import { id } from '@turnout/rules/values.js';
import { z } from 'zod';
import { requireStaffToken } from '../auth/staffToken.js';
import { ApiError } from '../http/errors.js';
import { basePath, sendPage, servePages } from '../pages/render.js';
import {
    acceptBrowserSessions,
    closeBrowserSession,
    formKeyOf,
    openBrowserSession,
    requireFormKey,
} from './browserSession.js';
import { decideReport } from './decisions.js';
import { listReportedTargets } from './reports.js';
import { liftSuspension, listSuspensions } from './suspensions.js';
import * as wording from './wording.js';

const CHOICES = {
    dismiss: { status: 'dismissed', wholeTarget: true },
    action: { status: 'actioned' },
    suspend: { status: 'actioned', suspendsAuthor: true },
};

// These routes take no bearer token: each checks the browser's session itself.
const route = (schema) => ({ config: { access: 'public' }, schema: { hide: true, ...schema } });
const form = (fields) => ({ ...route({ body: z.object(fields) }), preValidation: requireFormKey });

function sendSignIn(reply, problem) {
    return sendPage(reply, 'staff/views/signIn', { title: 'Staff review', problem });
}

export async function staffPageRoutes(app) {
    if (!app.settings.adminToken) return;
    const home = `${basePath(app)}/admin`;
    await servePages(app);
    await acceptBrowserSessions(app, home);
    await app.register(formBody);

    function listPage(url, view, title, list) {
        app.get(url, route({ querystring: pageQuery }), async (request, reply) => {
            const formKey = formKeyOf(request);
            if (!formKey) return sendSignIn(reply);
            const page = await list(app.db, request.query);
            return sendPage(reply, view, { ...wording, ...page, title, home, formKey });
        });
    }
    listPage('/admin', 'staff/views/reports', 'Open reports', listReportedTargets);
    listPage('/admin/suspended', 'staff/views/suspensions', 'Suspensions', listSuspensions);

    app.post(
        '/admin/sign-in',
        route({ body: z.object({ token: z.string('Enter the staff token').trim() }) }),
        async (request, reply) => {
            try {
                await requireStaffToken(request, request.body.token);
            } catch (error) {
                if (!(error instanceof ApiError)) throw error;
                return sendSignIn(reply.status(error.status).headers(error.headers), error.message);
            }
            openBrowserSession(reply);
            return reply.redirect(home, 303);
        },
    );

    app.post('/admin/sign-out', form({}), async (request, reply) =>
        closeBrowserSession(reply).redirect(home, 303),
    );

    app.post(
        '/admin/decide',
        form({ reportId: id, choice: z.enum(Object.keys(CHOICES)) }),
        async ({ body }, reply) => {
            await app.db.transaction((tx) => decideReport(tx, body.reportId, CHOICES[body.choice]));
            return reply.redirect(home, 303);
        },
    );

    app.post('/admin/lift', form({ suspensionId: id }), async ({ body }, reply) => {
        await app.db.transaction((tx) => liftSuspension(tx, body.suspensionId));
        return reply.redirect(`${home}/suspended`, 303);
    });
}
