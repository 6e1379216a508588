import { useQuery } from '@tanstack/react-query';
import { listNotifications } from '../../services/notifications';
import { usePagedList } from '../usePagedList';
import { notificationKeys } from './notificationKeys';

/** @param {'all' | 'unread'} filter */
export function useInbox(filter) {
    return usePagedList({
        queryKey: [...notificationKeys.lists, filter],
        fetchPage: (cursor) =>
            listNotifications({ cursor, ...(filter === 'unread' && { unread: 1 }) }),
    });
}

export function useUnreadCount() {
    const { data = 0 } = useQuery({
        queryKey: notificationKeys.unreadCount,
        queryFn: async () => (await listNotifications({ unread: 1, limit: 1 })).unreadCount,
    });
    return data;
}
