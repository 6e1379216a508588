import { useQueryClient } from '@tanstack/react-query';
import { findListedActivity } from '../../services/activityCache';
import { fetchPinnedActivities } from '../../services/pins';
import { queryKeys } from '../../services/queryKeys';
import { useFeedFilters } from '../feed/useFeedFilters';
import { usePagedList } from '../usePagedList';

/** The activities at a pressed spot. One that the feed already holds shows at once, offline too. */
export function useSpotActivities({ id, count, box }) {
    const queryClient = useQueryClient();
    const { filters, query } = useFeedFilters();
    return usePagedList({
        queryKey: [...queryKeys.activityLists, 'spot', filters, box],
        fetchPage: (cursor) => fetchPinnedActivities(query, box, cursor),
        initialData() {
            const known = count === 1 && findListedActivity(queryClient, id);
            if (!known) return undefined;
            return { pages: [{ items: [known], nextCursor: null }], pageParams: [null] };
        },
        gcTime: 0,
    });
}
