import { canSee } from '../activities/visibility.js';
import { entryColumns } from '../calendar/entries.js';
import { sql } from '../database/sql.js';
import { membersOf } from '../groups/roles.js';
import { found } from '../http/errors.js';
import { SEATS_TAKEN } from '../participation/seats.js';

const STILL_THERE = sql`(not a.taken_down and not a.orphaned)`;

/** The link's `activityId` and `groupId`, unless its activity is gone or fails `condition`. */
export function findTarget(db, token, condition = sql`true`) {
    return db.one(sql`
        select l.activity_id, l.group_id
        from links l left join activities a on a.id = l.activity_id
        where l.token = ${token} and (a.id is null or (${STILL_THERE} and ${condition}))`);
}

/** A link only points: it shows nobody an activity that they could not see without it. */
export async function resolveLink(db, viewer, token) {
    return found(await findTarget(db, token, canSee(viewer.id)));
}

/**
 * What the open web may know of a link's activity, if that is public. The description stays out,
 * since hosts write it for members, with names and directions.
 */
export function findPublicActivity(db, token) {
    return db.one(sql`
        select ${entryColumns(sql`(not a.needs_approval)`)}, a.sport, a.other_label, a.time_zone,
            a.capacity, ${SEATS_TAKEN} as going_count
        from links l join activities a on a.id = l.activity_id
        where l.token = ${token} and a.visibility = 'public' and ${STILL_THERE}`);
}

/** What any outsider may know of a group. */
export function findPublicGroup(db, groupId) {
    return db.one(sql`
        select name, description, type,
            (select count(*) from (${membersOf(groupId)}) members) as member_count
        from groups where id = ${groupId}`);
}
