import { getCalendarFeed, makeCalendarFeed, revokeCalendarFeed } from '../../services/calendar';
import { queryKeys } from '../../services/queryKeys';
import { useSecretAddress } from '../links/useSecretAddress';

export function useCalendarFeed() {
    return useSecretAddress({
        queryKey: [...queryKeys.me, 'calendar'],
        read: getCalendarFeed,
        make: makeCalendarFeed,
        revoke: revokeCalendarFeed,
    });
}
