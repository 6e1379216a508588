import { EARTH_RADIUS_KM, radiansOf } from '@turnout/rules/geo.js';
import { ZOOM } from '../constants/map';

const EQUATOR_KM = 2 * Math.PI * EARTH_RADIUS_KM;

export const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

/** A map that was panned around the globe reports longitudes beyond ±180. */
export const wrapLongitude = (lng) => lng - 360 * Math.round(lng / 360);

/** The width of the whole world, in points. */
export const worldSize = (zoom) => 512 * 2 ** zoom;

export function kmPerPoint(lat, zoom) {
    return (EQUATOR_KM * Math.cos(radiansOf(lat))) / worldSize(zoom);
}

/** The zoom at which a circle around `center` is `size` points across. */
export function zoomToFit(center, radiusKm, size) {
    const zoom = Math.log2((kmPerPoint(center.lat, 0) * size) / (2 * radiusKm));
    return clamp(zoom, ZOOM.world, ZOOM.street);
}

/** Wraps a box's longitudes. West is then greater than east if it crosses the date line. */
export function boxOnGlobe([west, south, east, north]) {
    if (east - west >= 360) return [-180, south, 180, north];
    return [wrapLongitude(west), south, wrapLongitude(east), north];
}

export function middleOfBox([west, south, east, north]) {
    const width = east - west + (west > east ? 360 : 0);
    return { lat: (south + north) / 2, lng: wrapLongitude(west + width / 2) };
}

/** The box that holds every activity these pins stand for: their spots, or their grid cells. */
export function boxAroundPins(pins, cellDegrees) {
    const span = (values, limit) => {
        const [least, most] = [Math.min(...values), Math.max(...values)];
        if (cellDegrees === 0) return [least, most];
        return [Math.floor(least / cellDegrees), Math.floor(most / cellDegrees) + 1].map((cell) =>
            clamp(cell * cellDegrees, -limit, limit),
        );
    };
    const [west, east] = span(
        pins.map((pin) => pin.lng),
        180,
    );
    const [south, north] = span(
        pins.map((pin) => pin.lat),
        90,
    );
    return [west, south, east, north];
}

export const toPosition = ({ lat, lng }) => [lng, lat];

/** The point is repeated in the properties, because map tiles round a feature's geometry. */
export function toFeature(point) {
    return {
        type: 'Feature',
        properties: point,
        geometry: { type: 'Point', coordinates: toPosition(point) },
    };
}

/** For example "41.8962° N, 87.6372° W". */
export function formatCoordinates({ lat, lng }, decimals = 4) {
    const degrees = (value) => `${Math.abs(value).toFixed(decimals)}°`;
    return `${degrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${degrees(lng)} ${lng < 0 ? 'W' : 'E'}`;
}
