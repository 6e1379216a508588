import { withConnection } from '../../dev/postgres.js';
import { postActivity } from '../support/activities.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

test('Edit profile keeps what was typed through a taken handle and Back', async ({
    newPerson,
    openApp,
}) => {
    const [me, other] = await Promise.all([newPerson(), newPerson()]);
    const page = await openApp(me, { path: '/profile' });
    await page.getByRole('button', { name: 'Edit profile' }).click();
    await page.getByRole('textbox', { name: 'Display name' }).fill('Ana Reyes');
    await page.getByRole('textbox', { name: 'Handle' }).fill(other.handle);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('That handle is taken')).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await page.getByRole('textbox', { name: 'Handle' }).fill(`Ana_${me.handle}`);
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('heading', { name: 'Ana Reyes' })).toBeVisible();
    expect(await me.get('/me')).toMatchObject({ handle: `ana_${me.handle}`, homeLat: me.homeLat });
    await screenshot(page, 'profile');
    await expectAccessible(page);
});

test('My record charts the weeks and names regular partners', async ({
    newPerson,
    openApp,
    server,
}) => {
    const [me, partner] = await Promise.all([
        newPerson(),
        newPerson({ displayName: 'Ben Carter' }),
    ]);
    const { id } = await postActivity(partner, { sport: 'tennis' });
    await me.post(`/activities/${id}/join`);
    await withConnection(server.databaseUrl, (client) =>
        client.query(
            "update activities set start_at = start_at - interval '8 days' where id = $1",
            [id],
        ),
    );

    const page = await openApp(me, { path: '/profile' });
    await page.getByRole('button', { name: 'My record' }).click();

    await expect(page.getByRole('img', { name: /^Activities per week.*: 1\./ })).toBeVisible();
    await expect(
        page.getByRole('button', { name: 'Ben Carter 1 activity together' }),
    ).toBeVisible();
    await expectAccessible(page);
});
