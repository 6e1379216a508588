import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { CLOSE_CODES } from '@turnout/rules/realtime.js';
import { Platform, Text } from 'react-native';
import { App } from '../../../App';
import { memoryReminders } from '../support/memoryReminders';
import { memoryTokenStore } from '../support/memoryTokenStore';
import { refusal, scriptedServer } from '../support/scriptedServer';
import { scriptedSocket } from '../support/scriptedSocket';

function MockActivity({ route }) {
    return <Text>Activity {route.params.activityId}</Text>;
}

jest.mock('../../../src/navigation/areas', () => {
    const { tab, screens } = jest.requireActual('../../../src/navigation/areas/notifications');
    return { TABS: [tab], SCREENS: [...screens, { name: 'Activity', component: MockActivity }] };
});

const HOUR_MS = 3_600_000;
const NOW = Date.now();

function plan(id, hoursAway, fields) {
    const startAt = new Date(NOW + hoursAway * HOUR_MS).toISOString();
    return {
        id,
        title: id,
        placeLabel: 'The gate',
        startAt,
        status: 'scheduled',
        myStatus: 'going',
        ...fields,
    };
}

async function launch({ plans = [], answer } = {}) {
    const server = {
        plans,
        notifications: [],
        me: [200, { id: 'ana', homeLat: 41, homeLng: -87 }],
    };
    const reminders = memoryReminders({ answer });
    const WebSocket = scriptedSocket();
    const httpAdapter = scriptedServer({
        'GET /me': () => server.me,
        'GET /me/plans'({ params: { cursor = 0 } }) {
            const end = cursor + 20;
            return [
                200,
                {
                    items: server.plans.slice(cursor, end),
                    nextCursor: end < server.plans.length ? end : null,
                },
            ];
        },
        'GET /notifications': () => [
            200,
            {
                items: server.notifications,
                nextCursor: null,
                unreadCount: server.notifications.length,
            },
        ],
        'GET /notifications/settings': () => [200, { cheer: true }],
    });
    const locator = { locate: async () => ({ status: 'denied' }) };
    const parts = {
        tokenStore: memoryTokenStore('token'),
        locator,
        reminders,
        WebSocket,
        httpAdapter,
    };
    render(<App apiUrl="http://127.0.0.1" parts={parts} />);

    const { sockets } = WebSocket;
    await screen.findByText('No notifications yet');
    await waitFor(() => expect(sockets).toHaveLength(1));
    const expectReminders = (ids) =>
        waitFor(() => expect(reminders.scheduled.map(({ activityId }) => activityId)).toEqual(ids));
    return { server, sockets, reminders, expectReminders };
}

async function leaveAndReturn() {
    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));
}

const openSettings = () =>
    fireEvent.press(screen.getByRole('button', { name: 'Notification settings' }));

async function flip(label, on) {
    const control = await screen.findByLabelText(label);
    await act(async () => fireEvent(control, 'valueChange', on));
}

const isOn = (label) =>
    screen.getByLabelText(label).props[Platform.select({ ios: 'value', android: 'on' })];

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test.each(['join', 'resync'])('a %s event refreshes the list and the badge', async (type) => {
    const { server, sockets } = await launch();
    server.notifications = [
        {
            id: '1',
            type: 'join',
            actor: { displayName: 'Ben' },
            activityTitle: 'Padel',
            createdAt: NOW,
        },
    ];
    sockets[0].emit({ type });

    expect(await screen.findByText('Ben joined Padel')).toBeOnTheScreen();
    expect(await screen.findAllByText('1')).not.toHaveLength(0);
});

test('the nearest 50 plans that I am going to get a reminder an hour before', async () => {
    const weekly = Array.from({ length: 70 }, (_, week) => plan(`week ${week}`, 24 + week * 168));
    const skipped = [
        plan('about to start', 0.5),
        plan('waiting', 2, { myStatus: 'waiting' }),
        plan('cancelled', 3, { status: 'cancelled' }),
    ];
    const { reminders, expectReminders } = await launch({ plans: [...skipped, ...weekly] });

    await expectReminders(weekly.slice(0, 50).map(({ id }) => id));
    expect(reminders.scheduled[0].at).toEqual(new Date(NOW + 23 * HOUR_MS));
    await act(async () => reminders.tap('week 0'));
    expect(await screen.findByText('Activity week 0')).toBeOnTheScreen();
});

test('reminders ask once, follow events and the foreground, and end with the session', async () => {
    const { server, sockets, reminders, expectReminders } = await launch();
    expect(reminders.prompts).toBe(0);

    server.plans = [plan('padel', 5)];
    sockets[0].emit({ type: 'waitlist_promoted', activityId: 'padel' });
    await expectReminders(['padel']);

    server.plans = [plan('hike', 9)];
    await leaveAndReturn();
    await expectReminders(['hike']);
    expect(reminders.prompts).toBe(1);
    await waitFor(() => expect(sockets.map(({ readyState }) => readyState)).toEqual([3, 0]));

    server.me = refusal(401, 'unauthorized');
    sockets[1].close(CLOSE_CODES.sessionEnded);
    await screen.findByText('Continue with Google');
    await expectReminders([]);
});

test('the switch turns reminders off and on', async () => {
    const { expectReminders } = await launch({ plans: [plan('padel', 5)] });
    await expectReminders(['padel']);
    openSettings();
    await flip('Reminders', false);
    await expectReminders([]);
    await flip('Reminders', true);
    await expectReminders(['padel']);
});

test('a switch that the phone or the server refuses goes back, and says why', async () => {
    const { reminders } = await launch({ plans: [plan('padel', 5)], answer: false });
    openSettings();
    await flip('Reminders', true);
    await screen.findByText("Allow notifications for Turnout in your phone's settings.");
    expect(isOn('Reminders')).toBe(false);
    expect(reminders.scheduled).toEqual([]);

    await flip('Cheers', false);
    await screen.findByText(/Can't reach Turnout/);
    await waitFor(() => expect(isOn('Cheers')).toBe(true));
});
