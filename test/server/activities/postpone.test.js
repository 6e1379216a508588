import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { createGroup, groupPath } from '../../support/groups.js';
import { befriend, noticesOf, signUpMany } from '../../support/people.js';
import { enrol, participantIds, pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
afterEach(server.clock.reset);

const start = ({ startAt }) => server.clock.set(startAt);
const postpone = (host, activity) => host.patch(pathOf(activity), { startAt: hoursFromNow(72) });

test('postponing after the start frees the seats of those who have gone since', async () => {
    const [host, ...friends] = await signUpMany(server, 5);
    const [blocked, deleted, unfriended, waiting] = friends;
    for (const friend of friends) await befriend(host, friend);
    const run = await postActivity(host, { visibility: 'friends', capacity: 4 });
    await enrol(run, friends);
    start(run);
    await host.post('/blocks', { userId: blocked.id });
    await deleted.delete('/me');
    await host.delete(`/friends/${unfriended.id}`);

    assert.equal((await postpone(host, run)).goingCount, 2);

    assert.deepEqual(await participantIds(host, run), [host.id, waiting.id]);
    assert.equal((await noticesOf(unfriended, 'seat_lost'))[0].activityStartAt, run.startAt);
    await host.delete(`/blocks/${blocked.id}`);
    assert.deepEqual(await noticesOf(blocked, 'seat_lost'), []);
});

test('a no-show is not carried to the new date', async () => {
    const [host, guest] = await signUpMany(server, 2);
    const run = await postActivity(host);
    await enrol(run, [guest]);
    await host.post(pathOf(run, 'held-seats'), { name: 'Sam' });
    start(run);
    await host.post(pathOf(run, 'roll-call', 'finish'));

    const nearby = await host.patch(pathOf(run), { placeLabel: 'Under the trees' });
    assert.equal(nearby.hosting.absentCount, 3);
    assert.equal((await postpone(host, run)).hosting.absentCount, 0);
});

test('a host who was removed from the group cannot bring its activity back', async () => {
    const [owner, host] = await signUpMany(server, 2);
    const group = await createGroup(owner, { members: [host] });
    const run = await postActivity(host, { groupId: group.id, visibility: 'group' });
    start(run);
    await owner.delete(groupPath(group, 'members', host.id));

    await assert.rejects(postpone(host, run), { status: 409, code: 'started' });
});

test('nor can a co-host, once the host has deleted their account', async () => {
    const [host, cohost] = await signUpMany(server, 2);
    const run = await postActivity(host);
    await enrol(run, [cohost]);
    await host.put(pathOf(run, 'cohosts', cohost.id));
    start(run);
    await host.delete('/me');

    await assert.rejects(postpone(cohost, run), { status: 409, code: 'started' });
});
