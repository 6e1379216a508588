import * as Location from 'expo-location';

const RECENT_ENOUGH = { maxAge: 2 * 60_000, requiredAccuracy: 200 };
const FIX_TIMEOUT_MS = 8_000;

/** A request for a fix can hang indoors, so it resolves to null after a while. */
function requestFix() {
    let timer;
    return Promise.race([
        Location.getCurrentPositionAsync({
            accuracy: Location.Accuracy.Balanced,
            mayShowUserSettingsDialog: false,
        }),
        new Promise((resolve) => {
            timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
        }),
    ]).finally(() => clearTimeout(timer));
}

async function isAllowed(ask) {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted || !ask || !canAskAgain) return granted;
    return (await Location.requestForegroundPermissionsAsync()).granted;
}

export const locator = {
    /**
     * Where the phone is. Never throws or hangs.
     * @param {{ ask: boolean }} options `ask` allows the system's permission prompt.
     * @returns {Promise<{ status: 'found'|'denied'|'off'|'unavailable', point?: object }>}
     */
    async locate({ ask }) {
        try {
            // First, because iOS reports every app as denied while the services are off.
            if (!(await Location.hasServicesEnabledAsync())) return { status: 'off' };
            if (!(await isAllowed(ask))) return { status: 'denied' };

            const position =
                (await Location.getLastKnownPositionAsync(RECENT_ENOUGH)) ?? (await requestFix());
            if (!position) return { status: 'unavailable' };

            const { latitude, longitude } = position.coords;
            return { status: 'found', point: { lat: latitude, lng: longitude } };
        } catch {
            return { status: 'unavailable' };
        }
    },
};
