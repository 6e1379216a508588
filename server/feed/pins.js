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
    // The scan collects only ids. Other columns are read for the few rows that become pins.
    const items = await db.many(sql`
        with clusters as (
            select count(*), array_agg(a.id) as ids,
                sum(count(*)) over () > ${MAX_EXACT_MATCHES} as merged
            from ${cells}
            cross join lateral (
                select a.id, floor(${place.lat} / ${cellDegrees}) as row_index,
                    floor(${place.lng} / ${cellDegrees}) as column_index
                from activities a where a.cell = searched.cell and ${matches} offset 0
            ) a
            group by row_index, column_index
        ), pins as (
            select merged, count, ids[1] as id from clusters where merged
            union all
            select merged, 1, unnest(ids) from clusters where not merged
        )
        select merged, sum(count)::integer as count, a.lat, a.lng,
            (array_agg(pins.id))[1] as id, (array_agg(a.sport))[1] as sport
        from pins
        cross join lateral (
            select a.sport, ${place.lat} as lat, ${place.lng} as lng
            from activities a where a.id = pins.id offset 0
        ) a
        group by merged, a.lat, a.lng`);
    return {
        items,
        nextCursor: null,
        total: items.reduce((total, { count }) => total + count, 0),
        cellDegrees: items[0]?.merged ? cellDegrees : 0,
    };
}
