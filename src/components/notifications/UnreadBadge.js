import { useUnreadCount } from '../../hooks/notifications/useNotifications';
import { CountBadge } from '../common/CountBadge';

export function UnreadBadge() {
    return <CountBadge count={useUnreadCount()} />;
}
