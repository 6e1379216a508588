import { useQueryClient } from '@tanstack/react-query';
import { storeActivity } from '../../services/activityCache';
import { queryKeys } from '../../services/queryKeys';
import { useWrite } from '../useWrite';

/** Makes the viewer's changes to their own place run one at a time, so that the last tap wins. */
export const ownPlaceScope = (activityId) => ({ id: `place ${activityId}` });

/** `useWrite` for a change to who is in an activity. Every screen that shows it follows. */
export function useSeatWrite({ onSuccess, ...options }) {
    const queryClient = useQueryClient();
    const refreshLists = (filters) =>
        queryClient.invalidateQueries({ queryKey: queryKeys.activityLists, ...filters });

    function show(activity) {
        // The answer measures from the home area, and the screen from where the person is.
        const { distanceKm } =
            queryClient.getQueryData(queryKeys.activity(activity.id)) ?? activity;
        storeActivity(queryClient, { ...activity, distanceKm });
        refreshLists({ queryKey: queryKeys.plans });
    }

    return useWrite({
        ...options,
        invalidates: [queryKeys.activities],
        onSuccess(activity, variables) {
            if (activity) show(activity);
            else refreshLists();
            onSuccess?.(activity, variables);
        },
        onError(error) {
            // It filled up, was cancelled or went out of sight since it was loaded.
            if ([403, 404, 409].includes(error.status)) {
                refreshLists();
                queryClient.invalidateQueries({ queryKey: queryKeys.activities });
            }
        },
    });
}
