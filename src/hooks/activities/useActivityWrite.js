import { useQueryClient } from '@tanstack/react-query';
import { storeActivity } from '../../services/activityCache';
import { queryKeys } from '../../services/queryKeys';
import { useWrite } from '../useWrite';

/** Everything that can show an activity, or another date of its series. */
export const SHOWING_ACTIVITIES = [
    queryKeys.activities,
    queryKeys.activityLists,
    queryKeys.pins,
    queryKeys.groups,
];

/** `useWrite` for a post, edit or cancellation, which answers with the activity. */
export function useActivityWrite({ onSuccess, ...options }) {
    const queryClient = useQueryClient();
    return useWrite({
        ...options,
        invalidates: SHOWING_ACTIVITIES,
        onSuccess(activity, variables) {
            storeActivity(queryClient, activity);
            onSuccess(activity, variables);
        },
    });
}
