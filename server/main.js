import { createGoogleKeys } from './auth/google.js';
import { readSettings } from './settings.js';
import { closeOnSignal } from './shutdown.js';
import { startServer } from './start.js';

try {
    const server = await startServer({
        ...readSettings(process.env),
        googleKeys: createGoogleKeys(),
        logger: true,
    });
    closeOnSignal(server);
} catch (error) {
    console.error(`Turnout cannot start.\n${error.message || error.code}`);
    process.exit(1);
}
