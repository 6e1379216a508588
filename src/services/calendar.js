import { client } from './client';

/** The answer's `url` is null until a feed is made. */
export function getCalendarFeed() {
    return client.get('/me/calendar');
}

export function makeCalendarFeed() {
    return client.post('/me/calendar');
}

export function revokeCalendarFeed() {
    return client.delete('/me/calendar');
}

/** One activity, as iCalendar text. */
export function getCalendarFile(activityId) {
    return client.get(`/activities/${activityId}/calendar.ics`);
}
