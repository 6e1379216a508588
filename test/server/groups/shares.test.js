import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { createGroup, groupPath } from '../../support/groups.js';
import { befriend, noticesOf, signUpMany } from '../../support/people.js';
import { pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

async function club() {
    const [owner, sharer, member, host] = await signUpMany(server, 4);
    const group = await createGroup(owner, { members: [sharer, member] });
    const share = (activity, by = sharer) =>
        by.post(pathOf(activity, 'shares'), { groupId: group.id });
    const pageOf = async (viewer) =>
        idsOf(await viewer.list(groupPath(group, 'activities'), { limit: 1 }));
    return { owner, sharer, member, host, group, share, pageOf };
}

test("a share joins the group's own activities in order of start, and notifies once", async () => {
    const { owner, sharer, member, host, group, share, pageOf } = await club();
    const early = await postActivity(owner, { groupId: group.id, startAt: hoursFromNow(2) });
    const late = await postActivity(owner, { groupId: group.id, startAt: hoursFromNow(9) });
    const shared = await postActivity(host, { startAt: hoursFromNow(5) });
    await Promise.all([share(shared), share(shared, owner), share(early)]);

    assert.deepEqual(await pageOf(sharer), idsOf([early, shared, late]));
    const notices = await noticesOf(member, 'group_activity');
    assert.deepEqual(
        notices.map(({ targetId }) => targetId),
        idsOf([shared, late, early]),
    );
    assert.equal((await owner.get(pathOf(shared))).myRole, null);
});

test('only an upcoming public activity can be shared', async () => {
    const { sharer, host, share, pageOf } = await club();
    const forFriends = await postActivity(host, { visibility: 'friends' });
    const cancelled = await postActivity(host);
    await host.post(pathOf(cancelled, 'cancel'));

    await assert.rejects(share(forFriends), { status: 404 });
    await befriend(sharer, host);
    await assert.rejects(share(forFriends), { status: 409, code: 'not_public' });
    await assert.rejects(share(cancelled), { status: 409, code: 'cancelled' });
    assert.deepEqual(await pageOf(sharer), []);
});

test('a share reaches nobody whom the host blocked, and ends when the host narrows it', async () => {
    const { sharer, member, host, share, pageOf } = await club();
    await befriend(sharer, host);
    await host.post('/blocks', { userId: member.id });
    const shared = await postActivity(host);
    await share(shared);

    assert.deepEqual(await pageOf(member), []);
    assert.deepEqual(await noticesOf(member, 'group_activity'), []);
    await host.patch(pathOf(shared), { visibility: 'friends' });
    assert.deepEqual(await pageOf(sharer), []);
});

test('a share leaves the page when a moderator takes it off or removes its host', async () => {
    const { owner, sharer, host, group, share, pageOf } = await club();
    const [strangers, own] = [await postActivity(host), await postActivity(sharer)];
    await Promise.all([share(strangers), share(own)]);

    await owner.delete(pathOf(strangers, 'shares', group.id));
    assert.deepEqual(await pageOf(owner), [own.id]);
    await owner.delete(groupPath(group, 'members', sharer.id));
    assert.deepEqual(await pageOf(owner), []);
});

test('a member who has hidden the host is not told of a share', async () => {
    const [host, sharer, member] = await signUpMany(server, 3);
    const group = await createGroup(sharer, { members: [member] });
    await member.post('/hides', { targetType: 'user', targetId: host.id });

    await sharer.post(pathOf(await postActivity(host), 'shares'), { groupId: group.id });

    assert.deepEqual(await noticesOf(member, 'group_activity'), []);
});
