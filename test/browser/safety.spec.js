import { readFile } from 'node:fs/promises';
import { postActivity } from '../support/activities.js';
import { comment } from '../support/comments.js';
import { signIn } from '../support/people.js';
import { report } from '../support/reports.js';
import { enrol, pathOf } from '../support/seats.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function review(page, name) {
    await expectAccessible(page);
    await screenshot(page, name);
}

test('Acceptance 12: Deletion', async ({ newPerson, openApp }) => {
    const leaver = await newPerson({ displayName: 'Leona Gone' });
    const searcher = await openApp(await newPerson(), { path: '/people' });
    const search = () => searcher.getByLabel('Search by name or handle').fill(leaver.handle);
    await search();
    await expect(searcher.getByText('Leona Gone')).toBeVisible();

    const page = await openApp(leaver, { path: '/profile' });
    await press(page, 'Delete account');
    await review(page, 'delete-account');
    const download = page.waitForEvent('download');
    await press(page, /Keep a copy/);
    const data = JSON.parse(await readFile(await (await download).path()));
    expect(data.profile.handle).toBe(leaver.handle);

    await press(page, 'Delete my account');
    await press(page, 'Delete');
    await expect(page.getByText('Your account is deleted')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
    const leftOnDevice = await page.evaluate(() => JSON.stringify(localStorage));
    expect(leftOnDevice).not.toMatch(new RegExp(`${leaver.token}|${leaver.handle}`));

    await searcher.reload();
    await search();
    await expect(searcher.getByText('No people found')).toBeVisible();
});

test('a report made in the app is resolved on the staff page', async ({
    newPerson,
    openApp,
    server,
}) => {
    const host = await newPerson({ displayName: 'Rex Coinman' });
    const me = await newPerson({ displayName: 'Maya Okafor' });
    const activity = await postActivity(host, { title: 'Get rich on a run' });
    await comment(me, activity, 'Is this a real run?');
    await report(me, 'comment', await comment(host, activity, 'Bring your wallet'));
    const page = await openApp(me, { path: pathOf(activity) });

    await press(page, 'More actions');
    await page.getByText('Report', { exact: true }).click();
    await press(page, 'Send report');
    await expect(page.getByText('Pick a reason')).toBeVisible();
    await page.getByRole('radio', { name: 'Spam' }).click();
    await page.getByLabel('Details').fill('It is an advert for coins.');
    await review(page, 'report');
    await press(page, 'Send report');
    await expect(page.getByText('Report sent')).toBeVisible();
    await review(page, 'report-sent');
    await press(page, /^Block Rex Coinman/);
    await press(page, 'Block');
    await expect(page.getByText('No activities nearby yet')).toBeVisible();

    await page.goto(`${server.url}/admin`);
    await page.getByLabel('Staff token').fill('a guess');
    await press(page, 'Sign in');
    await expect(page.getByRole('alert')).toHaveText('That is not the staff token');
    await review(page, 'staff-sign-in');
    await page.getByLabel('Staff token').fill(server.adminToken);
    await press(page, 'Sign in');
    const card = (hasText) => page.getByRole('article').filter({ hasText });
    await expect(card('Bring your wallet')).toContainText('Is this a real run?');
    await review(page, 'staff-reports');

    await press(card('It is an advert for coins.'), 'Action');
    await expect(card('It is an advert for coins.')).toHaveCount(0);
    await expect(host.get(pathOf(activity))).rejects.toMatchObject({ status: 404 });

    await press(card('Bring your wallet'), 'Action and suspend the author');
    await page.getByRole('link', { name: 'Suspensions' }).click();
    await expect(card(host.handle)).toBeVisible();
    await expect(signIn(server, host.subject)).rejects.toMatchObject({ status: 403 });
    await review(page, 'staff-suspensions');
    await press(card(host.handle), 'Lift suspension');
    await expect(card(host.handle)).toHaveCount(0);
    expect((await signIn(server, host.subject)).isNew).toBe(false);
});

test('Share my plan says what, where, when and until when', async ({ newPerson, openApp }) => {
    const me = await newPerson();
    const hike = await postActivity(await newPerson(), {
        sport: 'hike',
        title: 'Ridge by moonlight',
        startAt: `${new Date().getFullYear() + 1}-01-10T23:00:00-06:00`,
        durationMin: 150,
    });
    await enrol(hike, [me]);
    const page = await openApp(me, {
        path: pathOf(hike),
        locale: 'en-US',
        timezoneId: 'America/Chicago',
    });
    await page.evaluate(() => {
        navigator.share = async ({ text }) => (globalThis.sharedText = text);
    });

    await press(page, 'More actions');
    await page.getByText('Share my plan').click();

    const text = await (await page.waitForFunction(() => globalThis.sharedText)).jsonValue();
    expect(text).toContain('Ridge by moonlight (Hike)');
    expect(text).toContain('Where: The fountain');
    expect(text).toContain(hike.lat.toFixed(6));
    expect(text).toMatch(
        /Starts: .*Jan 10.*11:00\sPM CST\nExpected finish: .*Jan 11.*1:30\sAM CST/,
    );
});

test('Profile leads to the public pages', async ({ newPerson, openApp }) => {
    const profile = await openApp(await newPerson(), { path: '/profile' });
    const opened = profile.context().waitForEvent('page');
    await profile.getByRole('link', { name: 'Contact us' }).click();
    await screenshot(profile, 'privacy-rows');
    const page = await opened;

    for (const name of ['Community rules', 'Privacy', 'Delete your account', 'Contact']) {
        await page.getByRole('navigation').getByRole('link', { name }).click();
        await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
        await review(page, `page-${name}`);
    }
});
