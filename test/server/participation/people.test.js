import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, postActivity } from '../../support/activities.js';
import { createGroup } from '../../support/groups.js';
import { noticesOf, signUpMany } from '../../support/people.js';
import { enrol, participantIds, pathOf, statusOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const block = (blocker, blocked) => blocker.post('/blocks', { userId: blocked.id });
const isWarned = async (person, activity) =>
    (await person.get(pathOf(activity))).blockedPersonGoing;

test('the people going are paged in order of arrival', async () => {
    const [host, viewer, ...guests] = await signUpMany(server, 6);
    const run = await postActivity(host);
    await enrol(run, guests);

    const going = await viewer.list(pathOf(run, 'participants'), { limit: 2 });
    assert.deepEqual(idsOf(going), idsOf([host, ...guests]));
    assert.deepEqual(
        going.map(({ role }) => role),
        ['host', null, null, null, null],
    );
});

test('blocked people vanish from each other, the count stays true, and only the blocker is warned', async () => {
    const [host, blocker, blocked] = await signUpMany(server, 3);
    const run = await postActivity(host, { capacity: 3 });
    await enrol(run, [blocker, blocked]);
    await block(blocker, blocked);

    assert.deepEqual(await participantIds(blocker, run), idsOf([host, blocker]));
    assert.deepEqual(await participantIds(blocked, run, { manage: 1 }), idsOf([host, blocked]));
    assert.equal((await blocker.get(pathOf(run))).goingCount, 3);
    assert.deepEqual([await isWarned(blocker, run), await isWarned(blocked, run)], [true, false]);

    await block(blocked, blocker);
    assert.deepEqual([await isWarned(blocker, run), await isWarned(blocked, run)], [false, false]);
});

test('there is no warning where the list of people is hidden', async () => {
    const [host, blocker, blocked] = await signUpMany(server, 3);
    const hike = await postActivity(host, { needsApproval: true });
    await enrol(hike, [blocked, blocker]);
    await block(blocker, blocked);

    await host.post(pathOf(hike, 'participants', blocked.id, 'approve'));
    assert.equal(await isWarned(blocker, hike), false);
    await host.post(pathOf(hike, 'participants', blocker.id, 'approve'));
    assert.equal(await isWarned(blocker, hike), true);
});

test("a block shields nobody from a group's moderators, but hides them from a co-host", async () => {
    const [owner, host, cohost, member] = await signUpMany(server, 4);
    const group = await createGroup(owner, { members: [host, cohost, member] });
    const run = await postActivity(host, { groupId: group.id, visibility: 'group' });
    await enrol(run, [cohost, member]);
    await host.put(pathOf(run, 'cohosts', cohost.id));
    await block(member, owner);
    await block(member, cohost);

    assert.deepEqual(await participantIds(cohost, run, { manage: 1 }), idsOf([host, cohost]));
    await assert.rejects(cohost.delete(pathOf(run, 'participants', member.id)), { status: 404 });
    assert.deepEqual(await participantIds(owner, run), idsOf([host, cohost]));
    assert.deepEqual(
        await participantIds(owner, run, { manage: 1 }),
        idsOf([host, cohost, member]),
    );
    await owner.delete(pathOf(run, 'participants', member.id));
    assert.equal(await statusOf(member, run), 'removed');
});

test('a removed person is told once and cannot rejoin, even by leaving first', async () => {
    const [host, guest, quick] = await signUpMany(server, 3);
    const run = await postActivity(host);
    await enrol(run, [guest, quick]);
    await quick.post(pathOf(run, 'leave'));

    for (const person of [guest, guest, quick]) {
        await host.delete(pathOf(run, 'participants', person.id));
        await person.post(pathOf(run, 'leave'));
        await assert.rejects(person.post(pathOf(run, 'join')), { status: 409, code: 'removed' });
    }
    assert.equal((await noticesOf(guest, 'participant_removed')).length, 1);
    assert.deepEqual(await participantIds(host, run), [host.id]);
});

test('co-hosts come from the people going, and stop when they step down or leave', async () => {
    const [host, one, other, stranger] = await signUpMany(server, 4);
    const run = await postActivity(host);
    const appoint = ({ id }) => host.put(pathOf(run, 'cohosts', id));
    await enrol(run, [one, other]);
    await assert.rejects(appoint(stranger), { status: 409, code: 'not_going' });
    for (const person of [one, one, other]) await appoint(person);

    assert.equal((await one.get(pathOf(run))).myRole, 'cohost');
    assert.equal((await noticesOf(one, 'cohost_added')).length, 1);
    await assert.rejects(one.delete(pathOf(run, 'participants', host.id)), { code: 'host' });

    await one.delete(pathOf(run, 'cohosts', one.id));
    await other.post(pathOf(run, 'leave'));
    await enrol(run, [other]);
    const going = await host.list(pathOf(run, 'participants'));
    assert.deepEqual(
        going.map(({ role }) => role),
        ['host', null, null],
    );
});
