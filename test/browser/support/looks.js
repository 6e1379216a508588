import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Waits until the page stops changing. The app animates in JavaScript, unseen by Playwright. */
async function settle(page) {
    let before;
    for (let tries = 0; tries < 20; tries += 1) {
        const markup = await page.content();
        if (markup === before) return;
        before = markup;
        await page.waitForTimeout(120);
    }
}

/** Fails on whatever axe finds serious or critical. */
export async function expectAccessible(page) {
    await settle(page);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const faults = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) =>
            nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
        );
    expect(faults).toEqual([]);
}

/** Writes NAME-light.png and NAME-dark.png to SCREENSHOT_DIR, when that is set. */
export async function screenshot(page, name) {
    const folder = process.env.SCREENSHOT_DIR;
    if (!folder) return;
    const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
    // The page's own scheme goes last, so that the test carries on in it.
    for (const colorScheme of isDark ? ['light', 'dark'] : ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await settle(page);
        await page.screenshot({ path: path.join(folder, `${name}-${colorScheme}.png`) });
    }
}
