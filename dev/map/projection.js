import { ZOOM } from '../../src/constants/map';
import { boxOnGlobe, clamp, worldSize, wrapLongitude } from '../../src/utils/mapGeometry';

// A world position is { x, y } from 0 to 1 on the Web Mercator square. A view is the position at
// its centre with a zoom, and a frame is a view with a width and height in points.

const RADIANS = Math.PI / 180;

export function toWorld({ lat, lng }) {
    const y = 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI);
    return { x: lng / 360 + 0.5, y: clamp(y, 0, 1) };
}

export function toPoint({ x, y }) {
    return {
        lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS,
        lng: wrapLongitude((x - 0.5) * 360),
    };
}

export const toView = ({ center, zoom }) => ({ ...toWorld(center), zoom });

/** How far east `to` lies, the short way round the globe. */
const eastward = (from, to) => to.x - from.x - Math.round(to.x - from.x);

export function toScreen(position, frame) {
    const size = worldSize(frame.zoom);
    return {
        x: eastward(frame, position) * size + frame.width / 2,
        y: (position.y - frame.y) * size + frame.height / 2,
    };
}

export function panBy(view, dx, dy) {
    const size = worldSize(view.zoom);
    return { x: view.x - dx / size, y: clamp(view.y - dy / size, 0, 1), zoom: view.zoom };
}

export function fromScreen({ x, y }, frame) {
    return panBy(frame, frame.width / 2 - x, frame.height / 2 - y);
}

/** Zooms while the ground under `focus` stays where it is on the screen. */
export function zoomBy(frame, levels, focus = { x: frame.width / 2, y: frame.height / 2 }) {
    const zoom = clamp(frame.zoom + levels, ZOOM.world, ZOOM.closest);
    const centredOnFocus = { ...fromScreen(focus, frame), zoom };
    return panBy(centredOnFocus, focus.x - frame.width / 2, focus.y - frame.height / 2);
}

export function viewBetween(from, to, share) {
    return {
        x: from.x + eastward(from, to) * share,
        y: from.y + (to.y - from.y) * share,
        zoom: from.zoom + (to.zoom - from.zoom) * share,
    };
}

export function visibleBox(frame) {
    const southWest = toPoint(fromScreen({ x: 0, y: frame.height }, frame));
    const northEast = toPoint(fromScreen({ x: frame.width, y: 0 }, frame));
    const east = southWest.lng + (frame.width / worldSize(frame.zoom)) * 360;
    return boxOnGlobe([southWest.lng, southWest.lat, east, northEast.lat]);
}
