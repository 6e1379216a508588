import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readSettings } from '../../../server/settings.js';
import { activityBody, postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { signIn, signUp } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const person = await signUp(server);

async function postRaw(path, body) {
    const headers = { authorization: `Bearer ${person.token}`, 'content-type': 'application/json' };
    const response = await fetch(server.url + path, { method: 'POST', headers, body });
    return { httpStatus: response.status, ...(await response.json()) };
}

test('no device may keep an answer in its HTTP cache', async () => {
    const { headers } = await person.send('GET', '/me');
    assert.equal(headers.get('cache-control'), 'no-store');
});

test('a 400 names every field at fault', async () => {
    await assert.rejects(postActivity(person, { title: ' a ', capacity: 1 }), {
        status: 400,
        code: 'invalid',
        fields: { title: 'Use at least 3 characters', capacity: 'Use 2 to 100 people' },
    });
    await assert.rejects(person.get('/activities', { cursor: 'nonsense' }), {
        fields: { cursor: 'This cursor did not come from this list' },
    });
    await assert.rejects(person.get('/activities', { lat: 1 }), {
        fields: { lng: 'Send lat and lng together' },
    });
});

test('what is private, unknown or malformed answers alike', async () => {
    const { id } = await postActivity(await signUp(server), { visibility: 'friends' });
    for (const path of [
        `/activities/${id}`,
        `/activities/${randomUUID()}`,
        '/activities/7',
        '/nowhere',
    ]) {
        const { status, body } = await person.send('GET', path);
        assert.deepEqual(
            [status, body],
            [404, { code: 'not_found', message: 'This is not available' }],
        );
    }
});

test('broken and oversized JSON are refused, and an empty body is not', async () => {
    const { id } = await postActivity(person);
    assert.equal((await postRaw('/activities', '{"title":')).code, 'invalid');
    assert.equal((await postRaw('/activities', `"${'x'.repeat(70_000)}"`)).code, 'too_large');
    assert.equal((await postRaw(`/activities/${id}/join`, '')).httpStatus, 200);
});

test('writing needs a profile', async () => {
    const newcomer = await signIn(server, 'no-profile');
    await assert.rejects(newcomer.post('/activities', activityBody(person)), { status: 403 });
});

test('logs hold no tokens, query strings or coordinates', async () => {
    const lines = [];
    const logged = await server.addInstance({
        logger: { stream: { write: (line) => lines.push(line) } },
    });
    const client = createClient(logged, person.token);
    await client.get('/activities', { lat: 41.123456, lng: -87.654321 });
    await client.send('GET', '/nowhere', { token: person.token });
    await client.get('/health');

    const log = lines.join('');
    assert.match(log, /"route":"\/activities"/);
    for (const secret of [person.token, '41.123456', '87.654321', '?'])
        assert.ok(!log.includes(secret), secret);
});

test('the OpenAPI document carries the limits that the forms use', async () => {
    const { paths } = await createClient(server).get('/openapi.json');
    const { title } =
        paths['/activities'].post.requestBody.content['application/json'].schema.properties;
    assert.deepEqual([title.minLength, title.maxLength], [3, 80]);
});

test('production settings name what is missing, and tidy what is given', () => {
    assert.throws(
        () => readSettings({ PUBLIC_URL: ' ' }),
        /DATABASE_URL.*\nGOOGLE_CLIENT_IDS.*\nPUBLIC_URL/,
    );
    const settings = readSettings({
        DATABASE_URL: 'postgres://db.example/turnout',
        GOOGLE_CLIENT_IDS: 'ios, android,',
        PUBLIC_URL: 'https://turnout.example/',
    });
    assert.deepEqual(
        [settings.googleClientIds, settings.publicUrl],
        [['ios', 'android'], 'https://turnout.example'],
    );
});

test('a request with no body is taken, whatever content type its client adds', async () => {
    for (const type of ['text/plain', 'application/x-www-form-urlencoded']) {
        const answer = await person.send('POST', '/notifications/read', undefined, {
            'content-type': type,
        });
        assert.equal(answer.status, 204, type);
    }
});

test('a blank query parameter counts as absent', async () => {
    await postActivity(person);
    assert.deepEqual(
        await person.get('/me/plans', { when: '', limit: '', lat: '', lng: '', cursor: '' }),
        await person.get('/me/plans'),
    );
});

test('an instant may have any offset, and may leave out its seconds', async () => {
    for (const time of ['12:30Z', '18:00+05:30', '06:30:00-06:00', '12:30:00.000000+00:00']) {
        const { startAt } = await postActivity(person, { startAt: `2100-05-01T${time}` });
        assert.equal(startAt, '2100-05-01T12:30:00.000Z');
    }
    await assert.rejects(postActivity(person, { startAt: '2100-05-01T12:30:00' }), {
        fields: { startAt: 'Pick a date and time' },
    });
});
