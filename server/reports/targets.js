import { canSee } from '../activities/visibility.js';
import { mayReadComment } from '../comments/view.js';
import { sql } from '../database/sql.js';
import { hasBlocked, seesPerson } from '../people/relations.js';

/** The words of the person `u`, the activity `a`, the comment `c` or the group `g`. */
export const TARGET_TEXT = {
    user: sql`u.display_name || coalesce(' (@' || u.handle || ')', '')`,
    activity: sql`concat_ws(chr(10), a.title, a.other_label, a.pace_text, a.description)`,
    comment: sql`c.body`,
    group: sql`concat_ws(chr(10), g.name, g.description)`,
};

const REPORTABLE = {
    // People often block first and report second.
    user: (viewerId, id) => sql`
        select u.id as user_id, ${TARGET_TEXT.user} as text from users u
        where u.id = ${id} and u.listed
            and (${seesPerson(viewerId, 'u')} or ${hasBlocked(viewerId, id)})`,
    activity: (viewerId, id) => sql`
        select a.host_id as user_id, ${TARGET_TEXT.activity} as text from activities a
        where a.id = ${id} and ${canSee(viewerId)}`,
    comment: (viewerId, id) => sql`
        select c.author_id as user_id, ${TARGET_TEXT.comment} as text
        from comments c
        join users u on u.id = c.author_id
        join activities a on a.id = c.activity_id
        where c.id = ${id} and ${mayReadComment(viewerId)}`,
    group: (viewerId, id) => sql`
        select m.user_id, ${TARGET_TEXT.group} as text
        from groups g join group_members m on m.group_id = g.id and m.role = 'owner'
        where g.id = ${id}`,
};

/** A target's `text` and the `userId` behind it, or undefined where the viewer cannot see it. */
export function findReportable(db, viewer, { targetType, targetId }) {
    return db.one(REPORTABLE[targetType](viewer.id, targetId));
}
