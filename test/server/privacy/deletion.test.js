import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../../server/database/sql.js';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { comment, threadOf } from '../../support/comments.js';
import { appointModerator, createGroup, groupPath } from '../../support/groups.js';
import { befriend, noticesOf, signIn, signUp, signUpMany } from '../../support/people.js';
import { photoStatus, uploadPhoto } from '../../support/photos.js';
import { purge, report } from '../../support/reports.js';
import { enrol, participantIds, pathOf } from '../../support/seats.js';
import { postSeries } from '../../support/series.js';
import { startTestServer } from '../../support/server.js';
import { openSocket } from '../../support/socket.js';

const server = await startTestServer();

test('every session and socket ends, on every instance', async () => {
    const leaver = await signUp(server);
    const secondPhone = await signIn(server, leaver.subject);
    const { closed } = await openSocket(await server.addInstance(), secondPhone);

    assert.equal((await leaver.send('DELETE', '/me')).status, 204);

    await closed;
    await assert.rejects(leaver.get('/me'), { status: 401 });
    await assert.rejects(secondPhone.get('/me'), { status: 401 });
});

test('the person, their comments and their photo vanish, and their seat passes on', async () => {
    const [leaver, host, waiting] = await signUpMany(server, 3);
    const { photoUrl } = await leaver.patch('/me', { photoUrl: await uploadPhoto(leaver) });
    await befriend(leaver, host);
    const run = await postActivity(host, { capacity: 2 });
    await enrol(run, [leaver, waiting]);
    await comment(leaver, run, 'See you there');

    await leaver.delete('/me');

    await assert.rejects(host.get(`/users/${leaver.id}`), { status: 404 });
    assert.deepEqual(await host.list('/users', { q: leaver.handle }), []);
    assert.deepEqual(await host.list('/friends'), []);
    assert.deepEqual(await host.list('/notifications'), []);
    assert.deepEqual(await threadOf(host, run), []);
    assert.equal(await photoStatus(photoUrl), 404);
    assert.deepEqual(await participantIds(host, run), [host.id, waiting.id]);
    assert.equal((await host.get(pathOf(run))).goingCount, 2);
});

test('upcoming activities are cancelled with one notice, and only people going see them', async () => {
    const [leaver, going, waiting, stranger] = await signUpMany(server, 4);
    const dates = await postSeries(leaver, { capacity: 2 });
    for (const date of dates) await enrol(date, [going, waiting]);

    await leaver.delete('/me');

    const { status, host, hostId } = await going.get(pathOf(dates[0]));
    assert.deepEqual([status, host, hostId], ['cancelled', null, null]);
    for (const told of [going, waiting]) {
        assert.equal((await noticesOf(told, 'activity_cancelled')).length, 1);
    }
    for (const outsider of [waiting, stranger]) {
        await assert.rejects(outsider.get(pathOf(dates[0])), { status: 404 });
        assert.ok(!idsOf(await outsider.list('/activities')).includes(dates[0].id));
    }
});

test('past activities are hidden from all, and one under way stays for its people', async (t) => {
    const [leaver, going, stranger] = await signUpMany(server, 3);
    const past = await postActivity(leaver, { startAt: hoursFromNow(1) });
    const underWay = await postActivity(leaver, { startAt: hoursFromNow(5) });
    const cancelled = await postActivity(leaver);
    for (const activity of [past, underWay]) await enrol(activity, [going]);
    await leaver.post(pathOf(cancelled, 'cancel'));
    server.clock.set(hoursFromNow(5.5));
    t.after(server.clock.reset);

    await leaver.delete('/me');

    await assert.rejects(going.get(pathOf(past)), { status: 404 });
    assert.equal((await going.get(pathOf(underWay))).host, null);
    for (const activity of [past, underWay, cancelled]) {
        await assert.rejects(stranger.get(pathOf(activity)), { status: 404 });
    }
});

test('whoever saw an activity only as a friend of this friend loses their seat', async () => {
    const [host, leaver, guest] = await signUpMany(server, 3);
    await befriend(host, leaver);
    await befriend(leaver, guest);
    const run = await postActivity(host, { visibility: 'friends_of_friends' });
    await enrol(run, [guest]);

    await leaver.delete('/me');

    await assert.rejects(guest.get(pathOf(run)), { status: 404 });
    assert.equal((await noticesOf(guest, 'seat_lost')).length, 1);
    assert.equal((await host.get(pathOf(run))).goingCount, 1);
});

test('groups pass to a moderator, else a member, and an empty one is removed', async () => {
    const [leaver, senior, junior] = await signUpMany(server, 3);
    const moderated = await createGroup(leaver, { members: [senior, junior] });
    await appointModerator(leaver, moderated, junior);
    const plain = await createGroup(leaver, { members: [senior, junior] });
    const empty = await createGroup(leaver);

    await leaver.delete('/me');

    assert.equal((await senior.get(groupPath(moderated))).ownerId, junior.id);
    assert.equal((await senior.get(groupPath(plain))).ownerId, senior.id);
    await assert.rejects(senior.get(groupPath(empty)), { status: 404 });
});

test('signing in again starts a new account, which the purge of the old one spares', async () => {
    const leaver = await signUp(server);
    const isStored = async () =>
        Boolean(await server.db.one(sql`select from users where id = ${leaver.id}`));
    await leaver.delete('/me');

    const returner = await signIn(server, leaver.subject);
    assert.equal(returner.isNew, true);
    assert.notEqual((await returner.patch('/me', { handle: leaver.handle })).id, leaver.id);

    await purge(server, 13);
    assert.equal(await isStored(), true);
    await purge(server, 14);
    assert.equal(await isStored(), false);
    assert.equal((await returner.get('/me')).handle, leaver.handle);
});

test('an account can be exported and deleted before it has a profile', async () => {
    const newcomer = await signIn(server, 'second-thoughts');

    assert.equal((await newcomer.get('/me/export')).profile.isNew, true);
    await newcomer.delete('/me');
    await assert.rejects(newcomer.get('/me'), { status: 401 });
});

test('a comment does not stay hidden once the reports that hid it are purged', async () => {
    const [host, ...reporters] = await signUpMany(server, 4);
    const run = await postActivity(host);
    const remark = await comment(host, run, 'Bring water');
    for (const reporter of reporters) await report(reporter, 'comment', remark);
    for (const reporter of reporters) await reporter.delete('/me');
    assert.deepEqual(await threadOf(host, run), []);

    await purge(server);

    assert.deepEqual(await threadOf(host, run), ['Bring water']);
});
