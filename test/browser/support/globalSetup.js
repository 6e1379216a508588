import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { exportApp } from '../../../dev/expo.js';
import { createThrowawayDatabase } from '../../support/database.js';
import { spawnServer } from '../../support/serverProcess.js';

/** Builds and serves the app, and starts the server on a database of its own, once for the run. */
export default async function globalSetup() {
    const undoSteps = [];
    async function tearDown() {
        for (const undo of undoSteps.reverse()) await undo();
    }

    try {
        const build = await exportApp('dev', ['--platform', 'web']);
        undoSteps.push(build.remove);

        const site = createServer(sirv(build.folder, { single: true })).listen(0, '127.0.0.1');
        await once(site, 'listening');
        undoSteps.push(() => site.close());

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
            appUrl: `http://127.0.0.1:${site.address().port}`,
            databaseUrl: database.url,
            adminToken,
        });
    } catch (error) {
        await tearDown();
        throw error;
    }
    return tearDown;
}
