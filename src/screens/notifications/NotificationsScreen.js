import { useState } from 'react';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { InboxBar } from '../../components/notifications/InboxBar';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { useInbox } from '../../hooks/notifications/useInbox';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';

export function NotificationsScreen({ navigation }) {
    const [filter, setFilter] = useState('all');
    const list = useInbox(filter);
    const open = useOpenNotification();
    const empty = {
        all: {
            icon: 'notifications-outline',
            title: 'No notifications yet',
            message: 'Invitations, comments and changes to your plans will show up here.',
            action: { label: 'Find people', onPress: () => navigation.navigate('People') },
        },
        unread: {
            icon: 'checkmark-done-outline',
            title: "You're all caught up",
            message: 'Anything new will show up here.',
            action: { label: 'Show all', onPress: () => setFilter('all') },
        },
    };
    const settings = {
        icon: 'settings-outline',
        label: 'Notification settings',
        onPress: () => navigation.navigate('NotificationSettings'),
    };

    return (
        <Screen
            title="Notifications"
            actions={[settings]}
            header={<InboxBar filter={filter} onFilter={setFilter} />}
        >
            <PagedList
                key={filter}
                flush
                list={list}
                skeleton="row"
                empty={empty[filter]}
                renderItem={({ item }) => <NotificationRow notification={item} onOpen={open} />}
            />
        </Screen>
    );
}
