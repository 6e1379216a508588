import { UnreadBadge } from '../../components/notifications/UnreadBadge';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';

export const tab = {
    name: 'Notifications',
    component: NotificationsScreen,
    path: 'notifications',
    icon: 'notifications',
    Badge: UnreadBadge,
};

export const screens = [
    {
        name: 'NotificationSettings',
        component: NotificationSettingsScreen,
        path: 'notifications/settings',
    },
];
