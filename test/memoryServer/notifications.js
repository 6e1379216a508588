import {
    notification,
    NOTIFICATION_TYPES,
    notificationPage,
    notificationSettings,
    notificationsQuery,
    notificationsRead,
} from '@turnout/rules/notifications.js';
import { blank, page } from './store.js';

const BLANK = blank(notification.omit({ id: true, createdAt: true }));

/** Tells each of `users` but the actor. The target is the activity, unless one is given. */
export function notify(store, users, { activity, ...fields }) {
    const about = activity && {
        targetId: activity.id,
        activityId: activity.id,
        activityTitle: activity.title,
        activityStartAt: activity.startAt,
        sport: activity.sport,
    };
    for (const user of users.filter((user) => user !== fields.actor)) {
        store.notifications.add({ ...BLANK, ...about, ...fields, userId: user.id });
    }
}

export const notificationRoutes = {
    'GET /notifications': {
        input: notificationsQuery,
        output: notificationPage,
        answer({ store, me, input }) {
            const all = store.notifications.all({ userId: me.id }).reverse();
            const unread = all.filter(({ read }) => !read);
            return page(input.unread ? unread : all, { unreadCount: unread.length });
        },
    },
    'POST /notifications/read': {
        input: notificationsRead,
        answer({ store, me, input: { ids } }) {
            for (const notice of store.notifications.all({ userId: me.id })) {
                notice.read ||= ids?.includes(notice.id) ?? true;
            }
        },
    },
    'GET /notifications/settings': {
        output: notificationSettings,
        answer: () => Object.fromEntries(NOTIFICATION_TYPES.map((type) => [type, true])),
    },
};
