import { listComments } from '../../services/comments';
import { queryKeys } from '../../services/queryKeys';
import { usePagedList } from '../usePagedList';

export const threadKey = (activityId) => [...queryKeys.activity(activityId), 'comments'];

/**
 * An activity's comments, newest first. From the top, announcements come before the rest; from the
 * comment `from`, that comment does.
 */
export function useThread(activityId, from = null) {
    const list = usePagedList({
        queryKey: [...threadKey(activityId), from],
        fetchPage: (cursor) => listComments(activityId, { from, cursor }),
    });
    const {
        pinned = [],
        blockedCount = 0,
        hasNewer = false,
        newerFrom = null,
    } = list.data?.pages[0] ?? {};
    const unpinned = list.items.filter((item) => !pinned.some(({ id }) => id === item.id));
    return {
        ...list,
        items: from ? list.items : [...pinned, ...unpinned],
        pinned,
        blockedCount,
        hasNewer,
        newerFrom,
    };
}
