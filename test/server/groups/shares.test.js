import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { createGroup, groupPath } from '../../support/groups.js';
import { befriend, noticesOf, signUpMany } from '../../support/people.js';
import { pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

async function createShareFixture() {
    const [owner, sharer, member, host] = await signUpMany(server, 4);
    const group = await createGroup(owner, { members: [sharer, member] });
    const shareActivity = (activity, client = sharer) =>
        client.post(pathOf(activity, 'shares'), { groupId: group.id });
    const listActivityIds = async (viewer) =>
        idsOf(await viewer.list(groupPath(group, 'activities'), { limit: 1 }));
    return { owner, sharer, member, host, group, shareActivity, listActivityIds };
}

test("a share joins the group's own activities in order of start, and notifies once", async () => {
    const { owner, sharer, member, host, group, shareActivity, listActivityIds } =
        await createShareFixture();
    const early = await postActivity(owner, { groupId: group.id, startAt: hoursFromNow(2) });
    const late = await postActivity(owner, { groupId: group.id, startAt: hoursFromNow(9) });
    const shared = await postActivity(host, { startAt: hoursFromNow(5) });
    await Promise.all([shareActivity(shared), shareActivity(shared, owner), shareActivity(early)]);

    assert.deepEqual(await listActivityIds(sharer), idsOf([early, shared, late]));
    const notices = await noticesOf(member, 'group_activity');
    assert.deepEqual(
        notices.map(({ targetId }) => targetId),
        idsOf([shared, late, early]),
    );
    assert.equal((await owner.get(pathOf(shared))).myRole, null);
});

test('only an upcoming public activity can be shared', async () => {
    const { sharer, host, shareActivity, listActivityIds } = await createShareFixture();
    const forFriends = await postActivity(host, { visibility: 'friends' });
    const cancelled = await postActivity(host);
    await host.post(pathOf(cancelled, 'cancel'));

    await assert.rejects(shareActivity(forFriends), { status: 404 });
    await befriend(sharer, host);
    await assert.rejects(shareActivity(forFriends), { status: 409, code: 'not_public' });
    await assert.rejects(shareActivity(cancelled), { status: 409, code: 'cancelled' });
    assert.deepEqual(await listActivityIds(sharer), []);
});

test('a share reaches nobody whom the host blocked, and ends when the host narrows it', async () => {
    const { sharer, member, host, shareActivity, listActivityIds } = await createShareFixture();
    await befriend(sharer, host);
    await host.post('/blocks', { userId: member.id });
    const shared = await postActivity(host);
    await shareActivity(shared);

    assert.deepEqual(await listActivityIds(member), []);
    assert.deepEqual(await noticesOf(member, 'group_activity'), []);
    await host.patch(pathOf(shared), { visibility: 'friends' });
    assert.deepEqual(await listActivityIds(sharer), []);
});

test('a share leaves the page when a moderator takes it off or removes its host', async () => {
    const { owner, sharer, host, group, shareActivity, listActivityIds } =
        await createShareFixture();
    const [strangers, own] = [await postActivity(host), await postActivity(sharer)];
    await Promise.all([shareActivity(strangers), shareActivity(own)]);

    await owner.delete(pathOf(strangers, 'shares', group.id));
    assert.deepEqual(await listActivityIds(owner), [own.id]);
    await owner.delete(groupPath(group, 'members', sharer.id));
    assert.deepEqual(await listActivityIds(owner), []);
});

test('a member cannot restore a share that a moderator removed', async () => {
    const { owner, host, group, shareActivity, listActivityIds } = await createShareFixture();
    const activity = await postActivity(host);
    await shareActivity(activity);
    await owner.delete(pathOf(activity, 'shares', group.id));

    await assert.rejects(shareActivity(activity), { status: 409, code: 'share_removed' });

    assert.deepEqual(await listActivityIds(owner), []);
});

test('a moderator restores a removed share without a second notification', async () => {
    const { owner, member, host, group, shareActivity, listActivityIds } =
        await createShareFixture();
    const activity = await postActivity(host);
    await shareActivity(activity);
    await owner.delete(pathOf(activity, 'shares', group.id));

    await shareActivity(activity, owner);

    assert.deepEqual(await listActivityIds(member), [activity.id]);
    assert.equal((await noticesOf(member, 'group_activity')).length, 1);
});

test('sharing an activity that is public again sends no second notification', async () => {
    const { member, host, shareActivity, listActivityIds } = await createShareFixture();
    const activity = await postActivity(host);
    await shareActivity(activity);
    await host.patch(pathOf(activity), { visibility: 'friends' });
    await host.patch(pathOf(activity), { visibility: 'public' });

    await shareActivity(activity);

    assert.deepEqual(await listActivityIds(member), [activity.id]);
    assert.equal((await noticesOf(member, 'group_activity')).length, 1);
});

test('a member who has hidden the host is not told of a share', async () => {
    const [host, sharer, member] = await signUpMany(server, 3);
    const group = await createGroup(sharer, { members: [member] });
    await member.post('/hides', { targetType: 'user', targetId: host.id });

    await sharer.post(pathOf(await postActivity(host), 'shares'), { groupId: group.id });

    assert.deepEqual(await noticesOf(member, 'group_activity'), []);
});
