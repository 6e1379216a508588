import { phaseOf } from '@turnout/rules/activities.js';
import { sql } from '../database/sql.js';
import { conflict } from '../http/errors.js';
import { isUpcoming } from '../participation/seats.js';
import { endSeriesBefore } from '../series/ending.js';
import { lockScope } from '../series/scope.js';
import { tellParticipants } from './tellParticipants.js';

async function cancelLocked(tx, locked, { actorId, orphan = false }) {
    const cancelled = await tx.many(sql`
        update activities
        set status = 'cancelled', orphaned = orphaned or ${orphan}, revision = revision + 1,
            updated_at = ${tx.now()}
        where id = any(${locked.map(({ id }) => id)}) and status = 'scheduled'
        returning id`);
    await tellParticipants(
        tx,
        cancelled.map(({ id }) => id),
        {
            type: 'activity_cancelled',
            statuses: ['going', 'waiting', 'requested'],
            actorId,
        },
    );
}

/**
 * Cancels the upcoming activities that meet `where` (a condition on `a`), with one notice for each
 * person and series. With `orphan`, only the people going still see the ones that this cancels.
 */
export async function cancelActivities(tx, where, options = {}) {
    const locked = await tx.many(sql`
        select a.id from activities a where ${isUpcoming(tx.now())} and (${where})
        order by a.id for no key update`);
    await cancelLocked(tx, locked, options);
}

/** A host's own cancellation, which is allowed until the activity ends. */
export async function cancelActivity(tx, viewer, activityId, { scope }) {
    const { activity, dates, toTheEnd } = await lockScope(tx, viewer, activityId, scope);
    if (phaseOf(activity, tx.now()) === 'completed') {
        throw conflict('completed', 'This activity is over, so it cannot be cancelled');
    }
    await cancelLocked(tx, dates, { actorId: viewer.id });
    if (toTheEnd) await endSeriesBefore(tx, activity);
}
