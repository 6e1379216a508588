import { downloadPhoto, photoStatus, picture } from '../support/photos.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { button } from './support/locators.js';

async function pick(page, label, buffers) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (
        await chooser
    ).setFiles(
        buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
    );
}

test('photos go from the picker to the viewer, through a failed upload and a restart', async ({
    newPerson,
    openApp,
}) => {
    const host = await newPerson();
    const page = await openApp(host, { path: '/activities/new' });
    await page.getByLabel('Place name').fill('The old pier');
    await page
        .getByRole('group', { name: 'Meeting point map' })
        .click({ position: { x: 90, y: 70 } });

    await page.route('**/uploads', (route) => route.abort());
    await pick(page, 'Add photos', [
        await picture(2000, 1000, 'coral').withMetadata({ orientation: 6 }).jpeg().toBuffer(),
        await picture(600, 400).jpeg().toBuffer(),
        Buffer.from('Not a photo'),
    ]);
    await expect(page.getByRole('img', { name: 'Unreadable photo 3' })).toBeVisible();
    await screenshot(page, 'photos-failed');
    await expectAccessible(page);
    await button(page, 'Remove photo 3').click();

    await page.reload();
    await expect(page.getByLabel('Place name')).toHaveValue('The old pier');
    await button(page, 'Post').click();
    await expect(button(page, 'Retry')).toBeVisible();
    await expect(page.getByRole('alert').last()).toContainText("A photo didn't upload");

    await page.unrouteAll();
    await button(page, 'Upload photo 1 again').click();
    await button(page, 'Retry').click();
    await button(page, 'Open photo 2 of 2').click();
    await expect(page.getByRole('img', { name: 'Photo 2 of 2' }).last()).toBeInViewport();
    await screenshot(page, 'photos-viewer');
    await expectAccessible(page);
    await button(page, 'Previous photo').click();
    await expect(page.getByText('1 of 2')).toBeVisible();
    await button(page, 'Close').click();
    await expect(button(page, 'Open photo 1 of 2')).toBeVisible();

    const [{ photoUrls }] = await host.list('/me/plans');
    const saved = await Promise.all(photoUrls.map(downloadPhoto));
    expect(saved.map(({ width, height }) => `${width}x${height}`)).toEqual(['800x1600', '600x400']);
});

test('a profile photo whose upload expired is sent again, and is gone once removed', async ({
    newPerson,
    openApp,
    server,
}) => {
    const person = await newPerson();
    const page = await openApp(person);
    await page.getByRole('tab', { name: 'Profile' }).click();
    await button(page, 'Edit profile').click();

    const expired = { url: `${server.url}/photos/${crypto.randomUUID()}` };
    await page.route('**/uploads', (route) => route.fulfill({ json: expired }), { times: 1 });
    await pick(page, 'Add a photo', [await picture(300, 300).jpeg().toBuffer()]);
    await screenshot(page, 'photos-avatar');
    await button(page, 'Save').click();
    await button(page, 'Edit profile').click();
    const { photoUrl } = await person.get('/me');
    expect(await photoStatus(photoUrl)).toBe(200);

    await button(page, 'Remove photo').click();
    await button(page, 'Save').click();
    await expect.poll(() => photoStatus(photoUrl)).toBe(404);
});
