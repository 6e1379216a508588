import { partialMatchKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { isLongFeed } from '../../services/activityCache';

const GATHER_MS = 250;

function createRefresher(queryClient) {
    let waiting = [];
    let timer;

    async function flush() {
        const keys = waiting;
        waiting = [];
        // A long Feed catches up when the person is back at its top.
        const predicate = (query) =>
            !isLongFeed(query) && keys.some((key) => partialMatchKey(query.queryKey, key));
        // A fetch under way may have read before the event, so it finishes and then runs again.
        await queryClient.refetchQueries(
            { predicate, fetchStatus: 'fetching' },
            { cancelRefetch: false },
        );
        queryClient.invalidateQueries({ predicate });
    }

    return {
        add(keys, delay = GATHER_MS) {
            if (waiting.length === 0 && keys.length > 0) timer = setTimeout(flush, delay);
            waiting.push(...keys);
        },
        cancel() {
            clearTimeout(timer);
            waiting = [];
        },
    };
}

/** `refreshSoon(keys, delay?)` gathers keys for a moment, so a burst of events refetches once. */
export function useRefreshSoon() {
    const queryClient = useQueryClient();
    const refresher = useMemo(() => createRefresher(queryClient), [queryClient]);
    useEffect(() => refresher.cancel, [refresher]);
    return refresher.add;
}
