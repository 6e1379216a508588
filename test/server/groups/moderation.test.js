import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, postActivity } from '../../support/activities.js';
import { appointModerator, createGroup, groupPath } from '../../support/groups.js';
import { signUpMany } from '../../support/people.js';
import { pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

async function clubWithHiddenComment() {
    const [owner, author, ...reporters] = await signUpMany(server, 5);
    const group = await createGroup(owner, { type: 'moderated', members: [author] });
    const run = await postActivity(owner, { groupId: group.id });
    const comment = await author.post(pathOf(run, 'comments'), { body: 'Buy my shoes' });
    const report = { targetType: 'comment', targetId: comment.id, reason: 'spam' };
    for (const reporter of reporters)
        await reporter.post('/reports', { ...report, note: `From ${reporter.handle}` });
    const judge = (person, verdict, where = group) =>
        person.post(groupPath(where, 'moderation', 'comments', comment.id, verdict));
    const thread = async () => idsOf(await owner.list(pathOf(run, 'comments')));
    return { owner, author, reporters, group, comment, judge, thread };
}

test('the queue pages comments and requests past blocks, and names no reporter', async () => {
    const { owner, author, reporters, group, comment } = await clubWithHiddenComment();
    const [asker] = await signUpMany(server, 1);
    for (const person of [author, asker]) await person.post('/blocks', { userId: owner.id });
    await asker.post(groupPath(group, 'join'));

    const items = await owner.list(groupPath(group, 'moderation'), { limit: 1 });
    assert.deepEqual(idsOf(items), [comment.id, asker.id]);
    assert.deepEqual(
        [items[0].reportCount, items[0].reasons, items[0].hidden],
        [3, ['spam'], true],
    );
    for (const { id, handle } of reporters)
        assert.doesNotMatch(JSON.stringify(items), new RegExp(`${id}|${handle}`));
    const { requestCount, reportedCount } = await owner.get(groupPath(group));
    assert.deepEqual([requestCount, reportedCount], [1, 1]);
});

for (const [verdict, returns] of [
    ['keep', true],
    ['remove', false],
]) {
    test(`${verdict} clears the queue, and the comment ${returns ? 'returns' : 'stays down'}`, async () => {
        const { owner, group, comment, judge, thread } = await clubWithHiddenComment();
        await judge(owner, verdict);
        await judge(owner, verdict);

        assert.deepEqual(await owner.list(groupPath(group, 'moderation')), []);
        assert.deepEqual(await thread(), returns ? [comment.id] : []);
    });
}

test("a moderator judges neither their own comment nor another group's", async () => {
    const { owner, author, reporters, group, judge } = await clubWithHiddenComment();
    await appointModerator(owner, group, author);

    assert.deepEqual(await author.list(groupPath(group, 'moderation')), []);
    await assert.rejects(judge(author, 'keep'), { status: 403 });
    await assert.rejects(judge(reporters[0], 'keep', await createGroup(reporters[0])), {
        status: 404,
    });
});
