import { startServer } from '../server/start.js';
import { accountRoutes } from './accounts/routes.js';
import { createLocalGoogle } from './localGoogle.js';
import { streetRoutes } from './map/streetRoutes.js';

export const LOOPBACK = '127.0.0.1';

// Anyone who reaches this server can sign in as anyone, so other sites' pages may not call it.
const LOCAL_PAGES = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real server, with test logins in place of Google's and the stand-in map's streets. */
export async function startDevServer({ host = LOOPBACK, port, appUrl, now, ...settings }) {
    const { googleKeys, googleClientIds, routes } = await createLocalGoogle({ now });
    return startServer({
        host,
        port,
        publicUrl: `http://${host}:${port}`,
        now,
        googleKeys,
        googleClientIds,
        corsOrigins: appUrl ? [LOCAL_PAGES, appUrl] : [LOCAL_PAGES],
        contact: 'help@turnout.example',
        logger: { level: 'warn' },
        plugins: [routes, accountRoutes, streetRoutes],
        ...settings,
    });
}
