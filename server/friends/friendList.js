import { sql } from '../database/sql.js';
import { BY_NAME, nameMatches } from '../people/names.js';
import { personColumns } from '../people/person.js';

export async function listFriends(db, viewer, { q, ...page }) {
    const rows = await db.many(sql`
        select ${personColumns('u')}
        from friends join users u on u.id = friends.friend_id
        where friends.user_id = ${viewer.id} and u.listed and ${nameMatches(q)}
            and ${BY_NAME.after(page)}
        ${BY_NAME.take(page)}`);
    return BY_NAME.toPage(rows, page);
}
