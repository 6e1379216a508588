import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../../server/database/sql.js';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { befriend, signUp, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

const profileOf = (viewer, { id }) => viewer.get(`/users/${id}`);

test('a profile says where the viewer stands', async () => {
    const [ana, ben] = await signUpMany(server, 2);
    const statuses = async () => [
        (await profileOf(ana, ben)).friendStatus,
        (await profileOf(ben, ana)).friendStatus,
    ];
    assert.equal((await profileOf(ana, ana)).friendStatus, 'self');
    assert.deepEqual(await statuses(), ['none', 'none']);

    await ana.post('/friends/requests', { userId: ben.id });
    assert.deepEqual(await statuses(), ['outgoing', 'incoming']);

    await ben.post(`/friends/requests/${(await profileOf(ben, ana)).friendRequestId}/accept`);
    assert.deepEqual(await statuses(), ['friends', 'friends']);

    await ben.delete(`/friends/${ana.id}`);
    assert.deepEqual(await statuses(), ['none', 'none']);
});

test('standing counts completed activities and the friends in common', async () => {
    const [viewer, host, mutual, suspended, other] = await signUpMany(server, 5);
    for (const friend of [mutual, suspended, other]) await befriend(host, friend);
    for (const friend of [mutual, suspended]) await befriend(viewer, friend);
    const [done] = await Promise.all([postActivity(host), postActivity(host)]);
    await server.db.run(sql`update activities set status = 'completed' where id = ${done.id}`);
    await server.db.run(
        sql`update users set suspended_at = ${new Date()} where id = ${suspended.id}`,
    );

    const profile = await profileOf(viewer, host);
    assert.deepEqual(
        [profile.memberSince, profile.hostedCount, profile.friendCount, profile.mutualFriendCount],
        [host.createdAt, 1, 2, 1],
    );
    assert.deepEqual(idsOf(profile.mutualFriends), [mutual.id]);
    assert.equal((await profileOf(host, host)).mutualFriendCount, 0);
});

test('a profile lists the upcoming activities that the viewer can see', async (t) => {
    const [host, friend, stranger] = await signUpMany(server, 3);
    await befriend(host, friend);
    await postActivity(host, { startAt: hoursFromNow(1) });
    const open = await postActivity(host, { startAt: hoursFromNow(30) });
    const closed = await postActivity(host, { visibility: 'friends' });
    server.clock.set(hoursFromNow(2));
    t.after(server.clock.reset);
    const hostedFor = async (viewer) => idsOf(await viewer.list(`/users/${host.id}/activities`));

    assert.deepEqual(await hostedFor(friend), [closed.id, open.id]);
    assert.deepEqual(await hostedFor(stranger), [open.id]);
});

test('no answer about a person holds their home area or sign-in subject', async () => {
    const viewer = await signUp(server, { homeLat: 12.3, homeLng: 76.5 });
    const other = await signUp(server, { homeLat: 12.34, homeLng: 76.54 });
    async function assertPrivate(path) {
        const answer = JSON.stringify(await viewer.get(path));
        assert.ok(answer.includes(other.id), path);
        assert.doesNotMatch(answer, /home|distance|subject|76\.54/i, path);
    }

    await assertPrivate('/users/suggestions');
    await assertPrivate(`/users?q=${other.handle}`);
    await assertPrivate(`/users/${other.id}`);
    await other.post('/friends/requests', { userId: viewer.id });
    await assertPrivate('/friends/requests');
    await viewer.post('/friends/requests', { userId: other.id });
    await assertPrivate('/friends');
    await viewer.post('/hides', { targetType: 'user', targetId: other.id });
    await assertPrivate('/hides');
    await viewer.post('/blocks', { userId: other.id });
    await assertPrivate('/blocks');
});
