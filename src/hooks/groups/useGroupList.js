import { listInGroup } from '../../services/groups';
import { queryKeys } from '../../services/queryKeys';
import { usePagedList } from '../usePagedList';

/** @param {'members' | 'moderation'} list */
export function useGroupList(groupId, list, params) {
    return usePagedList({
        queryKey: [...queryKeys.group(groupId), list, params],
        fetchPage: (cursor) => listInGroup(groupId, list, { ...params, cursor }),
    });
}
