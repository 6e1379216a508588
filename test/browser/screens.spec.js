import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { signIn } from '../support/people.js';
import { expect, test } from './support/fixtures.js';
import { findLayoutFaults } from './support/layout.js';
import { shown } from './support/locators.js';
import { fillWithLongNames } from './support/longNames.js';
import { axeFaults, screenshot } from './support/looks.js';

// The narrowest phone, made tall because axe passes over whatever is scrolled out of view.
const viewport = { width: 320, height: 3000 };

const ACTIVITY = '/activities/:activityId';
const GROUP = '/groups/:groupId';

/** Each screen `shows` some text once it has loaded. One without a path is reached by `taps`. */
const VISITS = {
    Feed: { path: '/', shows: 'Sunrise run' },
    Map: { path: '/map', shows: /\d activities/ },
    Activity: { path: ACTIVITY, shows: 'bring water' },
    CreateActivity: { path: '/activities/new', shows: 'Place name' },
    EditActivity: { path: `${ACTIVITY}/edit`, shows: 'Place name' },
    SeriesDates: { path: '/series/:seriesId', shows: 'Weekly dip' },
    Comments: { path: `${ACTIVITY}/comments`, shows: 'bring water' },
    PhotoViewer: { path: ACTIVITY, taps: [/Photo 1/i], shows: '1 of 2' },
    Participants: { path: `${ACTIVITY}/participants`, shows: 'Cleo' },
    Invite: { path: `${ACTIVITY}/invite`, shows: 'Cleo' },
    Substitutes: { path: `${ACTIVITY}/substitutes`, shows: 'Eva' },
    RollCall: { path: `${ACTIVITY}/roll-call`, shows: 'Cleo' },
    ShareLink: { path: ACTIVITY, taps: ['Share link'], shows: '/l/' },
    Link: { path: `/links/${'x'.repeat(22)}`, shows: "This link doesn't open" },
    Groups: { path: '/groups', shows: 'Early Birds' },
    Group: { path: GROUP, shows: 'Sunrise run' },
    CreateGroup: { path: '/groups/new', shows: 'Who can join' },
    EditGroup: { path: `${GROUP}/edit`, shows: 'Who can join' },
    GroupMembers: { path: `${GROUP}/members`, shows: 'Cleo' },
    GroupSettings: { path: `${GROUP}/settings`, shows: 'Delete group' },
    TransferGroup: { path: `${GROUP}/transfer`, shows: 'Cleo' },
    ModerationQueue: { path: `${GROUP}/queue`, shows: 'Dev' },
    Notifications: { path: '/notifications', shows: 'mentioned you' },
    NotificationSettings: { path: '/notifications/settings', shows: 'Mentions' },
    People: { path: '/people', shows: 'Eva' },
    Person: { path: '/people/:userId', shows: 'Weekly dip' },
    Report: { path: '/people/:userId', taps: [/^More/, /^Report/], shows: 'Spam' },
    Profile: { path: '/profile', shows: 'Ana Maria' },
    EditProfile: { path: '/profile/edit', shows: 'Display name' },
    Record: { path: '/profile/record', shows: 'Eva' },
    Blocked: { path: '/profile/blocked', shows: 'Finn' },
    Hidden: { path: '/profile/hidden', shows: 'Hill repeats' },
    CalendarSubscription: { path: '/profile/calendar', shows: 'Your calendar link' },
    DeleteAccount: { path: '/profile/delete', shows: 'Delete my account' },
};

/** The screens before the Feed, each of which needs a device in a state of its own. */
const ONBOARDING = {
    SignIn: { shows: 'Continue with Google', open: ({ openApp }) => openApp(null) },
    ProfileSetup: {
        shows: 'Get started',
        open: async ({ openApp, server }) => openApp(await signIn(server, 'has-no-profile')),
    },
    Connecting: {
        shows: 'Retry',
        async open({ openApp, newPerson }) {
            const page = await openApp(await newPerson(), { path: '/metadata.json' });
            await page.route('**/me', (route) => route.abort());
            await page.goto('/');
            return page;
        },
    },
};

/** Runs in the page, where the app takes it for the browser's Forward button. */
function goWithoutReload(path) {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
}

async function inspect(page, name, shows) {
    await expect(shown(page, shows)).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

    const faults = [...(await axeFaults(page)), ...(await page.evaluate(findLayoutFaults))];
    await page.emulateMedia({ colorScheme: 'dark' });
    faults.push(...(await axeFaults(page, { runOnly: ['color-contrast'] })));
    await page.emulateMedia({ colorScheme: 'light' });

    expect.soft(faults, `faults on ${name}`).toEqual([]);
    await screenshot(page, `longest-${name}`);
}

test.use({ viewport });

test('no screen is left out of these tests', async () => {
    const files = await readdir(new URL('../../src/screens', import.meta.url), { recursive: true });
    const screens = files
        .filter((file) => file.endsWith('.js'))
        .map((file) => basename(file, 'Screen.js'));
    expect(Object.keys({ ...VISITS, ...ONBOARDING }).sort()).toEqual(screens.sort());
});

for (const [name, { open, shows }] of Object.entries(ONBOARDING)) {
    test(`${name} is accessible and fits a narrow phone`, async ({
        openApp,
        newPerson,
        server,
    }) => {
        await inspect(await open({ openApp, newPerson, server }), name, shows);
    });
}

test('with the longest names, every screen is accessible and fits a narrow phone', async ({
    openApp,
    newPerson,
    server,
}) => {
    test.setTimeout(300_000);
    const { me, ids } = await fillWithLongNames(server, newPerson);
    const page = await openApp(me, { path: '/profile' });
    const body = page.locator('body');
    await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();

    for (const [name, { path, taps = [], shows }] of Object.entries(VISITS)) {
        await test.step(name, async () => {
            const lastScreen = await body.innerText();
            await page.evaluate(
                goWithoutReload,
                path.replace(/:(\w+)/g, (_, param) => ids[param]),
            );
            for (const tap of taps) await page.getByRole('button', { name: tap }).click();
            await expect(body).not.toHaveText(lastScreen, { useInnerText: true });
            await inspect(page, name, shows);
        });
    }
});
