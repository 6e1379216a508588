import { text } from 'node:stream/consumers';
import { pointsNorth, recording } from '../support/gpx.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

test('a ride is posted with a route, which a watch can download', async ({
    newPerson,
    openApp,
    area,
}) => {
    const page = await openApp(await newPerson({ sports: ['cycling'] }), {
        path: '/activities/new',
    });
    async function choose(contents) {
        const chooser = page.waitForEvent('filechooser');
        await page.getByRole('button', { name: 'Choose a GPX file' }).click();
        await (
            await chooser
        ).setFiles({ name: 'ride.gpx', mimeType: 'text/xml', buffer: Buffer.from(contents) });
    }
    const bends = pointsNorth(area, 6000).map((point, step) => ({
        ...point,
        lng: point.lng + Math.sin(step / 60) / 30,
    }));

    await page.getByLabel('Place name').fill('The bike shop');
    await page.getByRole('button', { name: /^More options/ }).click();
    await choose('a shopping list');
    await expect(page.getByText('This is not a GPX file.')).toBeVisible();
    await choose(recording(bends));
    await page.getByText(/^The last .* are left out/).scrollIntoViewIfNeeded();
    await screenshot(page, 'route-preview');
    await page.getByRole('button', { name: 'Post', exact: true }).click();
    await page.getByRole('button', { name: 'Meet here' }).click();

    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Download GPX' }).click();
    expect(await text(await (await download).createReadStream())).toContain('<trkpt');
    await expect(page.getByRole('img', { name: 'Outline of the route' })).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'route');
});
