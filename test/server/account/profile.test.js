import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../../server/database/sql.js';
import { signUp, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

test('a handle is saved without its capitals, spaces and @, and nothing else changes', async () => {
    const me = await signUp(server);
    const before = await me.get('/me');
    assert.deepEqual(await me.patch('/me', { handle: '  @Trail_Fox9 ' }), {
        ...before,
        handle: 'trail_fox9',
    });
    assert.equal((await me.patch('/me', { handle: 'TRAIL_FOX9' })).handle, 'trail_fox9');
    assert.equal((await me.patch('/me')).handle, 'trail_fox9');
});

test('of two people who want one handle, one is told that it is taken', async () => {
    const rivals = await signUpMany(server, 2);
    const answers = await Promise.all(
        ['wanted', '@Wanted'].map((handle, index) =>
            rivals[index].send('PATCH', '/me', { handle, displayName: 'Renamed' }),
        ),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);

    const refused = answers.findIndex(({ status }) => status === 409);
    assert.equal(answers[refused].body.code, 'handle_taken');
    assert.equal((await rivals[refused].get('/me')).displayName, rivals[refused].displayName);
});

test('a home area is rounded to two decimals before it is stored', async () => {
    const me = await signUp(server);
    for (const [[homeLat, homeLng], expected] of [
        [
            [41.87811, -87.62979],
            [41.88, -87.63],
        ],
        [
            [0, 0.004],
            [0, 0],
        ],
        [
            [-90, 179.999],
            [-90, 180],
        ],
    ]) {
        await me.patch('/me', { homeLat, homeLng });
        const stored = await server.db.one(
            sql`select home_lat, home_lng from users where id = ${me.id}`,
        );
        assert.deepEqual(Object.values(stored), expected);
    }
});

test('a name counts code points after trimming', async () => {
    const me = await signUp(server);
    const longest = '🎾'.repeat(40);
    assert.equal((await me.patch('/me', { displayName: ` ${longest} ` })).displayName, longest);
});

test('a refusal names the field', async () => {
    const me = await signUp(server);
    for (const change of [
        { handle: 'ab' },
        { handle: 'a'.repeat(31) },
        { handle: 'two words' },
        { handle: 'josé' },
        { displayName: ' A ' },
        { displayName: '🎾'.repeat(41) },
        { sports: ['chess'] },
        { homeLat: 90.01 },
        { homeLng: null },
        { photoUrl: 'https://example.com/me.jpg' },
    ]) {
        const { status, body } = await me.send('PATCH', '/me', change);
        assert.equal(status, 400);
        assert.match(Object.keys(body.fields)[0], new RegExp(`^${Object.keys(change)[0]}`));
    }
});
