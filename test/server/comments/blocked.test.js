import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postActivity } from '../../support/activities.js';
import { comment, threadOf } from '../../support/comments.js';
import { signUpMany } from '../../support/people.js';
import { pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

const blockedCount = async (viewer, activity) =>
    (await viewer.get(pathOf(activity, 'comments'))).blockedCount;

test('a host can remove the comments that a block hides from them, whoever blocked', async () => {
    const [host, blocked, blocker, bystander] = await signUpMany(server, 4);
    const [run, otherRun] = [await postActivity(host), await postActivity(bystander)];
    await comment(blocked, run, 'Rude');
    await comment(blocker, run, 'Ruder');
    await comment(bystander, run, 'Kind');
    await comment(blocked, otherRun, 'Elsewhere');
    await host.post('/blocks', { userId: blocked.id });
    await blocker.post('/blocks', { userId: host.id });
    assert.deepEqual(await threadOf(host, run), ['Kind']);
    assert.equal(await blockedCount(host, run), 2);

    await host.delete(pathOf(run, 'blocked-comments'));

    assert.equal(await blockedCount(host, run), 0);
    assert.deepEqual(await threadOf(bystander, run), ['Kind']);
    assert.deepEqual(await threadOf(bystander, otherRun), ['Elsewhere']);
});

test('nobody else learns of such comments, or can remove them', async () => {
    const [host, author, reader] = await signUpMany(server, 3);
    const run = await postActivity(host);
    await comment(author, run, 'Hello');
    await reader.post('/blocks', { userId: author.id });

    assert.equal(await blockedCount(reader, run), 0);
    await assert.rejects(reader.delete(pathOf(run, 'blocked-comments')), { status: 403 });
});
