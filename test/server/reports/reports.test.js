import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { comment, threadOf } from '../../support/comments.js';
import { createGroup } from '../../support/groups.js';
import { signUp, signUpMany } from '../../support/people.js';
import { decide, report } from '../../support/reports.js';
import { ADMIN_TOKEN, startTestServer } from '../../support/server.js';
import { openSocket } from '../../support/socket.js';

const server = await startTestServer();
const staff = createClient(server, ADMIN_TOKEN);

async function rudeComment(activityFields) {
    const author = await signUp(server);
    const activity = await postActivity(author, activityFields);
    return { author, activity, rude: await comment(author, activity, 'Rude words') };
}

test('each kind of target can be reported, by anyone but the person behind it', async () => {
    const { author, activity, rude } = await rudeComment();
    const reporter = await signUp(server);
    const targets = { user: author, activity, comment: rude, group: await createGroup(author) };

    for (const [type, target] of Object.entries(targets)) {
        const filed = await report(reporter, type, target, { reason: 'unsafe', note: ' Why ' });
        assert.deepEqual(
            [
                filed.reporterId,
                filed.targetType,
                filed.targetId,
                filed.reason,
                filed.note,
                filed.status,
            ],
            [reporter.id, type, target.id, 'unsafe', 'Why', 'open'],
        );
        await assert.rejects(report(author, type, target), { status: 400 });
        await assert.rejects(report(reporter, type, { id: randomUUID() }), { status: 404 });
    }
    assert.deepEqual(await author.list('/notifications'), []);
});

test('what the reporter cannot see cannot be reported', async () => {
    const stranger = await signUp(server);
    const forFriends = await rudeComment({ visibility: 'friends' });
    const forApproved = await rudeComment({ needsApproval: true });

    await assert.rejects(report(stranger, 'activity', forFriends.activity), { status: 404 });
    await assert.rejects(report(stranger, 'comment', forFriends.rude), { status: 404 });
    await assert.rejects(report(stranger, 'comment', forApproved.rude), { status: 404 });
});

test('a person can report someone they blocked, who cannot report them', async () => {
    const [blocker, blocked] = await signUpMany(server, 2);
    await blocker.post('/blocks', { userId: blocked.id });

    assert.equal((await report(blocker, 'user', blocked)).status, 'open');
    await assert.rejects(report(blocked, 'user', blocker), { status: 404 });
});

test('reporting again keeps one report, and every note', async () => {
    const { author, activity, rude } = await rudeComment();
    const reporter = await signUp(server);
    const send = (note) => report(reporter, 'comment', rude, { note });
    const twins = await Promise.all([send('First'), send('First'), send('First')]);
    const later = await send('Second');

    assert.deepEqual(new Set(twins.map(({ id }) => id)), new Set([later.id]));
    assert.equal(later.note, 'First\nSecond');
    assert.deepEqual(await threadOf(author, activity), ['Rude words']);
});

test('three reporters hide a comment, and dismissal brings it back', async () => {
    const { author, activity, rude } = await rudeComment();
    const [first, second, third] = await signUpMany(server, 3);
    const reports = [await report(first, 'comment', rude), await report(second, 'comment', rude)];
    assert.deepEqual(await threadOf(first, activity), ['Rude words']);

    const { next } = await openSocket(server, author);
    reports.push(await report(third, 'comment', rude));
    await next('comments_changed');
    assert.deepEqual(await threadOf(first, activity), []);
    assert.equal((await report(third, 'comment', rude)).id, reports[2].id);

    for (const filed of reports) await decide(staff, filed, 'dismissed');
    assert.deepEqual(await threadOf(first, activity), ['Rude words']);
});

test('three reporters at the same moment hide it too', async () => {
    const reporters = await signUpMany(server, 3);
    for (let round = 0; round < 5; round += 1) {
        const { author, activity, rude } = await rudeComment();
        await Promise.all(reporters.map((reporter) => report(reporter, 'comment', rude)));
        assert.deepEqual(await threadOf(author, activity), []);
    }
});

test('deleted accounts do not count towards hiding', async () => {
    const { author, activity, rude } = await rudeComment();
    for (const reporter of await signUpMany(server, 3)) {
        await report(reporter, 'comment', rude);
        await reporter.delete('/me');
    }
    assert.deepEqual(await threadOf(author, activity), ['Rude words']);
});
