// The grid that the `cell` column of activities is computed on.
import { EARTH_RADIUS_KM, toRadians } from '@turnout/rules/geo.js';

const CELLS_PER_DEGREE = 4;
const COLUMNS = 360 * CELLS_PER_DEGREE;
// An activity's cell is that of its rounded pin, which can lie this far from the real one.
const ROUNDING_MARGIN = 0.0051;

const toDegrees = (radians) => (radians * 180) / Math.PI;

/** How many degrees of latitude and longitude a circle reaches from its centre. */
export function reachOf(centre, radiusKm) {
    const angle = radiusKm / EARTH_RADIUS_KM;
    const sine = Math.sin(angle) / Math.cos(toRadians(centre.lat));
    // A circle that holds a pole touches every longitude.
    return { lat: toDegrees(angle), lng: sine >= 1 ? 180 : toDegrees(Math.asin(sine)) };
}

function span(centre, reach) {
    return [-1, 1].map((side) =>
        Math.floor((centre + side * (reach + ROUNDING_MARGIN)) * CELLS_PER_DEGREE),
    );
}

/** Every cell that can hold an activity within `radiusKm` of `centre`. */
export function cellsAround(centre, radiusKm) {
    const reach = reachOf(centre, radiusKm);
    const [firstRow, lastRow] = span(centre.lat + 90, reach.lat);
    const [firstColumn, lastColumn] = span(centre.lng + 180, reach.lng);
    const width = Math.min(lastColumn - firstColumn + 1, COLUMNS);

    const cells = [];
    for (let row = firstRow; row <= lastRow; row += 1) {
        for (let step = 0; step < width; step += 1) {
            cells.push(row * COLUMNS + ((firstColumn + step + COLUMNS) % COLUMNS));
        }
    }
    return cells;
}
