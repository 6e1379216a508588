import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

// The mocks that these libraries publish for their native halves.
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Android's date and time dialogs, which a test answers through `open`.
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}

// The cache keeps entries for weeks, and those timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
    setInterval: (callback, delay) => setInterval(callback, delay).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    clearInterval: (timer) => clearInterval(timer),
});

// A first render compiles React Native's lazy modules, which is slow on a small machine.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
    onlineManager.setOnline(true);
    return AsyncStorage.clear();
});
