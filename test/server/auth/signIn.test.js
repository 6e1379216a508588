import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { createLocalGoogle } from '../../../dev/localGoogle.js';
import { sql } from '../../../server/database/sql.js';
import { hoursFromNow } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { signIn, signUp } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const present = (idToken, instance = server) =>
    createClient(instance).post('/auth/google', { idToken });
const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
afterEach(server.clock.reset);

test('a person is new until their profile is set up', async () => {
    assert.equal((await signIn(server, 'newcomer')).isNew, true);
    assert.equal((await signIn(server, 'newcomer')).isNew, true);

    const person = await signUp(server);
    const returning = await signIn(server, person.subject);
    assert.equal(returning.isNew, false);
    assert.equal((await returning.get('/me')).id, person.id);
});

const BAD_TOKENS = {
    expired: () => server.signIdToken('a', { exp: Math.floor(Date.now() / 1000) - 1 }),
    'for another audience': () => server.signIdToken('a', { aud: 'another-app' }),
    'from another issuer': () => server.signIdToken('a', { iss: 'https://issuer.example' }),
    'without a subject': () => server.signIdToken(undefined),
    'signed with another key': async () => (await createLocalGoogle()).signIdToken('a'),
    'that is not a token': () => 'hello',
    async altered() {
        const [header, payload, signature] = (await server.signIdToken('a')).split('.');
        const claims = JSON.parse(Buffer.from(payload, 'base64url'));
        return [header, encode({ ...claims, sub: 'b' }), signature].join('.');
    },
    unsigned: async () =>
        `${encode({ alg: 'none' })}.${(await server.signIdToken('a')).split('.')[1]}.`,
};

for (const [fault, makeToken] of Object.entries(BAD_TOKENS)) {
    test(`an ID token is refused: ${fault}`, async () => {
        await assert.rejects(present(await makeToken()), { status: 401, code: 'unauthorized' });
    });
}

test('the issuer may come without https://', async () => {
    const { isNew } = await present(
        await server.signIdToken('plain', { iss: 'accounts.google.com' }),
    );
    assert.equal(isNew, true);
});

test('unreachable keys are an outage, not a refusal', async () => {
    const googleKeys = () => Promise.reject(new TypeError('fetch failed'));
    const instance = await server.addInstance({ googleKeys, logger: false });
    await assert.rejects(present(await server.signIdToken('a'), instance), {
        status: 503,
        code: 'unavailable',
    });
});

test('session tokens are stored hashed', async () => {
    const { id, token } = await signUp(server);
    const stored = await server.db.one(sql`
        select token_hash = sha256(${Buffer.from(token)}) as hashed, sessions::text as everything
        from sessions where user_id = ${id}`);
    assert.equal(stored.hashed, true);
    assert.ok(!stored.everything.includes(token));
});

test('a session lasts while it is used, and ends after 90 idle days', async () => {
    const person = await signUp(server);
    for (const days of [89, 178]) {
        server.clock.set(hoursFromNow(days * 24));
        assert.equal((await person.get('/me')).id, person.id);
    }
    server.clock.set(hoursFromNow(269 * 24));
    await assert.rejects(person.get('/me'), { status: 401 });

    await server.runJob('remove_idle_sessions');
    assert.equal(await server.db.run(sql`select from sessions where user_id = ${person.id}`), 0);
});

test('signing out ends that session alone', async () => {
    const phone = await signUp(server);
    const tablet = await signIn(server, phone.subject);
    await phone.delete('/auth/session');
    await assert.rejects(phone.get('/me'), { status: 401 });
    assert.equal((await tablet.get('/me')).id, phone.id);
});

test('a club of 300 signs in from one address', async () => {
    const tokens = new Set();
    for (let row = 0; row < 15; row += 1) {
        const people = await Promise.all(
            Array.from({ length: 20 }, (_, seat) => signIn(server, `club-${row}-${seat}`)),
        );
        people.forEach(({ token }) => tokens.add(token));
    }
    assert.equal(tokens.size, 300);
});
