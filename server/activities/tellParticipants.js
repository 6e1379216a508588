import { sql } from '../database/sql.js';
import { notify } from '../notifications/notify.js';
import { oncePerSeries } from '../participation/seats.js';

/** Tells the people with these statuses in these activities, once each for a whole series. */
export async function tellParticipants(tx, activityIds, { type, statuses, actorId }) {
    const audiences = await tx.many(
        oncePerSeries(sql`
            select activity_id, user_id from participations
            where activity_id = any(${activityIds}) and status = any(${statuses})`),
    );
    for (const { activityId, userIds } of audiences) {
        await notify(tx, { type, to: userIds, actorId, activityId });
    }
}
