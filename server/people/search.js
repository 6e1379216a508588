import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { relatedPersonColumns } from '../friends/status.js';
import { areFriends, blockedEitherWay } from './relations.js';

// A text is common when one person in a hundred of this sample holds it.
const SAMPLE_SIZE = 2000;
const COMMON_MATCHES = SAMPLE_SIZE / 100;

const BEST_FIRST = pagedBy([
    ['rank', 'match.rank', 'bigint'],
    ['id', 'match.id', 'uuid'],
]);

const CANDIDATE = sql`select u.id, u.handle, u.search_text from users u where u.listed`;

const holds = (needle) => sql`strpos(u.search_text, ${needle}) > 0`;

/**
 * A query, by id, for at least everyone who holds `needle`. The index would take long to list all
 * the matches of a common text, and just then a walk over everyone soon fills a page.
 */
function candidatesFor(needle) {
    const isCommon = sql`(
        select count(*) >= ${COMMON_MATCHES}
        from (${CANDIDATE} order by u.id limit ${SAMPLE_SIZE}) u where ${holds(needle)})`;
    return sql`
        with sample as materialized (select ${isCommon} as is_common)
        (${CANDIDATE} and (select is_common from sample) order by u.id)
        union all
        (select * from (
            ${CANDIDATE} and not (select is_common from sample)
                and search_pieces(u.search_text) @> (select text_pieces(${needle}, least(length(${needle}), 3)))
            offset 0
        ) u order by u.id)`;
}

/** People whose name or handle holds `q`: that very handle, friends, starts of words, the rest. */
export async function searchPeople(db, viewer, { q, ...page }) {
    if (!q) return BEST_FIRST.toPage([], page);

    // As subqueries these are folded once, not once for each row.
    const text = sql`(select nullif(search_fold(${q}), ''))`;
    const wordStart = sql`(select ' ' || ${text})`;
    const rank = sql`case
        when u.handle = ${text} then 1
        when ${areFriends(viewer.id, sql`u.id`)} then 2
        when ${holds(wordStart)} then 3
        else 4
    end`;
    const firstOfRank = (wanted, candidates) => sql`(
        select * from (
            select u.id, ${rank} as rank from (${candidates} offset 0) u where ${holds(text)} offset 0
        ) match
        where match.rank = ${wanted} and ${BEST_FIRST.after(page)} and match.id <> ${viewer.id}
            and ${blockedEitherWay(viewer.id, sql`match.id`)} is false
        limit ${page.limit + 1})`;
    const friendIds = sql`array(select friend_id from friends where user_id = ${viewer.id})`;

    const rows = await db.many(sql`
        with best as materialized (
            ${firstOfRank(1, sql`${CANDIDATE} and u.handle = ${text}`)}
            union all
            ${firstOfRank(2, sql`${CANDIDATE} and u.id = any(${friendIds}) order by u.id`)}
            union all
            ${firstOfRank(3, candidatesFor(wordStart))})
        select match.rank, ${relatedPersonColumns(viewer.id)}
        from (
            select * from (
                select * from best
                union all
                select * from ${firstOfRank(4, candidatesFor(text))} rest
                where (select count(*) from best) <= ${page.limit}
            ) match ${BEST_FIRST.take(page)}
        ) match
        cross join lateral (select * from users where id = match.id offset 0) u
        ${BEST_FIRST.take(page)}`);
    return BEST_FIRST.toPage(rows, page);
}
