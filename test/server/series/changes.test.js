import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { idsOf } from '../../support/activities.js';
import { createGroup } from '../../support/groups.js';
import { noticesOf, signUpMany } from '../../support/people.js';
import { datesOf } from '../../support/series.js';
import { startTestServer } from '../../support/server.js';
import { tuesdays } from './tuesdays.js';

const server = await startTestServer();
beforeEach(() => server.clock.set('2027-03-01T12:00:00Z'));

const short = (starts) => starts.map((start) => start.slice(5, 16));

test('moving all future dates keeps ids and seats, and tells a member once', async () => {
    const { host, guest, ids, week, each } = await tuesdays(server);
    for (const number of [2, 3]) await guest.post(`${week(number)}/join`);

    const move = { startAt: '2027-03-02T19:00:00-06:00', scope: 'future' };
    await host.patch(week(1), move);
    await host.patch(week(1), move);
    assert.deepEqual(await each('id'), ids);
    assert.deepEqual(short(await each('startAt')), [
        '03-03T01:00',
        '03-10T01:00',
        '03-17T00:00',
        '03-24T00:00',
    ]);
    assert.equal((await guest.get(week(2))).myStatus, 'going');
    assert.deepEqual(
        (await noticesOf(guest, 'activity_changed')).map(({ targetId }) => targetId),
        [ids[1]],
    );
});

test('all future moves by whole days, and leaves earlier dates, other fields and cancellations', async () => {
    const { host, week, each } = await tuesdays(server);
    await host.post(`${week(3)}/cancel`);
    await host.patch(week(4), { title: 'Season finale' });

    const moved = await host.patch(week(2), {
        startAt: '2027-03-07T07:00:00-06:00',
        capacity: 9,
        scope: 'future',
    });
    assert.deepEqual(short(await each('startAt')), [
        '03-03T00:00',
        '03-07T13:00',
        '03-14T12:00',
        '03-21T12:00',
    ]);
    assert.deepEqual(await each('capacity'), [null, 9, 9, 9]);
    assert.deepEqual(await each('status'), ['scheduled', 'scheduled', 'cancelled', 'scheduled']);
    assert.equal((await each('title'))[3], 'Season finale');
    assert.deepEqual(moved.series, { id: moved.seriesId, weekdays: [7], untilDate: '2027-03-21' });
});

test('a capacity that a later date has outgrown changes no date', async () => {
    const { host, week, each } = await tuesdays(server);
    for (const person of await signUpMany(server, 2)) await person.post(`${week(3)}/join`);

    await assert.rejects(host.patch(week(1), { capacity: 2, scope: 'future' }), {
        fields: { capacity: '3 people are already going on a later date' },
    });
    assert.deepEqual(await each('capacity'), [null, null, null, null]);
});

test('cancelling all future spares earlier dates, and tells a member once', async () => {
    const { host, guest, week, each } = await tuesdays(server);
    for (const number of [1, 3, 4]) await guest.post(`${week(number)}/join`);

    const { series } = await host.post(`${week(2)}/cancel`, { scope: 'future' });
    assert.equal(series.untilDate, '2027-03-08');
    assert.deepEqual(await each('status'), ['scheduled', 'cancelled', 'cancelled', 'cancelled']);
    assert.equal((await noticesOf(guest, 'activity_cancelled')).length, 1);
});

test('a series lists only the dates that the viewer can see, and is otherwise unknown', async () => {
    const { host, guest, seriesId, ids, week } = await tuesdays(server);
    for (const number of [3, 4]) await guest.post(`${week(number)}/join`);
    const narrowing = { visibility: 'friends', scope: 'future' };
    assert.deepEqual(await host.get(`${week(2)}/audience-loss`, narrowing), { count: 1 });

    await host.patch(week(2), narrowing);
    assert.deepEqual(idsOf(await datesOf(guest, seriesId)), [ids[0]]);
    assert.equal((await noticesOf(guest, 'seat_lost')).length, 1);
    await host.patch(week(1), narrowing);
    for (const id of [seriesId, randomUUID()]) {
        await assert.rejects(datesOf(guest, id), { status: 404 });
        await assert.rejects(guest.post(`/series/${id}/extend`), { status: 404 });
    }
});

test('extending follows the series as edited, not a date that was changed alone', async () => {
    const { host, seriesId, week, each } = await tuesdays(server, () => ({
        paceGroups: [{ label: 'Steady', pace: '6:00/km' }],
    }));
    await host.patch(week(2), {
        title: 'Wednesday run',
        startAt: '2027-03-10T07:00:00-06:00',
        scope: 'future',
    });
    await host.patch(week(4), {
        title: 'Time trial',
        startAt: '2027-03-25T20:00:00Z',
        paceGroups: [],
    });

    const extend = () => host.post(`/series/${seriesId}/extend`, { untilDate: '2027-04-07' });
    await Promise.all([extend(), extend()]);
    assert.deepEqual(short(await each('startAt')).slice(4), ['03-31T12:00', '04-07T12:00']);
    const added = await host.get(`/activities/${(await each('id')).at(-1)}`);
    assert.deepEqual(
        [added.title, added.myStatus, added.paceGroups[0].label],
        ['Wednesday run', 'going', 'Steady'],
    );
});

test('only the host extends, to at most 26 weeks from today, and never into the past', async () => {
    const { host, guest, seriesId, each } = await tuesdays(server);
    const path = `/series/${seriesId}/extend`;
    server.clock.set('2027-04-07T00:30:00Z');

    await assert.rejects(guest.post(path), { status: 403 });
    await assert.rejects(host.post(path, { untilDate: '2027-10-06' }), { status: 400 });
    assert.equal((await host.post(path)).untilDate, '2027-10-05');
    const added = short(await each('startAt')).slice(4);
    assert.deepEqual([added.length, added[0]], [26, '04-13T23:00']);
    assert.equal(
        (await host.list(`/series/${seriesId}/activities`, { when: 'upcoming' })).length,
        26,
    );
});

test('a host who has left the group cannot add dates to it', async () => {
    const { host, seriesId, each } = await tuesdays(server, async (member, owner) => ({
        groupId: (await createGroup(owner, { members: [member] })).id,
        visibility: 'group',
    }));
    await host.post(`/groups/${(await each('groupId'))[0]}/leave`);
    await assert.rejects(host.post(`/series/${seriesId}/extend`), { status: 403 });
});

test('the host is told once before a series runs out, unless they ended it', async () => {
    const [running, ended] = [await tuesdays(server), await tuesdays(server)];
    await ended.host.post(`${ended.week(4)}/cancel`, { scope: 'future' });
    async function noticesOn(date) {
        server.clock.set(date);
        await server.runJob('notice_ending_series');
        return (await noticesOf(running.host, 'series_ending')).map(({ targetId }) => targetId);
    }

    assert.deepEqual(await noticesOn('2027-03-05'), []);
    assert.deepEqual(await noticesOn('2027-03-15'), [running.ids[3]]);
    assert.equal((await noticesOn('2027-03-16')).length, 1);
    await running.host.post(`/series/${running.seriesId}/extend`, { untilDate: '2027-04-20' });
    assert.equal((await noticesOn('2027-04-12')).length, 2);
    assert.deepEqual(await noticesOf(ended.host, 'series_ending'), []);
});
