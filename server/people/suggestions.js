// Suggestions are the best of a pool of fixed size, so a large city or a large circle of friends
// costs no more. Where someone lives decides only whether they are in it, never their place.
import { NEARBY_KM } from '@turnout/rules/geo.js';
import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { cellsWithin, edgesAround } from '../feed/grid.js';
import { originOf } from '../feed/origin.js';
import { relatedPersonColumns, SENDER_WAITS } from '../friends/status.js';
import { blockedEitherWay, hasHidden } from './relations.js';
import { friendsOf } from './standing.js';

const FRIENDS_FOLLOWED = 60;
const FRIENDS_OF_EACH = 100;
const POOL = { friendsOfFriends: 300, sharingASport: 100, anyone: 30 };

const COARSE_DEGREES = 0.05;
// A home area has two decimals, so its coarse point is at most 0.02 degrees off in each direction.
const COARSE_ERROR_KM = 3.2;

const STRONGEST_FIRST = pagedBy(
    [
        ['strength', 'pool.strength', 'bigint'],
        ['id', 'pool.id', 'uuid'],
    ],
    'desc',
);

/** Whether `u` is someone new: no friend, open request, refusal by the viewer, block or hide. */
function isStranger(viewerId) {
    return sql`(
        u.id <> ${viewerId}
        and u.id not in (
            select friend_id from friends where user_id = ${viewerId}
            union all
            select case when requester_id = ${viewerId} then addressee_id else requester_id end
            from friendships f
            where ${viewerId} in (requester_id, addressee_id) and ${SENDER_WAITS})
        and (${blockedEitherWay(viewerId, sql`u.id`)} or ${hasHidden(viewerId, 'user', sql`u.id`)}) is false)`;
}

/**
 * Whether `u` surely lives within reach of `home`. Someone who kept moving their own home could
 * trace the edge and find its centre, so that is a coarse point, shared by 25 home areas.
 */
function livesNear(home) {
    const coarse = (degrees) => sql`round(${degrees} / ${COARSE_DEGREES}) * ${COARSE_DEGREES}`;
    return sql`
        haversine_km(${home.lat}, ${home.lng}, ${coarse(sql`u.home_lat`)}, ${coarse(sql`u.home_lng`)})
        <= ${NEARBY_KM - COARSE_ERROR_KM}`;
}

function friendsOfFriends(viewerId) {
    return sql`
        select * from (
            select theirs.friend_id as id, count(*) as links
            from (${friendsOf(viewerId)} order by friend_id limit ${FRIENDS_FOLLOWED}) mine
            cross join lateral (
                select friend_id from friends where user_id = mine.friend_id
                order by friend_id limit ${FRIENDS_OF_EACH}
            ) theirs
            group by 1 order by links desc, id offset 0
        ) u
        where ${isStranger(viewerId)} limit ${POOL.friendsOfFriends}`;
}

function newestIn(cells, condition, count) {
    return sql`
        select u.id, 0 as links
        from unnest(${cells}::integer[]) searched (cell)
        cross join lateral (
            select u.id, u.created_at from users u
            where u.home_cell = searched.cell and u.listed and ${condition}
            order by u.created_at desc, u.id limit ${count}
        ) u
        order by u.created_at desc, u.id limit ${count}`;
}

/** People near the viewer's home area, by mutual friends and shared sports. */
export async function suggestPeople(db, viewer, page) {
    if (!viewer.listed) return STRONGEST_FIRST.toPage([], page);

    const home = originOf(viewer);
    const cells = cellsWithin(edgesAround(home, NEARBY_KM));
    const mySports = sql`(select sports from users where id = ${viewer.id})::text[]`;
    const isNearby = livesNear(home);
    const isCandidate = sql`${isNearby} and ${isStranger(viewer.id)}`;

    const rows = await db.many(sql`
        select pool.strength, pool.shared_sports, ${relatedPersonColumns(viewer.id)}
        from (
            select * from (
                select found.id, u.shared_sports, 2 * found.links + cardinality(u.shared_sports) as strength
                from (
                    select id, max(links) as links
                    from (
                        (${friendsOfFriends(viewer.id)})
                        union all
                        (${newestIn(cells, sql`u.sports && ${mySports} and ${isCandidate}`, POOL.sharingASport)})
                        union all
                        (${newestIn(cells, isCandidate, POOL.anyone)})
                    ) sources
                    group by id
                ) found
                cross join lateral (
                    select array(
                        select sport from unnest(u.sports) sport where sport = any(${mySports})
                    ) as shared_sports
                    from users u where u.id = found.id and u.listed and ${isNearby} offset 0
                ) u
            ) pool
            where ${STRONGEST_FIRST.after(page)} ${STRONGEST_FIRST.take(page)}
        ) pool
        cross join lateral (select * from users where id = pool.id offset 0) u
        ${STRONGEST_FIRST.take(page)}`);
    return STRONGEST_FIRST.toPage(rows, page);
}
