import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { signUpMany } from '../../support/people.js';
import { enrol, pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
afterEach(server.clock.reset);

const EASY = { label: 'Easy', pace: '6:30/km' };
const FAST = { label: 'Fast', pace: '4:45/km' };
const postClubRun = (host, fields) => postActivity(host, { paceGroups: [EASY, FAST], ...fields });

async function groupOf(person, run) {
    const { paceGroups, myPaceGroupId } = await person.get(pathOf(run));
    return paceGroups.find(({ id }) => id === myPaceGroupId)?.label;
}

const leadersOf = async (viewer, run) =>
    (await viewer.get(pathOf(run))).paceGroups.map(({ leader }) => leader?.id ?? null);

test('people pick a pace group on joining, keep it through the line, and switch until the start', async () => {
    const [host, runner, waiting] = await signUpMany(server, 3);
    const run = await postClubRun(host, { capacity: 2 });
    const [easy, fast] = run.paceGroups;
    const pick = (person, { id }) => person.put(pathOf(run, 'pace-group'), { paceGroupId: id });
    await assert.rejects(pick(runner, easy), { status: 409, code: 'not_going' });
    await enrol(run, [runner, waiting], { paceGroupId: easy.id });

    const switched = await pick(runner, fast);
    assert.deepEqual(
        switched.paceGroups.map(({ goingCount }) => goingCount),
        [0, 1],
    );
    await assert.rejects(pick(runner, (await postClubRun(host)).paceGroups[0]), { status: 400 });
    await runner.post(pathOf(run, 'leave'));
    assert.equal(await groupOf(waiting, run), 'Easy');

    server.clock.set(run.startAt);
    await assert.rejects(pick(waiting, fast), { code: 'started' });
});

test('choices survive renaming, reordering and a list sent without ids', async () => {
    const [host, steady, quick] = await signUpMany(server, 3);
    const run = await postClubRun(host);
    const [easy, fast] = run.paceGroups;
    await enrol(run, [steady], { paceGroupId: easy.id });
    await enrol(run, [quick], { paceGroupId: fast.id });
    const edit = async (...paceGroups) => {
        await host.patch(pathOf(run), { paceGroups });
        return [await groupOf(steady, run), await groupOf(quick, run)];
    };

    assert.deepEqual(await edit(FAST, EASY), ['Easy', 'Fast']);
    assert.deepEqual(await edit(EASY, { ...EASY, id: easy.id, label: 'Chatty' }, FAST), [
        'Chatty',
        'Fast',
    ]);
    assert.deepEqual(await edit(FAST), [undefined, 'Fast']);
    assert.equal((await steady.get(pathOf(run))).myStatus, 'going');
    await assert.rejects(edit(FAST, { ...EASY, label: ' fast' }), {
        fields: { 'paceGroups.1.label': 'Another group has this name' },
    });
});

test('a leader is going and in their group, and stops leading on leaving either', async () => {
    const [host, one, other] = await signUpMany(server, 3);
    const run = await postClubRun(host);
    const paceGroups = [
        { ...EASY, leaderId: one.id },
        { ...FAST, leaderId: other.id },
    ];
    await assert.rejects(host.patch(pathOf(run), { paceGroups }), { status: 400 });
    await enrol(run, [one, other]);
    await host.patch(pathOf(run), { paceGroups });
    await host.patch(pathOf(run), { paceGroups: [{ ...EASY, pace: '7:00/km' }, FAST] });
    assert.deepEqual(await leadersOf(host, run), [one.id, other.id]);
    assert.equal(await groupOf(other, run), 'Fast');

    await one.post(pathOf(run, 'leave'));
    assert.deepEqual(await leadersOf(host, run), [null, other.id]);
    await other.put(pathOf(run, 'pace-group'), { paceGroupId: run.paceGroups[0].id });
    assert.deepEqual(await leadersOf(host, run), [null, null]);
});

test('leaders are withheld until approval, like everyone else going', async () => {
    const [host, stranger] = await signUpMany(server, 2);
    const run = await postClubRun(host, {
        needsApproval: true,
        paceGroups: [{ ...EASY, leaderId: host.id }],
    });

    assert.deepEqual(await leadersOf(host, run), [host.id]);
    assert.deepEqual(await leadersOf(stranger, run), [null]);
});

test("a series carries its pace groups, and editing all future dates keeps people's choices", async () => {
    const [host, runner, leader] = await signUpMany(server, 3);
    const first = await postClubRun(host, {
        paceGroups: [EASY, { ...FAST, leaderId: host.id }],
        recurrence: { weekdays: [2], untilDate: hoursFromNow(24 * 24).slice(0, 10) },
    });
    const [, second] = await host.list(`/series/${first.seriesId}/activities`);
    const { paceGroups } = await runner.get(pathOf(second));
    await enrol(second, [runner], { paceGroupId: paceGroups[1].id });
    await enrol(first, [leader]);

    const tempo = { ...FAST, id: first.paceGroups[1].id, label: 'Tempo', leaderId: leader.id };
    await host.patch(pathOf(first), { scope: 'future', paceGroups: [tempo, EASY] });

    assert.equal(await groupOf(runner, second), 'Tempo');
    assert.deepEqual(await leadersOf(host, first), [leader.id, null]);
    assert.deepEqual(await leadersOf(host, second), [host.id, null]);
});
