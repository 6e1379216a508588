import { matchQuery, noop } from '@tanstack/react-query';
import { firstPages } from '../utils/queries';
import { queryKeys } from './queryKeys';

const LONG_FEED_PAGES = 5;

function activityLists(queryClient) {
    return queryClient.getQueryCache().findAll({ queryKey: queryKeys.activityLists });
}

function findIn(list, id) {
    return list.state.data?.pages.flatMap((page) => page.items).find((item) => item.id === id);
}

function editLists(queryClient, id, editItems) {
    function edit(list) {
        if (!findIn(list, id)) return;
        const { data } = list.state;
        const pages = data.pages.map((page) => ({ ...page, items: editItems(page.items) }));
        // Unlike setQueryData, this leaves the list as stale as it was: only one row is fresh.
        list.setState({ data: { ...data, pages } });
    }

    for (const list of activityLists(queryClient)) {
        edit(list);
        // A load under way began before the change, and will put the old row back.
        list.promise?.then(() => edit(list), noop);
    }
}

/** Shows a fresh activity on its own screen and in every cached list that holds it. */
export function storeActivity(queryClient, activity) {
    queryClient.setQueryData(queryKeys.activity(activity.id), activity);
    // Each list measured its distances from its own search centre.
    const refresh = (item) => ({ ...item, ...activity, distanceKm: item.distanceKm });
    editLists(queryClient, activity.id, (items) =>
        items.map((item) => (item.id === activity.id ? refresh(item) : item)),
    );
}

/** Takes an activity that is hidden or gone out of every cached list. */
export function unlistActivity(queryClient, id) {
    editLists(queryClient, id, (items) => items.filter((item) => item.id !== id));
}

/** The newest copy of an activity in any cached list, for its screen to show while it loads. */
export function findListedActivity(queryClient, id) {
    return activityLists(queryClient)
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .map((list) => findIn(list, id))
        .find(Boolean);
}

/** Whether a query is a Feed scrolled so far that a refresh, at a request a page, costs too much. */
export function isLongFeed(query) {
    return (
        matchQuery({ queryKey: queryKeys.feed }, query) &&
        query.state.data?.pages.length > LONG_FEED_PAGES
    );
}

/** Cuts each long Feed back to its first page, and refreshes that. */
export function shortenLongFeeds(queryClient) {
    for (const feed of activityLists(queryClient).filter(isLongFeed)) {
        // A page that is still on its way would bring the others back.
        feed.cancel({ revert: true });
        feed.setState({ data: firstPages(feed.state.data, 1) });
        queryClient.invalidateQueries({ queryKey: feed.queryKey });
    }
}
