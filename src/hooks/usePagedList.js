import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * A list that the server pages by cursor: the infinite query, plus every loaded row as `items`.
 * `fetchPage(cursor)` resolves to `{ items, nextCursor }`; other options go to the query.
 */
export function usePagedList({ fetchPage, ...options }) {
    const query = useInfiniteQuery({
        queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        ...options,
    });
    const pages = query.data?.pages;
    const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

    return { ...query, items };
}
