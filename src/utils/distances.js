import { getLocales } from 'expo-localization';

const KM_PER_MILE = 1.609344;
const METRES_PER_FOOT = 0.3048;
const DEVICE_SYSTEM = getLocales()[0].measurementSystem;

function formatAmount(amount) {
    return amount.toLocaleString(undefined, { maximumFractionDigits: amount < 100 ? 1 : 0 });
}

/** "2.4 km", or "1.5 mi" on a device that measures roads in miles. */
export function formatLength(km, system = DEVICE_SYSTEM) {
    return system === 'us' || system === 'uk'
        ? `${formatAmount(km / KM_PER_MILE)} mi`
        : `${formatAmount(km)} km`;
}

/** "120 m", or "394 ft" on a device set to US units. */
export function formatElevation(metres, system = DEVICE_SYSTEM) {
    const [height, unit] = system === 'us' ? [metres / METRES_PER_FOOT, 'ft'] : [metres, 'm'];
    // Just below sea level, rounding gives a negative zero.
    return `${(Math.round(height) || 0).toLocaleString()} ${unit}`;
}
