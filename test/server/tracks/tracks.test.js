import assert from 'node:assert/strict';
import { test } from 'node:test';
import { haversineKm } from '@turnout/rules/geo.js';
import { sql } from '../../../server/database/sql.js';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { gpxFile, pointsNorth, recording } from '../../support/gpx.js';
import { createUploadForm } from '../../support/uploads.js';
import { CHICAGO, signUp, signUpMany } from '../../support/people.js';
import { pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const [host, guest] = await signUpMany(server, 2);
const line = pointsNorth(CHICAGO, 2000);
const door = line.at(-1);

async function attach(contents, fields) {
    const { id } = await postActivity(host, fields);
    const path = `/activities/${id}`;
    return { ...(await host.put(`${path}/route`, createUploadForm(contents))), path };
}

const metresFrom = (place, { outline }) =>
    Math.min(...outline.flat().map(([lat, lng]) => haversineKm(place, { lat, lng }) * 1000));

test('figures come from the whole recording, and the end away from the pin is then cut', async () => {
    const { path, ...route } = await attach(recording(line));
    assert.deepEqual(
        [route.distanceM, route.ascentM, route.trimmedStart, route.trimmedEnd],
        [2000, 20, false, true],
    );
    assert.equal(metresFrom(CHICAGO, route), 0);
    assert.ok(Math.abs(metresFrom(door, route) - 505) < 6);

    await host.patch(path, { lat: door.lat, lng: door.lng });
    const afterMoving = await guest.get(`${path}/route`);
    for (const end of [CHICAGO, door]) assert.ok(metresFrom(end, afterMoving) >= 500);
});

test('only positions and elevation are kept, and the download reads back', async () => {
    const { id, path } = await attach(recording(line), { title: 'Hills & <b>dales</b>\u0007' });
    const download = await guest.get(`${path}/route.gpx`);
    const stored = await server.db.one(sql`select tracks::text from tracks where id = ${id}`);
    for (const text of [download, stored.tracks])
        assert.doesNotMatch(text, /heartbeat|2026-05-04|my flat/);

    assert.match(download, /<name>Hills &amp; &lt;b&gt;dales&lt;\/b&gt; <\/name>/);
    assert.ok(Math.abs((await attach(download)).distanceM - 1495) < 6);
});

test('a planned GPX 1.0 route without elevation is kept whole', async () => {
    const points = line.map(
        ({ lat, lng }) => `<rtept lat="${lat}" lon="${lng}"><ele></ele></rtept>`,
    );
    const route = await attach(gpxFile(`<rte>${points.join('')}</rte>`, '1.0'));
    assert.deepEqual(
        [route.distanceM, route.ascentM, route.trimmedEnd, route.profile],
        [2000, null, false, []],
    );
});

test('the elevation profile excludes the gap between segments from its distances', async () => {
    const outboundSegment = line.slice(0, 3);
    const returnSegment = [line[5], line[4]];

    const { profile } = await attach(recording(outboundSegment, returnSegment));

    assert.deepEqual(profile, [
        [0, 180],
        [10, 180.1],
        [20, 180.2],
        [20, 180.5],
        [30, 180.4],
    ]);
});

test('every segment counts, and the gaps between them do not', async () => {
    const route = await attach(recording(line.slice(0, 51), [], line.slice(100)));
    assert.deepEqual([route.distanceM, route.ascentM, route.outline.length], [1500, 15, 2]);
});

const clean = recording(line);
const SAVED_DIFFERENTLY = {
    'Windows line ends': clean.replaceAll('\n', '\r\n'),
    'a byte-order mark': `\uFEFF${clean}`,
    'UTF-16': Buffer.from(`\uFEFF${clean}`, 'utf16le'),
    'Latin-1': Buffer.from(clean.replace('UTF-8', 'ISO-8859-1').replace('flat', 'café'), 'latin1'),
    'a bare ampersand in its name': clean.replace('my flat', 'here & back'),
};
for (const [form, contents] of Object.entries(SAVED_DIFFERENTLY)) {
    test(`a file with ${form} gives the same figures`, async () => {
        const { distanceM, ascentM } = await attach(contents);
        assert.deepEqual([distanceM, ascentM], [2000, 20]);
    });
}

const REFUSED = [
    ['', /not a GPX file/],
    ['lat,lng\n1,2', /not a GPX file/],
    ['<kml></kml>', /not a GPX file/],
    [clean.slice(0, 5000), /damaged or cut short/],
    [gpxFile('<wpt lat="1" lon="2"/>'), /no route or track/],
    [recording([door, door]), /no route or track/],
    [recording([door, { ...door, lat: '41,9' }]), /no valid latitude/],
    [gpxFile('<a>'.repeat(100)), /nested too deeply/],
    [' '.repeat(10 * 2 ** 20 + 1), /over 10 MB/],
];
test('a file that cannot be used is refused with its cause, and the earlier route stays', async () => {
    const { path } = await attach(clean);
    for (const [contents, message] of REFUSED) {
        await assert.rejects(host.put(`${path}/route`, createUploadForm(contents)), { message });
    }
    assert.equal((await guest.get(`${path}/route`)).distanceM, 2000);
});

test('a file of almost 10 MB works', async () => {
    const contents = recording(pointsNorth(CHICAGO, 490_000));
    assert.ok(contents.length > 9 * 2 ** 20);
    assert.equal(Math.round((await attach(contents)).distanceM / 1000), 490);
});

test('a route suits distance sports only, and is withheld until approval', async () => {
    await assert.rejects(attach(clean, { sport: 'padel' }), { status: 400 });
    const { path } = await attach(clean, { needsApproval: true });
    assert.equal((await guest.get(path)).routeId, null);
    for (const ending of ['route', 'route.gpx'])
        await assert.rejects(guest.get(`${path}/${ending}`), { status: 404 });
    assert.equal((await host.patch(path, { sport: 'tennis' })).routeId, null);
});

test('an upload is its owner’s alone, a series carries it, and an unused one is removed', async () => {
    const [used, unused] = [
        await host.post('/routes', createUploadForm(clean)),
        await host.post('/routes', createUploadForm(clean)),
    ];
    await assert.rejects(guest.get(`/routes/${used.id}`), { status: 404 });
    await assert.rejects(postActivity(guest, { routeId: used.id }), { status: 400 });
    assert.equal(
        (await host.get(`/routes/${used.id}`, { lat: door.lat, lng: door.lng })).trimmedStart,
        true,
    );

    const recurrence = { weekdays: [7], untilDate: hoursFromNow(400).slice(0, 10) };
    const { id, seriesId } = await postActivity(host, { routeId: used.id, recurrence });
    await host.delete(`/activities/${id}/route`);
    await host.post(`/series/${seriesId}/extend`);
    server.clock.set(hoursFromNow(8 * 24));
    await server.runJob('remove_unattached_tracks');
    server.clock.reset();

    const last = (await guest.list(`/series/${seriesId}/activities`)).at(-1);
    assert.equal((await guest.get(`/activities/${last.id}/route`)).distanceM, 2000);
    await assert.rejects(guest.get(`/activities/${id}/route`), { status: 404 });
    await assert.rejects(host.get(`/routes/${unused.id}`), { status: 404 });
});

test('an activity stops offering a route whose owner has deleted their account', async () => {
    const leaver = await signUp(server);
    const run = await postActivity(leaver);
    await leaver.put(pathOf(run, 'route'), createUploadForm(clean));
    assert.ok((await guest.post(pathOf(run, 'join'))).routeId);

    await leaver.delete('/me');

    assert.equal((await guest.get(pathOf(run))).routeId, null);
});
