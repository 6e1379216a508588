// Where an activity stands in time: conditions on `a`, and checks on a stored activity.
import { isOpen } from '@turnout/rules/seats.js';
import { sql } from '../database/sql.js';
import { conflict } from '../http/errors.js';

/** Whether it can still gain and lose people. */
export const isUpcoming = (now) => sql`(a.status = 'scheduled' and a.start_at > ${now})`;

/** By the clock, since the stored status waits for a job. */
export const hasEnded = (now) => sql`(ends_at(a.start_at, a.duration_min) <= ${now})`;

export function requireNotCancelled(activity) {
    if (activity.status === 'cancelled') throw conflict('cancelled', 'This activity was cancelled');
}

export function requireUpcoming(activity, now) {
    requireNotCancelled(activity);
    if (!isOpen(activity, now)) throw conflict('started', 'This activity has already started');
}
