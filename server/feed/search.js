import { isInsider, isListedFor, knownPlace } from '../activities/visibility.js';
import { join, sql } from '../database/sql.js';
import { dayBounds, knownTimeZone } from '../time.js';
import { cellsWithin, edgesAround, getInscribedBox } from './grid.js';
import { searchCentreOf } from './origin.js';

/** Compares the exact pin, so the bounds must allow for the rounding of a hidden pin. */
function isWithinBounds({ west, south, east, north }) {
    return sql`(a.lat between ${south} and ${north} and a.lng between ${west} and ${east})`;
}

/** Only a shortcut: it is too wide to drop a match, so it tells nothing of a hidden pin. */
function nearEdges({ west, south, east, north }) {
    const wraps = west < -180 || east > 180;
    return isWithinBounds({ south, north, west: wraps ? -180 : west, east: wraps ? 180 : east });
}

function inBox(place, { west, south, east, north }) {
    // A box whose west edge is east of its east edge crosses the antimeridian.
    const between = west <= east ? sql`and` : sql`or`;
    return sql`${place.lat} between ${south} and ${north}
        and (${place.lng} >= ${west} ${between} ${place.lng} <= ${east})`;
}

/** Most rows pass the inscribed-box comparison, which skips the slower `distanceKm` expression. */
function isWithinRadius(distanceKm, origin, radiusKm) {
    const inscribedBox = getInscribedBox(origin, radiusKm);
    return sql`(${isWithinBounds(inscribedBox)} or ${distanceKm} <= ${radiusKm})`;
}

/** Turns the query that the Feed and the Map share into cells to read and a condition on `a`. */
export function nearbySearch(viewer, query, now, options) {
    const origin = searchCentreOf(viewer, query);
    const place = knownPlace(isInsider(viewer.id), origin);
    const timeZone = query.tz ? knownTimeZone(query.tz, 'tz') : 'UTC';

    const edges = edgesAround(origin, query.radius, query.box);
    const conditions = [sql`a.status <> 'completed' and a.start_at > ${now}`, nearEdges(edges)];
    if (query.sport) conditions.push(sql`a.sport = ${query.sport}`);
    if (query.date) {
        const [from, until] = dayBounds(query.date, timeZone);
        conditions.push(sql`a.start_at >= ${from} and a.start_at < ${until}`);
    }
    if (query.box) conditions.push(inBox(place, query.box));
    conditions.push(
        isWithinRadius(place.distanceKm, origin, query.radius),
        isListedFor(viewer.id, options),
    );

    return {
        origin,
        place,
        cells: sql`unnest(${cellsWithin(edges)}::integer[]) searched (cell)`,
        matches: join(conditions, ' and '),
    };
}
