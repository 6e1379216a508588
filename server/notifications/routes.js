import {
    notificationPage,
    notificationSettingChanges,
    notificationSettings,
    notificationsQuery,
    notificationsRead,
} from '@turnout/rules/notifications.js';
import { noContent } from '../http/schemas.js';
import { writeOnly } from '../http/writes.js';
import { listNotifications, markRead } from './inbox.js';
import { changeNotificationSettings, readNotificationSettings } from './settings.js';

export async function notificationRoutes(app) {
    app.get(
        '/notifications',
        {
            schema: {
                summary: 'My notifications, newest first',
                querystring: notificationsQuery,
                response: { 200: notificationPage },
            },
        },
        ({ viewer, query }) => listNotifications(app.db, viewer, query),
    );

    app.post(
        '/notifications/read',
        {
            schema: {
                summary: 'Mark notifications read',
                body: notificationsRead,
                response: noContent,
            },
        },
        writeOnly((tx, { viewer, body }) => markRead(tx, viewer, body)),
    );

    const response = { 200: notificationSettings };

    app.get(
        '/notifications/settings',
        { schema: { summary: 'Which types of notification I get', response } },
        ({ viewer }) => readNotificationSettings(app.db, viewer),
    );

    app.patch(
        '/notifications/settings',
        {
            schema: {
                summary: 'Switch types on or off',
                body: notificationSettingChanges,
                response,
            },
        },
        (request) =>
            request.write((tx) => changeNotificationSettings(tx, request.viewer, request.body)),
    );
}
