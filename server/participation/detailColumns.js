import { canSee, managingRole } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { personById } from '../people/person.js';
import { hasBlocked, seesPerson } from '../people/relations.js';

const SPAN = sql`tstzrange(a.start_at, ends_at(a.start_at, a.duration_min))`;

function paceGroups(viewerId) {
    return sql`array_to_json(array(
        select json_build_object(
            'id', g.id, 'label', g.label, 'pace', g.pace,
            'leader', ${personById(sql`g.leader_id`, sql`sight.insider and ${seesPerson(viewerId, 'u')}`)},
            'goingCount', (
                select count(*) from participations where pace_group_id = g.id and status = 'going'))
        from pace_groups g where g.activity_id = a.id order by g.position))`;
}

function overlappingPlan(viewerId) {
    // The visibility rule needs the alias `a`, so the activity being viewed is set aside first.
    return sql`case when a.status = 'scheduled' then (
        select json_build_object('id', a.id, 'title', a.title)
        from (select a.id, ${SPAN} as span) viewed
        join participations plan on plan.user_id = ${viewerId} and plan.status = 'going'
        join activities a on a.id = plan.activity_id
        where a.id <> viewed.id and a.status = 'scheduled' and ${SPAN} && viewed.span
            and ${canSee(viewerId)}
        order by a.start_at, a.id limit 1) end`;
}

// Silent about anyone who also blocked the viewer, and where the people are withheld. Otherwise,
// blocking someone would be a way to find out where they go.
function blockedPersonGoing(viewerId) {
    return sql`(sight.insider and a.status = 'scheduled' and exists (
        select from participations p join users u on u.id = p.user_id
        where p.activity_id = a.id and p.status = 'going' and u.listed
            and ${hasBlocked(viewerId, sql`p.user_id`)}
            and not ${hasBlocked(sql`p.user_id`, viewerId)}))`;
}

const HOSTING = sql`(
    select json_build_object(
        'requestCount', count(*) filter (where status = 'requested'),
        'presentCount', count(*) filter (where attended),
        'absentCount', count(*) filter (where not attended),
        'heldSeats', array(
            select json_build_object('id', id, 'name', name, 'attended', attended)
            from held_seats where activity_id = a.id order by created_at, id))
    from (
        select status, attended from participations where activity_id = a.id
        union all
        select 'held', attended from held_seats where activity_id = a.id
    ) everyone)`;

/** The fields of `participationDetail`, as `moreColumns` for `selectActivities`. */
export function participationColumns(viewer) {
    return sql`,
        ${paceGroups(viewer.id)} as pace_groups,
        mine.pace_group_id as my_pace_group_id,
        mine.attended as my_attendance,
        ${overlappingPlan(viewer.id)} as overlapping_plan,
        ${blockedPersonGoing(viewer.id)} as blocked_person_going,
        (
            select count(*) from participations where activity_id = a.id and status = 'waiting'
        ) as waiting_count,
        (select count(*) from held_seats where activity_id = a.id) as held_seat_count,
        case when ${managingRole(viewer.id)} is not null then ${HOSTING} end as hosting`;
}
