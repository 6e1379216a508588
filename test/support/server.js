import { after } from 'node:test';
import { createLocalGoogle } from '../../dev/localGoogle.js';
import { buildApp } from '../../server/app.js';
import { migrate } from '../../server/database/migrate.js';
import { createThrowawayDatabase } from './database.js';
import { freePort } from './ports.js';

export const ADMIN_TOKEN = 'staff-token-for-tests';

/** A clock that keeps ticking from wherever it is put. */
function createClock() {
    let offset = 0;
    return {
        now: () => new Date(Date.now() + offset),
        set: (instant) => void (offset = new Date(instant) - Date.now()),
        reset: () => void (offset = 0),
    };
}

/**
 * The real server on a throwaway database, stopped when the test file ends. Call it at the top of
 * the file. Jobs run only through `runJob`, and `addInstance` starts another on the same database.
 */
export async function startTestServer({ plugins = [], ...settings } = {}) {
    const database = await createThrowawayDatabase();
    const apps = [];
    after(async () => {
        await Promise.all(apps.map((app) => app.close()));
        await database.drop();
    });
    await migrate(database.url);
    const clock = createClock();
    const { routes, signIdToken, ...google } = await createLocalGoogle(clock);

    async function addInstance(ownSettings = {}) {
        const port = await freePort();
        const url = `http://127.0.0.1:${port}`;
        const app = await buildApp({
            databaseUrl: database.url,
            publicUrl: url,
            adminToken: ADMIN_TOKEN,
            now: clock.now,
            plugins: [routes, ...plugins],
            logger: { level: 'error' },
            ...google,
            ...settings,
            ...ownSettings,
        });
        apps.push(app);
        await app.listen({ host: '127.0.0.1', port });
        return { app, url, db: app.db, runJob: (name) => app.jobs.get(name).run(app.db) };
    }

    return { ...(await addInstance()), databaseUrl: database.url, clock, signIdToken, addInstance };
}
