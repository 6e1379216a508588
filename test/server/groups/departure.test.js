import assert from 'node:assert/strict';
import { test } from 'node:test';
import { activityBody, idsOf, postActivity } from '../../support/activities.js';
import { appointModerator, createGroup, groupPath } from '../../support/groups.js';
import { noticesOf, signUpMany } from '../../support/people.js';
import { enrol, participantIds, pathOf, statusOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

/** A club in which `host` posts a run for members and a run for everyone, with `runner` in both. */
async function clubWithRuns() {
    const [owner, host, runner, reserve] = await signUpMany(server, 4);
    const group = await createGroup(owner, { members: [host, runner, reserve] });
    const post = (visibility) => postActivity(host, { groupId: group.id, visibility, capacity: 2 });
    const [forMembers, forEveryone] = [await post('group'), await post('public')];
    for (const run of [forMembers, forEveryone]) await enrol(run, [runner, reserve]);
    const exits = {
        leaves: (person) => person.post(groupPath(group, 'leave')),
        'is removed': (person) => owner.delete(groupPath(group, 'members', person.id)),
    };
    return { owner, host, runner, reserve, group, forMembers, forEveryone, exits };
}

test('leaving frees seats in group-only activities, with a notice, and keeps public ones', async () => {
    const { runner, reserve, forMembers, forEveryone, exits } = await clubWithRuns();
    await exits.leaves(runner);

    assert.equal(await statusOf(reserve, forMembers), 'going');
    assert.equal(await statusOf(runner, forEveryone), 'going');
    await assert.rejects(runner.get(pathOf(forMembers)), { status: 404 });
    assert.equal((await noticesOf(runner, 'seat_lost')).length, 1);
});

test("removal frees seats in all of the group's upcoming activities, and no others", async () => {
    const { host, runner, reserve, forMembers, forEveryone, exits } = await clubWithRuns();
    const elsewhere = await postActivity(host);
    await enrol(elsewhere, [runner]);
    await exits['is removed'](runner);

    assert.equal(await statusOf(reserve, forMembers), 'going');
    assert.equal(await statusOf(reserve, forEveryone), 'going');
    assert.equal(await statusOf(runner, elsewhere), 'going');
    assert.equal((await noticesOf(runner, 'seat_lost')).length, 2);
});

for (const exit of ['leaves', 'is removed']) {
    test(`a host who ${exit} has group-only activities cancelled, and keeps public ones`, async () => {
        const { host, runner, forMembers, forEveryone, exits } = await clubWithRuns();
        await exits[exit](host);

        assert.equal((await runner.get(pathOf(forMembers))).status, 'cancelled');
        assert.equal((await noticesOf(runner, 'activity_cancelled')).length, 1);
        const { status, groupId, myStatus } = await runner.get(pathOf(forEveryone));
        assert.deepEqual([status, groupId, myStatus], ['scheduled', null, 'going']);
    });

    test(`a moderator who ${exit} comes back as a plain member`, async () => {
        const { owner, reserve, group, exits } = await clubWithRuns();
        await appointModerator(owner, group, reserve);
        await exits[exit](reserve);
        await reserve.post(groupPath(group, 'join'));
        await owner.post(groupPath(group, 'members', reserve.id, 'approve'));

        assert.equal((await reserve.get(groupPath(group))).myRole, 'member');
    });
}

test('people who join and post while they are being removed keep nothing', async () => {
    const [owner, ...members] = await signUpMany(server, 9);
    const group = await createGroup(owner, { members });
    const fields = { groupId: group.id, visibility: 'group' };
    const run = await postActivity(owner, fields);

    await Promise.all(
        members.flatMap((member) => [
            member.send('POST', pathOf(run, 'join')),
            owner.delete(groupPath(group, 'members', member.id)),
            member.send('POST', '/activities', activityBody(member, fields)),
        ]),
    );
    assert.deepEqual(await participantIds(owner, run), [owner.id]);
    const listed = await owner.list(groupPath(group, 'activities'));
    assert.deepEqual(idsOf(listed.filter(({ status }) => status === 'scheduled')), [run.id]);
});
