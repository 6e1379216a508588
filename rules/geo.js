import { z } from 'zod';

export const EARTH_RADIUS_KM = 6371;

/** How far suggestions and notices of friends' activities reach. */
export const NEARBY_KM = 50;

// PostgreSQL fails on arithmetic that underflows, as squaring 1e-200 does.
const dropDust = (value) => (Math.abs(value) < 1e-12 ? 0 : value);

const degrees = (name, limit) => {
    const message = `${name} must be between -${limit} and ${limit}`;
    return z
        .number('Pick a place on the map')
        .min(-limit, message)
        .max(limit, message)
        .overwrite(dropDust);
};

export const latitude = degrees('Latitude', 90);
export const longitude = degrees('Longitude', 180);
export const point = z.object({ lat: latitude, lng: longitude }, 'Pick a place on the map');

export const radiansOf = (angle) => (angle * Math.PI) / 180;

export function haversineKm(from, to) {
    const halfChordSquared =
        Math.sin(radiansOf(to.lat - from.lat) / 2) ** 2 +
        Math.cos(radiansOf(from.lat)) *
            Math.cos(radiansOf(to.lat)) *
            Math.sin(radiansOf(to.lng - from.lng) / 2) ** 2;
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}

/** Two decimals, about 1 km: an area rather than an address. */
export function roundCoordinate(coordinate) {
    return Math.round(coordinate * 100) / 100;
}
