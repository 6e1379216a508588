import { useQueryClient } from '@tanstack/react-query';
import { milliseconds } from 'date-fns/milliseconds';
import { useEffect } from 'react';
import { isLongFeed, shortenLongFeeds } from '../../services/activityCache';
import { listNearbyActivities } from '../../services/feed';
import { queryKeys } from '../../services/queryKeys';
import { usePagedList } from '../usePagedList';
import { useFeedFilters } from './useFeedFilters';

const LONG_FEED_FRESH_MS = milliseconds({ minutes: 10 });

/**
 * The Feed's list. Its key holds no position, so a start offline somewhere else still finds it.
 * A long one is seldom refreshed, so call `catchUp` when the person is back at its top.
 */
export function useNearbyActivities() {
    const queryClient = useQueryClient();
    const { filters, query } = useFeedFilters();
    const list = usePagedList({
        queryKey: [...queryKeys.feed, filters],
        fetchPage: (cursor) => listNearbyActivities(query, cursor),
        staleTime: (feed) => (isLongFeed(feed) ? LONG_FEED_FRESH_MS : 0),
    });

    // A list that is left starts from its top the next time.
    useEffect(() => () => shortenLongFeeds(queryClient), [queryClient, filters]);

    return { ...list, catchUp: () => shortenLongFeeds(queryClient) };
}
