import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postActivity } from '../../support/activities.js';
import { befriend, noticesOf, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

async function postAndJoin(host, visibility, guests) {
    const { id } = await postActivity(host, { visibility });
    for (const guest of guests) await guest.post(`/activities/${id}/join`);
    return `/activities/${id}`;
}

test('unfriending takes the seats that the friendship gave, with a notice', async () => {
    const [host, guest] = await signUpMany(server, 2);
    await befriend(host, guest);
    const closed = await postAndJoin(host, 'friends', [guest]);
    const open = await postAndJoin(host, 'public', [guest]);

    await host.delete(`/friends/${guest.id}`);
    await host.delete(`/friends/${guest.id}`);

    assert.deepEqual(await guest.list('/friends'), []);
    await assert.rejects(guest.get(closed), { status: 404 });
    assert.equal((await host.get(closed)).goingCount, 1);
    assert.equal((await guest.get(open)).myStatus, 'going');
    assert.equal((await noticesOf(guest, 'seat_lost')).length, 1);
});

const ENDINGS = {
    unfriending: (host, link) => link.delete(`/friends/${host.id}`),
    blocking: (host, link) => host.post('/blocks', { userId: link.id }),
};
for (const [ending, end] of Object.entries(ENDINGS)) {
    test(`${ending} unseats a friend of a friend who had no other link to the host`, async () => {
        const [host, link, otherLink, cutOff, stillLinked] = await signUpMany(server, 5);
        for (const friend of [host, cutOff, stillLinked]) await befriend(link, friend);
        for (const friend of [host, stillLinked]) await befriend(otherLink, friend);
        const run = await postAndJoin(host, 'friends_of_friends', [cutOff, stillLinked]);

        await end(host, link);

        assert.equal((await host.get(run)).goingCount, 2);
        assert.equal((await stillLinked.get(run)).myStatus, 'going');
        assert.equal((await noticesOf(cutOff, 'seat_lost')).length, 1);
    });
}

test('former friends can become friends again', async () => {
    const [ana, ben] = await signUpMany(server, 2);
    await befriend(ana, ben);
    await ben.delete(`/friends/${ana.id}`);
    await befriend(ana, ben);

    assert.equal((await ana.list('/friends')).length, 1);
});
