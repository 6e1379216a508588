import { client } from './client';

/** A page of upcoming activities that match the Feed's query, soonest first. */
export function listNearbyActivities(query, cursor) {
    return client.get('/activities', { params: { ...query, cursor } });
}

/** A page of the person's own activities. `when` is 'upcoming' or 'past'. */
export function listPlans({ when, lat, lng }, cursor) {
    return client.get('/me/plans', { params: { when, lat, lng, cursor } });
}
