import { sql } from '../database/sql.js';
import { found } from '../http/errors.js';
import { selectActivities } from './view.js';
import { canSee, managingRole } from './visibility.js';

/** One activity as `activityDetail` declares it, or a 404. */
export async function readActivity(db, viewer, activityId) {
    const ids = sql`select a.id from activities a where a.id = ${activityId} and ${canSee(viewer.id)}`;
    const moreColumns = sql`, ${managingRole(viewer.id)} as my_role`;
    return found(await db.one(selectActivities(viewer, ids, { moreColumns })));
}
