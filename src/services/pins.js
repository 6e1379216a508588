import { client } from './client';

/** Every match of the feed's query as pins, or only those in `box`: west, south, east, north. */
export function fetchPins(query, box) {
    return client.get('/activities/pins', { params: { ...query, box: box?.join() } });
}

/** A page of the activities that the pins in `box` stand for. */
export function fetchPinnedActivities(query, box, cursor) {
    return client.get('/activities', { params: { ...query, box: box.join(), cursor } });
}
