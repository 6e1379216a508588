import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../../server/database/sql.js';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { comment, threadOf } from '../../support/comments.js';
import { appointModerator, createGroup } from '../../support/groups.js';
import { signUpMany } from '../../support/people.js';
import { pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

/** An activity with the comments "1" to `count`, and their ids by text. */
async function longThread(count) {
    const [host] = await signUpMany(server, 1);
    const activity = await postActivity(host);
    const rows = await server.db.many(sql`
        insert into comments (activity_id, author_id, body, created_at)
        select ${activity.id}, ${host.id}, number::text, ${new Date()}
        from generate_series(1, ${count}::int) number returning id, body`);
    const read = (query) => host.get(pathOf(activity, 'comments'), query);
    return {
        host,
        activity,
        read,
        ids: Object.fromEntries(rows.map(({ id, body }) => [body, id])),
    };
}

test('pages run newest first, and a new comment makes none repeat', async () => {
    const { host, activity, read } = await longThread(5);
    const { items, nextCursor } = await read({ limit: 2 });
    await comment(host, activity, 'Late');
    assert.deepEqual(
        items.map(({ body, author }) => [body, author.id]),
        [
            ['5', host.id],
            ['4', host.id],
        ],
    );
    assert.deepEqual(await threadOf(host, activity, { limit: 2, cursor: nextCursor }), [
        '3',
        '2',
        '1',
    ]);
});

test('a thread opens at an old comment, and leads back to the newest without a gap', async () => {
    const { host, activity, read, ids } = await longThread(30);
    assert.deepEqual(await threadOf(host, activity, { from: ids[3], limit: 2 }), ['3', '2', '1']);

    let page = await read({ from: ids[3] });
    const tops = [];
    while (page.hasNewer) {
        page = await read({ from: page.newerFrom });
        tops.push(page.items[0].body);
    }
    assert.deepEqual(tops, ['13', '23', '30']);

    await host.delete(`/comments/${ids[3]}`);
    assert.deepEqual(await read({ from: ids[3] }), await read());
});

test('comments are for signed-in people who see the activity and are approved', async () => {
    const [host, guest] = await signUpMany(server, 2);
    const closed = await postActivity(host, { visibility: 'friends' });
    const vetted = await postActivity(host, { needsApproval: true });
    await comment(host, vetted, 'Gate code 12');

    await assert.rejects(threadOf(createClient(server), vetted), { status: 401 });
    await assert.rejects(threadOf(guest, closed), { status: 404 });
    await assert.rejects(comment(guest, closed, 'Hi'), { status: 404 });
    await guest.post(pathOf(vetted, 'join'));
    await assert.rejects(threadOf(guest, vetted), { status: 404 });
    await assert.rejects(comment(guest, vetted, 'Hi'), { status: 403 });

    await host.post(pathOf(vetted, 'participants', guest.id, 'approve'));
    assert.deepEqual(await threadOf(guest, vetted), ['Gate code 12']);
});

test('a block hides comments both ways, and a hide only from the one who hid', async () => {
    const [host, ana, bo] = await signUpMany(server, 3);
    const activity = await postActivity(host);
    const first = await comment(host, activity, 'Host');
    await comment(ana, activity, 'Ana');
    await comment(bo, activity, 'Bo');

    await ana.post('/blocks', { userId: bo.id });
    await ana.post('/hides', { targetType: 'comment', targetId: first.id });
    await host.post('/hides', { targetType: 'user', targetId: bo.id });
    assert.deepEqual(await threadOf(ana, activity), ['Ana']);
    assert.deepEqual(await threadOf(bo, activity), ['Bo', 'Host']);
    assert.deepEqual(await threadOf(host, activity), ['Ana', 'Host']);
});

test('a completed activity still takes comments and cheers', async (t) => {
    const [host, guest] = await signUpMany(server, 2);
    const activity = await postActivity(host);
    server.clock.set(hoursFromNow(30));
    t.after(server.clock.reset);
    await server.runJob('complete_activities');

    await comment(guest, activity, 'Great morning');
    await guest.post(pathOf(activity, 'cheers'));
    assert.deepEqual(await threadOf(host, activity), ['Great morning']);
    assert.deepEqual(idsOf(await host.list(pathOf(activity, 'cheers'))), [guest.id]);
});

test('the author, the host and moderators remove a comment, and a block stops none of them', async () => {
    const [owner, moderator, host, author, member, outsider] = await signUpMany(server, 6);
    const group = await createGroup(owner, { members: [moderator, host, author, member] });
    await appointModerator(owner, group, moderator);
    const activity = await postActivity(host, { groupId: group.id, visibility: 'group' });
    const removers = [author, host, moderator, owner];
    const comments = await Promise.all(removers.map(() => comment(author, activity, 'Oops')));

    await assert.rejects(member.delete(`/comments/${comments[0].id}`), { status: 403 });
    await assert.rejects(outsider.delete(`/comments/${comments[0].id}`), { status: 404 });
    for (const blocked of [author, moderator]) await host.post('/blocks', { userId: blocked.id });
    for (const remover of removers) await remover.delete(`/comments/${comments.pop().id}`);
    assert.deepEqual(await threadOf(member, activity), []);
});
