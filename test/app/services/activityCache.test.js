import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import {
    shortenLongFeeds,
    storeActivity,
    unlistActivity,
} from '../../../src/services/activityCache';
import { queryKeys } from '../../../src/services/queryKeys';

/** A Feed on screen, with one activity a page. `asked` holds the pages requested since. */
async function scrolledFeed(pageCount) {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const asked = [];
    const feed = new InfiniteQueryObserver(queryClient, {
        queryKey: queryKeys.feed,
        initialPageParam: 0,
        getNextPageParam: (_page, pages) => pages.length,
        async queryFn({ pageParam }) {
            asked.push(pageParam);
            return { items: [{ id: `a${pageParam}`, myStatus: null }] };
        },
    });
    feed.subscribe(() => {});
    for (let page = 0; page < pageCount; page += 1) await feed.fetchNextPage();
    asked.length = 0;
    const rows = () => feed.getCurrentResult().data.pages.flatMap((page) => page.items);
    return { queryClient, feed, asked, rows };
}

test('changes made while a page loads outlast it, at no further request', async () => {
    const { queryClient, feed, asked, rows } = await scrolledFeed(50);

    const loading = feed.fetchNextPage();
    unlistActivity(queryClient, 'a0');
    storeActivity(queryClient, { id: 'a1', myStatus: 'going' });
    await loading;

    expect(rows()[0]).toMatchObject({ id: 'a1', myStatus: 'going' });
    expect(asked).toEqual([50]);
});

test('a long Feed catches up with one request, even while a page loads', async () => {
    const { queryClient, feed, asked, rows } = await scrolledFeed(50);

    feed.fetchNextPage();
    shortenLongFeeds(queryClient);
    await feed.refetch({ cancelRefetch: false });

    expect(asked).toEqual([50, 0]);
    expect(rows()).toHaveLength(1);
});

test('a short Feed keeps its pages', async () => {
    const { queryClient, asked, rows } = await scrolledFeed(3);
    shortenLongFeeds(queryClient);
    expect(asked).toEqual([]);
    expect(rows()).toHaveLength(3);
});
