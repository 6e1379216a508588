import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endOf } from '@turnout/rules/activities.js';
import { CALENDAR_FEED_LIMITS } from '@turnout/rules/calendar.js';
import * as fc from 'fast-check';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { eventsAt, eventsIn, makeAddress, visit } from '../../support/links.js';
import { befriend, signUp, signUpMany } from '../../support/people.js';
import { decide, report } from '../../support/reports.js';
import { enrol, pathOf } from '../../support/seats.js';
import { postSeries } from '../../support/series.js';
import { ADMIN_TOKEN, startTestServer } from '../../support/server.js';

const server = await startTestServer();

const subscribe = (person) => makeAddress(person, '/me/calendar');
const titlesAt = async (url) => (await eventsAt(url)).map(({ title }) => title).sort();
const onTheHour = (hours) => hoursFromNow(hours).replace(/:.*/, ':00:00.000Z');

test('ical.js reads the feed back to the same titles, places and instants', async () => {
    const host = await signUp(server);
    const piece = fc.constantFrom(...'\\,;:"né🎾走 ', '\nEND:VEVENT\n', '\\n');
    const typed = fc.sample(fc.string({ unit: piece, maxLength: 6 }), { seed: 6, numRuns: 30 });
    const posted = [];
    for (const [index, text] of [...typed.map((each) => `A ${each}!`), '🎾'.repeat(80)].entries()) {
        const words = { title: text, placeLabel: text, description: text };
        posted.push(await postActivity(host, { ...words, startAt: onTheHour(24 + index * 100) }));
    }

    const { text, headers } = await visit(await subscribe(host));
    assert.equal(headers.get('content-type'), 'text/calendar; charset=utf-8');
    assert.deepEqual(
        eventsIn(text).map(({ title, location, startAt, endAt }) => [
            title,
            location,
            startAt,
            endAt,
        ]),
        posted.map((each) => [
            each.title,
            each.placeLabel,
            each.startAt,
            endOf(each).toISOString(),
        ]),
    );
    assert.ok(text.split('\r\n').every((line) => Buffer.byteLength(line) <= 75));
});

test('lines are written as RFC 5545 asks, whatever was pasted and wherever the pin is', async () => {
    const host = await signUp(server);
    const title = 'One, two;\vthree\\\r\nEND:VEVENT\rX';
    const { startAt } = await postActivity(host, {
        title,
        startAt: onTheHour(24),
        lat: 0,
        lng: 1e-7,
    });
    const lines = (await visit(await subscribe(host))).text.split('\r\n');

    for (const line of [
        'VERSION:2.0',
        'X-WR-CALNAME:Turnout',
        'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
        `DTSTART:${startAt.replace(/[-:]|\.000/g, '')}`,
        String.raw`SUMMARY:One\, two\; three\\\nEND:VEVENT\nX`,
        'GEO:0;0',
    ])
        assert.ok(lines.includes(line), line);
});

test('three dates keep their UIDs, and SEQUENCE rises for one that is moved or cancelled', async () => {
    const host = await signUp(server);
    const dates = await postSeries(host);
    const url = await subscribe(host);
    const before = await eventsAt(url);
    const startAt = dates[1].startAt.replace('T12', 'T13');
    await host.patch(pathOf(dates[1]), { startAt });
    await host.post(pathOf(dates[2], 'cancel'));

    assert.deepEqual(
        before.map(({ uid }) => uid),
        idsOf(dates),
    );
    assert.deepEqual(await eventsAt(url), [
        { ...before[0], sequence: 0, status: 'CONFIRMED' },
        { ...before[1], sequence: 1, startAt, endAt: startAt.replace('T13', 'T14') },
        { ...before[2], sequence: 1, status: 'CANCELLED' },
    ]);
});

test('the feed holds what I host or go to, and not what I wait for, asked for or left', async () => {
    const [me, host, other] = await signUpMany(server, 3);
    await postActivity(me, { title: 'Hosting' });
    await enrol(await postActivity(host, { title: 'Going' }), [me]);
    await enrol(await postActivity(host, { title: 'Asked', needsApproval: true }), [me]);
    const full = await postActivity(host, { title: 'Waiting', capacity: 2 });
    await other.post(pathOf(full, 'join'));
    await me.post(pathOf(full, 'waitlist'));
    const left = await postActivity(host, { title: 'Left' });
    await me.post(pathOf(left, 'join'));
    await me.post(pathOf(left, 'leave'));

    assert.deepEqual(await titlesAt(await subscribe(me)), ['Going', 'Hosting']);
});

test('a past activity stays for a while, but only as long as I may see it', async (t) => {
    t.after(server.clock.reset);
    const [me, host] = await signUpMany(server, 2);
    await befriend(me, host);
    await enrol(await postActivity(host, { title: 'Friends', visibility: 'friends' }), [me]);
    await enrol(await postActivity(host, { title: 'Public' }), [me]);
    const url = await subscribe(me);

    server.clock.set(hoursFromNow(48));
    assert.deepEqual(await titlesAt(url), ['Friends', 'Public']);
    await host.delete(`/friends/${me.id}`);
    assert.deepEqual(await titlesAt(url), ['Public']);
    server.clock.set(hoursFromNow(48 + CALENDAR_FEED_LIMITS.pastDays * 24));
    assert.deepEqual(await titlesAt(url), []);
});

test('the feed dies with a deleted or suspended account, and a mangled address has none', async () => {
    const [leaver, offender] = await signUpMany(server, 2);
    const urls = [await subscribe(leaver), await subscribe(offender)];
    const staff = createClient(server, ADMIN_TOKEN);
    await decide(staff, await report(leaver, 'user', offender), 'actioned');
    await leaver.delete('/me');

    for (const url of [...urls, `${urls[0]}%00`, `${server.url}/calendar.ics`])
        assert.equal((await visit(url)).status, 404, url);
});

test("one activity's file follows the visibility rule, and has the pin only after approval", async () => {
    const [host, guest] = await signUpMany(server, 2);
    const hike = await postActivity(host, { needsApproval: true, lat: 41.88321, lng: -87.63456 });
    const download = async () => eventsIn(await guest.get(pathOf(hike, 'calendar.ics')))[0];
    await guest.post(pathOf(hike, 'join'));

    const asked = await download();
    assert.deepEqual(asked.geo, [41.88, -87.63]);
    assert.doesNotMatch(JSON.stringify(asked), /fountain|41\.883|87\.634/);

    await host.post(pathOf(hike, 'participants', guest.id, 'approve'));
    const approved = await download();
    assert.deepEqual([approved.location, approved.geo], ['The fountain', [41.88321, -87.63456]]);
    assert.deepEqual(await eventsAt(await subscribe(guest)), [approved]);

    await host.post('/blocks', { userId: guest.id });
    await assert.rejects(download(), { status: 404 });
});
