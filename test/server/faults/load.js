import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { activityBody, idsOf } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { noticesOf, signUpMany } from '../../support/people.js';
import { participantIds, pathOf } from '../../support/seats.js';
import { eventually } from './cluster.js';

const CREWS = 4;
const CAPACITY = 3;
const GUESTS = 4;
const PAUSE_MS = 50;

/** Sends a request until an instance answers it, as a person who keeps tapping Retry would. */
function insistOn(instances) {
    let turn = 0;
    return ({ token }, ...request) =>
        eventually(async () => {
            const client = createClient(instances[turn++ % instances.length], token);
            const answer = await client.send(...request).catch(() => undefined);
            if (!answer || answer.status === 503) return undefined;
            assert.ok(answer.status < 400 || answer.body.code === 'full', JSON.stringify(answer));
            return answer;
        });
}

/** The host posts, more guests than there are seats join at once, and one who got in leaves. */
async function playGame(send, { host, guests, games }) {
    const key = { 'idempotency-key': `game-${games.length}` };
    const { body } = await send(
        host,
        'POST',
        '/activities',
        activityBody(host, { capacity: CAPACITY }),
        key,
    );
    const joins = await Promise.all(
        guests.map((guest) => send(guest, 'POST', pathOf(body, 'join'))),
    );
    const admitted = guests.filter((guest, index) => joins[index].status === 200);
    await send(admitted[0], 'POST', pathOf(body, 'leave'));
    await Promise.all(['/activities', '/notifications'].map((path) => send(host, 'GET', path)));
    games.push({ id: body.id, admitted: idsOf(admitted) });
}

async function assertNothingLost({ host, games }) {
    const plans = await host.list('/me/plans', { when: 'upcoming', limit: 100 });
    assert.deepEqual(idsOf(plans).sort(), idsOf(games).sort());

    for (const game of games) {
        assert.equal(game.admitted.length, CAPACITY - 1);
        assert.deepEqual(
            (await participantIds(host, game)).sort(),
            [host.id, ...game.admitted.slice(1)].sort(),
        );
    }

    const joins = games.flatMap(({ id, admitted }) => admitted.map((guestId) => [id, guestId]));
    const told = (await noticesOf(host, 'join')).map(({ targetId, actor }) => [targetId, actor.id]);
    assert.deepEqual(told.sort(), joins.sort());
    assert.equal((await noticesOf(host, 'seat_opened')).length, games.length);
}

/**
 * Runs `fault` while crews play games through every instance. Then it checks, through the first,
 * that play resumed and that the database holds exactly what was acknowledged.
 */
export async function underLoad(instances, fault) {
    const send = insistOn(instances);
    const crews = await Promise.all(
        Array.from({ length: CREWS }, async () => {
            const [host, ...guests] = await signUpMany(instances[0], GUESTS + 1);
            return { host, guests, games: [] };
        }),
    );
    let isPlaying = true;
    const playing = Promise.all(
        crews.map(async (crew) => {
            while (isPlaying) await playGame(send, crew).then(() => sleep(PAUSE_MS));
        }),
    );

    function anotherGameEach() {
        const before = crews.map(({ games }) => games.length);
        return eventually(() => crews.every(({ games }, index) => games.length > before[index]));
    }

    const disturbing = anotherGameEach().then(fault).then(anotherGameEach);
    await Promise.all([playing, disturbing.finally(() => (isPlaying = false))]);
    await Promise.all(crews.map(assertNothingLost));
}
