import { listInGroup } from '../../services/groups';
import { queryKeys } from '../../services/queryKeys';
import { useOrigin } from '../map/useOrigin';
import { usePagedList } from '../usePagedList';

export function useGroupActivities({ id, myRole }) {
    const { point } = useOrigin();
    return usePagedList({
        // Members get a longer list, so being let in or put out loads the other one.
        queryKey: [...queryKeys.activityLists, 'group', id, myRole ? 'member' : 'outsider'],
        fetchPage: (cursor) => listInGroup(id, 'activities', { ...point, cursor }),
    });
}
