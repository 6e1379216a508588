// Walks the database's own catalogue, so that the export and the purge cannot forget a new table.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sha256 } from '../../../server/auth/secrets.js';
import { raw, sql } from '../../../server/database/sql.js';
import { threadOf } from '../../support/comments.js';
import { purge } from '../../support/reports.js';
import { startTestServer } from '../../support/server.js';
import { liveAFullLife, MARK } from './fullLife.js';

const IMPERSONAL = {
    migrations: 'It describes the schema',
    suspensions: 'Its one-way hash outlasts the purge on purpose, and its subject cannot sign in',
};

const NOT_EXPORTED = {
    activity_shares: 'It does not record who shared',
    calendar_feeds: 'It holds only a token',
    comment_times: 'It only counts comments towards their limit',
    idempotency_keys: 'It only recognises a repeated request',
    links: 'It holds only a token',
    rate_limits: 'It only counts requests',
};

/** The tables whose section of the export is not named after them. */
const SECTION_OF = {
    activity_photos: 'photos',
    comment_mentions: 'comments',
    friends: 'friendships',
    group_members: 'groups',
    held_seats: 'heldSeats',
    pace_groups: 'paceGroups',
    tracks: 'routes',
    users: 'profile',
};

const server = await startTestServer();
const { person, friend, walk, ownIds } = await liveAFullLife(server);
const traces = [MARK, person.subject, sha256(person.subject).toString('hex'), ...ownIds];
const { tables } = await server.db.one(sql`
    select array(select tablename::text from pg_tables where schemaname = 'public') as tables`);
const personalTables = tables.filter((table) => !IMPERSONAL[table]);

async function tablesWithATrace() {
    const found = [];
    for (const table of tables) {
        const rows = await server.db.run(
            sql`select from ${raw(table)} whole_row where whole_row::text ~* ${traces.join('|')}`,
        );
        if (rows > 0) found.push(table);
    }
    return found;
}

test('the person is in every table that can hold one', async () => {
    assert.deepEqual(await tablesWithATrace(), personalTables);
});

test('the export has rows from every such table, or a reason not to', async () => {
    const data = await person.get('/me/export');
    const isExported = (table) => Object.keys(data[SECTION_OF[table] ?? table] ?? {}).length > 0;

    assert.deepEqual(
        personalTables.filter((table) => !isExported(table)).sort(),
        Object.keys(NOT_EXPORTED).sort(),
    );
});

test("the purge leaves no trace of them in any column, and keeps other people's words", async () => {
    await person.delete('/me');
    await purge(server);

    assert.deepEqual(await tablesWithATrace(), []);
    assert.deepEqual(await threadOf(friend, walk), ['Thanks, [deleted]!']);
});
