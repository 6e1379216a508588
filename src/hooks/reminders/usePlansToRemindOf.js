import { useEffect } from 'react';
import { listPlans } from '../../services/feed';
import { queryKeys } from '../../services/queryKeys';
import { MAX_REMINDERS, remindersFor } from '../../utils/reminders';
import { usePagedList } from '../usePagedList';

/** Enough upcoming plans to fill the phone's reminders, or undefined until they are known. */
export function usePlansToRemindOf() {
    const { data, items, hasNextPage, isFetching, isError, fetchNextPage } = usePagedList({
        queryKey: [...queryKeys.plans, 'reminders'],
        fetchPage: (cursor) => listPlans({ when: 'upcoming' }, cursor),
    });
    const canLoadMore = hasNextPage && !isFetching && !isError;

    useEffect(() => {
        if (canLoadMore && remindersFor(items).length < MAX_REMINDERS) {
            fetchNextPage({ cancelRefetch: false });
        }
    }, [canLoadMore, items, fetchNextPage]);

    return data && items;
}
