import { sql } from '../database/sql.js';
import { reachOf } from './grid.js';
import { nearbySearch } from './search.js';

const MAX_EXACT_SPOTS = 500;
const CELLS_ACROSS = 24;

/** A power of two, so that cell edges are exact and pins keep still while the map pans. */
function mergeCellDegrees(origin, { radius, box }) {
    const height = Math.min(
        2 * reachOf(origin, radius).lat,
        box ? box.north - box.south : Infinity,
    );
    return 2 ** Math.ceil(Math.log2(Math.max(height, 0.001) / CELLS_ACROSS));
}

/** Every match of the feed's query: one pin a spot, or one a grid cell where spots are many. */
export async function listPins(db, viewer, query) {
    const { origin, place, cells, matches } = nearbySearch(viewer, query, db.now());
    const cellDegrees = mergeCellDegrees(origin, query);
    const items = await db.many(sql`
        with spots as (
            select lat, lng, count(*), (array_agg(id))[1] as id, (array_agg(sport))[1] as sport
            from ${cells}
            cross join lateral (
                select a.id, a.sport, ${place.lat} as lat, ${place.lng} as lng
                from activities a where ${matches} offset 0
            ) a
            group by lat, lng
        ), size as (select count(*) > ${MAX_EXACT_SPOTS} as merged from spots)
        select lat, lng, count, id, sport, false as merged from spots
        where not (select merged from size)
        union all
        select (array_agg(lat))[1], (array_agg(lng))[1], sum(count)::bigint, (array_agg(id))[1],
            (array_agg(sport))[1], true
        from spots where (select merged from size)
        group by floor(lat / ${cellDegrees}), floor(lng / ${cellDegrees})`);
    return {
        items,
        nextCursor: null,
        total: items.reduce((total, { count }) => total + count, 0),
        cellDegrees: items[0]?.merged ? cellDegrees : 0,
    };
}
