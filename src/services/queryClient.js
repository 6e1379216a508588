import { matchQuery, QueryCache, QueryClient } from '@tanstack/react-query';
import { milliseconds } from 'date-fns/milliseconds';
import { unlistActivity } from './activityCache';
import { queryKeys } from './queryKeys';

// Timers overflow past 24 days, and would then empty the cache at once.
export const CACHE_LIFETIME_MS = milliseconds({ days: 21 });

const mayPass = (error) => error.code === 'unreachable' || error.status >= 500;

/** Drops what the person may no longer see. The query keeps its error, for the screen to explain. */
function evict(queryClient, query) {
    query.setState({ data: undefined, dataUpdatedAt: 0 });
    queryClient.removeQueries({ queryKey: query.queryKey, type: 'inactive' });

    const id = query.queryKey.at(-1);
    if (matchQuery({ queryKey: queryKeys.activity(id), exact: true }, query)) {
        unlistActivity(queryClient, id);
    }
}

export function createQueryClient() {
    const queryClient = new QueryClient({
        queryCache: new QueryCache({
            onError(error, query) {
                if (error.status === 403 || error.status === 404) evict(queryClient, query);
            },
        }),
        defaultOptions: {
            queries: {
                gcTime: CACHE_LIFETIME_MS,
                retry: (retries, error) => retries === 0 && mayPass(error),
            },
            // By default a write made offline would wait, and happen when nobody expects it.
            mutations: { networkMode: 'always' },
        },
    });
    return queryClient;
}
