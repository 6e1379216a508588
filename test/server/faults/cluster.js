import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { withConnection } from '../../../dev/postgres.js';
import { createThrowawayDatabase } from '../../support/database.js';
import { spawnServer } from '../../support/serverProcess.js';
import { startDatabaseProxy } from './proxy.js';

const PATIENCE_MS = 30_000;

/** Resolves to the first truthy result of `attempt`. */
export async function eventually(attempt) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
        const result = await attempt();
        if (result) return result;
        await sleep(100, undefined, { signal });
    }
}

/** Two server processes, started together on an empty database that they reach through a proxy. */
export async function startCluster() {
    const database = await createThrowawayDatabase();
    const proxy = await startDatabaseProxy(database.url);
    const instances = [];
    after(async () => {
        await Promise.all(instances.map(({ stop }) => stop('SIGKILL')));
        proxy.close();
        await database.drop();
    });

    const addInstance = async () => instances.push(await spawnServer('dev/server.js', proxy.url));
    await Promise.all([addInstance(), addInstance()]);

    const select = (query) =>
        withConnection(database.url, async (client) => (await client.query(query)).rows);

    /** Locks a table, calls `start`, and runs `meanwhile` once a statement is waiting for the lock. */
    function holdUp(table, start, meanwhile) {
        return withConnection(database.url, async (client) => {
            await client.query(`begin; lock table ${table}`);
            await start();
            const waiters = `select from pg_locks where not granted and relation = '${table}'::regclass`;
            await eventually(async () => (await client.query(waiters)).rowCount);
            await meanwhile();
        });
    }

    return { instances, proxy, select, holdUp };
}
