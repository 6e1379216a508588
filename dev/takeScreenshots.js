// `npm run screenshots`: draws the README's picture from the app itself, on the seed.
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { chromiumOptions } from '../test/browser/support/chromium.js';
import { newDevice } from '../test/browser/support/device.js';
import { serveApp } from '../test/browser/support/site.js';
import { createThrowawayDatabase } from '../test/support/database.js';
import { signIn } from '../test/support/people.js';
import { freePort } from '../test/support/ports.js';
import { startDevServer } from './devServer.js';
import { ROOT } from './expo.js';
import { seedIfEmpty } from './seed/seed.js';

const PHONE = { width: 390, height: 844 };
const SCALE = 2;
const GAP = 48;
const DRAWING_MS = 2500;
const [WIDTH, HEIGHT] = [PHONE.width * SCALE, PHONE.height * SCALE];

async function photograph(browser, server) {
    const maya = await signIn(server, 'seed-maya');
    const feed = await maya.list('/activities');
    const activity = feed.find(({ photoUrls, myStatus }) => photoUrls.length > 0 && !myStatus);
    const [group] = await maya.list('/groups');

    const pictures = [];
    for (const [screen, colorScheme] of [
        ['/', 'light'],
        ['/map', 'light'],
        [`/activities/${activity.id}`, 'light'],
        [`/groups/${group.id}`, 'dark'],
    ]) {
        const device = await newDevice(browser, server, {
            token: maya.token,
            location: { lat: 41.895, lng: -87.635 },
            timezoneId: 'America/Chicago',
            viewport: PHONE,
            deviceScaleFactor: SCALE,
            colorScheme,
        });
        const page = await device.newPage();
        await page.goto(screen);
        await page.waitForTimeout(DRAWING_MS);
        pictures.push(await page.screenshot());
    }
    return pictures;
}

function sideBySide(pictures) {
    const leftOf = (index) => GAP + index * (WIDTH + GAP);
    const size = { width: leftOf(pictures.length), height: HEIGHT + 2 * GAP };
    return sharp({ create: { ...size, channels: 3, background: '#FCE4EC' } }).composite(
        pictures.map((input, index) => ({ input, left: leftOf(index), top: GAP })),
    );
}

const site = await serveApp();
const database = await createThrowawayDatabase();
let server, browser;
try {
    await seedIfEmpty(database.url);
    server = await startDevServer({ databaseUrl: database.url, port: await freePort() });
    browser = await chromium.launch(chromiumOptions());
    const pictures = await photograph(browser, { url: server.url, appUrl: site.url });
    await sideBySide(pictures)
        .webp({ quality: 85 })
        .toFile(path.join(ROOT, 'docs/screenshots.webp'));
} finally {
    await Promise.all([browser?.close(), server?.close(), site.stop()]);
    await database.drop();
}
