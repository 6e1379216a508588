import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appointModerator, createGroup, groupPath } from '../../support/groups.js';
import { noticesOf, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

test('an owner cannot leave until they transfer ownership', async () => {
    const [owner, heir, outsider] = await signUpMany(server, 3);
    const group = await createGroup(owner, { members: [heir] });
    const transferTo = ({ id }) => owner.post(groupPath(group, 'transfer'), { userId: id });

    await assert.rejects(owner.post(groupPath(group, 'leave')), { status: 409, code: 'owner' });
    await assert.rejects(appointModerator(owner, group, owner), { status: 409, code: 'owner' });
    await assert.rejects(transferTo(outsider), { status: 400 });

    await transferTo(heir);
    const { ownerId, myRole } = await transferTo(heir);
    assert.deepEqual([ownerId, myRole], [heir.id, 'moderator']);
    assert.equal((await noticesOf(heir, 'group_transferred')).length, 1);
    assert.equal((await owner.post(groupPath(group, 'leave'))).memberCount, 1);
});

test('a new moderator is told once', async () => {
    const [owner, member] = await signUpMany(server, 2);
    const group = await createGroup(owner, { members: [member] });

    await appointModerator(owner, group, member);
    await appointModerator(owner, group, member);

    const notices = await noticesOf(member, 'moderator_added');
    assert.deepEqual(
        notices.map(({ targetId }) => targetId),
        [group.id],
    );
});

test('of two simultaneous transfers, one wins', async () => {
    const [owner, ...heirs] = await signUpMany(server, 3);
    const group = await createGroup(owner, { members: heirs });
    const answers = await Promise.all(
        heirs.map(({ id }) => owner.send('POST', groupPath(group, 'transfer'), { userId: id })),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 403]);
});

test("a deleted owner's groups pass to the longest-standing moderator, else member", async () => {
    const [owner, first, second, third] = await signUpMany(server, 4);
    const members = [first, second, third];
    const plain = await createGroup(owner, { members });
    const staffed = await createGroup(owner, { members });
    for (const member of [second, third]) await appointModerator(owner, staffed, member);
    const empty = await createGroup(owner, { type: 'moderated' });
    await first.post(groupPath(empty, 'join'));
    await owner.delete('/me');

    const { ownerId, memberCount } = await first.get(groupPath(plain));
    assert.deepEqual([ownerId, memberCount], [first.id, 3]);
    assert.equal((await first.get(groupPath(staffed))).ownerId, second.id);
    assert.equal((await noticesOf(second, 'group_transferred')).length, 1);
    await assert.rejects(first.get(groupPath(empty)), { status: 404 });
});

test('a group still has an owner when its heirs delete their accounts at the same moment', async () => {
    const [survivor, owner, ...heirs] = await signUpMany(server, 5);
    const group = await createGroup(owner, { members: [...heirs, survivor] });
    await Promise.all([owner, ...heirs].map((person) => person.delete('/me')));

    const { myRole, memberCount } = await survivor.get(groupPath(group));
    assert.deepEqual([myRole, memberCount], ['owner', 1]);
});
