// The grid that the `cell` column of activities is computed on.
import { EARTH_RADIUS_KM, radiansOf } from '@turnout/rules/geo.js';

const CELLS_PER_DEGREE = 4;
const COLUMNS = 360 * CELLS_PER_DEGREE;
// An activity's cell is that of its rounded pin, which can lie this far from the real one.
const ROUNDING_MARGIN = 0.0051;

const toDegrees = (radians) => (radians * 180) / Math.PI;

/** How many degrees of latitude and longitude a circle reaches from its centre. */
export function reachOf(centre, radiusKm) {
    const angle = radiusKm / EARTH_RADIUS_KM;
    const sine = Math.sin(angle) / Math.cos(radiansOf(centre.lat));
    // A circle that holds a pole touches every longitude.
    return { lat: toDegrees(angle), lng: sine >= 1 ? 180 : toDegrees(Math.asin(sine)) };
}

const withMargin = ({ west, south, east, north }) => ({
    west: west - ROUNDING_MARGIN,
    south: south - ROUNDING_MARGIN,
    east: east + ROUNDING_MARGIN,
    north: north + ROUNDING_MARGIN,
});

/**
 * Edges that hold every match of a search: its circle's, narrowed to `box` away from the
 * antimeridian. Across it, `west` is under -180 or `east` over 180.
 */
export function edgesAround(centre, radiusKm, box) {
    const reach = reachOf(centre, radiusKm);
    const [west, east] = [centre.lng - reach.lng, centre.lng + reach.lng];
    const [south, north] = [centre.lat - reach.lat, centre.lat + reach.lat];
    if (!box || box.west > box.east || west < -180 || east > 180)
        return withMargin({ west, south, east, north });
    return withMargin({
        west: Math.max(west, box.west),
        south: Math.max(south, box.south),
        east: Math.min(east, box.east),
        north: Math.min(north, box.north),
    });
}

/**
 * A bounding box inside the search circle. Any pin in it is within `radiusKm` of `centre`, before
 * and after rounding. It is empty when `radiusKm` is too small for the rounding margin.
 */
export function getInscribedBox(centre, radiusKm) {
    const halfHeight = toDegrees(Math.SQRT2 * Math.sin(radiusKm / EARTH_RADIUS_KM / 2));
    // A degree of longitude is longest at the latitude nearest to the equator.
    const minAbsoluteLatitude = Math.max(0, Math.abs(centre.lat) - halfHeight);
    const halfWidth = halfHeight / Math.cos(radiansOf(minAbsoluteLatitude));
    return {
        west: centre.lng - halfWidth + ROUNDING_MARGIN,
        south: centre.lat - halfHeight + ROUNDING_MARGIN,
        east: centre.lng + halfWidth - ROUNDING_MARGIN,
        north: centre.lat + halfHeight - ROUNDING_MARGIN,
    };
}

/** Every cell that the edges touch. */
export function cellsWithin({ west, south, east, north }) {
    const index = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
    const firstColumn = index(west + 180);
    const width = Math.min(index(east + 180) - firstColumn + 1, COLUMNS);

    const cells = [];
    for (let row = index(south + 90); row <= index(north + 90); row += 1) {
        for (let step = 0; step < width; step += 1) {
            cells.push(row * COLUMNS + ((firstColumn + step + COLUMNS) % COLUMNS));
        }
    }
    return cells;
}
