import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/browser/support/chromium.js';

export default defineConfig({
    testDir: 'test/browser',
    globalSetup: './test/browser/support/globalSetup.js',
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 60_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'America/Chicago',
        // Under CPU load a sliding sheet can pass the stability check, then move during the click.
        reducedMotion: 'reduce',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: chromiumOptions(),
    },
});
