import { addDays } from '@turnout/rules/series.js';
import { postActivity } from '../support/activities.js';
import { createGroup, groupPath } from '../support/groups.js';
import { pathOf } from '../support/seats.js';
import { datesOf, postSeries } from '../support/series.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { answer, button, field, heading } from './support/locators.js';

const dropPin = (page) =>
    page.getByRole('group', { name: 'Meeting point map' }).click({ position: { x: 90, y: 70 } });

test('Acceptance 1: Empty start', async ({ newPerson, openApp }) => {
    const page = await openApp(await newPerson());
    await expect(heading(page, 'No activities nearby yet')).toBeVisible();

    await page
        .getByRole('button', { name: /^Create/ })
        .first()
        .click();
    await expect(field(page, 'Title')).toHaveValue(/^[A-Z][a-z]+day run$/);
    await expectAccessible(page);
});

test('Acceptance 2: Create', async ({ newPerson, openApp }) => {
    const page = await openApp(await newPerson(), { path: '/activities/new' });
    await field(page, 'Title').fill('Harbour run');
    await field(page, 'Place name').fill('The old pier');
    await dropPin(page);
    await field(page, 'Capacity').fill('4');
    await page.getByRole('radio', { name: 'Everyone' }).click();
    await button(page, 'Post').click();
    await expect(heading(page, 'Harbour run')).toBeVisible();
    await expectAccessible(page);

    const neighbour = await openApp(await newPerson());
    const card = neighbour.getByRole('article', { name: 'Harbour run' });
    await expect(card).toContainText('1/4 going');
    await neighbour.getByRole('tab', { name: 'Map' }).click();
    await button(neighbour, 'Run pin').click();
    await card.getByText('Harbour run').click();
    await expect(heading(neighbour, 'Know the host')).toBeVisible();
    await expect(button(neighbour, 'Edit activity')).toBeHidden();
    await screenshot(neighbour, 'activity');
});

test('Acceptance 9: Recurrence', async ({ newPerson, openApp }) => {
    const host = await newPerson();
    const page = await openApp(host, { path: '/activities/new' });
    await field(page, 'Place name').fill('The track');
    await page.getByRole('switch', { name: 'Repeat weekly' }).click();
    await page.getByRole('checkbox', { checked: true }).click();
    await page.getByRole('checkbox', { name: 'Tuesday' }).click();
    await field(page, 'Until').fill(addDays(await field(page, 'Date').inputValue(), 21));
    const promised = await page.getByText(/^Creates [34] dates$/).textContent();
    await screenshot(page, 'create-series');
    await button(page, 'Post').click();
    await answer(page, 'Meet here');

    await expect(heading(page, 'Tuesday run')).toBeVisible();
    await button(page, 'Cancel activity').click();
    await answer(page, 'This one');
    await expect(page.getByText('This activity was cancelled.')).toBeVisible();

    const [first, ...others] = (await host.list('/me/plans')).map(({ status }) => status);
    expect(promised).toBe(`Creates ${others.length + 1} dates`);
    expect([first, ...new Set(others)]).toEqual(['cancelled', 'scheduled']);
    await button(page, 'See all dates').click();
    await expect(page.getByRole('article', { name: 'Tuesday run' })).toHaveCount(others.length + 1);
});

test('a draft outlasts an error, closing the app and a failed post', async ({
    newPerson,
    openApp,
}) => {
    const host = await newPerson();
    const page = await openApp(host, { path: '/activities/new' });
    await field(page, 'Sport').selectOption('padel');
    await expect(field(page, 'Capacity')).toHaveValue('4');
    await field(page, 'Sport').selectOption('cycling');
    await expect(field(page, 'Title')).toHaveValue(/day ride$/);
    await field(page, 'Title').fill('Hill repeats');
    await field(page, 'Sport').selectOption('hike');
    await field(page, 'Description (optional)').fill('Bring water');
    await button(page, 'Post').click();
    await expect(page.getByText('Name the meeting point')).toBeInViewport();
    await field(page, 'Place name').fill('The gate');

    await page.reload();
    await expect(page.getByText('Your draft was kept.')).toBeVisible();
    await page.context().setOffline(true);
    await expect(button(page, 'Post')).toBeDisabled();
    await expect(page.getByRole('status').getByText("You're offline")).toBeVisible();
    await page.context().setOffline(false);

    // The server takes the first post, but its answer is lost.
    await page.route('**/activities', (route) => route.fetch().then(() => route.abort()), {
        times: 1,
    });
    await button(page, 'Post').click();
    await answer(page, 'Meet here');
    await button(page, 'Retry').click();
    await expect(heading(page, 'Hill repeats')).toBeVisible();
    expect(await host.list('/me/plans')).toMatchObject([
        { sport: 'hike', description: 'Bring water', capacity: null },
    ]);

    await page.goto('/activities/new');
    await expect(field(page, 'Place name')).toHaveValue('');
});

test('an edit asks before it is lost or leaves anyone out, and sends only what changed', async ({
    newPerson,
    openApp,
}) => {
    const [host, stranger] = [await newPerson(), await newPerson()];
    const { id } = await postActivity(host, { paceGroups: [{ label: 'Steady', pace: '6:00/km' }] });
    await stranger.post(`/activities/${id}/join`);
    const page = await openApp(host, { path: `/activities/${id}` });

    await button(page, 'Edit activity').click();
    await page.getByRole('radio', { name: 'Friends only' }).click();
    await button(page, 'Back').click();
    await answer(page, 'Keep editing');
    await button(page, 'Save').click();
    await answer(page, 'Save changes');
    await expect(heading(page, '1 person will lose their seat')).toBeVisible();
    const sent = page.waitForRequest((request) => request.method() === 'PATCH');
    await answer(page, 'Save anyway');

    expect((await sent).postDataJSON()).toEqual({ visibility: 'friends', scope: 'this' });
    await expect(heading(page, 'Morning run')).toBeVisible();
});

test('a host renames all future dates, and extends the series', async ({ newPerson, openApp }) => {
    const host = await newPerson();
    const [, second] = await postSeries(host);
    const page = await openApp(host, { path: `/activities/${second.id}` });

    await button(page, 'Edit activity').click();
    await field(page, 'Title').fill('Long run');
    await button(page, 'Save').click();
    await answer(page, 'All future');
    await button(page, 'Extend series').click();
    await answer(page, '4 more weeks');

    await expect(page.getByText(/^Extended until/)).toBeVisible();
    const titles = (await datesOf(host, second.seriesId)).map(({ title }) => title);
    expect(titles).toEqual(['Morning run', ...Array(6).fill('Long run')]);
});

test('an activity is shared to a group, hidden and brought back', async ({
    newPerson,
    openApp,
}) => {
    const [host, me] = [await newPerson(), await newPerson()];
    const run = await postActivity(host);
    const group = await createGroup(me);
    const page = await openApp(me);
    const card = page.getByRole('article', { name: run.title });
    await card.getByText(run.title).click();

    await button(page, 'More actions').click();
    await button(page, 'Share to group').click();
    await page.getByRole('button', { name: group.name }).click();
    await expect(page.getByText(`Shared to ${group.name}`)).toBeVisible();
    expect(await me.list(groupPath(group, 'activities'))).toMatchObject([{ id: run.id }]);

    await button(page, 'More actions').click();
    await button(page, 'Hide').click();
    await expect(heading(page, 'No activities nearby yet')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(card).toBeVisible();
});

test('sharing an activity that a moderator removed shows the error message', async ({
    newPerson,
    openApp,
}) => {
    const [owner, member] = [await newPerson(), await newPerson()];
    const group = await createGroup(owner, { members: [member] });
    const activity = await postActivity(member);
    await member.post(pathOf(activity, 'shares'), { groupId: group.id });
    await owner.delete(pathOf(activity, 'shares', group.id));
    const page = await openApp(member, { path: pathOf(activity) });

    await button(page, 'More actions').click();
    await button(page, 'Share to group').click();
    await page.getByRole('button', { name: group.name }).click();

    await expect(page.getByRole('alert')).toHaveText("A moderator took this off the group's page");
    await screenshot(page, 'share-removed');
});
