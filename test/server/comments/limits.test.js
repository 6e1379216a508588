import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { comment, threadOf } from '../../support/comments.js';
import { noticesOf, signUp } from '../../support/people.js';
import { pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const twin = await server.addInstance();

async function setUp() {
    const [host, author] = [await signUp(server), await signUp(server)];
    const activity = await postActivity(host);
    const clients = [author, createClient(twin, author.token)];
    /** Sends comments at the same moment, through both instances. */
    const burst = (length, headers) =>
        Promise.all(
            Array.from({ length }, (_, index) =>
                clients[index % 2].send(
                    'POST',
                    pathOf(activity, 'comments'),
                    { body: 'Hi' },
                    headers,
                ),
            ),
        );
    return { host, author, activity, burst };
}

const accepted = (answers) => answers.filter(({ status }) => status === 201).length;

test('a comment holds 1 to 500 code points, after trimming', async () => {
    const { author, activity } = await setUp();
    const { body } = await comment(author, activity, ` ${'🎾'.repeat(500)}\n`);
    assert.equal(body, '🎾'.repeat(500));
    await assert.rejects(comment(author, activity, '🎾'.repeat(501)), {
        fields: { body: 'Use at most 500 characters' },
    });
    await assert.rejects(comment(author, activity, ' \n'), {
        fields: { body: 'Write a comment first' },
    });
});

test('ten comments fit in any minute, across instances, even if they are removed', async (t) => {
    t.after(server.clock.reset);
    const { author, activity, burst } = await setUp();
    const first = await comment(author, activity, 'First');
    await author.delete(`/comments/${first.id}`);

    server.clock.set(Date.parse(first.createdAt) + 40_000);
    const answers = await burst(14);
    assert.equal(accepted(answers), 9);
    const refusal = answers.find(({ status }) => status === 429);
    assert.equal(refusal.body.code, 'rate_limited');
    const wait = Number(refusal.headers.get('retry-after'));
    assert.ok(wait >= 1 && wait <= 20);

    server.clock.set(Date.parse(first.createdAt) + 60_000);
    assert.equal(accepted(await burst(4)), 1);
});

test('retries with one key post, notify and count once', async () => {
    const { host, activity, burst } = await setUp();
    const key = { 'idempotency-key': 'one-comment' };
    assert.equal(accepted(await burst(12, key)), 12);
    assert.deepEqual(await threadOf(host, activity), ['Hi']);
    assert.equal((await noticesOf(host, 'comment')).length, 1);

    assert.equal(accepted(await burst(10)), 9);
    assert.equal(accepted(await burst(1, key)), 1);
});
