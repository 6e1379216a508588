import { accessActivity } from '../activities/access.js';
import { accessAsInsider } from '../activities/insiders.js';
import { pagedBy } from '../database/paging.js';
import { newRow, sql } from '../database/sql.js';
import { found, invalid } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { personColumns, personJson } from '../people/person.js';
import { seesPerson } from '../people/relations.js';

const NEWEST_FIRST = pagedBy([['seq', 'c.seq', 'bigint']], 'desc');

/** Marks the viewer's cheer, and returns whether there was one. */
async function setWithdrawn(tx, viewer, activityId, targetUserId, withdrawn) {
    const changed = await tx.run(sql`
        update cheers set withdrawn = ${withdrawn}
        where activity_id = ${activityId} and user_id = ${viewer.id}
            and target_user_id is not distinct from ${targetUserId}`);
    return changed > 0;
}

async function requireParticipant(tx, viewer, activityId, userId) {
    if (userId === viewer.id) throw invalid({ targetUserId: 'Cheer someone other than yourself' });
    found(
        await tx.one(sql`
            select from participations p join users u on u.id = p.user_id
            where p.activity_id = ${activityId} and p.user_id = ${userId} and p.status = 'going'
                and ${seesPerson(viewer.id, 'u')}`),
    );
}

/** Cheers a participant, or the activity, whose host is then the one told. */
export async function giveCheer(tx, viewer, activityId, { targetUserId = null }) {
    const activity = await accessAsInsider(tx, viewer, activityId, { verb: 'cheer' });
    if (targetUserId) await requireParticipant(tx, viewer, activityId, targetUserId);
    if (await setWithdrawn(tx, viewer, activityId, targetUserId, false)) return;

    await tx.run(sql`
        insert into cheers
        ${newRow({ activityId, userId: viewer.id, targetUserId, createdAt: tx.now() })}`);
    const to = [targetUserId ?? activity.hostId];
    await notify(tx, { type: 'cheer', to, actorId: viewer.id, activityId });
}

export async function withdrawCheer(tx, viewer, activityId, { targetUserId = null }) {
    await accessActivity(tx, viewer, activityId);
    await setWithdrawn(tx, viewer, activityId, targetUserId, true);
}

/** The standing cheers `c`, by `u`, for the activity or for a `target` whom the viewer sees. */
function standingCheers(viewerId, activityId) {
    return sql`
        from cheers c
        join users u on u.id = c.user_id
        left join users target on target.id = c.target_user_id
        where c.activity_id = ${activityId} and not c.withdrawn and u.listed
            and (target.id is null or ${seesPerson(viewerId, 'target')})`;
}

/** Who cheered: everyone, or only those who cheered `targetUserId`. */
export async function listCheers(db, viewer, activityId, { targetUserId, ...page }) {
    await accessAsInsider(db, viewer, activityId);
    const rows = await db.many(sql`
        select ${personColumns('u')}, c.seq, c.activity_id, c.user_id, c.target_user_id, c.created_at,
            case when target.id is not null then ${personJson('target')} end as target
        ${standingCheers(viewer.id, activityId)} and ${seesPerson(viewer.id, 'u')}
            and ${targetUserId ? sql`c.target_user_id = ${targetUserId}` : sql`true`}
            and ${NEWEST_FIRST.after(page)}
        ${NEWEST_FIRST.take(page)}`);
    return NEWEST_FIRST.toPage(rows, page);
}

/** A block hides who cheered, but the counts stay true. */
export async function countCheers(db, viewer, activityId) {
    await accessAsInsider(db, viewer, activityId);
    const counts = await db.many(sql`
        select c.target_user_id, count(*), bool_or(c.user_id = ${viewer.id}) as mine
        ${standingCheers(viewer.id, activityId)}
        group by c.target_user_id order by c.target_user_id nulls first`);
    return { counts };
}
