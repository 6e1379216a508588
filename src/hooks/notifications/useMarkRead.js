import { markNotificationsRead } from '../../services/notifications';
import { queryKeys } from '../../services/queryKeys';
import { useWrite } from '../useWrite';

/** `mutate(ids)` marks those notifications read, and `mutate()` all of them. */
export function useMarkRead(options) {
    return useWrite({
        mutationFn: markNotificationsRead,
        invalidates: [queryKeys.notifications],
        ...options,
    });
}
