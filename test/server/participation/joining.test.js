import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { noticesOf, signUpMany } from '../../support/people.js';
import { enrol, participantIds, pathOf, statusOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
afterEach(server.clock.reset);

test('joining or leaving twice is harmless, and the host hears of a join once', async () => {
    const [host, guest] = await signUpMany(server, 2);
    const run = await postActivity(host);
    const twice = (action) => Promise.all([1, 2].map(() => guest.post(pathOf(run, action))));

    for (const joined of await twice('join')) {
        assert.deepEqual([joined.myStatus, joined.goingCount], ['going', 2]);
    }
    assert.equal((await noticesOf(host, 'join')).length, 1);
    for (const left of await twice('leave')) {
        assert.deepEqual([left.myStatus, left.goingCount], ['left', 1]);
    }
    assert.equal((await guest.post(pathOf(run, 'join'))).myStatus, 'going');
});

test('the host takes a seat from the start, and cannot leave', async () => {
    const [host, guest, late] = await signUpMany(server, 3);
    const game = await postActivity(host, { capacity: 2 });
    await enrol(game, [guest]);

    await assert.rejects(late.post(pathOf(game, 'join')), {
        status: 409,
        code: 'full',
        message: 'Activity is full',
    });
    assert.equal(await statusOf(late, game), null);
    await assert.rejects(host.post(pathOf(game, 'leave')), { status: 409, code: 'host' });
});

test('nobody joins what has started, was cancelled or cannot be seen', async () => {
    const [host, guest] = await signUpMany(server, 2);
    const soon = await postActivity(host, { startAt: hoursFromNow(1) });
    const cancelled = await postActivity(host);
    const forFriends = await postActivity(host, { visibility: 'friends' });
    await host.post(pathOf(cancelled, 'cancel'));
    server.clock.set(soon.startAt);

    for (const action of ['join', 'waitlist']) {
        await assert.rejects(guest.post(pathOf(soon, action)), { status: 409, code: 'started' });
        await assert.rejects(guest.post(pathOf(cancelled, action)), { code: 'cancelled' });
        await assert.rejects(guest.post(pathOf(forFriends, action)), { status: 404 });
    }
});

test('one vacancy promotes only the first in line, who is told', async () => {
    const [host, leaver, first, second] = await signUpMany(server, 4);
    const game = await postActivity(host, { capacity: 2 });
    await enrol(game, [leaver, first, second, first]);
    await assert.rejects(first.post(pathOf(game, 'join')), { code: 'full' });
    assert.equal((await first.get(pathOf(game))).waitlistPosition, 1);
    assert.equal((await second.get(pathOf(game))).waitlistPosition, 2);

    await leaver.post(pathOf(game, 'leave'));

    assert.deepEqual(await participantIds(host, game), idsOf([host, first]));
    assert.equal((await second.get(pathOf(game))).waitlistPosition, 1);
    assert.equal((await noticesOf(first, 'waitlist_promoted')).length, 1);
    assert.deepEqual(await noticesOf(second, 'waitlist_promoted'), []);
    assert.deepEqual(await noticesOf(host, 'seat_opened'), []);
});

test('someone who leaves the line and comes back goes to its end', async () => {
    const [host, guest, first, second] = await signUpMany(server, 4);
    const game = await postActivity(host, { capacity: 2 });
    await enrol(game, [guest, first, second]);
    await first.post(pathOf(game, 'leave'));
    await enrol(game, [first]);

    assert.deepEqual(
        await participantIds(host, game, { status: 'waiting' }),
        idsOf([second, first]),
    );
});

const WAYS_TO_FREE_A_SEAT = {
    'a removal': (host, guest, game) => host.delete(pathOf(game, 'participants', guest.id)),
    'a block': (host, guest) => guest.post('/blocks', { userId: host.id }),
    'a deleted account': (host, guest) => guest.delete('/me'),
    'more capacity': (host, guest, game) => host.patch(pathOf(game), { capacity: 3 }),
};
for (const [way, freeSeat] of Object.entries(WAYS_TO_FREE_A_SEAT)) {
    test(`a seat freed by ${way} goes to the first in line`, async () => {
        const [host, guest, first, second] = await signUpMany(server, 4);
        const game = await postActivity(host, { capacity: 2 });
        await enrol(game, [guest, first, second]);
        await freeSeat(host, guest, game);

        assert.equal(await statusOf(first, game), 'going');
        assert.equal(await statusOf(second, game), 'waiting');
        assert.equal((await noticesOf(first, 'waitlist_promoted')).length, 1);
    });
}

test('the host is told of a free seat only when a full activity has nobody waiting', async () => {
    const [host, one, other] = await signUpMany(server, 3);
    const game = await postActivity(host, { capacity: 3 });
    await enrol(game, [one, other]);
    await one.post(pathOf(game, 'leave'));
    await other.post(pathOf(game, 'leave'));

    const notices = await noticesOf(host, 'seat_opened');
    assert.deepEqual(
        notices.map(({ activityId }) => activityId),
        [game.id],
    );
});

test('an activity names another plan that it overlaps, but not one that it only touches', async () => {
    const [host, guest] = await signUpMany(server, 2);
    const day = hoursFromNow(72).slice(0, 10);
    const at = (time, title) => postActivity(host, { startAt: `${day}T${time}:00Z`, title });
    const early = await at('09:00', 'Early run');
    const overlapping = await at('09:30', 'Second run');
    const touching = await at('08:00', 'Warm-up');
    await enrol(early, [guest]);

    assert.equal((await guest.post(pathOf(touching, 'join'))).overlappingPlan, null);
    assert.deepEqual((await guest.post(pathOf(overlapping, 'join'))).overlappingPlan, {
        id: early.id,
        title: 'Early run',
    });
    await host.post(pathOf(early, 'cancel'));
    assert.equal((await guest.get(pathOf(overlapping))).overlappingPlan, null);
});

test('a held seat counts as taken, and only hosts see its name', async () => {
    const [host, guest, waiting] = await signUpMany(server, 3);
    const game = await postActivity(host, { capacity: 3 });
    const hold = (name, key) =>
        host.post(pathOf(game, 'held-seats'), { name }, { 'idempotency-key': key });
    await Promise.all([hold(' Uncle Bo ', 'one'), hold(' Uncle Bo ', 'one')]);
    await enrol(game, [guest, waiting]);

    const { heldSeats } = (await host.get(pathOf(game))).hosting;
    assert.deepEqual(
        heldSeats.map(({ name }) => name),
        ['Uncle Bo'],
    );
    const seen = await guest.get(pathOf(game));
    assert.deepEqual([seen.goingCount, seen.heldSeatCount, seen.hosting], [3, 1, null]);
    assert.doesNotMatch(
        JSON.stringify([seen, await guest.get(pathOf(game, 'participants'))]),
        /Uncle/,
    );
    await assert.rejects(hold('Aunt Flo', 'two'), { code: 'full' });
    await assert.rejects(hold('  ', 'three'), { fields: { name: 'Say who the seat is for' } });

    await host.delete(pathOf(game, 'held-seats', heldSeats[0].id));
    assert.equal(await statusOf(waiting, game), 'going');
});
