import assert from 'node:assert/strict';
import { test } from 'node:test';
import { haversineKm } from '@turnout/rules/geo.js';
import * as fc from 'fast-check';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { createGroup } from '../../support/groups.js';
import { befriend, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const startAt = hoursFromNow(48);
const recurrence = { weekdays: [1, 2, 3, 4, 5, 6, 7], untilDate: startAt.slice(0, 10) };

const step = (reach, perDegree) =>
    fc.noBias(fc.integer({ min: -reach, max: reach })).map((steps) => steps / perDegree);
const shift = (reach, perDegree) =>
    fc.record({ lat: step(reach, perDegree), lng: step(reach, perDegree) });
const moved = (point, by) => ({ lat: point.lat + by.lat, lng: point.lng + by.lng });

/** Everything about places that a viewer who has only asked to join can get out of the server. */
async function observe(pin, area, searches) {
    const [host, viewer] = await signUpMany(server, 2, {
        homeLat: area.lat + 0.03,
        homeLng: area.lng,
    });
    await befriend(host, viewer);
    const group = await createGroup(host, { members: [viewer] });
    const fields = { startAt, recurrence, timeZone: 'UTC', groupId: group.id, needsApproval: true };
    const { id, seriesId } = await postActivity(host, { ...pin, ...fields, placeLabel: 'My door' });
    await viewer.post(`/activities/${id}/join`);
    const link = await host.post(`/activities/${id}/link`);

    const answers = await Promise.all([
        ...[
            `/activities/${id}`,
            `/series/${seriesId}/activities`,
            `/groups/${group.id}/activities`,
            `/users/${host.id}/activities`,
            '/me/plans',
            '/me/export',
            '/notifications',
            (await viewer.post('/me/calendar')).url,
            link.url,
        ].map((path) => viewer.get(path)),
        ...searches.flatMap((query) =>
            ['/activities', '/activities/pins', `/activities/${id}`].map((path) =>
                viewer.get(path, query),
            ),
        ),
    ]);
    assert.deepEqual(
        [answers[0].lat, answers[0].lng, answers[0].approximate],
        [area.lat, area.lng, true],
    );
    await host.delete('/me');

    const text = JSON.stringify(answers).replace(/:\d\d\.\d+(Z|\+00)/g, '');
    assert.ok(!text.includes('My door'));
    return text.match(/-?\d+\.\d+|"total":\d+/g);
}

test('two hidden pins that round alike look the same from outside, on every route', async () => {
    const inside = shift(4999, 1e6);
    await fc.assert(
        fc.asyncProperty(
            shift(8000, 100),
            inside,
            inside,
            shift(2000, 1e4),
            async (area, one, other, away) => {
                const pins = [moved(area, one), moved(area, other)];
                const from = moved(area, away);
                // Each search has an edge that runs between the two real pins.
                const searches = [
                    {
                        ...from,
                        radius: (haversineKm(from, pins[0]) + haversineKm(from, pins[1])) / 2,
                    },
                    { ...pins[0], radius: 0.001 },
                    { ...area, box: [pins[0].lng, pins[0].lat, pins[0].lng, pins[0].lat] },
                    area,
                ];
                assert.deepEqual(
                    await observe(pins[0], area, searches),
                    await observe(pins[1], area, searches),
                );
            },
        ),
        { seed: 8, numRuns: 12, endOnFailure: true },
    );
});
