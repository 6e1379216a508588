import { useQueryClient } from '@tanstack/react-query';
import { storeActivity } from '../../services/activityCache';
import { joinActivity } from '../../services/participation';
import { queryKeys } from '../../services/queryKeys';
import { useWrite } from '../useWrite';

/** Joins an activity, and shows the result wherever it is listed. */
export function useJoin(activityId) {
    const queryClient = useQueryClient();
    return useWrite({
        mutationFn: () => joinActivity(activityId),
        invalidates: [queryKeys.plans, queryKeys.activity(activityId)],
        onSuccess: (activity) => storeActivity(queryClient, activity),
        onError(error) {
            // It filled up, was cancelled or went out of sight since the lists were loaded.
            if ([404, 409].includes(error.status)) {
                queryClient.invalidateQueries({ queryKey: queryKeys.activityLists });
            }
        },
    });
}
