import { endOf } from './activities.js';

export const CALENDAR_FEED_LIMITS = { pastDays: 30, entries: 500 };

const HIDDEN_PLACE = 'The meeting point is shared once a host approves you';

/** What a calendar holds of an activity, be it in a file, a feed or the phone's own dialog. */
export function calendarEntry(activity, url) {
    const { title, startAt, description, placeLabel, approximate, lat, lng } = activity;
    const pin = approximate
        ? `Approximate area: ${lat.toFixed(2)}, ${lng.toFixed(2)}`
        : `Meeting point: ${lat.toFixed(5)}, ${lng.toFixed(5)}`;
    return {
        title,
        startDate: new Date(startAt),
        endDate: endOf(activity),
        location: approximate ? HIDDEN_PLACE : placeLabel,
        notes: [description, pin, url].filter(Boolean).join('\n\n'),
    };
}
