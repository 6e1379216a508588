import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf } from '../../support/activities.js';
import { befriend, signIn, signUp, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

const at = (homeLat, homeLng) => ({ homeLat, homeLng });
const suggestedIds = async (viewer) => idsOf(await viewer.list('/users/suggestions'));

test('suggestions say why, and the strongest reasons come first', async () => {
    const town = at(10, 10);
    const me = await signUp(server, { ...town, sports: ['run', 'padel'] });
    const [neighbour, runner, twin, known, friend] = await Promise.all(
        [['hike'], ['run'], ['padel', 'run', 'walk'], ['run'], []].map((sports) =>
            signUp(server, { ...town, sports }),
        ),
    );
    await befriend(me, friend);
    await befriend(friend, known);

    const suggestions = await me.list('/users/suggestions', { limit: 1 });
    assert.deepEqual(
        suggestions.map(({ id, sharedSports, mutualFriendCount }) => [
            id,
            sharedSports,
            mutualFriendCount,
        ]),
        [
            [known.id, ['run'], 1],
            [twin.id, ['padel', 'run'], 0],
            [runner.id, ['run'], 0],
            [neighbour.id, [], 0],
        ],
    );
});

test('they come from within 50 km, even across the antimeridian or a pole', async () => {
    for (const [home, near, far] of [
        [at(20, 20), at(20.39, 20), at(20.45, 20)],
        [at(0, 179.9), at(0, -179.9), at(0, -179.5)],
        [at(90, 0), at(89.7, -120), at(89.5, 60)],
    ]) {
        const [me, nearby, distant, friend] = await Promise.all(
            [home, near, far, home].map((place) => signUp(server, place)),
        );
        await befriend(me, friend);
        await befriend(friend, distant);
        assert.deepEqual(await suggestedIds(me), [nearby.id]);
    }
});

test('friends, open requests, blocks and hidden people are left out', async () => {
    const [me, friend, asked, asking, blocked, blocker, hidden, stranger] = await signUpMany(
        server,
        8,
        at(30, 30),
    );
    await befriend(me, friend);
    await me.post('/friends/requests', { userId: asked.id });
    await asking.post('/friends/requests', { userId: me.id });
    await me.post('/blocks', { userId: blocked.id });
    await blocker.post('/blocks', { userId: me.id });
    await me.post('/hides', { targetType: 'user', targetId: hidden.id });
    for (const other of [asked, asking, blocked, blocker, hidden]) await befriend(friend, other);

    assert.deepEqual(await suggestedIds(me), [stranger.id]);
});

test('moving within the 50 km changes no field, order or cursor', async () => {
    const [me, ...others] = await signUpMany(server, 5, at(40, 40));
    const firstPage = () => me.get('/users/suggestions', { limit: 3 });
    const before = await firstPage();
    assert.equal(before.items.length, 3);

    for (const direction of [1, -1]) {
        for (const [index, other] of others.entries()) {
            await other.patch('/me', at(40.2 + direction * (index - 2) * 0.1, 40));
        }
        assert.deepEqual(await firstPage(), before);
    }
});

test('someone with no home area yet gets none', async () => {
    assert.deepEqual(await suggestedIds(await signIn(server, 'newcomer')), []);
});

test('tracing the edge cannot tell apart home areas that are 6 km from each other', async () => {
    const pair = [await signUp(server, at(-0.02, 59.98)), await signUp(server, at(0.02, 60.02))];
    const me = await signUp(server);
    const counts = new Set();

    for (let hundredths = 36; hundredths <= 50; hundredths += 1) {
        await me.patch('/me', at(hundredths / 100, 60));
        counts.add((await suggestedIds(me)).length);
    }

    assert.deepEqual([...counts], [pair.length, 0]);
});
