import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isFull } from '@turnout/rules/activities.js';
import { SPORTS } from '@turnout/rules/sports.js';
import { seedIfEmpty } from '../../../dev/seed/seed.js';
import { signIn, signUp } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

test('a seed that failed starts afresh, and a finished one is left alone', async () => {
    let leftOver;
    async function failHalfWay(context) {
        leftOver = await signUp(context.server);
        throw new Error('Half way');
    }
    await assert.rejects(seedIfEmpty(server.databaseUrl, failHalfWay), /Half way/);

    await seedIfEmpty(server.databaseUrl);
    await seedIfEmpty(server.databaseUrl, () => assert.fail('Seeded twice'));

    assert.equal((await signIn(server, leftOver.subject)).isNew, true);
    const feed = await (await signUp(server)).list('/activities');
    assert.ok(feed.length >= 50);
    assert.deepEqual(new Set(feed.map((activity) => activity.sport)), new Set(SPORTS));
    assert.ok(feed.some(isFull));
});
