import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../../server/database/sql.js';
import { idsOf } from '../../support/activities.js';
import { befriend, signIn, signUp } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const viewer = await signUp(server, { displayName: 'Zoë Viewer', handle: 'viewer' });

const HANDLES_AND_NAMES = {
    jose: 'José  Müller',
    wang: '王小明',
    ivan: 'Иван Петров',
    odysseus: 'Οδυσσέας',
    dung: 'Nguyễn Dũng'.normalize('NFD'),
    percent: '100% Trail 🎾',
    under_score: 'Back\\slash',
};
for (const [handle, displayName] of Object.entries(HANDLES_AND_NAMES)) {
    await signUp(server, { handle, displayName });
}

const handlesFor = async (q, query) =>
    (await viewer.list('/users', { q, ...query })).map(({ handle }) => handle);

const CASES = [
    ['capitals and accents', 'JOSE MULLER', ['jose']],
    ['accents that the name lacks', 'tráil', ['percent']],
    ['the inside of a word', 'lle', ['jose']],
    ['a handle as people type it', '  @Under_Score ', ['under_score']],
    ['one Chinese character', '明', ['wang']],
    ['two Chinese characters', '小明', ['wang']],
    ['Cyrillic capitals', 'ПЕТР', ['ivan']],
    ['Greek capitals that end in a sigma', 'ΟΔΥΣ', ['odysseus']],
    ['a name saved with combining accents', 'nguyen dũng', ['dung']],
    ['an emoji', '🎾', ['percent']],
    ['a percent sign', '%', ['percent']],
    ['a full-width percent sign', '％', ['percent']],
    ['an underscore', '_', ['under_score']],
    ['a full-width underscore', '＿', ['under_score']],
    ['a backslash', '\\', ['under_score']],
    ['no wildcards', 'j_s%', []],
    ['no match across name and handle', 'muller jose', []],
    ['a lone accent', '\u0301', []],
    ['nothing', ' ', []],
    ['the viewer', 'zoe', []],
];
for (const [name, q, expected] of CASES) {
    test(`search: ${name}`, async () => assert.deepEqual(await handlesFor(q), expected));
}

test('someone who has not finished their profile is not found', async () => {
    await (
        await signIn(server, 'unfinished')
    ).patch('/me', { handle: 'unfinished', displayName: 'Unfinished' });
    assert.deepEqual(await handlesFor('unfinished'), []);
});

test('the very handle comes first, then friends, starts of words and the rest', async () => {
    await signUp(server, { handle: 'inside', displayName: 'Joanna' });
    await signUp(server, { handle: 'start', displayName: 'Mary Anne' });
    await befriend(viewer, await signUp(server, { handle: 'friend', displayName: 'Hannah' }));
    await signUp(server, { handle: 'ann', displayName: 'Someone' });

    for (const limit of [1, 3, 20]) {
        assert.deepEqual(await handlesFor('ann', { limit }), ['ann', 'friend', 'start', 'inside']);
    }
});

test('common and rare texts both page through every match once', async () => {
    const crowd = await server.db.many(sql`
        insert into users (handle, display_name, home_lat, home_lng, created_at)
        select 'crowd' || n, case when n % 200 = 0 then 'Xqz' when n % 10 = 0 then 'Qzar'
            when n % 10 = 1 then 'Maqzi' else 'Plain' end, 0, 0, ${new Date()}
        from generate_series(1, 2400) n
        returning id, display_name`);

    for (const [q, limit] of [
        ['qz', 70],
        ['aqz', 100],
        ['xq', 5],
    ]) {
        const expected = crowd.filter(({ displayName }) => displayName.toLowerCase().includes(q));
        const listed = await viewer.list('/users', { q, limit });
        assert.deepEqual(idsOf(listed).sort(), idsOf(expected).sort());
    }
});
