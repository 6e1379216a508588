import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, postActivity } from '../../support/activities.js';
import { befriend, noticesOf, signUpMany } from '../../support/people.js';
import { enrol, participantIds, pathOf, statusOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const postHike = (host, fields) =>
    postActivity(host, { sport: 'hike', needsApproval: true, ...fields });
const answer = (host, hike, asker, verdict) =>
    host.post(pathOf(hike, 'participants', asker.id, verdict));

test('a request carries its message and standing, and the people show only once approved', async () => {
    const [host, asker, mutual] = await signUpMany(server, 3);
    await befriend(host, mutual);
    await befriend(asker, mutual);
    const hike = await postHike(host);

    const asked = await asker.post(pathOf(hike, 'join'), { message: ' New in town! ' });
    await asker.post(pathOf(hike, 'join'));
    assert.deepEqual([asked.myStatus, asked.goingCount, asked.placeLabel], ['requested', 1, null]);
    await assert.rejects(participantIds(asker, hike), { status: 404 });
    assert.equal((await noticesOf(host, 'join_request')).length, 1);
    const [request] = await host.list(pathOf(hike, 'participants'), { status: 'requested' });
    assert.deepEqual([request.id, request.message], [asker.id, 'New in town!']);
    assert.equal(request.standing.mutualFriendCount, 1);

    await answer(host, hike, asker, 'approve');
    await answer(host, hike, asker, 'approve');
    assert.equal((await asker.get(pathOf(hike))).placeLabel, 'The fountain');
    const going = await asker.list(pathOf(hike, 'participants'));
    assert.deepEqual(idsOf(going), idsOf([host, asker]));
    assert.equal(going[1].message, null);
    assert.equal((await noticesOf(asker, 'join_approved')).length, 1);
});

test('only approved people enter the waitlist, in the order of their approval', async () => {
    const [host, seated, early, late, unanswered] = await signUpMany(server, 5);
    const hike = await postHike(host, { capacity: 2 });
    await enrol(hike, [seated]);
    await answer(host, hike, seated, 'approve');
    await enrol(hike, [unanswered, early, late]);
    assert.deepEqual(await participantIds(host, hike, { status: 'waiting' }), []);

    await answer(host, hike, late, 'approve');
    await answer(host, hike, early, 'approve');
    await seated.post(pathOf(hike, 'leave'));

    const statuses = [late, early, unanswered].map((person) => statusOf(person, hike));
    assert.deepEqual(await Promise.all(statuses), ['going', 'waiting', 'requested']);
    assert.equal((await seated.post(pathOf(hike, 'waitlist'))).myStatus, 'requested');
});

test('a declined person is told once, and cannot ask again unless a host invites them', async () => {
    const [host, asker] = await signUpMany(server, 2);
    await befriend(host, asker);
    const hike = await postHike(host);
    await enrol(hike, [asker]);
    await answer(host, hike, asker, 'decline');
    await answer(host, hike, asker, 'decline');

    assert.equal((await noticesOf(asker, 'join_declined')).length, 1);
    await asker.post(pathOf(hike, 'leave'));
    await assert.rejects(enrol(hike, [asker]), { status: 409, code: 'declined' });
    await host.post(pathOf(hike, 'invitations'), { userIds: [asker.id] });
    assert.equal((await asker.post(pathOf(hike, 'join'))).myStatus, 'going');
});

test('nobody is approved who withdrew, or never asked', async () => {
    const [host, asker, stranger] = await signUpMany(server, 3);
    const hike = await postHike(host);
    await enrol(hike, [asker]);
    await asker.post(pathOf(hike, 'leave'));

    for (const person of [asker, stranger]) {
        await assert.rejects(answer(host, hike, person, 'approve'), { code: 'no_request' });
    }
});

test("a participant's invitation does not skip approval", async () => {
    const [host, member, friend] = await signUpMany(server, 3);
    await befriend(member, friend);
    const hike = await postHike(host);
    await enrol(hike, [member]);
    await answer(host, hike, member, 'approve');
    await member.post(pathOf(hike, 'invitations'), { userIds: [friend.id] });

    const invited = await friend.get(pathOf(hike));
    assert.deepEqual([invited.myStatus, invited.approximate], ['invited', true]);
    assert.equal((await friend.post(pathOf(hike, 'join'))).myStatus, 'requested');
});

test('switching approval off lets askers in, in order, behind those already waiting', async () => {
    const [host, first, second, seated, waiting] = await signUpMany(server, 5);
    const hike = await postHike(host, { capacity: 2 });
    await enrol(hike, [first, second, seated, waiting]);
    await answer(host, hike, seated, 'approve');
    await answer(host, hike, waiting, 'approve');
    await host.patch(pathOf(hike), { needsApproval: false, capacity: 4 });

    assert.deepEqual(await participantIds(host, hike), idsOf([host, seated, waiting, first]));
    assert.equal(await statusOf(second, hike), 'waiting');
    assert.deepEqual(
        (await first.list('/notifications')).map(({ type }) => type),
        ['join_approved'],
    );
});
