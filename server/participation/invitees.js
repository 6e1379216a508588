import { mayInvite } from '@turnout/rules/seats.js';
import { accessActivity, requireManager } from '../activities/access.js';
import { canSee, isInAudience } from '../activities/visibility.js';
import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { forbidden } from '../http/errors.js';
import { BY_NAME, NAME_KEYS, nameMatches } from '../people/names.js';
import { personColumns } from '../people/person.js';
import { hasHidden, seesPerson } from '../people/relations.js';

const PAST_ACTIVITIES_READ = 100;

const BEST_FIRST = pagedBy([['rank', '-known.times_together', 'bigint'], ...NAME_KEYS]);

const PERSON = sql`u.id`;

export function requireInviter(activity) {
    if (!mayInvite(activity)) throw forbidden('Join before you invite others');
}

/** Whether the person `u` can see the activity `a`, leaving out blocks that are not the viewer's. */
export function mayBeInvited(viewer) {
    return sql`(${seesPerson(viewer.id, 'u')} and (u.id = a.host_id or ${isInAudience(PERSON)}))`;
}

/** A query for the people whom the viewer has done this sport with, one row for each time. */
export function pastPartners(viewer, { sport }, now) {
    return sql`
        select partner.user_id
        from (
            select a.id from participations mine join activities a on a.id = mine.activity_id
            where mine.user_id = ${viewer.id} and mine.status = 'going' and mine.attended is not false
                and a.sport = ${sport} and a.start_at <= ${now} and a.status <> 'cancelled'
                and ${canSee(viewer.id)}
            order by a.start_at desc limit ${PAST_ACTIVITIES_READ}
        ) past
        join participations partner on partner.activity_id = past.id and partner.status = 'going'
        where partner.user_id <> ${viewer.id}`;
}

/** What the viewer may know of the person `u`'s place in the activity `a`. */
function knownStatus(viewer, activity) {
    const shown = activity.myRole ? ['going', 'waiting', 'requested', 'removed'] : ['going'];
    return sql`coalesce((
        select status from participations
        where activity_id = a.id and user_id = u.id and status = any(${shown})
    ), (
        select 'invited' from invitations
        where activity_id = a.id and invitee_id = u.id and inviter_id = ${viewer.id}))`;
}

/** The viewer's friends in the activity's audience, by name. */
export async function listInvitees(db, viewer, activityId, { q, ...page }) {
    const activity = await accessActivity(db, viewer, activityId);
    requireInviter(activity);
    const rows = await db.many(sql`
        select ${personColumns('u')}, ${knownStatus(viewer, activity)} as status
        from (
            select u.id, u.handle, u.display_name, u.photo_id
            from friends f join users u on u.id = f.friend_id, activities a
            where f.user_id = ${viewer.id} and a.id = ${activityId} and ${mayBeInvited(viewer)}
                and ${nameMatches(q)} and ${BY_NAME.after(page)}
            ${BY_NAME.take(page)}
        ) u
        join activities a on a.id = ${activityId}
        ${BY_NAME.take(page)}`);
    return BY_NAME.toPage(rows, page);
}

/** Who could take a free seat: past partners in the sport, then friends who play it. */
export async function listSubstitutes(db, viewer, activityId, page) {
    const activity = await accessActivity(db, viewer, activityId);
    requireManager(activity);
    const rows = await db.many(sql`
        select ${personColumns('u')}, ${knownStatus(viewer, activity)} as status,
            known.times_together, -known.times_together as rank
        from (
            select user_id, count(*) filter (where is_partner) as times_together
            from (
                select user_id, true as is_partner
                from (${pastPartners(viewer, activity, db.now())}) partners
                union all
                select friend_id, false from friends where user_id = ${viewer.id}
            ) ties
            group by user_id
        ) known
        join users u on u.id = known.user_id
        join activities a on a.id = ${activityId}
        where (known.times_together > 0 or a.sport = any(u.sports))
            and known.user_id not in (
                select user_id from participations
                where activity_id = ${activityId} and status <> 'invited')
            and ${mayBeInvited(viewer)} and not ${hasHidden(viewer.id, 'user', PERSON)}
            and ${BEST_FIRST.after(page)}
        ${BEST_FIRST.take(page)}`);
    return BEST_FIRST.toPage(rows, page);
}
