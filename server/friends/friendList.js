import { pagedBy } from '../database/paging.js';
import { sql } from '../database/sql.js';
import { personColumns } from '../people/person.js';

const BY_NAME = pagedBy([
    ['displayName', 'u.display_name collate "und-x-icu"', 'text'],
    ['id', 'u.id', 'uuid'],
]);

/** The viewer's friends, or those whose name or handle holds `q`. */
export async function listFriends(db, viewer, { q, ...page }) {
    const rows = await db.many(sql`
        select ${personColumns('u')}
        from friends join users u on u.id = friends.friend_id
        where friends.user_id = ${viewer.id} and u.listed and ${BY_NAME.after(page)}
            and ${q ? sql`strpos(u.search_text, search_fold(${q})) > 0` : sql`true`}
        ${BY_NAME.take(page)}`);
    return BY_NAME.toPage(rows, page);
}
