import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { idsOf, postActivity } from '../../support/activities.js';
import { befriend, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

const hide = (viewer, targetType, { id }) => viewer.post('/hides', { targetType, targetId: id });
const feedHas = async (viewer, { id }) => idsOf(await viewer.list('/activities')).includes(id);

test('hiding an activity affects only the viewer, and can be undone', async () => {
    const [host, viewer, other] = await signUpMany(server, 3);
    const run = await postActivity(host);
    await hide(viewer, 'activity', run);
    await hide(viewer, 'activity', run);

    assert.equal(await feedHas(viewer, run), false);
    assert.equal(await feedHas(other, run), true);
    assert.deepEqual(await other.list('/hides'), []);
    assert.deepEqual(
        (await viewer.list('/hides')).map((item) => [item.text, item.startAt, item.person.id]),
        [[run.title, run.startAt, host.id]],
    );

    await viewer.delete(`/hides/activity/${run.id}`);
    await viewer.delete(`/hides/activity/${run.id}`);
    assert.equal(await feedHas(viewer, run), true);
});

test('what cannot be seen cannot be hidden', async () => {
    const [host, viewer] = await signUpMany(server, 2);
    const run = await postActivity(host, { visibility: 'friends' });

    await assert.rejects(hide(viewer, 'activity', run), { status: 404 });
    await assert.rejects(hide(viewer, 'user', viewer), { status: 400 });
    for (const targetType of ['activity', 'user', 'comment']) {
        await assert.rejects(hide(viewer, targetType, { id: randomUUID() }), { status: 404 });
    }
});

test('the list leaves out whatever the viewer can no longer see', async () => {
    const [host, viewer] = await signUpMany(server, 2);
    await befriend(host, viewer);
    const run = await postActivity(host, { visibility: 'friends' });
    await hide(viewer, 'activity', run);
    await hide(viewer, 'user', host);
    const hiddenTypes = async () =>
        (await viewer.list('/hides', { limit: 1 })).map(({ targetType }) => targetType);

    assert.deepEqual(await hiddenTypes(), ['user', 'activity']);
    await host.delete(`/friends/${viewer.id}`);
    assert.deepEqual(await hiddenTypes(), ['user']);
    await host.post('/blocks', { userId: viewer.id });
    assert.deepEqual(await hiddenTypes(), []);
});

test('a hidden comment is listed only while its thread can be read', async () => {
    const [host, viewer] = await signUpMany(server, 2);
    const run = `/activities/${(await postActivity(host, { needsApproval: true })).id}`;
    const comment = await host.post(`${run}/comments`, { body: 'Ring the second bell' });
    await assert.rejects(hide(viewer, 'comment', comment), { status: 404 });

    await viewer.post(`${run}/join`);
    await host.post(`${run}/participants/${viewer.id}/approve`);
    await hide(viewer, 'comment', comment);
    assert.equal((await viewer.list('/hides'))[0].text, comment.body);

    await viewer.post(`${run}/leave`);
    assert.deepEqual(await viewer.list('/hides'), []);
});
