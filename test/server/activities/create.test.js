import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newActivity } from '@turnout/rules/activities.js';
import { activityBody, hoursFromNow, postActivity } from '../../support/activities.js';
import { createGroup } from '../../support/groups.js';
import { befriend, noticesOf, signUp, signUpMany } from '../../support/people.js';
import { postSeries } from '../../support/series.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

const countNotices = (people, type) =>
    Promise.all(people.map(async (person) => (await noticesOf(person, type)).length));

test('an activity keeps every field, with its host going', async () => {
    const host = await signUp(server);
    const fields = {
        sport: 'other',
        otherLabel: 'Frisbee',
        title: 'Throw <b>about</b>',
        description: 'Bring water',
        startAt: hoursFromNow(5),
        timeZone: 'Europe/Paris',
        durationMin: 90,
        lat: 41.9,
        lng: -87.62,
        placeLabel: 'North lawn',
        paceLevel: 'hard',
        paceText: 'Sprints',
        capacity: 4,
        visibility: 'friends',
        needsApproval: true,
    };
    const created = await postActivity(host, fields);
    const expected = {
        ...fields,
        hostId: host.id,
        status: 'scheduled',
        goingCount: 1,
        myStatus: 'going',
        myRole: 'host',
        series: null,
    };
    assert.deepEqual(created, { ...created, ...expected });
    assert.deepEqual(await host.get(`/activities/${created.id}`), created);
});

test('the detail measures from lat and lng, and says who the host is to the viewer', async () => {
    const [host, viewer, mutual] = await signUpMany(server, 3);
    await befriend(host, mutual);
    await befriend(viewer, mutual);
    const { id } = await postActivity(host);

    const seen = await viewer.get(`/activities/${id}`, {
        lat: host.homeLat + 1,
        lng: host.homeLng,
    });
    assert.equal(Math.round(seen.distanceKm), 111);
    assert.deepEqual(seen.hostStanding, {
        ...seen.hostStanding,
        hostedCount: 0,
        mutualFriendCount: 1,
    });
    assert.equal((await viewer.get(`/activities/${id}`)).distanceKm, 0);
});

test('the app and the server both take a title of 80 emoji, and refuse 81', async () => {
    const host = await signUp(server);
    const [fits, tooLong] = [80, 81].map((count) =>
        activityBody(host, { title: '🎾'.repeat(count) }),
    );
    assert.deepEqual(
        [fits, tooLong].map((body) => newActivity.safeParse(body).success),
        [true, false],
    );
    assert.equal((await host.post('/activities', fits)).title, fits.title);
    await assert.rejects(host.post('/activities', tooLong), {
        fields: { title: 'Use at most 80 characters' },
    });
});

test('a bad field is refused by name', async () => {
    const host = await signUp(server);
    const cases = [
        ['startAt', { startAt: hoursFromNow(-1) }],
        ['timeZone', { timeZone: 'Mars/Olympus' }],
        ['capacity', { capacity: 1 }],
        ['capacity', { capacity: 101 }],
        ['groupId', { visibility: 'group' }],
        ['photoUrls', { photoUrls: ['a', 'b', 'c', 'd', 'e'] }],
        ['photoUrls', { photoUrls: ['not an upload'] }],
        ['paceGroups', { sport: 'padel', paceGroups: [{ label: 'Fast', pace: '5:00' }] }],
    ];
    for (const [field, fields] of cases) {
        const { status, body } = await host.send('POST', '/activities', activityBody(host, fields));
        assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
    }
    assert.deepEqual(await host.list('/me/plans'), []);
});

test('only the sport "other" keeps a label of its own', async () => {
    const host = await signUp(server);
    assert.equal((await postActivity(host, { otherLabel: 'Frisbee' })).otherLabel, null);
});

test('posting to a group takes an active member, and group or public visibility', async () => {
    const [owner, applicant] = await signUpMany(server, 2);
    const { id: groupId } = await createGroup(owner, { type: 'moderated' });
    await applicant.post(`/groups/${groupId}/join`);

    await assert.rejects(postActivity(applicant, { groupId }), { status: 403 });
    await assert.rejects(postActivity(owner, { groupId, visibility: 'friends' }), { status: 400 });
    assert.equal((await postActivity(owner, { groupId, visibility: 'group' })).groupId, groupId);
});

test('friends hear of it only if they play the sport and live within 50 km', async () => {
    const host = await signUp(server);
    const friends = await Promise.all(
        [
            { homeLat: host.homeLat + 0.44 },
            { homeLat: host.homeLat + 0.46 },
            { sports: ['padel'] },
        ].map((profile) => signUp(server, profile)),
    );
    for (const friend of friends) await befriend(host, friend);
    const stranger = await signUp(server);

    await postActivity(host);
    assert.deepEqual(await countNotices([...friends, stranger], 'friend_activity'), [1, 0, 0, 0]);
});

test('the 50 km are measured from the rounded pin while the meeting point is hidden', async () => {
    const [host, friend] = await signUpMany(server, 2, { homeLat: 10, homeLng: 10 });
    await befriend(host, friend);
    // 49.6 km from the friend's home, and 50.04 km once rounded.
    await postActivity(host, { lat: 10.446, needsApproval: true });
    const open = await postActivity(host, { lat: 10.446 });

    const notices = await noticesOf(friend, 'friend_activity');
    assert.deepEqual(
        notices.map(({ targetId }) => targetId),
        [open.id],
    );
});

test('a series posted to a group tells each member once, and no outsider', async () => {
    const [host, member, memberFriend, outsideFriend] = await signUpMany(server, 4);
    const { id: groupId } = await createGroup(host, { members: [member, memberFriend] });
    await befriend(host, memberFriend);
    await befriend(host, outsideFriend);

    await postSeries(host, { groupId, visibility: 'group' });
    const everyone = [host, member, memberFriend, outsideFriend];
    assert.deepEqual(await countNotices(everyone, 'group_activity'), [0, 1, 1, 0]);
    assert.deepEqual(await countNotices(everyone, 'friend_activity'), [0, 0, 0, 0]);
});

test('two overlapping posts with one key make one activity and one set of notices', async () => {
    const [host, member] = await signUpMany(server, 2);
    const { id: groupId } = await createGroup(host, { members: [member] });
    const body = activityBody(host, { groupId });
    const post = () => host.post('/activities', body, { 'idempotency-key': 'one-tap' });

    const [first, second] = await Promise.all([post(), post()]);
    assert.equal(first.id, second.id);
    assert.equal((await host.list('/me/plans')).length, 1);
    assert.deepEqual(await countNotices([member], 'group_activity'), [1]);
});
