import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { rateLimitOf } from '../../../server/http/rateLimits.js';
import { createClient } from '../../support/client.js';
import { signUp } from '../../support/people.js';
import { routeTable } from '../../support/routes.js';
import { startTestServer } from '../../support/server.js';

const PUBLIC_ROUTES = [
    'GET /health',
    'GET /openapi.json',
    'POST /auth/google',
    'GET /link-preview.png',
    'GET /rules',
    'GET /privacy',
    'GET /delete-account',
    'GET /contact',
    // Their addresses are unguessable.
    'GET /photos/:id',
    'GET /calendar.ics',
    'GET /l/:token',
    'GET /l/:token/calendar.ics',
];

const { routes, plugin } = routeTable();
const server = await startTestServer({ plugins: [plugin] });

async function routesThatAdmit(client, among) {
    const admitted = [];
    for (const { method, url, name } of among) {
        const { status, body } = await client.send(
            method,
            url.replace(/:\w+/g, () => randomUUID()),
            { token: 'made-up' },
        );
        // The staff page refuses a form with a 403, and shows its own sign-in in place of a list.
        const staffPageRefused =
            url.startsWith('/admin') && (status === 403 || /name="token"/.test(body));
        if (status !== 401 && !staffPageRefused) admitted.push(name);
    }
    return admitted.sort();
}

test('every route but a short public list refuses a caller with no session', async () => {
    assert.ok(routes.length > 50);
    for (const token of [undefined, 'made-up']) {
        assert.deepEqual(
            await routesThatAdmit(createClient(server, token), routes),
            PUBLIC_ROUTES.toSorted(),
        );
    }
});

test('a session is no staff token', async () => {
    const staffRoutes = routes.filter(({ url }) => url.startsWith('/admin'));
    assert.ok(staffRoutes.length > 0);
    assert.deepEqual(await routesThatAdmit(await signUp(server), staffRoutes), []);
});

test('every write has a rate limit', () => {
    const unlimited = routes.filter(
        (route) => route.method !== 'GET' && !rateLimitOf(route)?.perMinute,
    );
    assert.deepEqual(unlimited, []);
});
