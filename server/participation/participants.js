import { accessActivity, requireManager } from '../activities/access.js';
import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { forbidden, notFound } from '../http/errors.js';
import { nameMatches } from '../people/names.js';
import { personColumns } from '../people/person.js';
import { seesPerson } from '../people/relations.js';
import { standingJson } from '../people/standing.js';
import { isWithinReach } from './managing.js';

const BY_TURN = pagedBy([['turn', 'p.turn', 'bigint']]);

function requireSightOf(activity, status) {
    if (status !== 'going') requireManager(activity);
    if (!activity.insider) throw notFound();
    // A friend missing from this list would tell their inviter of a block with the host.
    if (status === 'invited' && activity.myRole !== 'host') {
        throw forbidden('Only the host can see everyone who is invited');
    }
}

/** One page of the people with one status, in order of arrival. */
export async function listParticipants(
    db,
    viewer,
    activityId,
    { status = 'going', manage, q, ...page },
) {
    const activity = await accessActivity(db, viewer, activityId);
    requireSightOf(activity, status);
    const shown =
        manage || status !== 'going' ? isWithinReach(viewer, activity) : seesPerson(viewer.id, 'u');

    const rows = await db.many(sql`
        select ${personColumns('u')}, p.status, p.turn, p.joined_at, p.pace_group_id, p.message,
            case when u.id = ${activity.hostId} then 'host' when p.is_cohost then 'cohost' end as role,
            case when ${activity.myRole !== null} or u.id = ${viewer.id} then p.attended end as attended,
            ${status === 'requested' ? standingJson(viewer.id, 'u') : sql`null`} as standing
        from participations p join users u on u.id = p.user_id
        where p.activity_id = ${activityId} and p.status = ${status} and ${shown}
            and ${nameMatches(q)} and ${BY_TURN.after(page)}
        ${BY_TURN.take(page)}`);
    return BY_TURN.toPage(rows, page);
}
