// What a person gets of each table: what they did, and of the rest only what the app shows them.
// A refusal is the other person's doing, so a declined request is given as it was made.
import { canSee, isInsider, knownPlace } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { NEEDS_ANSWER, SENDER_WAITS } from '../friends/status.js';
import { personById, personColumns, personJson } from '../people/person.js';
import { seesPerson } from '../people/relations.js';

/** Someone else as the viewer sees them, or null. */
const person = (me, userId) => personById(userId, seesPerson(me, 'u'));

function knownActivity(me, activityId) {
    const place = knownPlace(isInsider(me), {});
    return sql`(
        select json_build_object(
            'title', a.title, 'sport', a.sport, 'startAt', a.start_at,
            'durationMin', a.duration_min, 'status', a.status,
            'host', ${person(me, sql`a.host_id`)},
            'lat', ${place.lat}, 'lng', ${place.lng},
            'placeLabel', case when ${isInsider(me)} then a.place_label end)
        from activities a where a.id = ${activityId} and ${canSee(me)})`;
}

const hostedBy = (me) => sql`select id from activities where host_id = ${me}`;

/** Each section's query, by the table that it gives the person's share of. */
export const EXPORT_SECTIONS = {
    sessions: (me) => sql`select last_used_at from sessions where user_id = ${me} order by 1`,
    friendships: (me) => sql`
        select ${personJson('u')} as person, f.requester_id = ${me} as asked_by_me, f.created_at,
            case f.status when 'accepted' then 'accepted' else 'pending' end as status
        from friendships f
        join users u on u.id in (f.requester_id, f.addressee_id) and u.id <> ${me}
        where ${me} in (f.requester_id, f.addressee_id) and ${seesPerson(me, 'u')} and (
            f.status = 'accepted'
            or case when f.requester_id = ${me} then ${SENDER_WAITS} else ${NEEDS_ANSWER} end)
        order by f.created_at`,
    blocks: (me) => sql`
        select ${personColumns('u')}, b.created_at
        from blocks b join users u on u.id = b.blocked_id
        where b.blocker_id = ${me} and u.listed order by b.created_at`,
    hides: (me) => sql`
        select target_type, target_id, created_at from hides
        where user_id = ${me} order by created_at`,
    reports: (me) => sql`
        select id, target_type, target_id, reason, note, status, created_at from reports
        where reporter_id = ${me} order by created_at`,
    groups: (me) => sql`
        select g.id, g.name, g.description, g.type, m.role, m.status, m.joined_at
        from group_members m join groups g on g.id = m.group_id
        where m.user_id = ${me} order by m.joined_at`,
    activities: (me) => sql`
        select id, group_id, series_id, sport, other_label, title, description, start_at,
            time_zone, duration_min, lat, lng, place_label, pace_level, pace_text, capacity,
            visibility, needs_approval, route_id, status, taken_down, updated_at
        from activities where host_id = ${me} order by start_at`,
    series: (me) => sql`
        select id, weekdays, clock_time, time_zone, until_date from series
        where host_id = ${me} order by until_date`,
    paceGroups: (me) => sql`
        select activity_id, label, pace, ${person(me, sql`leader_id`)} as leader from pace_groups
        where activity_id in (${hostedBy(me)}) order by activity_id, position`,
    heldSeats: (me) => sql`
        select activity_id, name, attended, created_at from held_seats
        where activity_id in (${hostedBy(me)}) order by created_at`,
    routes: (me) => sql`
        select id, distance_m, ascent_m, segments, created_at from tracks
        where owner_id = ${me} order by created_at`,
    participations: (me) => sql`
        select p.activity_id, ${knownActivity(me, sql`p.activity_id`)} as activity,
            case p.status when 'declined' then 'requested' else p.status end as status,
            p.joined_at, p.is_cohost, p.message, p.attended,
            (
                select g.label from pace_groups g join activities a on a.id = g.activity_id
                where g.id = p.pace_group_id and ${canSee(me)}
            ) as pace_group
        from participations p where p.user_id = ${me} order by p.joined_at`,
    invitations: (me) => sql`
        select activity_id, ${person(me, sql`invitee_id`)} as invitee from invitations
        where inviter_id = ${me} order by activity_id`,
    comments: (me) => sql`
        select id, activity_id, body, is_announcement, created_at from comments
        where author_id = ${me} order by seq`,
    cheers: (me) => sql`
        select activity_id, ${person(me, sql`target_user_id`)} as target, created_at from cheers
        where user_id = ${me} and not withdrawn order by seq`,
    photos: (me) => sql`
        select photo_url(p.id) as url, p.created_at,
            array(select activity_id from activity_photos where photo_id = p.id) as activity_ids
        from photos p where p.owner_id = ${me} order by p.created_at`,
};
