import { keepPreviousData } from '@tanstack/react-query';
import { discoverGroups } from '../../services/groups';
import { queryKeys } from '../../services/queryKeys';
import { useOrigin } from '../map/useOrigin';
import { usePagedList } from '../usePagedList';

export function useNearbyGroups(q) {
    const { point } = useOrigin();
    return usePagedList({
        queryKey: [...queryKeys.groups, 'nearby', q],
        fetchPage: (cursor) => discoverGroups({ ...point, q, cursor }),
        placeholderData: keepPreviousData,
    });
}
