import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { App } from '../../../App';
import { PillButton } from '../../../src/components/common/PillButton';
import { Screen } from '../../../src/components/common/Screen';
import { useSession } from '../../../src/hooks/useSession';
import { memoryReminders } from '../support/memoryReminders';
import { memoryTokenStore } from '../support/memoryTokenStore';
import { scriptedServer } from '../support/scriptedServer';
import { scriptedSocket } from '../support/scriptedSocket';

function MockFeed() {
    return <PillButton label="Sign out" onPress={useSession().signOut} />;
}

function MockActivity({ route }) {
    if (route.params.id === 'broken') throw new Error('A screen crashed');
    return <Screen title={`Activity ${route.params.id}`} />;
}

function MockBadge() {
    return <Text>7</Text>;
}

jest.mock('../../../src/navigation/areas', () => ({
    TABS: [{ name: 'Feed', component: MockFeed, path: '', icon: 'home', Badge: MockBadge }],
    SCREENS: [{ name: 'Activity', component: MockActivity, path: 'activities/:id' }],
}));

const NEWCOMER = { id: 'ana', isNew: true, sports: [], homeLat: null, homeLng: null };
const MEMBER = { ...NEWCOMER, isNew: false, homeLat: 41.9, homeLng: -87.6 };

async function press(name, role = 'button') {
    const control = await screen.findByRole(role, { name });
    await act(async () => fireEvent.press(control));
}

const receiveLink = (url) =>
    act(async () =>
        Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })),
    );

function launch({ url = null, token, me }) {
    Linking.getInitialURL.mockResolvedValue(url);
    const parts = {
        googleSignIn: { requestIdToken: async () => 'id-token' },
        tokenStore: memoryTokenStore(token),
        locator: { locate: async () => ({ status: 'found', point: { lat: 41.9, lng: -87.6 } }) },
        reminders: memoryReminders(),
        WebSocket: scriptedSocket(),
        MapCanvas: () => null,
        httpAdapter: scriptedServer({
            'POST /auth/google': () => [200, { token: 'token' }],
            'GET /me': () => [200, me],
            'PATCH /me': () => [200, MEMBER],
        }),
    };
    render(<App apiUrl="http://127.0.0.1" parts={parts} />);
}

test('a launch link waits through Sign in and Profile setup, above the tabs, and opens once', async () => {
    launch({ url: 'turnout://activities/a1', me: NEWCOMER });
    const joinTurnout = async () => {
        await press('Continue with Google');
        fireEvent.changeText(await screen.findByLabelText('Display name'), 'Ana Silva');
        await press('Use my location');
        await press('I accept the community rules', 'checkbox');
        await press('Get started');
    };
    await joinTurnout();
    expect(await screen.findByText('Activity a1')).toBeOnTheScreen();

    await press('Back');
    await press('Sign out');
    await joinTurnout();
    expect(await screen.findByText('Sign out')).toBeOnTheScreen();
    expect(screen.queryByText('Activity a1')).toBeNull();
});

test("a link that arrives on Sign in outlasts Google's redirect", async () => {
    launch({ me: MEMBER });
    await screen.findByText('Continue with Google');
    await receiveLink('turnout://activities/a2');
    await receiveLink('app.turnout.mobile:/oauthredirect?code=1');
    await press('Continue with Google');
    expect(await screen.findByText('Activity a2')).toBeOnTheScreen();
});

test('a screen that crashes offers a restart, which opens the tabs and their badges', async () => {
    const report = jest.spyOn(console, 'error').mockImplementation(() => {});
    launch({ url: 'turnout://activities/broken', token: 'token', me: MEMBER });
    await press('Restart');
    expect(await screen.findByText('Sign out')).toBeOnTheScreen();
    expect(screen.getAllByText('7')).not.toHaveLength(0);
    report.mockRestore();
});
