import { screen, waitFor } from '@testing-library/react-native';
import { SCREENS, TABS } from '../../../src/navigation/areas';
import { expectText, press } from '../support/gestures';
import { nativeFaults } from '../support/nativeFaults';
import { createPhone, launch } from '../support/phone';
import { scriptedServer } from '../support/scriptedServer';
import { buildTown } from '../support/town';

const ACTIVITY = 'activities/:activityId';

/** What each screen `shows` once it has loaded. One without a link is reached `from` one, `by` taps. */
const VISITS = {
    Feed: { shows: 'Morning run' },
    Map: { shows: /2 activities/ },
    Groups: { shows: 'Lakefront Runners' },
    Notifications: { shows: /mentioned you/ },
    Profile: { shows: '@ana' },
    NotificationSettings: { shows: /Mentions/ },
    Activity: { shows: /bring water/ },
    CreateActivity: { shows: 'Place name' },
    EditActivity: { shows: 'Place name' },
    SeriesDates: { shows: 'Morning run' },
    Comments: { shows: /bring water/ },
    PhotoViewer: { shows: '1 of 2', from: ACTIVITY, by: [/Photo 1/i] },
    Participants: { shows: 'Ben Okafor' },
    Invite: { shows: 'Cleo Park' },
    Substitutes: { shows: 'Out together 2 times' },
    RollCall: { shows: 'Ben Okafor' },
    Group: { shows: 'Morning run' },
    GroupMembers: { shows: 'Ben Okafor' },
    GroupSettings: { shows: 'Delete group' },
    EditGroup: { shows: 'Save' },
    TransferGroup: { shows: 'Ben Okafor' },
    ModerationQueue: { shows: 'Cleo Park' },
    CreateGroup: { shows: /Who can join/ },
    People: { shows: 'Cleo Park' },
    Person: { shows: 'Padel doubles' },
    EditProfile: { shows: 'Display name' },
    Record: { shows: 'Ben Okafor' },
    Blocked: { shows: 'Dev Shah' },
    Hidden: { shows: 'Hill repeats' },
    Report: { shows: /Spam/, from: 'people/:userId', by: [/^More/, /^Report/] },
    DeleteAccount: { shows: 'Delete my account' },
    Link: { shows: /bring water/ },
    ShareLink: { shows: /secret/, from: ACTIVITY, by: ['Share link'] },
    CalendarSubscription: { shows: /secret/ },
};

let town;

beforeAll(async () => {
    town = await buildTown();
});

test.each([...TABS, ...SCREENS])('$name draws as a phone needs it to', async ({ name, path }) => {
    expect(VISITS).toHaveProperty(name);
    const { shows, from = path, by = [] } = VISITS[name];
    const phone = createPhone(town.server, town.ana);
    const httpAdapter = scriptedServer(town.otherAnswers, phone.httpAdapter);

    await launch(
        { ...phone, httpAdapter },
        from.replace(/:(\w+)/g, (_, param) => town.params[param]),
    );
    for (const control of by) await press(control);
    await expectText(shows);
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

    expect(screen.queryAllByText(/didn't load|no longer available/).length).toBe(0);
    expect(nativeFaults(screen.toJSON())).toEqual([]);
});
