import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, postActivity } from '../../support/activities.js';
import { appointModerator, createGroup, groupPath } from '../../support/groups.js';
import { noticesOf, signUp, signUpMany } from '../../support/people.js';
import { pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

const join = async (person, group) => (await person.post(groupPath(group, 'join'))).myStatus;
const leave = async (person, group) => (await person.post(groupPath(group, 'leave'))).myStatus;
const statusIn = async (person, group) => (await person.get(groupPath(group))).myStatus;

test('joining and leaving an open group twice is harmless', async () => {
    const [owner, member] = await signUpMany(server, 2);
    const group = await createGroup(owner);

    assert.deepEqual(await Promise.all([1, 2].map(() => join(member, group))), [
        'active',
        'active',
    ]);
    assert.equal((await owner.post(groupPath(group, 'join'))).myRole, 'owner');
    assert.equal((await owner.get(groupPath(group))).memberCount, 2);
    assert.deepEqual(await Promise.all([1, 2].map(() => leave(member, group))), [null, null]);
    assert.equal(await join(member, group), 'active');
});

test('a request gives nothing until a moderator approves it, and each side is told once', async () => {
    const [owner, moderator, member, asker] = await signUpMany(server, 4);
    const group = await createGroup(owner, { type: 'moderated', members: [moderator, member] });
    await appointModerator(owner, group, moderator);
    const run = await postActivity(owner, { groupId: group.id, visibility: 'group' });

    await join(asker, group);
    assert.equal(await leave(asker, group), null);
    assert.equal(await join(asker, group), 'requested');
    assert.equal(await join(asker, group), 'requested');
    await assert.rejects(asker.get(pathOf(run)), { status: 404 });
    assert.deepEqual(await asker.list(groupPath(group, 'activities')), []);
    assert.equal((await noticesOf(moderator, 'group_request')).length, 1);
    assert.deepEqual(await noticesOf(member, 'group_request'), []);

    const approval = groupPath(group, 'members', asker.id, 'approve');
    await Promise.all([moderator.post(approval), owner.post(approval)]);
    assert.deepEqual(idsOf(await asker.list(groupPath(group, 'activities'))), [run.id]);
    const notices = await noticesOf(asker, 'group_approved');
    assert.deepEqual(
        notices.map(({ targetId }) => targetId),
        [group.id],
    );
});

test('nobody is let in without asking, and a late decline puts nobody out', async () => {
    const [owner, member, declined] = await signUpMany(server, 3);
    const group = await createGroup(owner, { type: 'moderated', members: [member] });
    const answer = (person, verdict) => owner.post(groupPath(group, 'members', person.id, verdict));
    await join(declined, group);
    await answer(declined, 'decline');
    await answer(declined, 'decline');

    await assert.rejects(answer(declined, 'approve'), { status: 404 });
    assert.equal(await statusIn(declined, group), null);
    await assert.rejects(answer(member, 'decline'), { status: 409, code: 'member' });
    assert.equal(await statusIn(member, group), 'active');
});

test('a person removed from an open group can only ask to come back', async () => {
    const [owner, removed] = await signUpMany(server, 2);
    const group = await createGroup(owner, { members: [removed] });
    const membership = groupPath(group, 'members', removed.id);
    await owner.delete(membership);
    await owner.delete(membership);

    assert.equal(await leave(removed, group), 'removed');
    assert.equal(await join(removed, group), 'requested');
    await leave(removed, group);
    assert.equal(await join(removed, group), 'requested');
    await owner.post(`${membership}/decline`);
    assert.equal(await join(removed, group), 'requested');

    await owner.post(`${membership}/approve`);
    await leave(removed, group);
    assert.equal(await join(removed, group), 'active');
});

test('opening a group lets in everyone who was waiting, but not the removed', async () => {
    const [owner, asker, removed] = await signUpMany(server, 3);
    const group = await createGroup(owner, { type: 'moderated', members: [removed] });
    await owner.delete(groupPath(group, 'members', removed.id));
    await join(removed, group);
    await join(asker, group);
    await owner.patch(groupPath(group), { type: 'open' });

    assert.equal(await statusIn(asker, group), 'active');
    assert.equal((await noticesOf(asker, 'group_approved')).length, 1);
    assert.equal(await join(removed, group), 'requested');
});

test('a moderated group shows outsiders how many members it has, but not who', async () => {
    const [owner, member, asker] = await signUpMany(server, 3);
    const group = await createGroup(owner, { type: 'moderated', members: [member] });

    const seen = await asker.post(groupPath(group, 'join'));
    assert.deepEqual(seen, {
        ...seen,
        name: group.name,
        memberCount: 2,
        memberPreview: [],
        requestCount: null,
        reportedCount: null,
    });
    await assert.rejects(asker.get(groupPath(group, 'members')), { status: 404 });
    assert.deepEqual(idsOf(await member.list(groupPath(group, 'members'))), idsOf([owner, member]));
});

test('members are paged by role, then seniority, and can be searched', async () => {
    const [owner, veteran, moderator] = await signUpMany(server, 3);
    const newcomer = await signUp(server, { displayName: 'Zoë Müller' });
    const group = await createGroup(owner, { members: [veteran, newcomer, moderator] });
    await appointModerator(owner, group, moderator);
    const listed = async (query) => idsOf(await veteran.list(groupPath(group, 'members'), query));

    assert.deepEqual(await listed({ limit: 1 }), idsOf([owner, moderator, veteran, newcomer]));
    assert.deepEqual(await listed({ q: 'MULL' }), [newcomer.id]);
    assert.deepEqual(await listed({ q: `@${moderator.handle}` }), [moderator.id]);
});

test('a block hides members from each other, but not from member management', async () => {
    const [owner, member, blocker] = await signUpMany(server, 3);
    const group = await createGroup(owner, { members: [member, blocker] });
    for (const { id } of [owner, member]) await blocker.post('/blocks', { userId: id });
    const listedFor = async (viewer) => idsOf(await viewer.list(groupPath(group, 'members')));

    assert.deepEqual(await listedFor(member), idsOf([owner, member]));
    assert.deepEqual(await listedFor(blocker), [blocker.id]);
    assert.deepEqual(await listedFor(owner), idsOf([owner, member, blocker]));
    const { memberCount, memberPreview } = await member.get(groupPath(group));
    assert.deepEqual([memberCount, idsOf(memberPreview)], [3, idsOf([owner, member])]);

    await owner.delete(groupPath(group, 'members', blocker.id));
    assert.equal(await statusIn(blocker, group), 'removed');
});
