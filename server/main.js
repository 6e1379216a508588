import { createGoogleKeys } from './auth/google.js';
import { readSettings } from './settings.js';
import { startServer } from './start.js';

try {
    const server = await startServer({
        ...readSettings(process.env),
        googleKeys: createGoogleKeys(),
        logger: true,
    });
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
} catch (error) {
    console.error(`Turnout cannot start.\n${error.message || error.code}`);
    process.exit(1);
}
