// The server alone, with test logins: migrated, not seeded, and on loopback.
import { closeOnSignal } from '../server/shutdown.js';
import { LOOPBACK, startDevServer } from './devServer.js';
import { DATABASE_URL } from './postgres.js';
import { exitWithAdvice, readPort } from './setUp.js';

try {
    const server = await startDevServer({
        databaseUrl: DATABASE_URL,
        port: await readPort('PORT', 3000, LOOPBACK),
        adminToken: process.env.ADMIN_TOKEN || undefined,
    });
    closeOnSignal(server);
    console.log(`Turnout's development server is at ${server.url}`);
} catch (error) {
    exitWithAdvice(error);
}
