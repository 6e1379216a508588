import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PillButton } from '../../../src/components/common/PillButton';
import { Screen } from '../../../src/components/common/Screen';
import { useSession } from '../../../src/hooks/useSession';
import { press, type } from '../support/gestures';
import { createPhone, launch, receiveLink } from '../support/phone';
import { scriptedServer } from '../support/scriptedServer';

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

function launchAs(me, { path, token } = {}) {
    const parts = {
        ...createPhone(null, { token }),
        googleSignIn: { requestIdToken: async () => 'id-token' },
        httpAdapter: scriptedServer({
            'POST /auth/google': () => [200, { token: 'token' }],
            'GET /me': () => [200, me],
            'PATCH /me': () => [200, MEMBER],
        }),
    };
    return launch(parts, path);
}

test('a launch link waits through Sign in and Profile setup, above the tabs, and opens once', async () => {
    await launchAs(NEWCOMER, { path: 'activities/a1' });
    const joinTurnout = async () => {
        await press('Continue with Google');
        await type('Display name', 'Ana Silva');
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
    await launchAs(MEMBER);
    await screen.findByText('Continue with Google');
    await receiveLink('turnout://activities/a2');
    await receiveLink('app.turnout.mobile:/oauthredirect?code=1');
    await press('Continue with Google');
    expect(await screen.findByText('Activity a2')).toBeOnTheScreen();
});

test('a screen that crashes offers a restart, which opens the tabs and their badges', async () => {
    const report = jest.spyOn(console, 'error').mockImplementation(() => {});
    await launchAs(MEMBER, { path: 'activities/broken', token: 'token' });
    await press('Restart');
    expect(await screen.findByText('Sign out')).toBeOnTheScreen();
    expect(screen.getAllByText('7')).not.toHaveLength(0);
    report.mockRestore();
});
