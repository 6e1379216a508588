import { postActivity } from '../support/activities.js';
import { befriend } from '../support/people.js';
import { enrol, pathOf, statusOf } from '../support/seats.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { answer, button, shown } from './support/locators.js';

const named = (newPerson, names, profile) =>
    Promise.all(names.map((displayName) => newPerson({ displayName, ...profile })));

async function inspect(page, name) {
    await expectAccessible(page);
    await screenshot(page, `seats-${name}`);
}

test('Acceptance 5: Capacity', async ({ newPerson, openApp }) => {
    const [host, fourth, fifth, ...others] = await named(newPerson, [
        'Maya',
        'Omar',
        'Elena',
        'Lucas',
        'Zoë',
    ]);
    const game = await postActivity(host, { sport: 'padel', title: 'Padel for four', capacity: 4 });
    await enrol(game, others);
    const [fourthPage, fifthPage] = [await openApp(fourth), await openApp(fifth)];
    await expect(shown(fifthPage, '3/4 going')).toBeVisible();

    // The request is held back, to see that the card does not wait for the server.
    let heldJoin;
    await fourthPage.route('**/join', (route) => (heldJoin = route));
    await button(fourthPage, 'Join').click();
    await expect(fourthPage.getByText('Going', { exact: true })).toBeVisible();
    await expect.poll(() => heldJoin !== undefined).toBe(true);
    await heldJoin.continue();
    await expect(shown(fourthPage, '4/4 going')).toBeVisible();
    await fourthPage.getByRole('tab', { name: 'My plans' }).click();
    await expect(fourthPage.getByRole('article', { name: game.title })).toBeVisible();

    await button(fifthPage, 'Join').click();
    await expect(shown(fifthPage, 'Activity is full')).toBeVisible();
    await inspect(fifthPage, 'full');
    await button(fifthPage, 'Not now').click();
    await expect(shown(fifthPage, '4/4 going')).toBeVisible();
    expect(await statusOf(fifth, game)).toBeNull();
});

test('a padel game refills from its waitlist, and then from a substitute', async ({
    newPerson,
    openApp,
}) => {
    const names = [
        'Maya Okafor',
        'Ingrid Lindqvist',
        'Carmen Ortiz',
        'Omar Haddad',
        'Elena Petrova',
        'Lucas Ferreira',
    ];
    const [host, fifth, substitute, ...players] = await named(newPerson, names, {
        sports: ['padel'],
    });
    await befriend(host, substitute);
    const game = await postActivity(host, { sport: 'padel', title: 'Padel for four', capacity: 4 });
    await enrol(game, players);

    const page = await openApp(fifth);
    await button(page, 'Join').click();
    await expect(shown(page, "You'd be number 1 on the waitlist")).toBeVisible();
    await button(page, 'Join waitlist').click();
    await expect(shown(page, 'Waitlist #1')).toBeVisible();
    await players[0].post(pathOf(game, 'leave'));
    await expect(page.getByText('Going', { exact: true })).toBeVisible();
    await page.getByRole('tab', { name: /Notifications/ }).click();
    await page.getByRole('button', { name: /You're in!/ }).click();
    await expect(shown(page, "You're going.")).toBeVisible();
    await button(page, 'Leave').click();
    await answer(page, 'Leave');
    await expect(button(page, 'Join')).toBeVisible();

    const hostPage = await openApp(host);
    await hostPage.getByRole('tab', { name: /Notifications/ }).click();
    await hostPage.getByRole('button', { name: /A seat opened/ }).click();
    await expect(shown(hostPage, '1 free seat')).toBeVisible();
    await inspect(hostPage, 'substitutes');
    await button(hostPage, 'Invite Carmen Ortiz').click();
    await expect.poll(() => statusOf(substitute, game)).toBe('invited');
    await substitute.post(pathOf(game, 'join'));
    await expect(shown(hostPage, '“Padel for four” is full.')).toBeVisible();
});

test('a newcomer asks to join, sees only the area, is approved, and then sees the pin', async ({
    newPerson,
    openApp,
}) => {
    const [host, newcomer] = await named(newPerson, ['Sam Whitaker', 'Linh Nguyễn']);
    const hike = await postActivity(host, {
        sport: 'hike',
        title: 'Woods hike',
        placeLabel: 'North gate',
        needsApproval: true,
    });

    const page = await openApp(newcomer, { path: pathOf(hike) });
    await button(page, 'Ask to join').click();
    await page.getByLabel('Message (optional)').fill('New in town, and I walk a lot.');
    await inspect(page, 'ask');
    await button(page, 'Send request').click();
    await expect(button(page, 'Withdraw request')).toBeVisible();
    await expect(shown(page, /approximate/i)).toBeVisible();
    await expect(page.getByText('North gate')).toHaveCount(0);
    await inspect(page, 'requested');

    const hostPage = await openApp(host, { path: pathOf(hike) });
    await button(hostPage, 'Review').click();
    await expect(shown(hostPage, 'New in town, and I walk a lot.')).toBeVisible();
    await expect(shown(hostPage, 'Member since')).toBeVisible();
    await inspect(hostPage, 'requests');
    await button(hostPage, 'Approve Linh Nguyễn').click();
    await expect(shown(hostPage, 'No requests')).toBeVisible();

    await expect(shown(page, 'North gate')).toBeVisible();
    await expect(page.getByText(/approximate/i)).toHaveCount(0);
    await expect(button(page, 'See all people')).toBeVisible();
});

test('a host holds a seat, appoints, removes and invites, and the friend hears of a clash', async ({
    newPerson,
    openApp,
}) => {
    const [host, helper, unwanted, friend] = await named(newPerson, [
        'Priya Nair',
        'Wei Zhang',
        'Tom Kowalski',
        'Grace Kim',
    ]);
    await befriend(host, friend);
    await postActivity(friend, { title: 'Lunch run' });
    const game = await postActivity(host, { sport: 'badminton', title: 'Doubles', capacity: 4 });
    await enrol(game, [helper, unwanted]);

    const page = await openApp(host, { path: pathOf(game) });
    await button(page, 'Manage people').click();
    await button(page, 'Hold a seat').click();
    await page.getByLabel('Name', { exact: true }).fill('Uncle Bo');
    await button(page, 'Hold seat').click();
    await button(page, 'Manage Wei Zhang').click();
    await page.getByRole('button', { name: /Make co-host/ }).click();
    await expect(page.getByRole('button', { name: /Wei Zhang.*Co-host/ })).toBeVisible();
    await expect(shown(page, 'Uncle Bo')).toBeVisible();
    await inspect(page, 'participants');

    await button(page, 'Manage Tom Kowalski').click();
    await button(page, 'Remove participant').click();
    await button(page, 'Remove').click();
    await expect(shown(page, 'Tom Kowalski')).toBeHidden();
    await button(page, 'Invite').click();
    await button(page, 'Invite Grace Kim').click();
    await expect.poll(() => statusOf(friend, game)).toBe('invited');
    await inspect(page, 'invite');

    const friendPage = await openApp(friend);
    await button(friendPage, 'Accept invite').click();
    await expect(shown(friendPage, "You're going. It overlaps “Lunch run”.")).toBeVisible();
});
