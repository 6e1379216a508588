import { cancelActivities } from '../activities/cancel.js';
import { closeAllSessions } from '../auth/sessions.js';
import { sql } from '../database/sql.js';
import { leaveAllGroups } from '../groups/ownership.js';
import { notify } from '../notifications/notify.js';
import { releasePlaces } from '../participation/release.js';
import { isUpcoming, oncePerSeries } from '../participation/seats.js';

/**
 * Tells the people who meet `where` (a condition on `a` and its participation `p`) that their
 * activity is off. They are about to lose sight of it, so the notice holds its title and date.
 */
export async function callOff(tx, where) {
    const audiences = await tx.many(
        oncePerSeries(sql`
            select p.activity_id, p.user_id
            from activities a join participations p on p.activity_id = a.id where ${where}`),
    );
    for (const { activityId, userIds, ...known } of audiences) {
        await notify(tx, { type: 'activity_cancelled', to: userIds, activityId, known });
    }
}

/** What deletion and suspension share. Call it once the person's row says which it is. */
export async function withdrawPerson(tx, userId) {
    const hosted = sql`a.host_id = ${userId}`;
    await closeAllSessions(tx, userId);
    await leaveAllGroups(tx, userId);
    await tx.run(sql`select from activities a where ${hosted} order by a.id for no key update`);
    await callOff(
        tx,
        sql`${hosted} and ${isUpcoming(tx.now())} and p.status in ('waiting', 'requested')`,
    );
    await cancelActivities(tx, hosted, { orphan: true });
    await tx.run(sql`update activities a set orphaned = true where ${hosted} and not orphaned`);
    await releasePlaces(tx, sql`p.user_id = ${userId}`);
}

/** Shows a withdrawn person's activities again, but for those whose only audience is gone. */
export async function restoreActivities(tx, userId) {
    await tx.run(sql`
        update activities set orphaned = (visibility = 'group' and group_id is null)
        where host_id = ${userId}`);
}
