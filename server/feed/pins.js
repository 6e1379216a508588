import { sql } from '../database/sql.js';
import { reachOf } from './grid.js';
import { nearbySearch } from './search.js';

const MAX_EXACT_MATCHES = 500;
const CELLS_ACROSS = 24;

/** A power of two, so that cell edges are exact and pins keep still while the map pans. */
function mergeCellDegrees(origin, { radius, box }) {
    const height = Math.min(
        2 * reachOf(origin, radius).lat,
        box ? box.north - box.south : Infinity,
    );
    return 2 ** Math.ceil(Math.log2(Math.max(height, 0.001) / CELLS_ACROSS));
}

/** Every match of the feed's query: one pin a spot, or one a grid cell where matches are many. */
export async function listPins(db, viewer, query) {
    const { origin, place, cells, matches } = nearbySearch(viewer, query, db.now(), {
        inBulk: true,
    });
    const cellDegrees = mergeCellDegrees(origin, query);
    const items = await db.many(sql`
        with found as (
            select a.* from ${cells}
            cross join lateral (
                select a.id, a.sport, ${place.lat} as lat, ${place.lng} as lng
                from activities a where a.cell = searched.cell and ${matches} offset 0
            ) a
        ), gathered as (
            select count(*), sum(count(*)) over () > ${MAX_EXACT_MATCHES} as merged,
                array_agg(id) as ids, array_agg(sport) as sports,
                array_agg(lat) as lats, array_agg(lng) as lngs
            from found
            group by floor(lat / ${cellDegrees}), floor(lng / ${cellDegrees})
        )
        select merged, count, ids[1] as id, sports[1] as sport, lats[1] as lat, lngs[1] as lng
        from gathered where merged
        union all
        select false, count(*), (array_agg(id))[1], (array_agg(sport))[1], lat, lng
        from gathered, unnest(ids, sports, lats, lngs) spot (id, sport, lat, lng)
        where not merged group by lat, lng`);
    return {
        items,
        nextCursor: null,
        total: items.reduce((total, { count }) => total + count, 0),
        cellDegrees: items[0]?.merged ? cellDegrees : 0,
    };
}
