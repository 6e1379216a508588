import { hoursFromNow } from '../support/activities.js';
import { enrol, pathOf } from '../support/seats.js';
import { datesOf } from '../support/series.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { answer, button, field, heading, shown } from './support/locators.js';

const PACE_GROUPS = [
    { label: 'Chatty', pace: '6:45/km' },
    { label: 'Steady', pace: '5:45/km' },
    { label: 'Tempo', pace: '4:45/km' },
];
const NEWS = 'Storm coming, so we start early.';

const startsOf = (dates) => dates.map(({ startAt }) => startAt);

// In UTC, what is typed into the form reads the same as what the server stores.
test.use({ timezoneId: 'UTC' });

test('a weekly run gets pace groups, and a co-host moves a date, announces it and takes roll call', async ({
    newPerson,
    openApp,
}) => {
    test.slow();
    const [host, cohost, runner] = await Promise.all(
        ['Diego Ramírez', 'Hana Sato', 'Kofi Mensah'].map((displayName) =>
            newPerson({ displayName }),
        ),
    );
    const hostPage = await openApp(host, { path: '/activities/new' });

    await test.step('the host posts the series', async () => {
        const groupAt = (index) => hostPage.getByRole('group', { name: `Pace group ${index + 1}` });
        await field(hostPage, 'Place name').fill('The fountain');
        await hostPage.getByRole('switch', { name: 'Repeat weekly' }).click();
        await button(hostPage, /^More options/).click();
        await expect(button(hostPage, 'Add pace group')).toBeInViewport();
        for (const [index, { label, pace }] of PACE_GROUPS.entries()) {
            await button(hostPage, 'Add pace group').click();
            await field(groupAt(index), 'Name').fill(label);
            await field(groupAt(index), 'Pace').fill(pace);
        }
        await button(hostPage, 'Add pace group').click();
        await field(hostPage, 'Title').fill('Club 10K');
        await button(hostPage, 'Post').click();
        await expect(groupAt(3).getByText('Name this group')).toBeInViewport();
        await button(hostPage, 'Remove pace group 4').click();
        await button(hostPage, 'Post').click();
        await answer(hostPage, 'Meet here');
        await expect(heading(hostPage, 'Other dates')).toBeVisible();
    });
    const [run, ...laterRuns] = await host.list('/me/plans');
    expect((await host.get(pathOf(laterRuns.at(-1)))).paceGroups).toMatchObject(PACE_GROUPS);
    await enrol(run, [runner]);
    const page = await openApp(cohost, { path: pathOf(run) });

    await test.step('a member joins, switches pace group and is made a co-host', async () => {
        await button(page, 'Join').click();
        const sheet = page.getByRole('dialog', { name: 'Pick your pace group' });
        await expect(sheet).toBeVisible();
        await expectAccessible(page);
        await sheet.getByRole('radio', { name: /Tempo/ }).click();
        await expect(sheet).toBeHidden();
        await page.getByRole('radio', { name: /Chatty/ }).click();
        await expect(page.getByRole('radio', { name: /Chatty.*1 going/ })).toBeChecked();

        await button(hostPage, 'Manage people').click();
        await button(hostPage, 'Manage Hana Sato').click();
        await button(hostPage, /^Make co-host/).click();
    });

    await test.step('the co-host moves this date and no other', async () => {
        const [day, clock] = hoursFromNow(0.4).slice(0, 16).split('T');
        await button(page, 'Edit activity').click();
        await expect(page.getByText('Only the host can change this.')).toBeVisible();
        await field(page, 'Date').fill(day);
        await field(page, 'Start time').fill(clock);
        await button(page, 'Save').click();
        await answer(page, 'This one');
        await expect(shown(page, 'Changes saved')).toBeVisible();
        expect(startsOf(await datesOf(host, run.seriesId))).toEqual([
            `${day}T${clock}:00.000Z`,
            ...startsOf(laterRuns),
        ]);
    });

    await test.step('she announces it, and a runner hears of both', async () => {
        await button(page, 'Announce').click();
        await field(page, 'Write an announcement').fill(NEWS);
        await button(page, 'Send').click();
        await expect(page.getByRole('article')).toContainText(NEWS);
        await button(page, 'Back').click();

        const runnerPage = await openApp(runner, { path: '/notifications' });
        await expect(button(runnerPage, /Hana Sato.*announce/)).toBeVisible();
        await button(runnerPage, /Hana Sato changed the time or place/).click();
        await expect(runnerPage.getByRole('article')).toContainText(NEWS);
        await screenshot(runnerPage, 'club-announcement');
    });

    await test.step('she takes roll call', async () => {
        await button(page, 'Take roll call').click();
        await page.getByRole('checkbox', { name: /Diego/ }).click();
        await page.getByRole('checkbox', { name: /Hana/ }).click();
        await expect(shown(page, '2 of 3 here')).toBeVisible();
        await button(page, 'Finish roll call').click();
        await answer(page, 'Finish');
        await expect(page.getByRole('checkbox', { name: /Kofi.*No-show/ })).toBeVisible();
        await expectAccessible(page);
        await screenshot(page, 'club-roll-call');
    });
    expect((await host.get(pathOf(run))).hosting).toMatchObject({
        presentCount: 2,
        absentCount: 1,
    });
});
