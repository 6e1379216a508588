import { CALENDAR_FEED_LIMITS } from '@turnout/rules/calendar.js';
import { canSee, isInsider, knownPlace } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { found } from '../http/errors.js';
import { daysAgo } from '../time.js';

/** What a calendar needs of the activity `a`. The place is exact only where `insider` holds. */
export function entryColumns(insider) {
    const place = knownPlace(insider, {});
    return sql`
        a.id, a.title, a.start_at, a.duration_min, a.status, a.revision, a.updated_at,
        ${place.lat} as lat, ${place.lng} as lng, not ${insider} as approximate,
        case when ${insider} then a.place_label end as place_label`;
}

function selectEntries(viewerId, where) {
    return sql`
        select ${entryColumns(sql`sight.insider`)}, a.description
        from activities a
        cross join lateral (select ${isInsider(viewerId)} as insider offset 0) sight
        where ${where} and ${canSee(viewerId)}`;
}

export async function readEntry(db, viewer, activityId) {
    return found(await db.one(selectEntries(viewer.id, sql`a.id = ${activityId}`)));
}

/** What the feed's owner hosts or goes to; a 404 once it is revoked or their account is gone. */
export async function readFeed(db, token) {
    const owner = found(
        await db.one(sql`
            select u.id from calendar_feeds f join users u on u.id = f.user_id
            where f.token = ${token} and u.listed`),
    );
    const since = daysAgo(db, CALENDAR_FEED_LIMITS.pastDays);
    const planned = sql`a.start_at > ${since} and a.id in (
        select activity_id from participations where user_id = ${owner.id} and status = 'going')`;
    return db.many(sql`
        ${selectEntries(owner.id, planned)}
        order by a.start_at, a.id limit ${CALENDAR_FEED_LIMITS.entries}`);
}
