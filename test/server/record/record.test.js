import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sql } from '../../../server/database/sql.js';
import { postActivity } from '../../support/activities.js';
import { signUp, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

beforeEach(() => server.clock.set('2027-03-01T00:00:00Z'));

async function outing(host, guests, fields) {
    const activity = await postActivity(host, { startAt: '2027-03-10T12:00:00Z', ...fields });
    for (const guest of guests) await guest.post(`/activities/${activity.id}/join`);
    return activity;
}

function recordOf(person, query, now = '2027-03-17T12:00:00Z') {
    server.clock.set(now);
    return person.get('/me/record', query);
}

const markAbsent = (activity, person) =>
    server.db.run(sql`
        update participations set attended = false
        where activity_id = ${activity.id} and user_id = ${person.id}`);

const partnersOf = async (person) =>
    (await recordOf(person)).partners.map(({ id, count }) => [id, count]);

test("weeks start on Monday in the viewer's zone, across a change of clocks", async () => {
    const me = await signUp(server);
    await outing(me, [], { startAt: '2027-03-14T23:30:00-05:00' });
    await outing(me, [], { startAt: '2027-03-15T00:00:00-05:00' });

    const { weeks } = await recordOf(me, { tz: 'America/Chicago' });
    assert.equal(weeks.length, 12);
    assert.deepEqual(weeks.slice(-3), [
        { monday: '2027-03-01', count: 0 },
        { monday: '2027-03-08', count: 1 },
        { monday: '2027-03-15', count: 1 },
    ]);
    assert.deepEqual((await recordOf(me)).weeks.at(-1), { monday: '2027-03-15', count: 2 });
    await assert.rejects(recordOf(me, { tz: 'Mars/Olympus' }), { status: 400 });
});

test('totals reach further back than the chart', async () => {
    const me = await signUp(server);
    await outing(me, [], { startAt: '2027-03-02T12:00:00Z' });

    const { activityCount, weeks } = await recordOf(me, {}, '2027-05-25T12:00:00Z');
    assert.equal(activityCount, 1);
    assert.deepEqual(
        weeks.filter(({ count }) => count > 0),
        [],
    );
});

test('only finished activities that I went to count', async () => {
    const [me, host] = await signUpMany(server, 2);
    await outing(host, [me], { sport: 'hike', durationMin: 200 });
    await outing(host, [me], { sport: 'tennis' });
    await outing(me, [host], { sport: 'tennis' });
    await outing(host, [me], { startAt: '2027-03-17T11:30:00Z' });
    await markAbsent(await outing(host, [me]), me);
    await me.post(`/activities/${(await outing(host, [me])).id}/leave`);
    await host.post(`/activities/${(await outing(host, [me])).id}/cancel`);

    const { activityCount, totalMinutes, sports } = await recordOf(me);
    assert.deepEqual([activityCount, totalMinutes], [3, 320]);
    assert.deepEqual(sports, [
        { sport: 'tennis', count: 2 },
        { sport: 'hike', count: 1 },
    ]);
    assert.deepEqual(await partnersOf(me), [[host.id, 3]]);
});

test("a partner's no-show shows only in the host's counts", async () => {
    const [host, me, partner] = await signUpMany(server, 3);
    await outing(host, [me]);
    await outing(host, [me, partner]);
    await markAbsent(await outing(host, [me, partner]), partner);

    assert.deepEqual(await partnersOf(host), [
        [me.id, 3],
        [partner.id, 1],
    ]);
    assert.deepEqual(await partnersOf(me), [
        [host.id, 3],
        [partner.id, 2],
    ]);
});

test('blocked people vanish from partners, and totals stay true', async () => {
    const [host, ana, ben] = await signUpMany(server, 3);
    await outing(host, [ana, ben]);
    await outing(ana, [ben]);
    await recordOf(ana);
    await ana.post('/blocks', { userId: ben.id });

    for (const person of [ana, ben]) {
        assert.deepEqual(await partnersOf(person), [[host.id, 1]]);
        assert.equal((await recordOf(person)).activityCount, 2);
    }
});
