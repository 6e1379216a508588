import { client } from './client';

/** A page of notifications, newest first, with `unreadCount`. Takes `unread`, `limit` and `cursor`. */
export function listNotifications(params) {
    return client.get('/notifications', { params });
}

/** Without `ids`, marks them all. */
export function markNotificationsRead(ids) {
    return client.post('/notifications/read', { ids });
}

/** Whether the person gets each type of notification. */
export function readNotificationSettings() {
    return client.get('/notifications/settings');
}

/** Switches the given types on or off, and resolves to all the settings. */
export function changeNotificationSettings(changes) {
    return client.patch('/notifications/settings', changes);
}
