import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { createGroup, groupPath } from '../../support/groups.js';
import { noticesOf, signUpMany } from '../../support/people.js';
import { enrol, pathOf, statusOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
afterEach(server.clock.reset);

test('deleting a group cancels its group-only activities, with notices that still arrive', async () => {
    const [owner, going, waiting, outsider] = await signUpMany(server, 4);
    const group = await createGroup(owner, { members: [going, waiting] });
    const run = await postActivity(owner, { groupId: group.id, visibility: 'group', capacity: 2 });
    await enrol(run, [going, waiting]);
    await owner.delete(groupPath(group));

    await assert.rejects(going.get(groupPath(group)), { status: 404 });
    const [notice] = await noticesOf(going, 'activity_cancelled');
    assert.equal((await going.get(`/activities/${notice.activityId}`)).status, 'cancelled');
    assert.equal((await noticesOf(waiting, 'activity_cancelled')).length, 1);
    await assert.rejects(outsider.get(pathOf(run)), { status: 404 });
});

test('its public activities go on without it', async () => {
    const [owner, going] = await signUpMany(server, 2);
    const group = await createGroup(owner);
    const run = await postActivity(owner, { groupId: group.id });
    await enrol(run, [going]);
    await owner.delete(groupPath(group));

    const { status, groupId, myStatus } = await going.get(pathOf(run));
    assert.deepEqual([status, groupId, myStatus], ['scheduled', null, 'going']);
});

test('members keep the dates that they went to, and former members do not get them back', async () => {
    const [owner, member, former] = await signUpMany(server, 3);
    const group = await createGroup(owner, { members: [member, former] });
    const post = (hours) =>
        postActivity(owner, {
            groupId: group.id,
            visibility: 'group',
            startAt: hoursFromNow(hours),
        });
    const [past, cancelled] = [await post(1), await post(48)];
    for (const run of [past, cancelled]) await enrol(run, [member, former]);
    await owner.post(pathOf(cancelled, 'cancel'));
    server.clock.set(hoursFromNow(5));
    await owner.delete(groupPath(group, 'members', former.id));
    await owner.delete(groupPath(group));

    for (const run of [past, cancelled]) {
        assert.equal(await statusOf(member, run), 'going');
        await assert.rejects(former.get(pathOf(run)), { status: 404 });
    }
});
