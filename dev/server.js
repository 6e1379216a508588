// The server alone, with test logins: migrated, not seeded, and on loopback.
import { LOOPBACK, startDevServer } from './devServer.js';
import { DATABASE_URL } from './postgres.js';
import { exitWithAdvice, readPort } from './setUp.js';

try {
    const server = await startDevServer({
        databaseUrl: DATABASE_URL,
        port: await readPort('PORT', 3000, LOOPBACK),
        adminToken: process.env.ADMIN_TOKEN || undefined,
    });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
    console.log(`Turnout's development server is at ${server.url}`);
} catch (error) {
    exitWithAdvice(error);
}
