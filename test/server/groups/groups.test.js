import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { haversineKm, NEARBY_KM } from '@turnout/rules/geo.js';
import * as fc from 'fast-check';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { createGroup, groupPath } from '../../support/groups.js';
import { signUp, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

let towns = 0;
const neighbours = (count) => signUpMany(server, count, { homeLat: 10, homeLng: (towns += 5) });
const namesOf = (groups) => groups.map(({ name }) => name);

test('whoever creates a group owns it, and a retry makes no second one', async () => {
    const [owner] = await neighbours(1);
    const body = { name: '  Dawn Patrol ', type: 'moderated', lat: 10.123, lng: 20.456 };
    const headers = { 'idempotency-key': randomUUID() };
    const [group, twin] = await Promise.all([1, 2].map(() => owner.post('/groups', body, headers)));

    assert.equal(twin.id, group.id);
    assert.deepEqual(group, {
        ...group,
        ...body,
        name: 'Dawn Patrol',
        description: '',
        ownerId: owner.id,
        myRole: 'owner',
        myStatus: 'active',
        memberCount: 1,
    });
    assert.deepEqual(idsOf(await owner.list('/groups')), [group.id]);
});

test('a bad group is refused with a message for each field', async () => {
    const [owner] = await neighbours(1);
    const { status, body } = await owner.send('POST', '/groups', {
        name: ' ',
        description: '🎾'.repeat(1001),
        type: 'secret',
        lat: 91,
    });
    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.fields), ['name', 'description', 'type', 'lat', 'lng']);
});

test('an edit changes only the fields that it names', async () => {
    const [owner] = await neighbours(1);
    const group = await createGroup(owner);
    assert.deepEqual(await owner.patch(`/groups/${group.id}`), group);
    assert.deepEqual(await owner.patch(`/groups/${group.id}`, { name: 'Night Owls' }), {
        ...group,
        name: 'Night Owls',
    });
});

test('my groups are those that I am in or asked to join, paged by name', async () => {
    const [owner, viewer] = await neighbours(2);
    await createGroup(owner, { name: 'Zebras', members: [viewer] });
    await createGroup(viewer, { name: 'élan' });
    await createGroup(owner, { name: 'Strangers' });
    const asked = await createGroup(owner, { name: 'Antelopes', type: 'moderated' });
    await viewer.post(`/groups/${asked.id}/join`);
    const lost = await createGroup(owner, { name: 'Former', members: [viewer] });
    await owner.delete(`/groups/${lost.id}/members/${viewer.id}`);

    const groups = await viewer.list('/groups', { limit: 1 });
    assert.deepEqual(
        groups.map(({ name, myRole, myStatus }) => [name, myRole, myStatus]),
        [
            ['Antelopes', null, 'requested'],
            ['élan', 'owner', 'active'],
            ['Zebras', 'member', 'active'],
        ],
    );
});

test('Discover lists groups within 50 km that I am not in, nearest first', async () => {
    const [owner, viewer] = await neighbours(2);
    await createGroup(owner, { name: 'Far', lat: 10.44 });
    await createGroup(owner, { name: 'Too far', lat: 10.46 });
    await createGroup(owner, { name: 'Here' });
    await createGroup(owner, { name: 'Here' });
    await createGroup(owner, { name: 'Joined', members: [viewer] });

    const groups = await viewer.list('/groups/discover', { limit: 1 });
    assert.deepEqual(namesOf(groups), ['Here', 'Here', 'Far']);
});

test('search ignores case and accents, reads descriptions, and takes % and _ literally', async () => {
    const [owner, viewer] = await neighbours(2);
    await createGroup(owner, { name: 'Pádel Pilsen', description: 'Doubles on Fridays' });
    await createGroup(owner, { name: '100% Hills' });
    await createGroup(owner, { name: 'Беговой клуб' });
    const search = async (q) => namesOf(await viewer.list('/groups/discover', { q }));

    assert.deepEqual(await search(' PADEL '), ['Pádel Pilsen']);
    assert.deepEqual(await search('doubles'), ['Pádel Pilsen']);
    assert.deepEqual(await search('ГОВОЙ'), ['Беговой клуб']);
    assert.deepEqual(await search('%'), ['100% Hills']);
    assert.deepEqual(await search('_'), []);
});

test('the next activity is the soonest that the viewer may see', async () => {
    const [owner, outsider] = await neighbours(2);
    const { id: groupId } = await createGroup(owner);
    const post = (hours, visibility) =>
        postActivity(owner, { groupId, visibility, startAt: hoursFromNow(hours) });
    const open = await post(30, 'public');
    const forMembers = await post(20, 'group');

    const [mine] = await owner.list('/groups');
    assert.equal(mine.nextActivity.id, forMembers.id);
    const [discovered] = await outsider.list('/groups/discover');
    assert.deepEqual(discovered.nextActivity, {
        id: open.id,
        title: open.title,
        sport: open.sport,
        startAt: open.startAt,
    });

    await owner.post('/blocks', { userId: outsider.id });
    assert.equal((await outsider.get(`/groups/${groupId}`)).nextActivity, null);
});

test('Discover agrees with plain haversine at the poles and across the antimeridian', async () => {
    const [owner, viewer] = await neighbours(2);
    const around = (centre, lngReach) =>
        fc
            .tuple(fc.integer({ min: -600, max: 600 }), fc.integer({ min: -1000, max: 1000 }))
            .map(([north, east]) => ({
                lat: Math.max(-90, Math.min(90, centre.lat + north / 1000)),
                lng: ((centre.lng + (east * lngReach) / 1000 + 540) % 360) - 180,
            }));
    const places = fc.oneof(
        around({ lat: 89.8, lng: 0 }, 180),
        around({ lat: -89.8, lng: 0 }, 180),
        around({ lat: -17, lng: 180 }, 0.6),
        around({ lat: 0, lng: 0 }, 0.6),
    );
    const groups = [];
    for (const place of fc.sample(places, { numRuns: 60, seed: 1 })) {
        groups.push(await createGroup(owner, place));
    }

    await fc.assert(
        fc.asyncProperty(places, async (origin) => {
            const expected = groups.filter((group) => haversineKm(origin, group) <= NEARBY_KM);
            const found = await viewer.list('/groups/discover', { ...origin, limit: 7 });
            assert.deepEqual(idsOf(found).sort(), idsOf(expected).sort());
        }),
        { numRuns: 40, seed: 2 },
    );
});

test('a null description is an empty one, and an edit that leaves it out keeps it', async () => {
    const owner = await signUp(server);
    const group = await createGroup(owner);

    assert.equal(
        (await owner.patch(groupPath(group), { name: 'Dawn Patrol' })).description,
        group.description,
    );
    assert.equal((await owner.patch(groupPath(group), { description: null })).description, '');
});
