import { TRACK_LIMITS } from '@turnout/rules/tracks.js';
import { ApiError } from './ApiError';
import { client } from './client';
import { upload } from './upload';

/** Resolves to `{ id }`, to send as an activity's `routeId`. */
export async function uploadTrack({ size, part }) {
    const { megabytes } = TRACK_LIMITS;
    // The server's refusal can be lost while the phone is still sending.
    if (size > megabytes * 2 ** 20) {
        throw new ApiError({
            code: 'too_large',
            message: `Choose a GPX file of up to ${megabytes} MB`,
        });
    }
    return upload('/routes', part);
}

/** My upload as others would get it with the pin there. */
export const previewTrack = (routeId, { lat, lng }) =>
    client.get(`/routes/${routeId}`, { params: { lat, lng } });

export const fetchTrack = (activityId) => client.get(`/activities/${activityId}/route`);

export const fetchGpx = (activityId) => client.get(`/activities/${activityId}/route.gpx`);
