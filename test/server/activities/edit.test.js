import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { createGroup } from '../../support/groups.js';
import { befriend, noticesOf, signUp, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

async function postAt(host, fields) {
    return `/activities/${(await postActivity(host, fields)).id}`;
}

const statusesAt = (path, people) =>
    Promise.all(people.map(async (person) => (await person.get(path)).myStatus));

test('an edit writes only the fields that it sends', async () => {
    const host = await signUp(server);
    const before = await postActivity(host, {
        description: 'Bring water',
        paceText: '6:00/km',
        capacity: 4,
        needsApproval: true,
        paceGroups: [{ label: 'Steady', pace: '6:00/km' }],
    });
    const after = await host.patch(`/activities/${before.id}`, {
        title: 'Evening run',
        paceText: ' ',
    });
    assert.deepEqual(after, {
        ...before,
        title: 'Evening run',
        paceText: null,
        updatedAt: after.updatedAt,
    });
    assert.deepEqual(await host.patch(`/activities/${before.id}`), after);
});

test('a new time or place tells the people going once, and a new title tells nobody', async () => {
    const [host, guest] = await signUpMany(server, 2);
    const path = await postAt(host);
    await guest.post(`${path}/join`);
    const move = { startAt: hoursFromNow(48) };

    const counts = [];
    for (const changes of [
        { title: 'Renamed' },
        move,
        move,
        { placeLabel: 'The pier' },
        { lat: 42 },
    ]) {
        await host.patch(path, changes);
        counts.push((await noticesOf(guest, 'activity_changed')).length);
    }
    assert.deepEqual(counts, [0, 1, 1, 2, 3]);
    assert.deepEqual(await noticesOf(host, 'activity_changed'), []);
    await assert.rejects(host.patch(path, { startAt: hoursFromNow(-1) }), { status: 400 });
});

test('a sport with no use for pace groups drops them', async () => {
    const host = await signUp(server);
    const path = await postAt(host, { paceGroups: [{ label: 'Steady', pace: '6:00/km' }] });
    assert.equal((await host.patch(path, { sport: 'walk' })).paceGroups.length, 1);
    assert.deepEqual((await host.patch(path, { sport: 'padel' })).paceGroups, []);
});

test('capacity cannot fall below the people going, and raising it seats the first in line', async () => {
    const [host, one, two, first, second] = await signUpMany(server, 5);
    const path = await postAt(host, { capacity: 3 });
    for (const person of [one, two]) await person.post(`${path}/join`);
    for (const person of [first, second]) await person.post(`${path}/waitlist`);

    await assert.rejects(host.patch(path, { capacity: 2 }), {
        fields: { capacity: '3 people are already going' },
    });
    await host.patch(path, { capacity: 4 });
    assert.deepEqual(await statusesAt(path, [first, second]), ['going', 'waiting']);
    assert.equal((await noticesOf(first, 'waitlist_promoted')).length, 1);
    assert.equal((await host.patch(path, { capacity: null })).goingCount, 5);
});

test('turning approval off lets in those who asked, in order, and tells each once', async () => {
    const [host, ...askers] = await signUpMany(server, 4);
    const path = await postAt(host, { capacity: 2, needsApproval: true });
    for (const asker of askers) await asker.post(`${path}/join`);

    await host.patch(path, { needsApproval: false });
    const seen = await Promise.all(askers.map((asker) => asker.get(path)));
    assert.deepEqual(
        seen.map(({ myStatus, waitlistPosition }) => `${myStatus} ${waitlistPosition}`),
        ['going null', 'waiting 1', 'waiting 2'],
    );
    for (const asker of askers) assert.equal((await asker.list('/notifications')).length, 1);
});

test('the host can learn who a narrower audience leaves out, and they learn nothing new', async () => {
    const [host, friend, stranger, waiter] = await signUpMany(server, 4);
    await befriend(host, friend);
    const path = await postAt(host, { capacity: 2, title: 'Open run' });
    await stranger.post(`${path}/join`);
    for (const person of [waiter, friend]) await person.post(`${path}/waitlist`);

    const lossFor = (person, visibility) => person.get(`${path}/audience-loss`, { visibility });
    assert.deepEqual(await lossFor(host, 'friends'), { count: 2 });
    assert.deepEqual(await lossFor(host, 'public'), { count: 0 });
    await assert.rejects(lossFor(stranger, 'friends'), { status: 403 });

    await host.patch(path, {
        visibility: 'friends',
        title: 'Secret run',
        placeLabel: 'Secret gate',
    });
    assert.deepEqual(await statusesAt(path, [friend]), ['going']);
    for (const person of [stranger, waiter]) {
        await assert.rejects(person.get(path), { status: 404 });
        const notices = await person.list('/notifications');
        assert.deepEqual(
            notices.map(({ type }) => type),
            ['seat_lost'],
        );
        assert.match(JSON.stringify(notices), /Open run/);
        assert.doesNotMatch(JSON.stringify(notices), /Secret/);
    }
});

test('shares end when an activity stops being public', async () => {
    const host = await signUp(server);
    const { id: groupId } = await createGroup(host);
    const { id } = await postActivity(host);
    await host.post(`/activities/${id}/shares`, { groupId });
    assert.deepEqual(idsOf(await host.list(`/groups/${groupId}/activities`)), [id]);

    await host.patch(`/activities/${id}`, { visibility: 'friends' });
    await host.patch(`/activities/${id}`, { visibility: 'public' });
    assert.deepEqual(await host.list(`/groups/${groupId}/activities`), []);
});

test('moving an activity to a group takes membership, and tells the members', async () => {
    const [host, owner] = await signUpMany(server, 2);
    const { id: groupId } = await createGroup(owner);
    const path = await postAt(host, { visibility: 'friends' });
    const toGroup = { groupId, visibility: 'group' };

    await assert.rejects(host.patch(path, toGroup), { status: 403 });
    await host.post(`/groups/${groupId}/join`);
    await assert.rejects(host.patch(path, { groupId }), { status: 400 });
    await host.patch(path, toGroup);
    await host.patch(path, { groupId, visibility: 'public' });
    assert.equal((await noticesOf(owner, 'group_activity')).length, 1);
});
