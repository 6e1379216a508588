import { postActivity } from '../support/activities.js';
import { expect, screenshot, test } from './support/fixtures.js';

const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

test('a low pin rises clear of its card, and the buttons move the view', async ({
    area,
    newPerson,
    openApp,
}) => {
    const host = await newPerson();
    await postActivity(host, { title: 'Run down south', lat: area.lat - 0.055 });
    await postActivity(host, { sport: 'hike', lat: area.lat + 0.2 });
    const page = await openApp(await newPerson(), { path: '/map' });
    const button = (name) => page.getByRole('button', { name });
    const me = page.getByRole('img', { name: /^You, at/ });
    const atRest = await topOf(me);
    const pin = await button('Run pin').boundingBox();

    await button('Run pin').click();
    const card = page.getByRole('article', { name: 'Run down south' });
    const footOfPin = async () => pin.y + pin.height + (await topOf(me)) - atRest;
    await expect.poll(footOfPin).toBeLessThan(await topOf(card));
    await expect(button('Run pin')).toBeHidden();
    await screenshot(page, 'map-low-pin');

    await expect(button('Hike pin')).toBeHidden();
    await button('2 activities').click();
    await expect(button('Hike pin')).toBeInViewport({ ratio: 1 });
    await screenshot(page, 'map-all');

    await button('Recentre').click();
    await expect(button('Hike pin')).toBeHidden();
    await expect.poll(() => topOf(me)).toBe(atRest);
});

test('the Map says why it has no pins, and recovers', async ({ newPerson, openApp }) => {
    await postActivity(await newPerson());
    const page = await openApp(await newPerson());
    await expect(page.getByRole('article')).toBeVisible();

    await page.context().setOffline(true);
    await page.getByRole('tab', { name: 'Map' }).click();
    await expect(page.getByText("Reconnect to see what's on.")).toBeVisible();
    await screenshot(page, 'map-offline');

    await page.route('**/activities/pins?*', (route) => route.abort());
    await page.context().setOffline(false);
    const retry = page.getByRole('button', { name: 'Retry' });
    await expect(retry).toBeVisible();
    await screenshot(page, 'map-error');

    await page.unrouteAll();
    await retry.click();
    await expect(page.getByRole('button', { name: 'Run pin' })).toBeVisible();
});
