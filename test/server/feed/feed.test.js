import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
afterEach(server.clock.reset);

let towns = 0;
const neighbours = (count) => signUpMany(server, count, { homeLat: 10, homeLng: (towns += 5) });

test('the feed lists what is near the home area by start, with distance and my status', async () => {
    const [host, viewer] = await neighbours(2);
    const later = await postActivity(host, { startAt: hoursFromNow(30), lat: 10.1, capacity: 4 });
    const sooner = await postActivity(host, { startAt: hoursFromNow(2) });
    await postActivity(host, { lat: 10.3 });
    await viewer.post(`/activities/${later.id}/join`);

    const items = await viewer.list('/activities');
    assert.deepEqual(idsOf(items), [sooner.id, later.id]);
    assert.deepEqual(
        items.map(({ goingCount, myStatus, distanceKm }) => [
            goingCount,
            myStatus,
            distanceKm.toFixed(1),
        ]),
        [
            [1, null, '0.0'],
            [2, 'going', '11.1'],
        ],
    );
    assert.deepEqual(items[1].host, {
        id: host.id,
        handle: host.handle,
        displayName: host.displayName,
        photoUrl: null,
    });
    assert.deepEqual(idsOf(items[1].goingPreview), [host.id, viewer.id]);
});

test('the date filter means that day in the zone of the viewer', async () => {
    server.clock.set('2027-03-01T00:00:00Z');
    const [host] = await neighbours(1);
    const lateEvening = await postActivity(host, { startAt: '2027-03-15T04:30:00Z' });
    const midnight = await postActivity(host, { startAt: '2027-03-15T05:00:00Z', sport: 'padel' });
    const on = async (query) => idsOf(await host.list('/activities', query));

    assert.deepEqual(await on({ date: '2027-03-14', tz: 'America/Chicago' }), [lateEvening.id]);
    assert.deepEqual(await on({ date: '2027-03-15' }), [lateEvening.id, midnight.id]);
    assert.deepEqual(await on({ sport: 'padel', date: '', lat: '', lng: '' }), [midnight.id]);
    await assert.rejects(on({ tz: 'Mars/Olympus' }), { status: 400 });
});

test('pages neither repeat nor skip, whatever mix of audiences and equal starts they hold', async () => {
    const [host, stranger] = await neighbours(2);
    const starts = [1, 2, 3, 4].map(hoursFromNow);
    const posted = [];
    for (let index = 0; index < 20; index += 1) {
        const visibility = index % 3 === 0 ? 'friends' : 'public';
        posted.push(
            await postActivity(host, {
                startAt: starts[index % 4],
                visibility,
                lat: 9.9 + index / 100,
            }),
        );
    }
    const key = ({ startAt, id }) => startAt + id;
    posted.sort((one, other) => (key(one) < key(other) ? -1 : 1));

    assert.deepEqual(idsOf(await host.list('/activities', { limit: 3 })), idsOf(posted));
    assert.deepEqual(
        idsOf(await stranger.list('/activities', { limit: 3 })),
        idsOf(posted.filter(({ visibility }) => visibility === 'public')),
    );
});

test('an activity leaves the feed at its start, and moves to past plans at its end', async () => {
    const [host] = await neighbours(1);
    const { id } = await postActivity(host, { startAt: hoursFromNow(1), durationMin: 60 });
    const lists = () =>
        Promise.all(
            ['/activities', '/me/plans', '/me/plans?when=past'].map(async (path) =>
                idsOf(await host.list(path)),
            ),
        );

    assert.deepEqual(await lists(), [[id], [id], []]);
    server.clock.set(hoursFromNow(1.5));
    assert.deepEqual(await lists(), [[], [id], []]);
    server.clock.set(hoursFromNow(2.5));
    assert.deepEqual(await lists(), [[], [], [id]]);
});

test('plans hold what I go to at any distance, and not what I left', async () => {
    const [host, guest] = await neighbours(2);
    const [abroad, dropped] = [await postActivity(host, { lat: -40 }), await postActivity(host)];
    await guest.post(`/activities/${abroad.id}/join`);
    await guest.post(`/activities/${dropped.id}/join`);
    await guest.post(`/activities/${dropped.id}/leave`);
    assert.deepEqual(idsOf(await guest.list('/me/plans')), [abroad.id]);
});

test('pins count the activities at one spot, and a box lists them', async () => {
    const [host] = await neighbours(1);
    const spot = { lat: 10.012345, lng: host.homeLng + 0.054321 };
    const together = [await postActivity(host, spot), await postActivity(host, spot)];
    await postActivity(host);

    const { items, total, cellDegrees } = await host.get('/activities/pins');
    assert.deepEqual([total, cellDegrees, items.length], [3, 0, 2]);
    const { lat, lng } = items.find(({ count }) => count === 2);
    assert.deepEqual(
        idsOf(await host.list('/activities', { box: [lng, lat, lng, lat] })),
        idsOf(together),
    );
});

test('a coordinate too small to square is zero', async () => {
    const [host] = await neighbours(1);
    await postActivity(host, { lat: 1e-200, lng: 5e-324 });
    const [{ lat, lng, distanceKm }] = await host.list('/activities', { lat: 5e-324, lng: 0 });
    assert.deepEqual([lat, lng, distanceKm], [0, 0, 0]);
});
