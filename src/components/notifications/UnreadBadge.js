import { useUnreadCount } from '../../hooks/notifications/useInbox';
import { CountBadge } from '../common/CountBadge';

export function UnreadBadge() {
    return <CountBadge count={useUnreadCount()} />;
}
