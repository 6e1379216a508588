import { postActivity } from '../support/activities.js';
import { comment, threadOf } from '../support/comments.js';
import { befriend, noticesOf } from '../support/people.js';
import { enrol, pathOf } from '../support/seats.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { answer, button } from './support/locators.js';

const comments = (page) => page.getByRole('article');

test('Acceptance 6: Mention', async ({ newPerson, openApp }) => {
    const maya = await newPerson({ displayName: 'Maya Okafor' });
    const diego = await newPerson({ displayName: 'Diego Ramírez' });
    await befriend(maya, diego);
    const activity = await postActivity(maya);

    const page = await openApp(maya, { path: pathOf(activity) });
    await button(page, 'Add a comment').click();
    const box = page.getByRole('textbox', { name: 'Add a comment' });
    await box.pressSequentially('@die');
    await screenshot(page, 'comments-suggestions');
    await button(page, /^Mention Diego Ramírez/).click();
    await page.keyboard.type('nice');
    await button(page, 'Send').click();
    await expect(comments(page)).toContainText(`@${diego.handle} nice`);
    await expect(box).toHaveValue('');

    // More than a page of later comments buries it.
    for (const talker of [await newPerson(), await newPerson(), await newPerson()]) {
        for (let lap = 1; lap <= 7; lap += 1) await comment(talker, activity, `Lap ${lap}`);
    }
    const friend = await openApp(diego);
    await friend.getByRole('tab', { name: 'Notifications' }).click();
    await button(friend, /Maya Okafor mentioned you/).click();
    const opened = comments(friend).first();
    await expect(opened).toHaveAttribute('aria-current', 'true');
    await expect(opened.getByRole('link', { name: `@${diego.handle}` })).toBeInViewport();
    await screenshot(friend, 'comments-mention');
    await expectAccessible(friend);

    await button(friend, 'Reply to Maya Okafor').click();
    await friend.keyboard.type('thanks');
    await button(friend, 'Show newer comments').click();
    await expect(comments(friend).first()).toContainText('Lap 3');
    await button(friend, 'Send').click();
    for (const device of [friend, page]) {
        await expect(comments(device).first()).toContainText(`@${maya.handle} thanks`);
    }
});

test('an announcement outlasts a lost answer and being offline, and is pinned once', async ({
    newPerson,
    openApp,
    server,
}) => {
    const host = await newPerson({ displayName: 'Maya Okafor' });
    const guest = await newPerson({ displayName: 'Tom Kowalski' });
    const activity = await postActivity(host);
    const page = await openApp(host, { path: pathOf(activity) });
    await button(page, 'Announce').click();
    const box = page.getByRole('textbox', { name: 'Write an announcement' });

    await box.fill('x'.repeat(501));
    await button(page, 'Send').click();
    await expect(page.getByRole('alert')).toContainText('Use at most 500 characters');
    await screenshot(page, 'comments-too-long');

    await box.fill('Meet at the north gate');
    await page.context().setOffline(true);
    await expect(page.getByRole('status').filter({ hasText: "You're offline" })).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();
    await page.context().setOffline(false);

    await page.route(server.url + pathOf(activity, 'comments'), async (route) => {
        if (route.request().method() !== 'POST') return route.continue();
        await route.fetch();
        await route.abort();
    });
    await button(page, 'Send').click();
    await expect(page.getByRole('alert')).toContainText("Can't reach Turnout");
    await page.unrouteAll();
    await button(page, 'Send').click();
    await expect(page.getByRole('textbox', { name: 'Add a comment' })).toHaveValue('');

    await comment(guest, activity, 'Cheap watches here');
    await expect(comments(page)).toContainText([/Announcement.*north gate/, /Cheap watches/]);
    await screenshot(page, 'comments-announcement');
    await button(page, "Options for Tom Kowalski's comment").click();
    await button(page, 'Hide').click();
    await expect(comments(page)).toHaveCount(1);
    await button(page, 'Undo').click();
    await button(page, "Options for Tom Kowalski's comment").click();
    await button(page, 'Remove comment').click();
    await button(page, 'Remove').click();
    await expect.poll(() => threadOf(guest, activity)).toEqual(['Meet at the north gate']);
});

test('a cheer shows before the server answers, and can be taken back', async ({
    newPerson,
    openApp,
}) => {
    const host = await newPerson({ displayName: 'Maya Okafor' });
    const runner = await newPerson({ displayName: 'Tom Kowalski' });
    const activity = await postActivity(host);
    await enrol(activity, [runner]);
    await runner.post(pathOf(activity, 'cheers'));
    const page = await openApp(await newPerson(), { path: pathOf(activity) });

    const held = new Promise((resolve) => page.route('**/cheers', resolve, { times: 1 }));
    await button(page, 'Cheer, 1 cheer').click();
    await expect(button(page, 'Cheered, 2 cheers')).toBeVisible();
    await (await held).continue();
    await button(page, 'Cheered, 2 cheers').click();
    await button(page, 'Who cheered').click();
    await expect(button(page, /Cheered this activity/)).toHaveText([/Tom Kowalski/]);
    await screenshot(page, 'cheers');

    await page.goto(pathOf(activity, 'participants'));
    await button(page, 'Cheer Tom Kowalski').click();
    await expect.poll(() => noticesOf(runner, 'cheer')).toHaveLength(1);
    await screenshot(page, 'cheers-participants');
});

test('a host removes the comments that a block hides from them', async ({ newPerson, openApp }) => {
    const [host, pest, bystander] = [await newPerson(), await newPerson(), await newPerson()];
    const run = await postActivity(host);
    await comment(pest, run, 'Something rude');
    await host.post('/blocks', { userId: pest.id });
    const page = await openApp(host, { path: pathOf(run, 'comments') });

    const notice = page.getByText('Others can still read 1 comment');
    await expect(notice).toBeVisible();
    await screenshot(page, 'comments-blocked');
    await button(page, 'Remove').click();
    await answer(page, 'Remove');

    await expect(notice).toBeHidden();
    expect(await threadOf(bystander, run)).toEqual([]);
});
