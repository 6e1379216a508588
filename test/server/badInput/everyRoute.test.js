import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createClient } from '../../support/client.js';
import { signUp } from '../../support/people.js';
import { routeTable } from '../../support/routes.js';
import { ADMIN_TOKEN, startTestServer } from '../../support/server.js';
import { fillIn, requestsFor } from './requests.js';
import { buildWorld, PRIVATE } from './world.js';

const REQUESTS = Number(process.env.BAD_INPUT_REQUESTS ?? 2000);
// The requests cancel, delete and block as they go, so the world is built again now and then.
const REQUESTS_PER_WORLD = 250;
const ENDS_THE_SESSION = ['DELETE /me', 'DELETE /auth/session'];

const { routes, plugin } = routeTable();
const server = await startTestServer({ plugins: [plugin] });

test('no generated request gives a server error or private data', async (context) => {
    const requests = fc.noBias(
        fc.oneof(
            ...routes.map((route) => requestsFor(route).map((request) => ({ route, request }))),
        ),
    );
    const statuses = {};
    const faults = new Map();

    for (let seed = 0; seed < REQUESTS / REQUESTS_PER_WORLD; seed += 1) {
        const { caller, idFor } = await buildWorld(server);
        for (const { route, request } of fc.sample(requests, {
            seed,
            numRuns: REQUESTS_PER_WORLD,
        })) {
            const asStaff = route.config?.access === 'staff';
            let client = asStaff ? createClient(server, ADMIN_TOKEN) : caller;
            if (ENDS_THE_SESSION.includes(route.name)) client = await signUp(server);

            const sent = fillIn(route, request, idFor);
            const { status, body } = await client.send(route.method, sent.path, sent.body);
            statuses[status] = (statuses[status] ?? 0) + 1;
            if (status >= 500 || (!asStaff && PRIVATE.test(JSON.stringify(body)))) {
                faults.set(`${status} ${route.name}`, JSON.stringify(sent).slice(0, 600));
            }
        }
    }

    context.diagnostic(JSON.stringify(statuses));
    assert.deepEqual(faults, new Map());
    assert.ok(
        statuses[200] > REQUESTS / 10,
        'Too few requests got past validation to prove anything',
    );
});
