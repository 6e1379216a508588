import { postActivity } from '../support/activities.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

const middleOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

test('Acceptance 11: Location denied', async ({ area, newPerson, openApp }) => {
    const host = await newPerson();
    await postActivity(host, { sport: 'walk', title: 'Walk from home' });
    await postActivity(host, { title: 'Run up north', lat: area.lat + 0.03 });

    const page = await openApp(await newPerson(), { path: '/map', location: 'denied' });
    await expect(page.getByText('the map and distances use your home area')).toBeVisible();

    const map = page.getByRole('group', { name: 'Map of activities' });
    const [pinX, pinY] = middleOf(
        await map.getByRole('button', { name: 'Walk pin' }).boundingBox(),
    );
    const [mapX, mapY] = middleOf(await map.boundingBox());
    expect(Math.hypot(pinX - mapX, pinY - mapY)).toBeLessThan(2);

    await map.getByRole('button', { name: 'Run pin' }).click();
    await expect(page.getByRole('article', { name: 'Run up north' })).toContainText(
        /3\.3.km|2\.1.mi/,
    );
    await screenshot(page, 'map-denied');
    await expectAccessible(page);
});

test('the Map follows the device, and a shared spot opens as a list', async ({
    area,
    newPerson,
    openApp,
}) => {
    const host = await newPerson();
    await postActivity(host, { title: 'Early laps' });
    await postActivity(host, { title: 'Late laps' });
    await postActivity(host, { title: 'A step away', lat: area.lat + 0.00001 });

    const visitor = await newPerson({ homeLat: area.lat + 0.5 });
    const page = await openApp(visitor, { path: '/map' });
    await page.getByRole('button', { name: '3 activities here' }).click();

    await expect(page.getByRole('dialog').getByRole('article')).toHaveText([
        /Early laps/,
        /Late laps/,
        /A step away/,
    ]);
    await screenshot(page, 'map-list');
});
