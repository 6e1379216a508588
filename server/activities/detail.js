import { sql } from '../database/sql.js';
import { originOf } from '../feed/origin.js';
import { found } from '../http/errors.js';
import { participationColumns } from '../participation/detailColumns.js';
import { standingJson } from '../people/standing.js';
import { selectActivities } from './view.js';
import { canSee, managingRole } from './visibility.js';

/** One activity as `activityDetail` declares it, or a 404. `query` is a parsed `originQuery`. */
export async function readActivity(db, viewer, activityId, query) {
    const ids = sql`select a.id from activities a where a.id = ${activityId} and ${canSee(viewer.id)}`;
    const moreColumns = sql`,
        ${managingRole(viewer.id)} as my_role,
        (
            select t.id from tracks t join users owner on owner.id = t.owner_id
            where t.id = a.route_id and sight.insider and owner.listed
        ) as route_id,
        (
            select json_build_object('id', id, 'weekdays', weekdays, 'untilDate', until_date)
            from series where id = a.series_id
        ) as series,
        case when host.id is not null then ${standingJson(viewer.id, 'host')} end as host_standing
        ${participationColumns(viewer)}`;
    const origin = originOf(viewer, query);
    return found(await db.one(selectActivities(viewer, ids, { origin, moreColumns })));
}
