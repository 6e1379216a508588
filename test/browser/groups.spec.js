import { postActivity } from '../support/activities.js';
import { createGroup, groupPath } from '../support/groups.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

const press = (scope, name) => scope.getByRole('button', { name }).click();
const agree = (page, label) => press(page.getByRole('alertdialog'), label);
const card = (page, name) => page.getByRole('article', { name });

test('Acceptance 8: Moderated group', async ({ newPerson, openApp }) => {
    const owner = await newPerson({ displayName: 'Maya Okafor' });
    const asker = await newPerson({ displayName: 'Tom Kowalski' });
    const group = await createGroup(owner, { type: 'moderated' });
    await postActivity(owner, { title: 'Club tempo run', groupId: group.id, visibility: 'group' });

    const page = await openApp(asker, { path: '/groups' });
    await press(page, 'Find a group');
    await press(card(page, group.name), 'Request');
    await expect(page.getByRole('button', { name: 'Requested' })).toBeVisible();
    await press(page, group.name);
    await expect(page.getByText('You asked to join')).toBeVisible();
    await expect(page.getByText('No public activities')).toBeVisible();
    await screenshot(page, 'group-requested');
    await expectAccessible(page);

    const moderator = await openApp(owner, { path: '/groups' });
    await press(moderator, '1 request');
    await expectAccessible(moderator);
    await press(moderator, 'Approve Tom Kowalski');
    await expect(moderator.getByText('No requests')).toBeVisible();

    await page.reload();
    await expect(card(page, 'Club tempo run')).toBeVisible();
    await page.goto('/');
    await expect(card(page, 'Club tempo run')).toBeVisible();
});

test('a person starts a club, runs it and hands it on', async ({ newPerson, openApp }) => {
    const owner = await newPerson({ displayName: 'Maya Okafor' });
    const page = await openApp(owner, { path: '/groups' });
    await press(page, 'Create group');
    await page.getByLabel('Description').fill('Early miles, then coffee.');
    await press(page, 'Create group');
    await expect(page.getByText('Give the group a name')).toBeVisible();
    await page.getByLabel('Name').fill('Dawn Patrol');
    await page.getByRole('group', { name: 'Area map' }).click();
    await screenshot(page, 'group-form');
    await expectAccessible(page);
    await press(page, 'Create group');
    await expect(page.getByRole('button', { name: 'Invite people' })).toBeVisible();
    await screenshot(page, 'group-new');

    const [group] = await owner.list('/groups');
    const heir = await newPerson({ displayName: 'Hana Sato' });
    const pest = await newPerson({ displayName: 'Tom Kowalski' });
    for (const person of [heir, pest]) await person.post(groupPath(group, 'join'));

    await press(page, 'Settings');
    await press(page, 'Edit group');
    await page.getByRole('radio', { name: 'Moderated' }).click();
    await press(page, 'Save');
    await press(page, 'Manage members');
    await press(page, 'Manage Hana Sato');
    await screenshot(page, 'group-member-menu');
    await press(page, 'Make moderator');
    await expect(page.getByRole('button', { name: /Hana Sato.*Moderator/ })).toBeVisible();
    await press(page, 'Manage Tom Kowalski');
    await press(page, 'Remove from group');
    await agree(page, 'Remove');
    await expect(page.getByRole('button', { name: 'Manage Tom Kowalski' })).toBeHidden();
    await expectAccessible(page);

    await press(page, 'Back');
    await press(page, 'Transfer ownership');
    await press(page, 'Choose Hana Sato');
    await agree(page, 'Transfer');
    await expect(page.getByRole('heading', { name: 'Group settings' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Delete group' })).toBeHidden();
    await press(page, 'Back');
    await press(page, 'More actions');
    await press(page, 'Leave group');
    await agree(page, 'Leave');
    await expect(page.getByRole('button', { name: 'Request to join' })).toBeVisible();
    expect(await heir.get(groupPath(group))).toMatchObject({
        name: 'Dawn Patrol',
        description: 'Early miles, then coffee.',
        myRole: 'owner',
        memberCount: 1,
    });
});

test('someone who joins is counted on the way back to the group and the list', async ({
    newPerson,
    openApp,
}) => {
    const [owner, joiner] = await Promise.all([newPerson(), newPerson()]);
    const group = await createGroup(owner);
    const page = await openApp(owner, { path: '/groups' });
    const members = page.getByRole('button', { name: /^2 members/ });
    const back = page.getByRole('button', { name: 'Back' });
    await page.getByRole('button', { name: group.name }).click();
    await page.getByRole('button', { name: 'Invite people' }).click();

    await joiner.post(groupPath(group, 'join'));
    await back.click();
    await expect(members).toBeVisible();
    await back.click();
    await expect(page.getByRole('article').locator(members)).toBeVisible();
});
