import { useQuery } from '@tanstack/react-query';
import { getActivity } from '../../services/activities';
import { queryKeys } from '../../services/queryKeys';
import { useOrigin } from '../map/useOrigin';

/** One activity in full. */
export function useActivity(activityId) {
    const { point } = useOrigin();
    return useQuery({
        queryKey: queryKeys.activity(activityId),
        queryFn: () => getActivity(activityId, point),
    });
}
