import { postActivity } from '../support/activities.js';
import { befriend, noticesOf } from '../support/people.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { button } from './support/locators.js';

const card = (page, { title }) => page.getByRole('article', { name: title });
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const emptyFeed = (page) => page.getByRole('heading', { name: 'No activities nearby yet' });

test('Acceptance 3: Friends-only', async ({ newPerson, openApp, area }) => {
    const ana = await newPerson({ displayName: 'Ana Reyes' });
    const ben = await newPerson({ displayName: 'Ben Carter' });
    const run = await postActivity(ana, { visibility: 'friends' });
    const hike = await postActivity(ana, {
        sport: 'hike',
        title: 'Open hike',
        lat: area.lat + 0.08,
    });

    const bens = await openApp(ben);
    await expect(card(bens, hike)).toBeVisible();
    await expect(card(bens, run)).toBeHidden();
    await openTab(bens, 'Map');
    await expect(button(bens, 'Hike pin')).toBeVisible();
    await expect(button(bens, 'Run pin')).toBeHidden();

    const anas = await openApp(ana);
    await button(anas, 'People').click();
    await anas.getByRole('searchbox').fill(` @${ben.handle.toUpperCase()}`);
    await button(anas, 'Add friend: Ben Carter').click();
    await expect(button(anas, 'Requested: Ben Carter')).toBeVisible();

    await openTab(bens, 'Feed');
    await button(bens, 'People').click();
    await openTab(bens, 'Requests');
    await expect(button(bens, 'Decline Ana Reyes')).toBeVisible();
    await screenshot(bens, 'people-requests');
    await expectAccessible(bens);
    await button(bens, 'Accept Ana Reyes').click();
    await expect(bens.getByText('No friend requests')).toBeVisible();

    await button(bens, 'Back').click();
    await expect(card(bens, run)).toBeVisible();
    await openTab(bens, 'Map');
    await expect(button(bens, 'Run pin')).toBeVisible();
});

test('Acceptance 4: Friends of friends', async ({ newPerson, openApp }) => {
    const [ana, ben, cleo, dan] = await Promise.all(
        ['Ana Reyes', 'Ben Carter', 'Cleo Park', 'Dan Moss'].map((displayName) =>
            newPerson({ displayName }),
        ),
    );
    await befriend(ana, ben);
    await befriend(ben, cleo);
    const run = await postActivity(ana, { visibility: 'friends_of_friends' });

    await expect(card(await openApp(cleo), run)).toBeVisible();

    const dans = await openApp(dan);
    await expect(emptyFeed(dans)).toBeVisible();
    await dans.goto(`/people/${ana.id}`);
    await expect(dans.getByText('Nothing coming up')).toBeVisible();
});

test('Acceptance 7: Block', async ({ newPerson, openApp }) => {
    const ana = await newPerson({ displayName: 'Ana Reyes' });
    const ben = await newPerson({ displayName: 'Ben Carter' });
    await befriend(ana, ben);
    const run = await postActivity(ana);
    const bens = await openApp(ben);
    await expect(card(bens, run)).toBeVisible();

    const anas = await openApp(ana, { path: '/people?tab=friends' });
    await anas.getByRole('button', { name: 'Ben Carter' }).click();
    await button(anas, 'More actions').click();
    await button(anas, 'Block').click();
    await expect(anas.getByText('Block Ben Carter?')).toBeVisible();
    await button(anas, 'Block').click();
    await expect(anas.getByText('No friends yet')).toBeVisible();

    await bens.reload();
    await expect(emptyFeed(bens)).toBeVisible();
    await bens.goto(`/people/${ana.id}`);
    await expect(bens.getByText('This profile is not available')).toBeVisible();

    const elsewhere = await postActivity(await newPerson());
    await bens.goto(`/activities/${elsewhere.id}`);
    await button(bens, 'Add a comment').click();
    await bens.getByRole('textbox', { name: 'Add a comment' }).fill(`@${ana.handle} nice`);
    await button(bens, 'Send').click();
    await expect(bens.getByRole('article')).toContainText(`@${ana.handle} nice`);
    await expect(bens.getByRole('link', { name: `@${ana.handle}` })).toBeHidden();
    expect(await ben.list(`/activities/${elsewhere.id}/comments`)).toMatchObject([
        { mentions: [] },
    ]);

    await anas.goto('/profile/blocked');
    await button(anas, 'Unblock: Ben Carter').click();
    await button(anas, 'Unblock').click();
    await expect(anas.getByText('Nobody is blocked')).toBeVisible();
    expect(await noticesOf(ana, 'mention')).toEqual([]);
});

test('a suggestion says why, and a request can be withdrawn', async ({ newPerson, openApp }) => {
    const [me, friend] = await Promise.all([newPerson(), newPerson()]);
    const cleo = await newPerson({ displayName: 'Cleo Park' });
    await befriend(me, friend);
    await befriend(friend, cleo);

    const page = await openApp(me, { path: '/people' });
    for (const reason of ['1 mutual friend', 'Nearby', 'You both like']) {
        await expect(page.getByText(reason, { exact: true }).filter({ visible: true })).toHaveCount(
            1,
        );
    }
    await screenshot(page, 'people-suggested');
    await button(page, 'Add friend: Cleo Park').click();
    await expect(button(page, 'Requested: Cleo Park')).toBeVisible();

    await openTab(page, 'Sent');
    await button(page, 'Withdraw: Cleo Park').click();
    await button(page, 'Withdraw').click();
    await expect(page.getByText('No requests waiting')).toBeVisible();
    expect(await cleo.list('/friends/requests')).toEqual([]);
});

test('hiding a person can be undone at once, or from Hidden items', async ({
    newPerson,
    openApp,
}) => {
    const host = await newPerson({ displayName: 'Cleo Park' });
    const run = await postActivity(host);
    const page = await openApp(await newPerson(), { path: `/people/${host.id}` });
    async function hideHost() {
        await expect(card(page, run)).toBeVisible();
        await button(page, 'More actions').click();
        await page.getByRole('button', { name: /^Hide/ }).click();
        await expect(page.getByText('Nothing coming up')).toBeVisible();
    }

    await hideHost();
    await button(page, 'Undo').click();
    await hideHost();
    await expectAccessible(page);

    await page.goto('/profile/hidden');
    await button(page, 'Unhide person: Cleo Park').click();
    await expect(page.getByText('Nothing is hidden')).toBeVisible();
    await button(page, 'Back').click();
    await expect(card(page, run)).toBeVisible();
});
