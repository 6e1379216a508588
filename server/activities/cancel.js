import { phaseOf } from '@turnout/rules/activities.js';
import { sql } from '../database/sql.js';
import { conflict } from '../http/errors.js';
import { HAS_SIGNED_UP } from '../participation/seats.js';
import { endSeriesBefore } from '../series/ending.js';
import { lockScope } from '../series/scope.js';
import { lockActivities } from './access.js';
import { tellParticipants } from './notices.js';
import { isUpcoming } from './phase.js';
import { canSee } from './visibility.js';

async function cancelLocked(tx, activityIds, actorId) {
    const cancelled = await tx.many(sql`
        update activities set status = 'cancelled', revision = revision + 1, updated_at = ${tx.now()}
        where id = any(${activityIds}) and status = 'scheduled'
        returning id`);
    // Sight decides here, so that a person's one notice is for a date that they can open.
    const signedUp = sql`
        a.id = any(${cancelled.map(({ id }) => id)}) and ${HAS_SIGNED_UP} and ${canSee(sql`p.user_id`)}`;
    await tellParticipants(tx, signedUp, { type: 'activity_cancelled', actorId });
}

/** Cancels the upcoming activities that meet `where`, a condition on `a`. */
export async function cancelActivities(tx, where, { actorId } = {}) {
    const activityIds = await lockActivities(tx, sql`${isUpcoming(tx.now())} and (${where})`);
    await cancelLocked(tx, activityIds, actorId);
}

/** A host's own cancellation, which is allowed until the activity ends. */
export async function cancelActivity(tx, viewer, activityId, { scope }) {
    const { activity, dates, toTheEnd } = await lockScope(tx, viewer, activityId, scope);
    if (phaseOf(activity, tx.now()) === 'completed') {
        throw conflict('completed', 'This activity is over, so it cannot be cancelled');
    }
    await cancelLocked(
        tx,
        dates.map(({ id }) => id),
        viewer.id,
    );
    if (toTheEnd) await endSeriesBefore(tx, activity);
}
