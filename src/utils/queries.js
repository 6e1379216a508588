/** Whether a query has data that the person may still see. Other failures keep the cached data. */
export function hasShowableData(query) {
    return query.data !== undefined && ![403, 404].includes(query.error?.status);
}

/** The start of a paged query's data. */
export function firstPages({ pages, pageParams }, count) {
    return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}
