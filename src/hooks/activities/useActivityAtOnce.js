import { useQueryClient } from '@tanstack/react-query';
import { findListedActivity } from '../../services/activityCache';
import { useActivity } from './useActivity';

/**
 * `useActivity`, with a list's copy as `data` until the whole has loaded, which `isWhole` tells.
 * Unlike placeholder data, the copy also stays when loading fails.
 */
export function useActivityAtOnce(activityId) {
    const queryClient = useQueryClient();
    const query = useActivity(activityId);
    if (query.data) return { ...query, isWhole: true };
    const data = findListedActivity(queryClient, activityId);
    return { ...query, data, isRefetchError: query.isError, isWhole: false };
}
