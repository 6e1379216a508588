import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { postActivity } from '../../support/activities';
import { comment, threadOf } from '../../support/comments';
import { befriend, signIn } from '../../support/people';
import { pathOf, statusOf } from '../../support/seats';
import { expectNoText, expectText, press, type } from '../support/gestures';
import { nativeFaults } from '../support/nativeFaults';
import { createPhone, launch, setConnected } from '../support/phone';
import { pickMoment, pickOption } from '../support/pickers';
import { gatherPeople } from '../support/town';

let server, ana, ben, cleo;

const openAs = (person, path) => launch(createPhone(server, person), path);
const button = (name) => screen.getByRole('button', { name });
const expectNoNativeFaults = () => expect(nativeFaults(screen.toJSON())).toEqual([]);

beforeEach(async () => {
    ({ server, ana, ben, cleo } = await gatherPeople());
});

test('a newcomer signs in, sets up a profile and reaches the empty Feed', async () => {
    const phone = await openAs(null);
    await expectText('Continue with Google');
    expectNoNativeFaults();
    await press('Continue with Google');
    await type('Display name', 'Zoë Núñez');
    await type('Handle', 'ben');
    await press('Padel', 'checkbox');
    await press('Use my location');
    await press('I accept the community rules', 'checkbox');
    await press('Get started');
    await expectText('That handle is taken');
    expectNoNativeFaults();

    await type('Handle', '@Zoe');
    await press('Get started');
    await expectText('No activities nearby yet');
    expect(await phone.tokenStore.read()).not.toBeNull();
    const zoe = await signIn(server, 'newcomer');
    expect(await zoe.get('/me')).toMatchObject({
        displayName: 'Zoë Núñez',
        handle: 'zoe',
        sports: ['padel'],
    });
});

test("a run is posted through the phone's own pickers", async () => {
    const day = addDays(new Date(), 10);
    const clock = { hours: 7, minutes: 30, seconds: 0, milliseconds: 0 };
    const pin = { lat: 41.91, lng: -87.62 };
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await ana.patch('/me', { sports: ['hike'] });
    await openAs(ana);

    await press('Create activity');
    await pickOption('Sport', 'Run');
    await type('Place name', 'The fountain');
    await act(async () => fireEvent.press(screen.getByTestId('map'), pin));
    await pickMoment('Date', 'date', day);
    await pickMoment('Start time', 'time', set(new Date(), clock));
    await pickOption('Pace level', 'Hard');
    await type('Capacity', '4');
    await press('Post');

    await expectText('Invite friends');
    expect(await ben.list('/activities')).toMatchObject([
        {
            ...pin,
            sport: 'run',
            placeLabel: 'The fountain',
            startAt: set(day, clock).toISOString(),
            paceLevel: 'hard',
            capacity: 4,
        },
    ]);
    // The modal picker hands the picker inside it an older prop, which development builds point out.
    expect(warn.mock.calls).toEqual([[expect.stringContaining('`onChange` is deprecated')]]);
});

test('one tap on the Feed joins', async () => {
    const run = await postActivity(ben, { capacity: 4 });
    await openAs(ana);
    await press('Join');
    await expectText(/^2.*4 going/);
    expect(await statusOf(ana, run)).toBe('going');
});

test('an activity that filled up meanwhile says so', async () => {
    const game = await postActivity(ben, { capacity: 2 });
    await openAs(ana);
    await expectText(game.title);
    await cleo.post(pathOf(game, 'join'));

    await press('Join');
    await expectText('Activity is full');
    expectNoNativeFaults();
    await press('Not now');
    await expectText(/^2.*2 going/);
    expect(await statusOf(ana, game)).toBeNull();
});

test('a card opens its activity, where a comment mentions a friend', async () => {
    await befriend(ana, cleo);
    const run = await postActivity(ben, { description: 'Two laps of the park.' });
    await openAs(ana);
    await press(/Morning run/);
    await expectText('Two laps of the park.');

    await press('Add a comment');
    await type('Add a comment', 'Coming @cl');
    const caretAtEnd = { nativeEvent: { selection: { start: 10, end: 10 } } };
    fireEvent(screen.getByLabelText('Add a comment'), 'selectionChange', caretAtEnd);
    await press(/Cleo Park/);
    await press('Send');

    await expectText('Coming @cleo');
    expect(await threadOf(ben, run)).toEqual(['Coming @cleo']);
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

test('a socket event raises the badge, and its notification opens the comment', async () => {
    await befriend(ana, ben);
    const run = await postActivity(ben);
    const phone = await openAs(ana);
    await expectText(run.title);
    const tab = within(screen.getByRole(/tab|button/, { name: /^Notifications/ }));
    const hasBadge = () => tab.queryAllByText('1', { includeHiddenElements: true }).length > 0;
    await waitFor(() => expect(phone.WebSocket.sockets).toHaveLength(1));
    const [socket] = phone.WebSocket.sockets;
    // Opening refetches by itself, which must be over before the event can take the credit.
    socket.accept();
    await act(() => jest.advanceTimersByTimeAsync(1000));

    const { id } = await comment(ben, run, '@ana nice');
    expect(hasBadge()).toBe(false);
    socket.emit({ type: 'mention', targetId: id, id: 'event', createdAt: new Date() });
    await waitFor(() => expect(hasBadge()).toBe(true));

    fireEvent.press(screen.getByText('Notifications'));
    await press(/mentioned you/);
    await expectText('Comments');
    await expectText('@ana nice');
    await waitFor(() => expect(hasBadge()).toBe(false));
});

test('offline, the Feed stays readable and nothing can be joined or posted', async () => {
    const run = await postActivity(ben);
    await openAs(ana);
    await expectText(run.title);

    await setConnected(false);
    await expectText('Offline');
    expect(button('Join')).toBeDisabled();
    fireEvent.press(button('Join'));
    await press('Create activity');
    await expectText("You're offline");
    expect(button('Post')).toBeDisabled();
    expectNoNativeFaults();

    await press('Back');
    await setConnected(true);
    await expectNoText('Offline');
    expect(button('Join')).toBeEnabled();
    expect(await statusOf(ana, run)).toBeNull();
});

test('a 401 clears the token and returns to Sign in', async () => {
    const run = await postActivity(ben);
    const phone = await openAs(ana);
    await expectText(run.title);
    await ana.delete('/auth/session');

    await press('Join');
    await expectText('Continue with Google');
    await expectText('You were signed out. Sign in to continue.');
    expect(await phone.tokenStore.read()).toBeNull();
});
