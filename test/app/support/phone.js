import NetInfo from '@react-native-community/netinfo';
import { act, render } from '@testing-library/react-native';
import { Linking, View } from 'react-native';
import { App } from '../../../App';
import { createClient } from '../../support/client';
import { CHICAGO } from '../../support/people';
import { memoryReminders } from './memoryReminders';
import { memoryTokenStore } from './memoryTokenStore';
import { adapterFor } from './scriptedServer';
import { scriptedSocket } from './scriptedSocket';

const MapCanvas = (props) => <View testID="map" {...props} />;

/** The parts of a phone that talks to the in-memory `server`, with `person` signed in if given. */
export function createPhone(server, person) {
    async function requestIdToken() {
        const subject = person?.subject ?? 'newcomer';
        return (await createClient(server).post('/dev/id-token', { subject })).idToken;
    }

    return {
        googleSignIn: { requestIdToken },
        tokenStore: memoryTokenStore(person?.token),
        locator: { locate: async () => ({ status: 'found', point: CHICAGO }) },
        MapCanvas,
        reminders: memoryReminders(),
        WebSocket: scriptedSocket(),
        httpAdapter: adapterFor(server),
    };
}

/** Starts the whole app, from a link if `path` is given. */
export async function launch(parts, path) {
    // Time then passes only while a test waits, so no library's timer fires between two steps.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    Linking.getInitialURL.mockResolvedValue(path ? `turnout://${path}` : null);
    render(<App apiUrl="http://127.0.0.1" parts={parts} />);
    await act(async () => {});
    return parts;
}

export function setConnected(isConnected) {
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    return act(async () => listener({ isConnected, isInternetReachable: isConnected }));
}

export function receiveLink(url) {
    return act(async () => {
        Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url }));
    });
}
