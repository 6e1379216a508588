import { NEARBY_KM } from '@turnout/rules/geo.js';
import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { reachOf } from '../feed/grid.js';
import { searchCentreOf } from '../feed/origin.js';
import { isMember } from './roles.js';
import { readGroups } from './view.js';

const BY_NAME = pagedBy([
    ['name', 'g.name collate "und-x-icu"', 'text'],
    ['id', 'g.id', 'uuid'],
]);
const NEAREST_FIRST = pagedBy([
    ['distanceKm', 'distance_km', 'float8'],
    ['id', 'g.id', 'uuid'],
]);

/** The groups that the viewer belongs to or has asked to join. */
export async function listMyGroups(db, viewer, query) {
    const take = BY_NAME.take(query);
    const ids = sql`
        select g.id from group_members m join groups g on g.id = m.group_id
        where m.user_id = ${viewer.id} and m.status <> 'removed' and ${BY_NAME.after(query)} ${take}`;
    return BY_NAME.toPage(await readGroups(db, viewer, ids, { take }), query);
}

/** Nearby groups that the viewer is not in. */
export async function discoverGroups(db, viewer, query) {
    const origin = searchCentreOf(viewer, query);
    // A band of latitude has no seam at the antimeridian or the poles.
    const reach = reachOf(origin, NEARBY_KM).lat;
    const matches = query.q
        ? sql`strpos(g.search_text, (select search_fold(${query.q}))) > 0`
        : sql`true`;
    const distance = sql`haversine_km(${origin.lat}, ${origin.lng}, g.lat, g.lng) as distance_km`;
    const take = NEAREST_FIRST.take(query);
    const ids = sql`
        select g.id from (
            select g.id, ${distance} from groups g
            where g.lat between ${origin.lat - reach} and ${origin.lat + reach} and ${matches}
            offset 0
        ) g
        where distance_km <= ${NEARBY_KM} and ${NEAREST_FIRST.after(query)}
            and ${isMember(viewer.id, sql`g.id`)} is false
        ${take}`;
    const rows = await readGroups(db, viewer, ids, { take, moreColumns: sql`, ${distance}` });
    return NEAREST_FIRST.toPage(rows, query);
}
