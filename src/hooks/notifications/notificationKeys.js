import { NOTIFICATION_TARGETS } from '@turnout/rules/notifications.js';
import { queryKeys } from '../../services/queryKeys';
import { KEYS_OF_SIGHT } from '../people/peopleKeys';

export const notificationKeys = {
    lists: [...queryKeys.notifications, 'list'],
    unreadCount: [...queryKeys.notifications, 'unreadCount'],
    settings: ['notificationSettings'],
};

const KEYS_OF_SEATS = [queryKeys.activities, queryKeys.activityLists];
const KEYS_OF_LISTINGS = [...KEYS_OF_SEATS, queryKeys.pins, queryKeys.groups];

const KEYS_BY_TYPE = {
    friend_accepted: KEYS_OF_SIGHT,
    group_approved: KEYS_OF_SIGHT,
    seat_lost: KEYS_OF_SIGHT,
    friend_activity: KEYS_OF_LISTINGS,
    group_activity: KEYS_OF_LISTINGS,
    activity_changed: KEYS_OF_LISTINGS,
    activity_cancelled: KEYS_OF_LISTINGS,
    cheer: [],
};
const KEYS_BY_TARGET = {
    user: [queryKeys.people],
    activity: KEYS_OF_SEATS,
    group: [queryKeys.groups],
};

/** The keys of the queries that an event from the server puts out of date. */
export function keysChangedBy({ type, activityId }) {
    const target = NOTIFICATION_TARGETS[type];
    return [
        target && queryKeys.notifications,
        activityId && queryKeys.activity(activityId),
        ...(KEYS_BY_TYPE[type] ?? KEYS_BY_TARGET[target] ?? []),
    ].filter(Boolean);
}
