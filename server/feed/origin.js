import { invalid } from '../http/errors.js';

/** Where distances are measured from: the query's `lat` and `lng`, or else the home area. */
export function originOf(viewer, { lat, lng } = {}) {
    if (lat === undefined && lng === undefined) return { lat: viewer.homeLat, lng: viewer.homeLng };
    if (lat === undefined || lng === undefined) {
        throw invalid({ [lat === undefined ? 'lat' : 'lng']: 'Send lat and lng together' });
    }
    return { lat, lng };
}

/** The same for a search, which cannot do without one. */
export function searchCentreOf(viewer, query) {
    const origin = originOf(viewer, query);
    if (origin.lat === null) throw invalid({ lat: 'Send lat and lng, or set a home area' });
    return origin;
}
