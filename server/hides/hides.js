import { canSee } from '../activities/visibility.js';
import { mayReadComment } from '../comments/view.js';
import { pagedBy } from '../database/paging.js';
import { newRow, sql } from '../database/sql.js';
import { found, invalid } from '../http/errors.js';
import { personJson } from '../people/person.js';
import { seesPerson } from '../people/relations.js';

const LATEST_HIDE_FIRST = pagedBy(
    [
        ['createdAt', 'h.created_at', 'timestamptz'],
        ['targetId', 'h.target_id', 'uuid'],
    ],
    'desc',
);

/** A query for the target's `person`, `text` and `start_at`: no row if the viewer cannot see it. */
function visibleTarget(viewerId, targetType, targetId) {
    return sql`
        select case when u.listed then ${personJson('u')} end as person, a.title as text, a.start_at
        from activities a join users u on u.id = a.host_id
        where ${targetType} = 'activity' and a.id = ${targetId} and ${canSee(viewerId)}
        union all
        select ${personJson('u')}, null, null
        from users u
        where ${targetType} = 'user' and u.id = ${targetId} and ${seesPerson(viewerId, 'u')}
        union all
        select ${personJson('u')}, c.body, null
        from comments c
        join users u on u.id = c.author_id
        join activities a on a.id = c.activity_id
        where ${targetType} = 'comment' and c.id = ${targetId} and ${mayReadComment(viewerId)}`;
}

export async function hide(tx, viewer, { targetType, targetId }) {
    if (targetId === viewer.id) throw invalid({ targetId: 'You cannot hide yourself' });
    found(await tx.one(visibleTarget(viewer.id, targetType, targetId)));
    await tx.run(sql`
        insert into hides ${newRow({ userId: viewer.id, targetType, targetId, createdAt: tx.now() })}
        on conflict do nothing`);
}

export async function unhide(tx, viewer, { targetType, targetId }) {
    await tx.run(sql`
        delete from hides
        where user_id = ${viewer.id} and target_type = ${targetType} and target_id = ${targetId}`);
}

/** What the viewer has hidden and could otherwise still see. */
export async function listHidden(db, viewer, page) {
    const rows = await db.many(sql`
        select h.target_type, h.target_id, h.created_at, target.*
        from hides h
        cross join lateral (${visibleTarget(viewer.id, sql`h.target_type`, sql`h.target_id`)}) target
        where h.user_id = ${viewer.id} and ${LATEST_HIDE_FIRST.after(page)}
        ${LATEST_HIDE_FIRST.take(page)}`);
    return LATEST_HIDE_FIRST.toPage(rows, page);
}
