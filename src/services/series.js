import { client } from './client';

/** A page of the dates that are not over yet, soonest first. */
export function listSeriesDates(seriesId, { lat, lng }, cursor) {
    return client.get(`/series/${seriesId}/activities`, {
        params: { when: 'upcoming', lat, lng, cursor },
    });
}

/** Adds dates up to `untilDate`, or else as far ahead as a series may go. */
export function extendSeries(seriesId, untilDate) {
    return client.post(`/series/${seriesId}/extend`, { untilDate });
}
