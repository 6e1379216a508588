import { test as base, expect } from '@playwright/test';
import { signUp } from '../../support/people.js';
import { newDevice } from './device.js';
import { watchForFaults } from './faults.js';

export { expect };
export { expectAccessible, screenshot } from './looks.js';

let areasTaken = 0;

export const test = base.extend({
    /** `{ url, appUrl, databaseUrl, adminToken }`, shared by every test of the run. */
    server: ({}, provide) => provide(JSON.parse(process.env.TURNOUT_TEST_SERVER)),

    /** `{ lat, lng }`, over 100 km from every other test's: a row per worker, a column per test. */
    area: ({}, provide, { workerIndex }) =>
        provide({ lat: 30 - (workerIndex % 60), lng: -179 + (areasTaken++ % 239) * 1.5 }),

    /** `newPerson(profile?)` signs up someone who lives in the area, and gives their HTTP client. */
    newPerson: ({ server, area }, provide) =>
        provide((profile) => signUp(server, { homeLat: area.lat, homeLng: area.lng, ...profile })),

    /**
     * `openApp(person, options?)` gives a page on a device of its own, signed out if `person` is
     * null. `location` is a point, 'denied', 'off' or 'unavailable', and other options are
     * Playwright's for a context. An error, a warning or an outside request fails the test.
     * As in production there is no push channel, unless `banners` asks for the local one.
     */
    async openApp({ browser, server, area }, provide) {
        const contexts = [];
        const faults = [];

        await provide(async (person, { path = '/', ...options } = {}) => {
            const device = { token: person?.token, location: area, ...options };
            const context = await newDevice(browser, server, device);
            contexts.push(context);
            watchForFaults(context, faults);
            const page = await context.newPage();
            await page.goto(path);
            return page;
        });

        await Promise.all(contexts.map((context) => context.close()));
        expect(faults, 'errors, warnings and outside requests').toEqual([]);
    },
});
