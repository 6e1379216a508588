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

/** Whatever axe finds serious or critical. `options` are those of `axe.run`. */
export async function axeFaults(page, options) {
    await settle(page);
    // The app has no frames, so axe need not open a second page to gather their results.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'], ...options })
        .analyze();
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) =>
            nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
        );
}

export async function expectAccessible(page) {
    expect(await axeFaults(page)).toEqual([]);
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
