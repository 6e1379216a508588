import { randomUUID } from 'node:crypto';
import { createThrowawayDatabase } from '../../support/database.js';
import { spawnServer } from '../../support/serverProcess.js';
import { serveApp } from './site.js';

/** Builds and serves the app, and starts the server on a database of its own, once for the run. */
export default async function globalSetup() {
    const undoSteps = [];
    async function tearDown() {
        for (const undo of undoSteps.reverse()) await undo();
    }

    try {
        const site = await serveApp();
        undoSteps.push(site.stop);

        const database = await createThrowawayDatabase();
        undoSteps.push(database.drop);

        const adminToken = randomUUID();
        const server = await spawnServer('dev/server.js', database.url, {
            ADMIN_TOKEN: adminToken,
        });
        undoSteps.push(server.stop);

        // Workers are other processes, and the environment is how Playwright reaches them.
        process.env.TURNOUT_TEST_SERVER = JSON.stringify({
            url: server.url,
            appUrl: site.url,
            databaseUrl: database.url,
            adminToken,
        });
    } catch (error) {
        await tearDown();
        throw error;
    }
    return tearDown;
}
