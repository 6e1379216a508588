import { readdir } from 'node:fs/promises';
import { sql } from '../../server/database/sql.js';
import { freePort } from '../../test/support/ports.js';
import { startDevServer } from '../devServer.js';

const STEPS = new URL('steps/', import.meta.url);

/**
 * Runs each file in steps/, in name order. A step exports `seed(context)` and works through the
 * real routes. The context holds:
 * - `server`, with its `url`;
 * - `people`, by handle: each one's account, and an HTTP client's methods;
 * - `activities`, by title, as their hosts saw them when they were posted;
 * - `hoursAgo(hours, work)`, which runs `work` with the server's clock put back;
 * - `schedule(hours, work)`, which does so after the last step, oldest first. Notifications list in
 *   the order that they were made, so whatever happened in the last two days goes through it.
 */
async function runSteps(context) {
    const events = [];
    for (const file of (await readdir(STEPS)).filter((name) => name.endsWith('.js')).sort()) {
        const step = await import(new URL(file, STEPS));
        const blame = (cause) => {
            throw new Error(`The seed failed in ${file}.`, { cause });
        };
        const schedule = (hours, work) => events.push({ hours, work, blame });
        await step.seed({ ...context, schedule }).catch(blame);
    }
    for (const { hours, work, blame } of events.sort((one, other) => other.hours - one.hours)) {
        await context.hoursAgo(hours, work).catch(blame);
    }
}

/** Fills a database that has nobody in it, and starts afresh on one whose seed never finished. */
export async function seedIfEmpty(databaseUrl, fill = runSteps) {
    let lagMs = 0;
    const now = () => new Date(Date.now() - lagMs);

    async function hoursAgo(hours, work) {
        lagMs = hours * 3_600_000;
        try {
            return await work();
        } finally {
            lagMs = 0;
        }
    }

    const server = await startDevServer({ databaseUrl, port: await freePort(), now });
    const { db } = server.app;
    try {
        const { seeded } = await db.one(sql`
            select exists (select from users) and to_regclass('unfinished_seed') is null as seeded`);
        if (seeded) return;

        // The steps span many transactions, so this table stands until the last one is through.
        await db.run(sql`create table if not exists unfinished_seed ()`);
        await db.run(sql`truncate users, groups, notifications cascade`);
        await fill({ server, people: {}, activities: {}, hoursAgo });
        await db.run(sql`drop table unfinished_seed`);
    } finally {
        await server.close();
    }
}
