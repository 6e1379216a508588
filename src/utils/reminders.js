import { subHours } from 'date-fns/subHours';
import { formatClock } from './times';

// iOS keeps no more than 64.
export const MAX_REMINDERS = 50;

/** A reminder an hour before each of the nearest plans that the person is going to. */
export function remindersFor(plans, now = new Date()) {
    return plans
        .filter(({ myStatus, status }) => myStatus === 'going' && status === 'scheduled')
        .map(({ id, title, startAt, placeLabel }) => ({
            activityId: id,
            title,
            body: `Starts at ${formatClock(startAt)} · ${placeLabel}`,
            at: subHours(startAt, 1),
        }))
        .filter(({ at }) => at > now)
        .sort((one, other) => one.at - other.at)
        .slice(0, MAX_REMINDERS);
}
