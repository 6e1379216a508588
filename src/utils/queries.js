/** Whether a query has data that the person may still see. Other failures keep the cached data. */
export function hasShowableData(query) {
    return query.data !== undefined && ![403, 404].includes(query.error?.status);
}
