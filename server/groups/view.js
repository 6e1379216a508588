import { isUpcoming } from '../activities/phase.js';
import { empty, sql } from '../database/sql.js';
import { found } from '../http/errors.js';
import { personJson } from '../people/person.js';
import { seesPerson } from '../people/relations.js';
import { MY_MEMBERSHIP } from './access.js';
import { activitiesOnPage } from './activities.js';
import { joinRequests, reportedComments } from './queue.js';

const PREVIEW_SIZE = 4;

const countForModerators = (query) =>
    sql`case when mine.role <> 'member' then (select count(*) from (${query}) queued) end`;

/**
 * Reads groups as the viewer may see them. `ids` is a query for the ids, `take` orders the rows,
 * and `moreColumns` starts with a comma. Both may read `g` and `mine`.
 */
export async function readGroups(db, viewer, ids, { take = empty, moreColumns = empty }) {
    const soonest = activitiesOnPage(viewer.id, sql`g.id`, {
        where: isUpcoming(db.now()),
        take: sql`order by a.start_at, a.id limit 1`,
    });
    const rows = await db.many(sql`
        select g.id, g.name, g.description, g.type, g.lat, g.lng, g.created_at, ${MY_MEMBERSHIP},
            (select user_id from group_members where group_id = g.id and role = 'owner') as owner_id,
            (select count(*) from group_members where group_id = g.id and status = 'active')
                as member_count,
            ${countForModerators(joinRequests(sql`g.id`))} as request_count,
            to_json(next) as next_activity, next.start_at as next_start_at
            ${moreColumns}
        from groups g
        left join group_members mine on mine.group_id = g.id and mine.user_id = ${viewer.id}
        left join lateral (${soonest}) next on true
        where g.id = any(array(${ids}))
        ${take}`);
    return rows.map(({ nextActivity, nextStartAt, ...group }) => ({
        ...group,
        nextActivity: nextActivity && { ...nextActivity, startAt: nextStartAt },
    }));
}

/** One group as `groupDetail` declares it, or a 404. */
export async function readGroup(db, viewer, groupId) {
    const moreColumns = sql`,
        array_to_json(array(
            select ${personJson('u')}
            from group_members m join users u on u.id = m.user_id
            where m.group_id = g.id and m.status = 'active' and ${seesPerson(viewer.id, 'u')} is true
                and (g.type = 'open' or mine.status = 'active')
            order by m.role_rank, m.joined_at, m.user_id limit ${PREVIEW_SIZE}
        )) as member_preview,
        ${countForModerators(reportedComments(viewer.id, sql`g.id`))} as reported_count,
        exists (
            select from activities a
            where a.host_id = ${viewer.id} and a.group_id = g.id and ${isUpcoming(db.now())}
        ) as hosts_upcoming`;
    const [group] = await readGroups(db, viewer, sql`select ${groupId}::uuid`, { moreColumns });
    return found(group);
}
