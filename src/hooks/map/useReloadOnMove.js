import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { queryKeys } from '../../services/queryKeys';

const MEASURED_FROM_ORIGIN = [
    queryKeys.activityLists,
    queryKeys.pins,
    queryKeys.activities,
    queryKeys.groups,
];

/**
 * Reloads whatever holds a distance when the origin moves. No query key holds the origin, so that
 * the cache is still found offline in another place.
 */
export function useReloadOnMove(origin) {
    const queryClient = useQueryClient();
    const loadedFor = useRef(origin);

    useEffect(() => {
        if (loadedFor.current === origin) return;
        loadedFor.current = origin;
        MEASURED_FROM_ORIGIN.forEach(async (queryKey) => {
            // Invalidating alone would let a first load from the old origin stand.
            await queryClient.cancelQueries({ queryKey });
            queryClient.invalidateQueries({ queryKey });
        });
    }, [origin, queryClient]);
}
