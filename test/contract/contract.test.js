// One story, played on the real server and on the in-memory one. Every answer must be the same.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryServer, findRoute, ROUTES } from '../memoryServer/index.js';
import { startTestServer } from '../support/server.js';
import { playStory } from './story.js';
import { transcribe } from './transcript.js';

const real = await startTestServer();

test('the in-memory server answers as the real one does', async (t) => {
    const expected = await transcribe({ url: real.url, fetch }, playStory);
    const actual = await transcribe(createMemoryServer(), playStory);

    assert.equal(actual.length, expected.length);
    for (const [index, exchange] of expected.entries()) {
        await t.test(exchange.request, () => assert.deepEqual(actual[index], exchange));
    }
});

test('the story reaches every route of the in-memory server', async () => {
    const exchanges = await transcribe(createMemoryServer(), playStory);
    const reached = exchanges
        .filter(({ status }) => status < 400)
        .map(({ request }) => findRoute(request));
    const missed = ROUTES.filter((route) => !reached.includes(route));
    assert.deepEqual(
        missed.map(({ name }) => name),
        [],
    );
});
