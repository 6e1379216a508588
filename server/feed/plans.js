import { LATEST_FIRST, listActivities, SOONEST_FIRST } from '../activities/view.js';
import { canSee } from '../activities/visibility.js';
import { sql } from '../database/sql.js';

/** What the viewer hosts, goes to, waits for, asked to join or is invited to, at any distance. */
export function listPlans(db, viewer, query) {
    const upcoming = query.when === 'upcoming';
    const statuses = upcoming ? ['going', 'waiting', 'invited', 'requested'] : ['going'];
    return listActivities(db, viewer, {
        where: sql`
            a.id in (
                select activity_id from participations
                where user_id = ${viewer.id} and status = any(${statuses}))
            and (ends_at(a.start_at, a.duration_min) > ${db.now()}) = ${upcoming}`,
        order: upcoming ? SOONEST_FIRST : LATEST_FIRST,
        // A seat that someone holds stays in their plans even if they hid the activity or its host.
        rule: canSee,
        page: query,
    });
}
