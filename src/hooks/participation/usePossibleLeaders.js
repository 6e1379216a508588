import { PAGE_SIZE } from '@turnout/rules/paging.js';
import { useEffect } from 'react';
import { useMe } from '../useMe';
import { usePeopleOf } from './usePeopleOf';

/** Everyone going to an activity, or its host alone where it is not posted yet. */
export function usePossibleLeaders(activityId) {
    const me = useMe();
    const going = usePeopleOf(activityId, 'participants', { limit: PAGE_SIZE.max });
    const { hasNextPage, isFetching, isError, fetchNextPage } = going;

    useEffect(() => {
        if (hasNextPage && !isFetching && !isError) fetchNextPage();
    }, [hasNextPage, isFetching, isError, fetchNextPage]);

    return activityId ? going.items : [me];
}
