import { queryKeys } from '../../services/queryKeys';
import { listSeriesDates } from '../../services/series';
import { useOrigin } from '../map/useOrigin';
import { usePagedList } from '../usePagedList';

export function useSeriesDates(seriesId) {
    const { point } = useOrigin();
    return usePagedList({
        queryKey: [...queryKeys.activityLists, 'series', seriesId],
        fetchPage: (cursor) => listSeriesDates(seriesId, point, cursor),
    });
}
