import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { uploadPhoto } from '../../support/photos.js';
import { startTestServer } from '../../support/server.js';
import { tuesdays } from './tuesdays.js';

const server = await startTestServer();
beforeEach(() => server.clock.set('2027-03-01T12:00:00Z'));

test('sending the whole form for all future writes only what changed in it', async () => {
    const { host, week } = await tuesdays(server);
    const own = await host.patch(week(3), {
        title: 'Hill repeats',
        startAt: '2027-03-16T07:00:00-05:00',
        visibility: 'friends',
        photoUrls: [await uploadPhoto(host)],
    });

    await host.patch(week(2), { ...(await host.get(week(2))), capacity: 8, scope: 'future' });

    const edited = await host.get(week(3));
    assert.deepEqual(edited, { ...own, capacity: 8, updatedAt: edited.updatedAt });
});

test('a pin that moves due north is written whole to a date with a pin of its own', async () => {
    const { host, week, each } = await tuesdays(server, () => ({ lat: 41, lng: -87 }));
    await host.patch(week(3), { lat: 40, lng: -86 });

    await host.patch(week(2), { lat: 42, lng: -87, scope: 'future' });

    assert.deepEqual(await each('lng'), [-87, -87, -87, -87]);
});

test('a move back past an earlier date leaves that date alone, even if sent twice', async () => {
    const { host, week } = await tuesdays(server);
    const { title, startAt } = await host.get(week(2));
    const move = { title: 'Monday run', startAt: '2027-03-08T07:00:00-06:00', scope: 'future' };

    await Promise.all([host.patch(week(3), move), host.patch(week(3), move)]);

    const earlier = await host.get(week(2));
    assert.deepEqual([earlier.title, earlier.startAt], [title, startAt]);
    assert.equal((await host.get(week(4))).startAt, '2027-03-15T12:00:00.000Z');
});

test('a new time zone for all future keeps one local clock time, in an extension too', async () => {
    const { host, seriesId, week, each } = await tuesdays(server);

    await host.patch(week(1), { timeZone: 'America/Phoenix', scope: 'future' });
    await host.post(`/series/${seriesId}/extend`, { untilDate: '2027-03-30' });

    const clockTimes = (await each('startAt')).map((startAt) => startAt.slice(11, 16));
    assert.deepEqual(clockTimes, Array(5).fill('00:00'));
});
