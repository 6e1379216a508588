import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { comment, threadOf } from '../../support/comments.js';
import { createGroup, groupPath } from '../../support/groups.js';
import { befriend, noticesOf, signIn, signUp, signUpMany } from '../../support/people.js';
import { decide, purge, report } from '../../support/reports.js';
import { enrol, pathOf } from '../../support/seats.js';
import { ADMIN_TOKEN, startTestServer } from '../../support/server.js';
import { openSocket } from '../../support/socket.js';

const server = await startTestServer();
const staff = createClient(server, ADMIN_TOKEN);
const reporter = await signUp(server);

const assertSuspended = ({ subject }) =>
    assert.rejects(signIn(server, subject), { status: 403, message: /account is suspended/ });

async function liftLatest() {
    const [latest] = await staff.list('/admin/suspensions');
    await staff.delete(`/admin/suspensions/${latest.id}`);
    return latest;
}

test('a suspension shuts a person out, and lifting it brings them back', async () => {
    const [offender, friend] = await signUpMany(server, 2);
    await befriend(offender, friend);
    const [hosted, joined] = [await postActivity(offender), await postActivity(friend)];
    await enrol(hosted, [friend]);
    await enrol(joined, [offender]);
    await comment(offender, joined, 'See you there');
    const { closed } = await openSocket(server, offender);
    const filed = await report(reporter, 'user', offender);

    await decide(staff, filed, 'actioned');

    await closed;
    await assertSuspended(offender);
    await assert.rejects(friend.get(`/users/${offender.id}`), { status: 404 });
    await assert.rejects(reporter.get(pathOf(hosted)), { status: 404 });
    assert.equal((await noticesOf(friend, 'activity_cancelled')).length, 1);
    assert.equal((await friend.get(pathOf(joined))).goingCount, 1);
    assert.deepEqual(await threadOf(friend, joined), []);

    assert.equal((await liftLatest()).person.id, offender.id);
    await decide(staff, filed, 'actioned');

    await assert.rejects(offender.get('/me'), { status: 401 });
    assert.equal((await (await signIn(server, offender.subject)).get('/me')).id, offender.id);
    assert.equal((await friend.get(`/users/${offender.id}`)).friendStatus, 'friends');
    assert.equal((await reporter.get(pathOf(hosted))).status, 'cancelled');
    assert.deepEqual(await threadOf(friend, joined), ['See you there']);
});

test('deleting an account does not outrun a report, nor does the purge end a suspension', async () => {
    const offender = await signUp(server);
    const filed = await report(reporter, 'user', offender);
    await offender.delete('/me');

    await decide(staff, filed, 'actioned');
    await assertSuspended(offender);
    await purge(server);
    await assertSuspended(offender);

    assert.equal((await liftLatest()).person, null);
    assert.equal((await signIn(server, offender.subject)).isNew, true);
});

test('an account that replaced the reported one is suspended in its place', async () => {
    const offender = await signUp(server);
    const filed = await report(reporter, 'user', offender);
    await offender.delete('/me');
    const replacement = await signIn(server, offender.subject);

    await decide(staff, filed, 'actioned');

    await assert.rejects(replacement.get('/me'), { status: 401 });
    await assertSuspended(offender);
});

test('the author of actioned content is suspended only on request', async () => {
    const author = await signUp(server);
    const reportAnother = async () => report(reporter, 'activity', await postActivity(author));

    await decide(staff, await reportAnother(), 'actioned');
    await decide(staff, await reportAnother(), 'actioned', { suspendsAuthor: true });

    await assertSuspended(author);
});

test('staff can delete a suspended account, and lifting does not bring it back', async () => {
    const offender = await signUp(server);
    const activity = await postActivity(offender);
    await decide(staff, await report(reporter, 'user', offender), 'actioned');

    await staff.delete(`/admin/accounts/@${offender.handle.toUpperCase()}`);
    await assertSuspended(offender);
    await liftLatest();

    await assert.rejects(reporter.get(pathOf(activity)), { status: 404 });
    assert.equal((await signIn(server, offender.subject)).isNew, true);
});

test('an author can still be suspended after the host has removed their comment', async () => {
    const [host, author] = await signUpMany(server, 2);
    const rude = await comment(author, await postActivity(host), 'Something rude');
    const filed = await report(reporter, 'comment', rude);
    await host.delete(`/comments/${rude.id}`);

    await decide(staff, filed, 'actioned', { suspendsAuthor: true });

    await assertSuspended(author);
});

test('a removal from a group outlasts a suspension', async () => {
    const [owner, member] = await signUpMany(server, 2);
    const group = await createGroup(owner, { members: [member] });
    await owner.delete(groupPath(group, 'members', member.id));
    await decide(staff, await report(reporter, 'user', member), 'actioned');
    await liftLatest();

    const returned = await signIn(server, member.subject);

    assert.equal((await returned.post(groupPath(group, 'join'))).myStatus, 'requested');
});
