import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { befriend, noticesOf, signUp, signUpMany } from '../../support/people.js';
import { enrol, pathOf, statusOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
afterEach(server.clock.reset);

const invite = (inviter, activity, ...people) =>
    inviter.post(pathOf(activity, 'invitations'), { userIds: idsOf(people) });

async function inviteesOf(inviter, activity, query) {
    const invitees = await inviter.list(pathOf(activity, 'invitees'), query);
    return Object.fromEntries(invitees.map(({ id, status }) => [id, status]));
}

test('an invitation tells a friend once, enters their plans and takes no seat', async () => {
    const [host, friend] = await signUpMany(server, 2);
    await befriend(host, friend);
    const run = await postActivity(host);
    await invite(host, run, friend, friend);
    await invite(host, run, friend);

    assert.equal((await noticesOf(friend, 'invitation')).length, 1);
    const [plan] = await friend.list('/me/plans', { when: 'upcoming' });
    assert.deepEqual([plan.id, plan.myStatus, plan.goingCount], [run.id, 'invited', 1]);
    assert.deepEqual(await inviteesOf(host, run), { [friend.id]: 'invited' });

    await friend.post(pathOf(run, 'leave'));
    assert.deepEqual(await friend.list('/me/plans', { when: 'upcoming' }), []);
    assert.deepEqual(await inviteesOf(host, run), { [friend.id]: null });
});

test('an invitation leaves a seat, or a place in line, as it is', async () => {
    const [host, seated, waiting] = await signUpMany(server, 3);
    for (const friend of [seated, waiting]) await befriend(host, friend);
    const game = await postActivity(host, { capacity: 2 });
    await enrol(game, [seated, waiting]);
    await invite(host, game, seated, waiting);

    assert.deepEqual(await inviteesOf(host, game), {
        [seated.id]: 'going',
        [waiting.id]: 'waiting',
    });
    assert.deepEqual(await noticesOf(seated, 'invitation'), []);
});

test('an invitation never widens visibility, and comes only from someone going', async () => {
    const [host, member, onlooker, friend] = await signUpMany(server, 4);
    await befriend(host, member);
    await befriend(host, onlooker);
    await befriend(member, friend);
    const run = await postActivity(host, { visibility: 'friends' });
    await enrol(run, [member]);

    assert.deepEqual(await inviteesOf(member, run), { [host.id]: 'going' });
    await assert.rejects(invite(member, run, friend), { status: 400 });
    await assert.rejects(invite(member, run, onlooker), { status: 400 });
    await assert.rejects(invite(onlooker, run, host), { status: 403 });
    await assert.rejects(friend.get(pathOf(run)), { status: 404 });
    assert.deepEqual(await noticesOf(friend, 'invitation'), []);
});

test('an inviter cannot tell that a friend is blocked or was removed', async () => {
    const [host, member, ...friends] = await signUpMany(server, 5);
    const [ordinary, blocked, removed] = friends;
    for (const friend of friends) await befriend(member, friend);
    const run = await postActivity(host);
    await enrol(run, [member, removed]);
    await host.delete(pathOf(run, 'participants', removed.id));
    await host.post('/blocks', { userId: blocked.id });

    assert.deepEqual(Object.values(await inviteesOf(member, run)), [null, null, null]);
    await invite(member, run, ...friends);
    assert.deepEqual(Object.values(await inviteesOf(member, run)), [
        'invited',
        'invited',
        'invited',
    ]);

    assert.equal(await statusOf(ordinary, run), 'invited');
    assert.equal(await statusOf(removed, run), 'removed');
    await host.delete(`/blocks/${blocked.id}`);
    assert.equal(await statusOf(blocked, run), null);
    for (const friend of [blocked, removed])
        assert.deepEqual(await noticesOf(friend, 'invitation'), []);
});

test('friends to invite are listed by name, and found without accents', async () => {
    const host = await signUp(server);
    for (const displayName of ['Zoë', 'Émile', 'adam']) {
        await befriend(host, await signUp(server, { displayName }));
    }
    const run = await postActivity(host);
    const names = async (query) =>
        (await host.list(pathOf(run, 'invitees'), query)).map(({ displayName }) => displayName);

    assert.deepEqual(await names({ limit: 1 }), ['adam', 'Émile', 'Zoë']);
    assert.deepEqual(await names({ q: ' ZOE' }), ['Zoë']);
});

test('substitutes are past partners in the sport, then friends who play it', async () => {
    const [host, regular, once, player, leaver] = await signUpMany(server, 5, {
        sports: ['padel'],
    });
    const [runningFriend, runningPartner] = await signUpMany(server, 2);
    for (const friend of [player, runningFriend]) await befriend(host, friend);
    const play = async (sport, people) =>
        enrol(await postActivity(host, { sport, startAt: hoursFromNow(1) }), people);
    await play('padel', [once, regular, leaver]);
    await play('padel', [regular]);
    await play('run', [runningPartner]);
    server.clock.set(hoursFromNow(3));

    const game = await postActivity(host, { sport: 'padel' });
    await enrol(game, [leaver]);
    await leaver.post(pathOf(game, 'leave'));
    await invite(host, game, regular);

    const substitutes = await host.list(pathOf(game, 'substitutes'), { limit: 2 });
    assert.deepEqual(
        substitutes.map(({ id, timesTogether, status }) => [id, timesTogether, status]),
        [
            [regular.id, 2, 'invited'],
            [once.id, 1, null],
            [player.id, 0, null],
        ],
    );
    assert.equal(await statusOf(regular, game), 'invited');
    await assert.rejects(invite(host, game, runningPartner), { status: 400 });

    const forFriends = await postActivity(host, { sport: 'padel', visibility: 'friends' });
    assert.deepEqual(idsOf(await host.list(pathOf(forFriends, 'substitutes'))), [player.id]);
});
