import { queryKeys } from './queryKeys';

function listsHolding(queryClient, id) {
    return queryClient
        .getQueryCache()
        .findAll({ queryKey: queryKeys.activityLists })
        .flatMap((list) => {
            const items = list.state.data?.pages.flatMap((page) => page.items);
            const activity = items?.find((item) => item.id === id);
            return activity ? [{ list, activity }] : [];
        });
}

// Unlike setQueryData, this leaves the list as stale as it was: only one of its rows is fresh.
function editLists(queryClient, id, editItems) {
    for (const { list } of listsHolding(queryClient, id)) {
        const { data } = list.state;
        const pages = data.pages.map((page) => ({ ...page, items: editItems(page.items) }));
        list.setState({ data: { ...data, pages } });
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
    const newestFirst = (a, b) => b.list.state.dataUpdatedAt - a.list.state.dataUpdatedAt;
    return listsHolding(queryClient, id).sort(newestFirst)[0]?.activity;
}
