// `npm run dev`: the database, the server and the app. Add `-- --phone` to serve a phone.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs, parseEnv } from 'node:util';
import { LOOPBACK, startDevServer } from './devServer.js';
import { ROOT, startExpo } from './expo.js';
import { createDatabase, DATABASE_URL } from './postgres.js';
import { seedIfEmpty } from './seed/seed.js';
import { exitWithAdvice, readPort, SetUpError } from './setUp.js';

function addressForPhone() {
    const address =
        process.env.LAN_ADDRESS ||
        Object.values(networkInterfaces())
            .flat()
            .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
    if (!address) throw new SetUpError('Join the same network as the phone, then try again.');
    return address;
}

// Expo looks for .env in dev/, not in the root.
function mapboxToken() {
    const file = path.join(ROOT, '.env');
    const saved = existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
    return process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? saved.EXPO_PUBLIC_MAPBOX_TOKEN;
}

async function announceWhenReady({ appUrl, apiUrl, adminToken, phone }) {
    while (!(await fetch(`${appUrl}/status`).catch(() => null))) await sleep(250);
    console.log(`
  Turnout is ready. Ctrl-C stops it.

  Open the app   ${appUrl}
  API            ${apiUrl}
  Staff page     ${apiUrl}/admin (token: ${adminToken})
`);
    if (phone) console.log('  Anyone on this network can sign in to these test accounts.\n');
}

async function run() {
    const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
    const host = phone ? addressForPhone() : LOOPBACK;
    const port = await readPort('PORT', 3000, host);
    const appPort = await readPort('APP_PORT', 8081, host);
    if (port === appPort) throw new SetUpError('Set PORT and APP_PORT to different ports.');
    const apiUrl = `http://${host}:${port}`;
    const appUrl = `http://${host}:${appPort}`;
    const adminToken = process.env.ADMIN_TOKEN || randomBytes(12).toString('hex');

    await createDatabase(DATABASE_URL);
    await seedIfEmpty(DATABASE_URL);
    const server = await startDevServer({
        databaseUrl: DATABASE_URL,
        host,
        port,
        appUrl,
        appLinkPrefix: phone ? undefined : `${appUrl}/`,
        adminToken,
    });

    const expo = startExpo(
        [
            '--port',
            appPort,
            '--dev-client',
            '--scheme',
            'turnout',
            host === LOOPBACK ? '--localhost' : '--lan',
        ],
        {
            EXPO_PUBLIC_API_URL: apiUrl,
            EXPO_PUBLIC_MAPBOX_TOKEN: mapboxToken(),
            EXPO_NO_QR_CODE: phone ? '0' : '1',
            REACT_NATIVE_PACKAGER_HOSTNAME: host,
        },
    );
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
    announceWhenReady({ appUrl, apiUrl, adminToken, phone });

    const [exitCode] = await once(expo, 'exit');
    await server.close();
    process.exit(exitCode ?? 0);
}

await run().catch(exitWithAdvice);
