import * as Location from 'expo-location';
import { locator } from '../../../src/services/device/locator';

jest.mock('expo-location');

const at = (latitude, longitude) => ({ coords: { latitude, longitude } });
const locate = (ask = false) => locator.locate({ ask });

beforeEach(() => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue(at(3, 4));
});

afterEach(() => jest.useRealTimers());

test('a recent position is used without waiting for a new one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(at(1, 2));
    expect(await locate()).toEqual({ status: 'found', point: { lat: 1, lng: 2 } });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('the system prompt shows only when asked for', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await locate()).toEqual({ status: 'denied' });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(await locate(true)).toEqual({ status: 'found', point: { lat: 3, lng: 4 } });
});

test('services that are off are not reported as a refusal', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await locate(true)).toEqual({ status: 'off' });
});

test('a request that hangs is given up', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const answer = locate();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await answer).toEqual({ status: 'unavailable' });
});

test('a request that fails does not throw', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('No provider'));
    expect(await locate()).toEqual({ status: 'unavailable' });
});
