import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { moveBetween, movedStart, weeklyStarts } from '../../../server/series/localTimes.js';
import { postActivity } from '../../support/activities.js';
import { signUp } from '../../support/people.js';
import { datesOf } from '../../support/series.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

async function startsOf({ now, weekdays, untilDate, ...fields }) {
    server.clock.set(now);
    const host = await signUp(server);
    const first = await postActivity(host, { ...fields, recurrence: { weekdays, untilDate } });
    const dates = await datesOf(host, first.seriesId);
    assert.equal(first.id, dates[0].id);
    return dates.map(({ startAt }) => startAt.slice(5, 16));
}

test('a series keeps its local time when the clocks change, and includes its end date', async () => {
    const starts = await startsOf({
        now: '2027-03-01',
        startAt: '2027-03-07T15:00:00-06:00',
        weekdays: [7],
        untilDate: '2027-03-21',
    });
    assert.deepEqual(starts, ['03-07T21:00', '03-14T20:00', '03-21T20:00']);
});

test('a skipped local time moves on by the gap, and a repeated one is the first', async () => {
    const sundays = { timeZone: 'America/New_York', weekdays: [7] };
    assert.deepEqual(
        await startsOf({
            ...sundays,
            now: '2027-03-01',
            startAt: '2027-03-07T02:30:00-05:00',
            untilDate: '2027-03-21',
        }),
        ['03-07T07:30', '03-14T07:30', '03-21T06:30'],
    );
    assert.deepEqual(
        await startsOf({
            ...sundays,
            now: '2027-10-20',
            startAt: '2027-10-31T01:30:00-04:00',
            untilDate: '2027-11-14',
        }),
        ['10-31T05:30', '11-07T05:30', '11-14T06:30'],
    );
});

test('weekdays are local, and the first date is the first chosen one from the start', async () => {
    // Monday evening in Chicago is already Tuesday in UTC.
    const starts = await startsOf({
        now: '2027-01-01',
        startAt: '2027-01-04T20:00:00-06:00',
        weekdays: [4, 2, 2],
        untilDate: '2027-01-12',
    });
    assert.deepEqual(starts, ['01-06T02:00', '01-08T02:00', '01-13T02:00']);
});

test('the end date is at most 26 weeks from the local today, and must leave a date', async () => {
    const series = { now: '2027-01-05T02:00:00Z', startAt: '2027-01-11T18:00:00Z', weekdays: [1] };
    assert.equal((await startsOf({ ...series, untilDate: '2027-07-05' })).length, 26);
    await assert.rejects(startsOf({ ...series, untilDate: '2027-07-06' }), {
        status: 400,
        message: /26 weeks/,
    });
    await assert.rejects(startsOf({ ...series, untilDate: '2027-01-10' }), {
        status: 400,
        message: /None of/,
    });
    await assert.rejects(startsOf({ ...series, weekdays: [0], untilDate: '2027-02-01' }), {
        status: 400,
    });
});

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const dateOfDay = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** Reads a zone's wall clock through Intl, as milliseconds, to check Temporal's answers. */
function wallClockIn(timeZone) {
    const format = new Intl.DateTimeFormat('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'medium',
    });
    return (instant) => Date.parse(`${format.format(instant).replace(' ', 'T')}Z`);
}

test('local weekday and clock time hold in every zone, whatever zone the server is in', (t) => {
    const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    t.after(() => (process.env.TZ = ownZone));
    const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const input = fc.record({
        serverZone: zone,
        timeZone: zone,
        firstDay: fc.integer({ min: 20_800, max: 22_000 }),
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
        // Clocks change in the small hours, so half of the cases start then.
        minutes: fc.oneof(fc.nat(4 * 60), fc.nat(24 * 60 - 1)),
        movedBy: fc.integer({ min: -6, max: 6 }),
    });

    const holds = ({ serverZone, timeZone, firstDay, weekdays, minutes, movedBy }) => {
        process.env.TZ = serverZone;
        const wallClock = wallClockIn(timeZone);
        const clockTime = new Date(minutes * 60_000).toISOString().slice(11, 16);
        // Day 0 was a Thursday.
        const days = Array.from({ length: 182 }, (_, index) => firstDay + index).filter((day) =>
            weekdays.includes(((day + 3) % 7) + 1),
        );
        const starts = weeklyStarts(dateOfDay(firstDay), {
            weekdays,
            untilDate: dateOfDay(firstDay + 181),
            clockTime,
            timeZone,
        });

        assert.equal(starts.length, days.length);
        starts.forEach((start, index) => {
            const late = wallClock(start) - (days[index] * DAY_MS + minutes * 60_000);
            const skipped = wallClock(start) - wallClock(start - 3 * HOUR_MS) - 3 * HOUR_MS;
            assert.ok(
                late === 0 || (late > 0 && late === skipped),
                `${start.toISOString()} is ${late} ms late`,
            );
        });

        const [first, last] = [starts[0], starts.at(-1)];
        const dayOf = (instant) => Math.floor(wallClock(instant) / DAY_MS);
        const aroundNoon = new Date(
            first.getTime() + movedBy * DAY_MS + 12 * HOUR_MS - (wallClock(first) % DAY_MS),
        );
        const move = moveBetween({ startAt: first, timeZone }, { startAt: aroundNoon, timeZone });
        assert.equal(
            wallClock(movedStart({ startAt: last, timeZone }, move)),
            (dayOf(last) + movedBy) * DAY_MS + (wallClock(aroundNoon) % DAY_MS),
        );
    };
    fc.assert(fc.property(input, holds), { seed: 7, numRuns: 150 });
});
