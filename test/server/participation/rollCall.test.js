import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { MINUTE_MS } from '../../../server/time.js';
import { postActivity } from '../../support/activities.js';
import { signUpMany } from '../../support/people.js';
import { enrol, pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
afterEach(server.clock.reset);

const goTo = ({ startAt }, minutes) => server.clock.set(Date.parse(startAt) + minutes * MINUTE_MS);
const mark = (host, run, { id }, attended = true) =>
    host.put(pathOf(run, 'roll-call', id), { attended });

async function headCount(host, run) {
    const { presentCount, absentCount } = (await host.get(pathOf(run))).hosting;
    return [presentCount, absentCount];
}

test('roll call opens 30 minutes before the start, and counts guests in held seats', async () => {
    const [host, runner, stranger] = await signUpMany(server, 3);
    const run = await postActivity(host);
    await enrol(run, [runner]);
    const { hosting } = await host.post(pathOf(run, 'held-seats'), { name: 'Bo' });

    goTo(run, -31);
    await assert.rejects(mark(host, run, runner), { status: 409, code: 'too_early' });
    goTo(run, -30);
    for (const attendee of [runner, runner, hosting.heldSeats[0]]) await mark(host, run, attendee);
    assert.deepEqual(await headCount(host, run), [2, 0]);
    await assert.rejects(mark(host, run, stranger), { status: 404 });

    await mark(host, run, runner, null);
    await host.post(pathOf(run, 'roll-call/finish'));
    assert.deepEqual(await headCount(host, run), [1, 2]);
    goTo(run, 180);
    await mark(host, run, runner);
    assert.deepEqual(await headCount(host, run), [2, 1]);
});

test('only hosts and the person see a no-show', async () => {
    const [host, absent, present] = await signUpMany(server, 3);
    const run = await postActivity(host);
    await enrol(run, [absent, present]);
    goTo(run, 5);
    await mark(host, run, absent, false);
    await mark(host, run, present);
    const seenBy = async (viewer) =>
        (await viewer.list(pathOf(run, 'participants'))).map(({ attended }) => attended);

    assert.deepEqual(await seenBy(host), [null, false, true]);
    assert.deepEqual(await seenBy(absent), [null, false, null]);
    assert.deepEqual(await seenBy(present), [null, null, true]);
    assert.equal((await absent.get(pathOf(run))).myAttendance, false);
    assert.equal((await present.get(pathOf(run))).hosting, null);
});
