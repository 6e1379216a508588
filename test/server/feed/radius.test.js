import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EARTH_RADIUS_KM, haversineKm, radiansOf, roundCoordinate } from '@turnout/rules/geo.js';
import * as fc from 'fast-check';
import { sql } from '../../../server/database/sql.js';
import { getInscribedBox } from '../../../server/feed/grid.js';
import { hoursFromNow, idsOf } from '../../support/activities.js';
import { signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const [host, viewer] = await signUpMany(server, 2);

async function replaceActivities(places) {
    await server.db.run(sql`delete from activities`);
    return server.db.many(sql`
        insert into activities (
            host_id, sport, title, start_at, time_zone, duration_min, lat, lng, place_label,
            pace_level, visibility, updated_at)
        select ${host.id}, 'run', 'A run', ${hoursFromNow(24)}, 'UTC', 60, lat, lng, 'Here',
            'easy', 'public', now()
        from json_to_recordset(${JSON.stringify(places)}) as place (lat float8, lng float8)
        returning id, lat, lng`);
}

function travel(from, km, bearing) {
    const { sin, cos, asin, atan2, PI } = Math;
    const [start, angle] = [radiansOf(from.lat), km / EARTH_RADIUS_KM];
    const end = asin(sin(start) * cos(angle) + cos(start) * sin(angle) * cos(bearing));
    const turn = atan2(
        sin(bearing) * sin(angle),
        cos(start) * cos(angle) - sin(start) * sin(angle) * cos(bearing),
    );
    return { lat: (end * 180) / PI, lng: ((from.lng + (turn * 180) / PI + 540) % 360) - 180 };
}

const between = (min, max) =>
    fc.noBias(fc.integer({ min: min * 1e4, max: max * 1e4 })).map((value) => value / 1e4);

const centres = fc.record({
    lat: fc.oneof(
        between(-90, 90),
        between(89, 90),
        between(-90, -89),
        fc.constantFrom(-90, 0, 90),
    ),
    lng: fc.oneof(between(-180, 180), between(179, 180), fc.constantFrom(-180, 0, 180)),
});
const offsets = fc.array(
    fc.tuple(fc.oneof(between(0, 2), fc.constantFrom(0.9999, 1.0001)), between(0, 7)),
    {
        minLength: 30,
        maxLength: 30,
    },
);

test('the radius search equals plain haversine anywhere on the globe', async () => {
    await fc.assert(
        fc.asyncProperty(
            centres,
            fc.constantFrom(0.5, 5, 25, 50, 100),
            offsets,
            async (centre, radius, steps) => {
                const stored = await replaceActivities(
                    steps.map(([share, bearing]) => travel(centre, share * radius, bearing)),
                );
                const expected = stored.filter((place) => haversineKm(centre, place) <= radius);

                const items = await viewer.list('/activities', { ...centre, radius, limit: 100 });
                assert.deepEqual(idsOf(items).sort(), idsOf(expected).sort());
                for (const item of items)
                    assert.ok(Math.abs(item.distanceKm - haversineKm(centre, item)) < 1e-6);
                assert.equal(
                    (await viewer.get('/activities/pins', { ...centre, radius })).total,
                    expected.length,
                );
            },
        ),
        { seed: 1, numRuns: 80 },
    );
});

function getCorners({ west, south, east, north }) {
    const latitudes = [Math.max(south, -90), Math.min(north, 90)];
    return latitudes.flatMap((lat) => [west, east].map((lng) => ({ lat, lng })));
}

const roundPoint = ({ lat, lng }) => ({ lat: roundCoordinate(lat), lng: roundCoordinate(lng) });

test('the corners of the inscribed box are within the radius, before and after rounding', () => {
    fc.assert(
        fc.property(centres, between(1, 100), (centre, radiusKm) => {
            const corners = getCorners(getInscribedBox(centre, radiusKm));
            for (const point of [...corners, ...corners.map(roundPoint)]) {
                assert.ok(haversineKm(centre, point) <= radiusKm);
            }
        }),
        { seed: 1, numRuns: 5000 },
    );
});

const createSpiralPoints = (centre) =>
    Array.from({ length: 900 }, (_, index) => travel(centre, index / 40, index));

test('many spots merge into cells that lose none of them, and a small box is exact again', async () => {
    const centre = { lat: 48.86, lng: 2.35 };
    await replaceActivities(createSpiralPoints(centre));

    const merged = await viewer.get('/activities/pins', centre);
    assert.equal(merged.total, 900);
    assert.ok(merged.cellDegrees > 0 && merged.items.length < 500);

    const close = await viewer.get('/activities/pins', {
        ...centre,
        box: [2.34, 48.85, 2.36, 48.87],
    });
    assert.equal(close.cellDegrees, 0);
    assert.equal(close.items.length, close.total);
});

test('a merged pin has the rounded coordinates of an activity that needs approval', async () => {
    const centre = { lat: 48.86, lng: 2.35 };
    const activities = await replaceActivities(createSpiralPoints(centre));
    await server.db.run(sql`update activities set needs_approval = true`);

    const { items, cellDegrees } = await viewer.get('/activities/pins', centre);

    assert.ok(cellDegrees > 0);
    for (const { id, lat, lng } of items) {
        const expected = roundPoint(activities.find((activity) => activity.id === id));
        assert.deepEqual({ lat, lng }, expected);
    }
});
