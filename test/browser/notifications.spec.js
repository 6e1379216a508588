import { postActivity } from '../support/activities.js';
import { createGroup } from '../support/groups.js';
import { befriend, noticesOf } from '../support/people.js';
import { pathOf } from '../support/seats.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

const button = (page, name) => page.getByRole('button', { name });
const tab = (page) => page.getByRole('tab', { name: 'Notifications' });

test('notifications arrive live, open their targets and are marked read', async ({
    newPerson,
    openApp,
}) => {
    const me = await newPerson({ displayName: 'Maya Chen' });
    const diego = await newPerson({ displayName: 'Diego Alvarez' });
    const priya = await newPerson({ displayName: 'Priya Raman' });
    const padel = await postActivity(me, {
        title: 'Friday night padel',
        sport: 'padel',
        capacity: 2,
    });
    const club = await createGroup(me, { type: 'moderated' });
    const page = await openApp(me, { path: '/notifications' });
    await expect(page.getByText('No notifications yet')).toBeVisible();
    await screenshot(page, 'notifications-empty');

    await befriend(me, diego);
    const run = await postActivity(diego, { title: 'Sunrise tempo run', visibility: 'friends' });
    await me.post(pathOf(run, 'join'));
    await diego.delete(`/friends/${me.id}`);
    await diego.post(pathOf(padel, 'join'));
    await diego.post(pathOf(padel, 'leave'));
    await priya.post(`/groups/${club.id}/join`);
    await priya.post('/friends/requests', { userId: me.id });

    await expect(button(page, /Unread, Diego Alvarez joined Friday night padel/)).toBeVisible();
    await expect(button(page, /Priya Raman asked to join Lakefront Runners/)).toBeVisible();
    await expect(tab(page)).toContainText('6');
    await expectAccessible(page);

    await button(page, /Priya Raman sent you a friend request/).click();
    await expect(button(page, /^Accept/)).toBeVisible();
    await button(page, 'Back').click();
    await button(page, /A seat opened in Friday night padel/).click();
    await expect(page).toHaveURL(/substitutes$/);
    await button(page, 'Back').click();
    await expect(tab(page)).toContainText('4');
    await screenshot(page, 'notifications');

    await button(page, /Sunrise tempo run is no longer available to you/).click();
    await expect(page.getByRole('alert')).toHaveText('This activity is no longer available');

    await button(page, 'Mark all read').click();
    await expect(button(page, /^Unread/)).toHaveCount(0);
    await expect(tab(page)).not.toContainText(/\d/);
    await page.getByRole('tab', { name: 'Unread' }).click();
    await expect(page.getByText("You're all caught up")).toBeVisible();

    await me.delete('/auth/session');
    await expect(button(page, 'Continue with Google')).toBeVisible();
});

test('a type that is switched off stays silent, and another shows a banner', async ({
    newPerson,
    openApp,
}) => {
    const me = await newPerson();
    const diego = await newPerson({ displayName: 'Diego Alvarez' });
    const run = await postActivity(me);
    const page = await openApp(me, { path: '/notifications', banners: true });

    await button(page, 'Notification settings').click();
    await page.getByRole('switch', { name: 'Friend requests', exact: true }).click();
    await expect
        .poll(() => me.get('/notifications/settings'))
        .toMatchObject({ friend_request: false, join: true });
    await expectAccessible(page);
    await screenshot(page, 'notification-settings');

    await diego.post('/friends/requests', { userId: me.id });
    await diego.post(pathOf(run, 'join'));
    const banner = page.getByRole('alert');
    await expect(banner).toContainText('Diego Alvarez joined Morning run');
    await screenshot(page, 'notification-banner');
    await banner.click();
    await expect(page).toHaveURL(pathOf(run));
    expect(await noticesOf(me, 'friend_request')).toEqual([]);
});
