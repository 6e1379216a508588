import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { sql } from '../../../server/database/sql.js';
import { postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { signUpMany } from '../../support/people.js';
import { enrol, participantIds, pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const instances = [server, await server.addInstance()];
const through = (index, { token }) => createClient(instances[index % 2], token);

const crowd = [];
for (let batch = 0; batch < 10; batch++) crowd.push(...(await signUpMany(server, 20)));

for (const count of [10, 200]) {
    test(`${count} simultaneous joins through two instances fill four seats exactly`, async () => {
        const [host] = await signUpMany(server, 1);
        const game = await postActivity(host, { capacity: 4 });
        const answers = await Promise.all(
            crowd
                .slice(0, count)
                .map((person, index) => through(index, person).send('POST', pathOf(game, 'join'))),
        );

        assert.equal(answers.filter(({ body }) => body.myStatus === 'going').length, 3);
        assert.equal(answers.filter(({ body }) => body.code === 'full').length, count - 3);
        assert.equal((await participantIds(host, game)).length, 4);
    });
}

const players = crowd.slice(0, 8);
const player = fc.nat(players.length - 1);
const move = fc.oneof(
    {
        weight: 5,
        arbitrary: fc.record({ kind: fc.constantFrom('join', 'waitlist', 'leave'), player }),
    },
    fc.record({ kind: fc.constant('remove'), player }),
    fc.record({ kind: fc.constant('resize'), capacity: fc.integer({ min: 2, max: 6 }) }),
    fc.record({ kind: fc.constant('hold') }),
);

function requestFor({ kind, player, capacity }, host, game) {
    if (kind === 'remove')
        return [host, 'DELETE', pathOf(game, 'participants', players[player].id)];
    if (kind === 'resize') return [host, 'PATCH', pathOf(game), { capacity }];
    if (kind === 'hold') return [host, 'POST', pathOf(game, 'held-seats'), { name: 'Guest' }];
    return [players[player], 'POST', pathOf(game, kind)];
}

async function playAtOnce(moves, host, game) {
    const answers = await Promise.all(
        moves.map((each, index) => {
            const [person, ...request] = requestFor(each, host, game);
            return through(index, person).send(...request);
        }),
    );
    for (const { status } of answers) assert.ok([200, 201, 204, 400, 409].includes(status));
}

test('simultaneous changes never overbook, skip the line, or leave a seat empty while someone waits', async () => {
    const rounds = fc.array(fc.array(move, { minLength: 2, maxLength: 6 }), {
        minLength: 2,
        maxLength: 4,
    });
    const property = fc.asyncProperty(rounds, async (moveRounds) => {
        const [host] = await signUpMany(server, 1);
        const game = await postActivity(host, { capacity: 3 });
        await enrol(game, players.slice(0, 6));
        const readLine = () => participantIds(host, game, { status: 'waiting' });

        for (const moves of moveRounds) {
            const moved = moves.map(({ player }) => players[player]?.id);
            const patient = (await readLine()).filter((id) => !moved.includes(id));
            await playAtOnce(moves, host, game);

            const { capacity, goingCount } = await host.get(pathOf(game));
            const [going, line] = [await participantIds(host, game), await readLine()];
            assert.ok(goingCount <= capacity, 'overbooked');
            assert.ok(line.length === 0 || goingCount === capacity, 'a seat is empty');
            assert.deepEqual(
                [...going, ...line].filter((id) => patient.includes(id)),
                patient,
            );
            assert.equal(await countQueueJumpers(game), 0);
        }
    });
    await fc.assert(property, { seed: 4, numRuns: 25 });
});

function countQueueJumpers(game) {
    return server.db.run(sql`
        select from participations seated join participations waiting using (activity_id)
        where activity_id = ${game.id} and seated.status = 'going' and waiting.status = 'waiting'
            and seated.turn > waiting.turn`);
}
