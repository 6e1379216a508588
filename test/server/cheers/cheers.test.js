import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, postActivity } from '../../support/activities.js';
import { befriend, noticesOf, signUpMany } from '../../support/people.js';
import { enrol, pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

async function setUp(fields) {
    const [host, ana, bo] = await signUpMany(server, 3);
    const activity = await postActivity(host, fields);
    const cheers = pathOf(activity, 'cheers');
    const countsFor = async (viewer) => (await viewer.get(`${cheers}/counts`)).counts;
    return { host, ana, bo, activity, cheers, countsFor };
}

test('cheering twice, or again after an undo, counts and notifies once', async () => {
    const { host, ana, cheers, countsFor } = await setUp();
    await Promise.all([ana.post(cheers), ana.post(cheers, { targetUserId: null })]);
    assert.deepEqual(await countsFor(ana), [{ targetUserId: null, count: 1, mine: true }]);

    await Promise.all([ana.delete(cheers), ana.delete(cheers)]);
    assert.deepEqual([await countsFor(ana), await host.list(cheers)], [[], []]);

    await ana.post(cheers);
    assert.deepEqual(await countsFor(host), [{ targetUserId: null, count: 1, mine: false }]);
    assert.equal((await noticesOf(host, 'cheer')).length, 1);
});

test("a participant's cheers are told to them and kept apart from the activity's", async () => {
    const { host, ana, bo, activity, cheers, countsFor } = await setUp();
    const forBo = { targetUserId: bo.id };
    await assert.rejects(ana.post(cheers, forBo), { status: 404 });
    await enrol(activity, [bo]);
    await assert.rejects(bo.post(cheers, forBo), { status: 400 });

    await ana.post(cheers);
    await ana.post(cheers, forBo);
    await host.post(cheers, forBo);
    assert.deepEqual(await countsFor(host), [
        { targetUserId: null, count: 1, mine: false },
        { targetUserId: bo.id, count: 2, mine: true },
    ]);
    assert.deepEqual(idsOf(await bo.list(cheers, { ...forBo, limit: 1 })), [host.id, ana.id]);
    assert.equal((await noticesOf(bo, 'cheer')).length, 2);

    await ana.delete(cheers, forBo);
    await host.delete(`${cheers}?targetUserId=${bo.id}`);
    assert.deepEqual(await countsFor(ana), [{ targetUserId: null, count: 1, mine: true }]);
});

test("a block hides two friends from each other's cheers, and the count stays true", async () => {
    const { host, ana, bo, activity, cheers, countsFor } = await setUp();
    await befriend(ana, bo);
    await enrol(activity, [bo]);
    await ana.post(cheers);
    await bo.post(cheers);
    await host.post(cheers, { targetUserId: bo.id });

    await ana.post('/blocks', { userId: bo.id });
    assert.deepEqual(idsOf(await ana.list(cheers)), [ana.id]);
    assert.deepEqual(idsOf(await bo.list(cheers)), [host.id, bo.id]);
    assert.deepEqual(await countsFor(ana), [{ targetUserId: null, count: 2, mine: true }]);
    await assert.rejects(ana.post(cheers, { targetUserId: bo.id }), { status: 404 });

    await ana.delete(`/blocks/${bo.id}`);
    assert.deepEqual(idsOf(await ana.list(cheers)), [host.id, bo.id, ana.id]);
    assert.deepEqual(await ana.list('/friends'), []);
});

test('cheers are withheld from people who cannot see the activity or are not approved', async () => {
    for (const [fields, status] of [
        [{ visibility: 'friends' }, 404],
        [{ needsApproval: true }, 403],
    ]) {
        const { ana, cheers, countsFor } = await setUp(fields);
        await assert.rejects(ana.list(cheers), { status: 404 });
        await assert.rejects(countsFor(ana), { status: 404 });
        await assert.rejects(ana.post(cheers), { status });
    }
});
