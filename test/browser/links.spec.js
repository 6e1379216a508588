import { readFile } from 'node:fs/promises';
import { LINK_PREFIX } from '@turnout/rules/links.js';
import { postActivity } from '../support/activities.js';
import { createGroup, groupPath } from '../support/groups.js';
import { eventsAt, eventsIn, visit } from '../support/links.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const heading = (page, name) => page.getByRole('heading', { name });

async function look(page, name) {
    await screenshot(page, name);
    await expectAccessible(page);
}

async function createAndCopyLink(page, name) {
    await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
    await screenshot(page, `${name}-offer`);
    await press(page, 'Create link');
    await press(page, 'Copy link');
    await expect(page.getByText('Link copied')).toBeVisible();
    await look(page, name);
    return page.evaluate(() => navigator.clipboard.readText());
}

async function turnOffLink(page) {
    await press(page, 'Turn off link');
    await press(page, 'Turn off');
    await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
}

/** A browser has no app behind the scheme, so this opens the same path in the web build. */
async function openInTurnout(page) {
    const href = await page.getByRole('link', { name: 'Open in Turnout' }).getAttribute('href');
    const path = href.replace(LINK_PREFIX, '/');
    await page.goto(path);
    return path;
}

test('a new person follows a link, signs up and lands on the activity', async ({
    newPerson,
    openApp,
}) => {
    const host = await newPerson({ displayName: 'Maya Patel' });
    const activity = await postActivity(host, {
        sport: 'padel',
        title: 'Padel doubles',
        capacity: 4,
    });
    const hostPage = await openApp(host, { path: `/activities/${activity.id}`, ...CLIPBOARD });
    await press(hostPage, 'Share link');
    const url = await createAndCopyLink(hostPage, 'share-link');

    const page = await openApp(null, { path: url });
    await expect(page.getByText('3 seats left')).toBeVisible();
    await look(page, 'link-page');
    const path = await openInTurnout(page);
    await press(page, 'Continue with Google');
    await press(page, 'Use a new account');
    await page.getByLabel('Display name').fill('Noor Haddad');
    await page.getByLabel('Handle').fill(`noor_${host.handle}`);
    await page.getByRole('checkbox', { name: 'Padel' }).click();
    await press(page, 'Use my location');
    await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
    await press(page, 'Get started');
    await expect(heading(page, activity.title)).toBeVisible();
    await expect(page).toHaveURL(`/activities/${activity.id}`);
    await press(page, 'Back');
    await expect(page.getByRole('tab', { name: 'Nearby' })).toBeVisible();

    await turnOffLink(hostPage);
    await page.goto(url);
    await expect(heading(page, 'This link no longer works')).toBeVisible();
    await screenshot(page, 'link-page-dead');
    await page.goto(path);
    await expect(heading(page, "This link doesn't open")).toBeVisible();
    await look(page, 'link-dead');
    await press(page, "See what's nearby");
    await expect(page.getByRole('tab', { name: 'Nearby' })).toBeVisible();
});

test("a moderated group's link leads to a request", async ({ newPerson, openApp }) => {
    const [owner, newcomer] = [await newPerson(), await newPerson()];
    const group = await createGroup(owner, { type: 'moderated' });
    const ownerPage = await openApp(owner, { path: groupPath(group), ...CLIPBOARD });
    await ownerPage.getByRole('button', { name: 'Invite people' }).click();
    const page = await openApp(newcomer, {
        path: await createAndCopyLink(ownerPage, 'share-group'),
    });

    await expect(heading(page, group.name)).toBeVisible();
    await look(page, 'link-page-group');
    await openInTurnout(page);
    await page.getByRole('button', { name: /^Request/ }).click();
    await expect
        .poll(() => newcomer.get(groupPath(group)))
        .toMatchObject({ myStatus: 'requested' });
});

test('a plan reaches a calendar as a file, and through a subscription', async ({
    newPerson,
    openApp,
}) => {
    const me = await newPerson();
    const activity = await postActivity(await newPerson());
    await me.post(`/activities/${activity.id}/join`);
    const events = [{ uid: activity.id, title: activity.title }];
    const page = await openApp(me, { path: `/activities/${activity.id}`, ...CLIPBOARD });

    const [file] = await Promise.all([
        page.waitForEvent('download'),
        press(page, 'Add to calendar'),
    ]);
    expect(eventsIn(await readFile(await file.path(), 'utf8'))).toMatchObject(events);
    await screenshot(page, 'add-to-calendar');

    await press(page, 'Back');
    await page.getByRole('tab', { name: 'Profile' }).click();
    await press(page, 'Calendar subscription');
    const url = await createAndCopyLink(page, 'calendar');
    expect(await eventsAt(url)).toMatchObject(events);
    await turnOffLink(page);
    expect((await visit(url)).status).toBe(404);
});
