import { PAGE_SIZE } from '@turnout/rules/paging.js';
import { useEffect } from 'react';
import { listMyGroups } from '../../services/groups';
import { queryKeys } from '../../services/queryKeys';
import { usePagedList } from '../usePagedList';

/**
 * The person's groups and requests as a paged list, with `joined`: the groups that they can post
 * and share to. It loads to its end, since a picker cannot ask for more.
 */
export function useMyGroups() {
    const list = usePagedList({
        queryKey: [...queryKeys.groups, 'mine'],
        fetchPage: (cursor) => listMyGroups({ cursor, limit: PAGE_SIZE.max }),
    });
    const { fetchNextPage } = list;
    const hasMore = list.hasNextPage && list.fetchStatus === 'idle' && !list.isError;
    useEffect(() => {
        if (hasMore) fetchNextPage();
    }, [hasMore, fetchNextPage]);

    return { ...list, joined: list.items.filter(({ myRole }) => myRole) };
}
