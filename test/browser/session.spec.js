import { randomUUID } from 'node:crypto';
import { signIn } from '../support/people.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { button } from './support/locators.js';

const emptyFeed = (page) => page.getByText('No activities nearby yet');
const everythingStored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a new person signs in and sets up a profile', async ({ newPerson, openApp }) => {
    const neighbour = await newPerson();
    const page = await openApp(null);
    await expect(button(page, 'Continue with Google')).toBeVisible();
    await screenshot(page, 'sign-in');
    await expectAccessible(page);
    await button(page, 'Continue with Google').click();
    await button(page, 'Use a new account').click();

    await button(page, 'Get started').click();
    await expect(page.getByText('Enter your name')).toBeInViewport();
    await expect(page.getByText('Pick a place on the map')).toBeVisible();
    await expect(page.getByText('Accept the community rules to continue')).toBeVisible();

    const handle = page.getByLabel('Handle');
    await page.getByLabel('Display name').fill('Zoë Núñez');
    await expect(handle).toHaveValue('zoe_nunez');
    await handle.fill(`@${neighbour.handle.toUpperCase()}`);
    await page.getByLabel('Display name').fill('Zoë N');
    await page.getByRole('checkbox', { name: 'Padel' }).click();
    await button(page, 'Use my location').click();
    await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
    await button(page, 'Get started').click();
    await expect(page.getByText('That handle is taken')).toBeInViewport();
    await screenshot(page, 'profile-setup');
    await expectAccessible(page);

    await handle.fill(`zoe_${neighbour.handle}`);
    await button(page, 'Get started').click();
    await expect(emptyFeed(page)).toBeVisible();
    await page.reload();
    await expect(emptyFeed(page)).toBeVisible();
});

test('a failed sign-in offers Retry, and leaving Profile setup asks first', async ({ openApp }) => {
    const page = await openApp(null);
    const storedAtFirst = await everythingStored(page);
    await page.route('**/auth/google', (route) => route.abort(), { times: 1 });
    await button(page, 'Continue with Google').click();
    await button(page, 'Use a new account').click();
    await expect(page.getByRole('alert')).toContainText("Can't reach Turnout");
    expect(await everythingStored(page)).toBe(storedAtFirst);
    await screenshot(page, 'sign-in-failed');

    await button(page, 'Retry').click();
    await button(page, 'Use a new account').click();
    await page.getByLabel('Display name').fill('Zoë');
    await button(page, 'Back').click();
    await button(page, 'Go back').click();
    await expect(button(page, 'Continue with Google')).toBeVisible();
});

test('a 401 returns to Sign in and clears the device', async ({ newPerson, openApp }) => {
    const person = await newPerson();
    const page = await openApp(person);
    await expect.poll(() => everythingStored(page)).toContain(person.id);

    await person.delete('/auth/session');
    await page.reload();
    await expect(button(page, 'Continue with Google')).toBeVisible();
    expect(await everythingStored(page)).not.toContain(person.id);
    expect(await everythingStored(page)).not.toContain(person.token);
});

test('with location denied, a few taps on the map set the home area', async ({
    server,
    openApp,
}) => {
    const me = await signIn(server, randomUUID());
    const page = await openApp(me, { location: 'denied' });
    const map = page.getByRole('group', { name: 'Home area map' });
    await page.getByLabel('Display name').fill(`Rita ${me.subject.slice(0, 8)}`);
    await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
    await button(page, 'Get started').click();
    await expect(page.getByText('Pick a place on the map')).toBeInViewport();

    await button(page, 'Use my location').click();
    await expect(page.getByText('Tap your part of the world')).toBeVisible();
    for (let taps = 1; taps <= 4; taps += 1) {
        await map.click({ position: { x: 150 + 4 * taps, y: 90 } });
        await expect(page.getByText('Keep tapping')).toBeVisible({ visible: taps < 4 });
    }
    await button(page, 'Get started').click();
    await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
    expect((await me.get('/me')).homeLng).toBeLessThan(-60);
});
