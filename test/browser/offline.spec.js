import { postActivity } from '../support/activities.js';
import { comment, threadOf } from '../support/comments.js';
import { statusOf } from '../support/seats.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { button } from './support/locators.js';

const card = (page, { title }) => page.getByRole('article', { name: title });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const staleNotice = (page) => shown(page, "Couldn't refresh. This may be out of date.");
const saved = (page) => expect.poll(() => page.evaluate(() => JSON.stringify(localStorage)));

/** Cuts the network. The app's own files still load, as they do on a phone that has it installed. */
async function enterAirplaneMode(page, { appUrl }) {
    // A document served by `route.fulfill` has no IP address, so Chromium classifies it as public
    // and blocks its requests to the API server on loopback unless it has this permission.
    await page.context().grantPermissions(['local-network-access'], { origin: appUrl });
    await page.route(`${appUrl}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
    );
    await page.context().setOffline(true);
}

/** Reconnects, and waits until the app has read from the server again. */
async function leaveAirplaneMode(page) {
    const refreshed = page.waitForResponse('**/me');
    await page.context().setOffline(false);
    await refreshed;
    await expect(shown(page, 'Offline')).toHaveCount(0);
}

test('Acceptance 10: Offline', async ({ newPerson, openApp, server }) => {
    const me = await newPerson();
    const run = await postActivity(await newPerson({ displayName: 'Ben Okafor' }));
    const page = await openApp(me);
    const join = button(card(page, run), 'Join');
    await expect(join).toBeEnabled();

    await enterAirplaneMode(page, server);
    await expect(shown(page, 'Offline')).toBeVisible();
    await expect(card(page, run)).toBeVisible();
    await expect(join).toBeDisabled();
    await screenshot(page, 'offline-feed');
    await expectAccessible(page);

    await join.click({ force: true });
    await expect(shown(page, "You're offline")).toBeVisible();
    await leaveAirplaneMode(page);
    await expect(join).toBeEnabled();
    expect(await statusOf(me, run)).toBeNull();
});

test('a cold start elsewhere with no network reads what was opened', async ({
    newPerson,
    openApp,
    server,
    area,
}) => {
    const [me, ben] = [await newPerson(), await newPerson({ displayName: 'Ben Okafor' })];
    const run = await postActivity(ben, { description: 'Two laps of the park.' });
    await comment(ben, run, 'Bring water');
    const hike = await postActivity(me, { title: 'Faraway hike', lat: area.lat + 0.4 });
    const page = await openApp(me, { path: `/activities/${run.id}`, colorScheme: 'dark' });
    await saved(page).toContain('Bring water');
    await saved(page).toContain(hike.title);

    await page.evaluate(
        (point) =>
            localStorage.setItem(
                'turnout.dev.location',
                JSON.stringify({ status: 'found', point }),
            ),
        { lat: area.lat + 0.4, lng: area.lng },
    );
    await enterAirplaneMode(page, server);
    await page.goto('/');

    await expect(shown(page, 'Offline')).toBeVisible();
    await card(page, run).getByText(run.title).click();
    await expect(shown(page, 'Two laps of the park.')).toBeVisible();
    await expect(shown(page, 'Bring water')).toBeVisible();
    await expect(button(page, 'Join')).toBeDisabled();
    await expect(shown(page, "You're offline").first()).toBeVisible();
    await screenshot(page, 'offline-activity');
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'My plans' }).click();
    await expect(card(page, hike)).toBeVisible();

    // Back online, the Feed shows that the phone really had moved.
    await page.unrouteAll();
    await leaveAirplaneMode(page);
    await page.reload();
    await expect(card(page, hike)).toBeVisible();
    await expect(card(page, run)).toHaveCount(0);
});

test('posting and commenting are off while offline, and never replayed', async ({
    newPerson,
    openApp,
    server,
}) => {
    const me = await newPerson();
    const run = await postActivity(await newPerson());
    const forms = [
        { path: '/activities/new', field: 'Place name', action: 'Post' },
        { path: `/activities/${run.id}/comments`, field: 'Add a comment', action: 'Send' },
    ];
    for (const { path, field, action } of forms) {
        const page = await openApp(me, { path });
        await page.getByLabel(field).fill('By the gate');

        await enterAirplaneMode(page, server);
        await expect(shown(page, "You're offline").last()).toBeVisible();
        await expect(button(page, action)).toBeDisabled();
        await button(page, action).click({ force: true });
        await screenshot(page, `offline-${action.toLowerCase()}`);

        await leaveAirplaneMode(page);
        await expect(button(page, action)).toBeEnabled();
        await expect(page.getByLabel(field)).toHaveValue('By the gate');
    }
    expect(await me.list('/me/plans')).toEqual([]);
    expect(await threadOf(me, run)).toEqual([]);
});

test('a join that the connection drops is not replayed', async ({ newPerson, openApp, server }) => {
    const me = await newPerson();
    const run = await postActivity(await newPerson());
    const page = await openApp(me);
    const dropConnection = async (route) => {
        await enterAirplaneMode(page, server);
        await route.abort();
    };
    await page.route('**/join', dropConnection, { times: 1 });

    await button(page, 'Join').click();
    await expect(page.getByRole('alert')).toContainText("Can't reach Turnout");
    await leaveAirplaneMode(page);
    await expect(button(page, 'Join')).toBeEnabled();
    expect(await statusOf(me, run)).toBeNull();
});

const TROUBLES = {
    'a 503': (route) => route.fulfill({ status: 503, body: 'Service Unavailable' }),
    'a timeout': () => {},
};

for (const [trouble, answer] of Object.entries(TROUBLES)) {
    test(`${trouble} keeps the data and the session, and offers a retry`, async ({
        newPerson,
        openApp,
        server,
    }) => {
        const ben = await newPerson({ displayName: 'Ben Okafor' });
        const run = await postActivity(ben);
        const page = await openApp(await newPerson());
        await saved(page).toContain(run.title);

        const ride = await postActivity(ben, { title: 'Evening ride' });
        await page.route(`${server.url}/{me,activities}**`, answer);
        await page.reload();
        await expect(staleNotice(page)).toBeVisible({ timeout: 25_000 });
        await expect(card(page, run)).toBeVisible();
        await expect(shown(page, 'Offline')).toHaveCount(0);
        await screenshot(page, 'feed-stale');

        await page.unrouteAll();
        await button(page, 'Retry').click();
        await expect(card(page, ride)).toBeVisible();
        await expect(staleNotice(page)).toHaveCount(0);
    });
}

test("one account never sees another's cache", async ({ newPerson, openApp, server }) => {
    const [ana, ben] = [await newPerson(), await newPerson()];
    const run = await postActivity(ana, { title: 'Only for my friends', visibility: 'friends' });
    const page = await openApp(ana);
    await saved(page).toContain(run.title);

    await page.getByRole('tab', { name: 'Profile' }).click();
    await button(page, 'Sign out').click();
    await button(page.getByRole('alertdialog'), 'Sign out').click();

    // Ben's lists never load, so whatever was left of Ana's would stay in view.
    await page.route(/\/(activities|me\/plans)\?/, (route) => route.abort());
    await page.route('**/dev/id-token', (route) =>
        route.continue({ postData: { subject: ben.subject } }),
    );
    await button(page, 'Continue with Google').click();
    await button(page, 'Use a new account').click();
    await expect(shown(page, "That didn't load")).toBeVisible();
    await saved(page).toContain(ben.id);
    await saved(page).not.toContain(ana.id);

    await enterAirplaneMode(page, server);
    await page.goto(`/activities/${run.id}`);
    await expect(shown(page, "You're offline")).toBeVisible();
    await expect(page.getByText(run.title)).toHaveCount(0);
});
