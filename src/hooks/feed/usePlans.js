import { listPlans } from '../../services/feed';
import { queryKeys } from '../../services/queryKeys';
import { useOrigin } from '../map/useOrigin';
import { usePagedList } from '../usePagedList';

/** @param {'upcoming' | 'past'} when */
export function usePlans(when) {
    const { point } = useOrigin();
    return usePagedList({
        queryKey: [...queryKeys.plans, when],
        fetchPage: (cursor) => listPlans({ when, ...point }, cursor),
    });
}
