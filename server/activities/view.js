import { pagedBy } from '../database/paging.js';
import { empty, sql } from '../database/sql.js';
import { originOf } from '../feed/origin.js';
import { SEATS_TAKEN } from '../participation/seats.js';
import { personJson } from '../people/person.js';
import { areFriends, seesPerson } from '../people/relations.js';
import { isInsider, isListedFor, knownPlace } from './visibility.js';

const START_KEYS = [
    ['startAt', 'a.start_at', 'timestamptz'],
    ['id', 'a.id', 'uuid'],
];
export const SOONEST_FIRST = pagedBy(START_KEYS);
export const LATEST_FIRST = pagedBy(START_KEYS, 'desc');

function goingPreview(viewerId) {
    // Sorted before the join, so that only the first few people are looked up.
    return sql`array_to_json(array(
        select ${personJson('u')}
        from (
            select p.user_id, p.turn, ${areFriends(viewerId, sql`p.user_id`)} as is_friend
            from participations p
            where p.activity_id = a.id and p.status = 'going' and sight.insider
            order by is_friend desc, p.turn
        ) going
        join users u on u.id = going.user_id
        where ${seesPerson(viewerId, 'u')} is true
        order by going.is_friend desc, going.turn limit 3))`;
}

/**
 * Selects activities as the viewer may see them. `ids` is a query for the ids, and must itself
 * apply the visibility rule. `moreColumns` starts with a comma, and may read `a`, `mine` and `sight`.
 */
export function selectActivities(
    viewer,
    ids,
    { origin = originOf(viewer), moreColumns = empty } = {},
) {
    const place = knownPlace(sql`sight.insider`, origin);
    return sql`
        select a.id, a.group_id, a.series_id, a.sport, a.other_label, a.title, a.description,
            a.start_at, a.time_zone, a.duration_min, a.pace_level, a.pace_text, a.capacity,
            a.visibility, a.needs_approval, a.status, a.updated_at,
            host.id as host_id,
            case when host.id is not null then ${personJson('host')} end as host,
            (select name from groups where id = a.group_id) as group_name,
            ${place.lat} as lat, ${place.lng} as lng, ${place.distanceKm} as distance_km,
            case when sight.insider then a.place_label end as place_label,
            not sight.insider as approximate,
            (select count(*) > 0 from pace_groups where activity_id = a.id) as has_pace_groups,
            array_to_json(array(
                select photo_url(attached.photo_id) from activity_photos attached
                where activity_id = a.id and host.id is not null and (
                    select owner.listed from photos p join users owner on owner.id = p.owner_id
                    where p.id = attached.photo_id)
                order by position
            )) as photo_urls,
            ${SEATS_TAKEN} as going_count,
            ${goingPreview(viewer.id)} as going_preview,
            mine.status as my_status,
            case when mine.status = 'waiting' then (
                select count(*) from participations
                where activity_id = a.id and status = 'waiting' and turn <= mine.turn
            ) end as waitlist_position
            ${moreColumns}
        from activities a
        cross join lateral (select ${isInsider(viewer.id)} as insider offset 0) sight
        left join users host on host.id = a.host_id and host.listed
        left join participations mine on mine.activity_id = a.id and mine.user_id = ${viewer.id}
        where a.id = any(array(${ids}))`;
}

/**
 * One page of the activities that meet `where` (a condition on `a`) and are listed for the viewer.
 * `page` is a parsed `activityListQuery`.
 */
export async function listActivities(
    db,
    viewer,
    { where, page, order = SOONEST_FIRST, rule = isListedFor },
) {
    const origin = originOf(viewer, page);
    const ids = sql`
        select a.id from activities a
        where ${where} and ${order.after(page)} and ${rule(viewer.id)}
        ${order.take(page)}`;
    const rows = await db.many(
        sql`${selectActivities(viewer, ids, { origin })} ${order.take(page)}`,
    );
    return order.toPage(rows, page);
}
