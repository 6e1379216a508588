import { keepPreviousData } from '@tanstack/react-query';
import { listPeopleOf } from '../../services/participation';
import { queryKeys } from '../../services/queryKeys';
import { usePagedList } from '../usePagedList';

export const peopleOfKey = (activityId, list) => [...queryKeys.activity(activityId), list];

/**
 * One of an activity's lists of people. Its rows stay on screen while a new search loads.
 * @param {'participants' | 'invitees' | 'substitutes'} list
 */
export function usePeopleOf(activityId, list, params = {}) {
    return usePagedList({
        queryKey: [...peopleOfKey(activityId, list), params],
        fetchPage: (cursor) => listPeopleOf(activityId, list, { ...params, cursor }),
        placeholderData: keepPreviousData,
        enabled: Boolean(activityId),
    });
}
