// Who may get a notification, as SQL conditions. They apply when it is written, and again whenever
// it is read. Each argument is a value, or a fragment that names a column.
import { NOTIFICATION_TARGETS, NOTIFICATION_TYPES } from '@turnout/rules/notifications.js';
import { canSee, isInsider } from '../activities/visibility.js';
import { raw, sql } from '../database/sql.js';
import { blockedEitherWay, hasHidden } from '../people/relations.js';

const isOneOf = (type, types) => sql`${type}::text = any(${raw(`'{${types}}'`)})`;

/** Whether the type's `targetId` names a 'user', an 'activity', a 'comment' or a 'group'. */
export function targets(type, kind) {
    return isOneOf(
        type,
        NOTIFICATION_TYPES.filter((each) => NOTIFICATION_TARGETS[each] === kind),
    );
}

/**
 * Nobody should turn up to a cancelled run because they hid it, or the co-host who cancelled it.
 * These types still arrive then, without the name.
 */
export function changesPlans(type) {
    return isOneOf(type, [
        'activity_changed',
        'activity_cancelled',
        'participant_removed',
        'join_approved',
        'waitlist_promoted',
    ]);
}

export function shuns(userId, actorId) {
    return sql`(${blockedEitherWay(userId, actorId)} or ${hasHidden(userId, 'user', actorId)})`;
}

export function mayHearOf(userId, activityId, type) {
    return sql`exists (
        select from activities a
        where a.id = ${activityId} and ${canSee(userId)}
            and (not ${targets(type, 'comment')} or ${isInsider(userId)})
            and (${changesPlans(type)} or not ${hasHidden(userId, 'activity', activityId)}))`;
}
