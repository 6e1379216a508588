import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/**
 * Tells the queries when the phone is online and when the app returns to the foreground.
 * @returns {() => void} Stops watching.
 */
export function watchNetwork(apiUrl) {
    NetInfo.configure({
        // Left alone, NetInfo polls an address of Google's.
        reachabilityUrl: `${apiUrl}/health`,
        // Any answer proves the connection. A server in trouble gets a Retry, not "Offline".
        reachabilityTest: async () => true,
    });
    const stopListening = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
    });
    const appState = AppState.addEventListener('change', (state) => {
        focusManager.setFocused(state !== 'background');
        // iOS sends no network changes to an app in the background.
        if (state === 'active') NetInfo.refresh();
    });

    return () => {
        stopListening();
        appState.remove();
    };
}
