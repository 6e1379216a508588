import { kmPerPoint } from '../../src/utils/mapGeometry';
import { toPoint } from './projection';

const LONGEST = 90;

/** A round distance for the scale bar and the grid, with its length in points. */
export function scaleOf(view) {
    const pointKm = kmPerPoint(toPoint(view).lat, view.zoom);
    const decade = 10 ** Math.floor(Math.log10(pointKm * LONGEST));
    const km = ([5, 2].find((step) => step * decade <= pointKm * LONGEST) ?? 1) * decade;
    return { length: km / pointKm, text: km < 1 ? `${Math.round(km * 1000)} m` : `${km} km` };
}
