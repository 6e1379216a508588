import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { appointModerator, createGroup, groupPath } from '../../support/groups.js';
import { befriend, noticesOf, signUpMany } from '../../support/people.js';
import { pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

async function typesShownTo(person) {
    const { items, unreadCount } = await person.get('/notifications');
    assert.equal(unreadCount, items.length);
    return items.map(({ type }) => type).reverse();
}

/** The reader has been told `friend_accepted`, `friend_activity` and `mention`, all by the host. */
async function mentionedByFriend() {
    const [reader, host] = await signUpMany(server, 2);
    await befriend(reader, host);
    const run = await postActivity(host, { visibility: 'friends' });
    const comment = await host.post(pathOf(run, 'comments'), { body: `@${reader.handle} come` });
    return { reader, host, run, comment };
}

const hide = (reader, targetType, { id }) => reader.post('/hides', { targetType, targetId: id });

const CHANGES = {
    'nothing changes': [() => {}, ['friend_accepted', 'friend_activity', 'mention']],
    'the reader blocks': [({ reader, host }) => reader.post('/blocks', { userId: host.id }), []],
    'the reader is blocked': [
        ({ reader, host }) => host.post('/blocks', { userId: reader.id }),
        [],
    ],
    'the actor deletes their account': [({ host }) => host.delete('/me'), []],
    'the actor is hidden': [({ reader, host }) => hide(reader, 'user', host), []],
    'the activity is hidden': [
        ({ reader, run }) => hide(reader, 'activity', run),
        ['friend_accepted'],
    ],
    'the comment is hidden': [
        ({ reader, comment }) => hide(reader, 'comment', comment),
        ['friend_accepted', 'friend_activity'],
    ],
    'the friendship ends': [
        ({ reader, host }) => host.delete(`/friends/${reader.id}`),
        ['friend_accepted'],
    ],
    'the thread closes to outsiders': [
        ({ host, run }) => host.patch(pathOf(run), { needsApproval: true }),
        ['friend_accepted', 'friend_activity'],
    ],
};

for (const [name, [change, shown]] of Object.entries(CHANGES)) {
    test(`old notifications and their count follow when ${name}`, async () => {
        const scene = await mentionedByFriend();
        await change(scene);
        assert.deepEqual(await typesShownTo(scene.reader), shown);
    });
}

test('a lost seat shows only the title and date that were known, until a block', async () => {
    const { reader, host, run } = await mentionedByFriend();
    await reader.post(pathOf(run, 'join'));
    await host.delete(`/friends/${reader.id}`);
    await host.patch(pathOf(run), { title: 'A secret plan', startAt: hoursFromNow(50) });

    const [{ activityTitle, activityStartAt, actor, targetGone }] = await noticesOf(
        reader,
        'seat_lost',
    );
    assert.deepEqual(
        [activityTitle, activityStartAt, actor, targetGone],
        [run.title, run.startAt, null, true],
    );
    await host.post('/blocks', { userId: reader.id });
    assert.deepEqual(await typesShownTo(reader), []);
});

test('a cancellation by a hidden host still arrives, without the name', async () => {
    const { reader, host, run } = await mentionedByFriend();
    await reader.post(pathOf(run, 'join'));
    await hide(reader, 'user', host);
    await host.post(pathOf(run, 'cancel'));

    assert.deepEqual(await typesShownTo(reader), ['activity_cancelled']);
    assert.equal((await noticesOf(reader, 'activity_cancelled'))[0].actor, null);
});

test('a removed comment is marked as gone, and is no longer quoted', async () => {
    const { reader, host, comment } = await mentionedByFriend();
    const quoted = async () =>
        (await noticesOf(reader, 'mention')).map((notice) => [
            notice.commentBody,
            notice.targetGone,
        ]);

    assert.deepEqual(await quoted(), [[comment.body, false]]);
    await host.delete(`/comments/${comment.id}`);
    assert.deepEqual(await quoted(), [[null, true]]);
});

test('a former moderator no longer sees who asked to join, and a deleted group is gone', async () => {
    const [owner, moderator, asker] = await signUpMany(server, 3);
    const club = await createGroup(owner, { type: 'moderated', members: [moderator] });
    await appointModerator(owner, club, moderator);
    await asker.post(groupPath(club, 'join'));
    assert.equal((await noticesOf(moderator, 'group_request'))[0].groupName, club.name);

    await owner.patch(groupPath(club, 'members', moderator.id), { role: 'member' });
    assert.deepEqual(await typesShownTo(moderator), ['group_approved', 'moderator_added']);
    await owner.delete(groupPath(club));
    assert.equal((await noticesOf(moderator, 'group_approved'))[0].targetGone, true);
});
