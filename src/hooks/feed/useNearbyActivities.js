import { listNearbyActivities } from '../../services/feed';
import { queryKeys } from '../../services/queryKeys';
import { usePagedList } from '../usePagedList';
import { useFeedFilters } from './useFeedFilters';

/** The Feed's list. Its key holds no position, so a start offline somewhere else still finds it. */
export function useNearbyActivities() {
    const { filters, query } = useFeedFilters();
    return usePagedList({
        queryKey: [...queryKeys.feed, filters],
        fetchPage: (cursor) => listNearbyActivities(query, cursor),
    });
}
