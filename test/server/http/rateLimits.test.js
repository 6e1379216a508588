import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '../../support/client.js';
import { signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const limitedRoute = async (app) => {
    app.post('/limited', { config: { rateLimit: { perMinute: 3 } } }, () => ({}));
};
const server = await startTestServer({ plugins: [limitedRoute] });

test('a limit counts per account, across instances', async () => {
    const [busy, calm] = await signUpMany(server, 2);
    const elsewhere = createClient(await server.addInstance(), busy.token);

    const answers = await Promise.all(
        [busy, elsewhere, busy, elsewhere].map((client) => client.send('POST', '/limited')),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 200, 429]);
    const refusal = answers.find(({ status }) => status === 429);
    assert.equal(refusal.body.code, 'rate_limited');
    assert.match(refusal.headers.get('retry-after'), /^[1-9]\d?$/);
    assert.equal((await calm.send('POST', '/limited')).status, 200);
});
