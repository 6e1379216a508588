import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { createGroup, groupPath } from '../../support/groups.js';
import { eventsAt, follow, linkTo, makeAddress, tokenOf, visit } from '../../support/links.js';
import { signUp, signUpMany } from '../../support/people.js';
import { uploadPhoto } from '../../support/photos.js';
import { decide, report } from '../../support/reports.js';
import { enrol, pathOf } from '../../support/seats.js';
import { ADMIN_TOKEN, startTestServer } from '../../support/server.js';

const server = await startTestServer();
afterEach(server.clock.reset);

const foundIn = (text, phrases) => phrases.filter((phrase) => text.includes(phrase));
const namesOf = (...people) => people.flatMap(({ id, handle }) => [id, handle]);
const previewOf = (text, name) =>
    new RegExp(`"og:${name}" content="([^"]*)"`).exec(text)[1].replace(/\s/g, ' ');

/** The page and its calendar file: all that a link gives someone who is signed out. */
async function everythingAt(url) {
    return (await visit(url)).text + (await visit(`${url}/calendar.ics`)).text;
}

test("a public activity's page gives its local time, place and seats, and names nobody", async () => {
    server.clock.set('2027-03-01T00:00:00Z');
    const [host, guest] = await signUpMany(server, 2);
    const activity = await postActivity(host, {
        startAt: '2027-03-14T20:00:00Z',
        capacity: 5,
        description: 'Ask for Wilhelmina',
    });
    await enrol(activity, [guest]);
    await host.post(pathOf(activity, 'held-seats'), { name: 'Wilhelmina' });
    const url = await linkTo(host, activity);
    const { text, headers } = await visit(url);

    assert.equal(previewOf(text, 'title'), 'Morning run');
    assert.equal(
        previewOf(text, 'description'),
        'Sun, Mar 14, 3:00 – 4:00 PM CDT · The fountain · 2 seats left',
    );
    assert.equal((await visit(previewOf(text, 'image'))).headers.get('content-type'), 'image/png');
    assert.ok(text.includes(`href="turnout://links/${tokenOf(url)}">Open in Turnout`));
    assert.match(text, /name="robots" content="noindex"/);
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.equal((await eventsAt(`${url}/calendar.ics`))[0].startAt, activity.startAt);
    assert.deepEqual(foundIn(await everythingAt(url), [...namesOf(host, guest), 'Wilhelmina']), []);
});

test('the page follows the activity as it fills, ends or is cancelled', async () => {
    const [host, guest] = await signUpMany(server, 2);
    const activity = await postActivity(host, { capacity: 2 });
    const url = await linkTo(host, activity);
    const phrases = ['1 seat left', 'Full', 'Already started', 'Cancelled', 'Add to calendar'];
    const shown = async () => foundIn((await visit(url)).text, phrases);

    assert.deepEqual(await shown(), ['1 seat left', 'Add to calendar']);
    await enrol(activity, [guest]);
    assert.deepEqual(await shown(), ['Full', 'Add to calendar']);
    server.clock.set(activity.startAt);
    assert.deepEqual(await shown(), ['Already started']);
    server.clock.reset();
    await host.post(pathOf(activity, 'cancel'));
    assert.deepEqual(await shown(), ['Cancelled']);
});

for (const visibility of ['group', 'friends', 'friends_of_friends']) {
    test(`once narrowed to ${visibility}, its address gives no title, place or photo`, async () => {
        const host = await signUp(server);
        const group = visibility === 'group' ? await createGroup(host) : {};
        const photoUrls = [await uploadPhoto(host)];
        const activity = await postActivity(host, { groupId: group.id, photoUrls });
        const url = await linkTo(host, activity);
        await host.patch(pathOf(activity), { visibility });

        const facts = [activity.id, 'Morning run', 'The fountain', 'Lakefront', '/photos/'];
        assert.deepEqual(foundIn(await everythingAt(url), [...facts, ...namesOf(host)]), []);
        assert.match((await visit(url)).text, />Open in Turnout</);
        assert.equal((await visit(`${url}/calendar.ics`)).status, 404);
    });
}

test('a hidden meeting point stays hidden on the page and in its calendar file', async () => {
    const host = await signUp(server);
    const hidden = { needsApproval: true, lat: 41.88321, lng: -87.63456 };
    const url = await linkTo(host, await postActivity(host, hidden));
    const [event] = await eventsAt(`${url}/calendar.ics`);

    assert.deepEqual(event.geo, [41.88, -87.63]);
    const given = (await everythingAt(url)) + JSON.stringify(event);
    assert.deepEqual(foundIn(given, ['fountain', '41.883', '87.634']), []);
});

test("a group's page describes it without its members", async () => {
    const [owner, member] = await signUpMany(server, 2);
    const group = await createGroup(owner, { type: 'moderated', members: [member] });
    const { text } = await visit(await makeAddress(owner, groupPath(group, 'link')));

    assert.equal(previewOf(text, 'title'), group.name);
    assert.equal(previewOf(text, 'description'), '2 members · Ask to join');
    assert.deepEqual(foundIn(text, namesOf(owner, member)), []);
});

test("people's text stays text", async () => {
    const host = await signUp(server);
    const typed = '"><b>Tom & Jo</b>';
    const words = { title: typed, placeLabel: typed, sport: 'other', otherLabel: typed };
    const group = await createGroup(host, { name: typed, description: typed });

    for (const path of [
        pathOf(await postActivity(host, words), 'link'),
        groupPath(group, 'link'),
    ]) {
        const { text } = await visit(await makeAddress(host, path));
        assert.equal(previewOf(text, 'title'), '&quot;&gt;&lt;b&gt;Tom &amp; Jo&lt;/b&gt;');
        assert.doesNotMatch(text, /<b>/);
    }
});

const staff = createClient(server, ADMIN_TOKEN);

for (const [cause, end] of Object.entries({
    'it is revoked': ({ host, activity }) => host.delete(pathOf(activity, 'link')),
    'its host deletes their account': ({ host }) => host.delete('/me'),
    'its host is suspended': async ({ guest, host }) =>
        decide(staff, await report(guest, 'user', host), 'actioned'),
    'its activity is taken down': async ({ guest, activity }) =>
        decide(staff, await report(guest, 'activity', activity), 'actioned'),
})) {
    test(`a link is dead once ${cause}`, async () => {
        const [host, guest] = await signUpMany(server, 2);
        const activity = await postActivity(host);
        await enrol(activity, [guest]);
        const url = await linkTo(host, activity);
        await end({ host, guest, activity });

        for (const address of [url, `${url}/calendar.ics`]) {
            const { status, text } = await visit(address);
            assert.equal(status, 404);
            assert.deepEqual(foundIn(text, ['no longer works', activity.title]), [
                'no longer works',
            ]);
        }
        await assert.rejects(follow(guest, url), { status: 404 });
    });
}

test('a mangled link gets the same page as a dead one', async () => {
    for (const token of ['cut-short', '%00']) {
        const { status, text } = await visit(`${server.url}/l/${token}`);
        assert.equal(status, 404);
        assert.match(text, /This link no longer works/);
    }
});
