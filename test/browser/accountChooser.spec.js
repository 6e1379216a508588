import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

test('the account chooser signs in an existing person, who stays signed in', async ({
    newPerson,
    openApp,
}) => {
    const person = await newPerson();
    const page = await openApp(null);
    const emptyFeed = page.getByText('No activities nearby yet');

    await page.getByRole('button', { name: 'Continue with Google' }).click();
    await expect(page.getByRole('heading', { name: 'Choose a test account' })).toBeVisible();
    await screenshot(page, 'account-chooser');
    await expectAccessible(page);
    await page.getByRole('button', { name: person.displayName }).click();
    await expect(emptyFeed).toBeVisible();

    await page.reload();
    await expect(emptyFeed).toBeVisible();
});
