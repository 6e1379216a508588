import { calendarEntry } from '@turnout/rules/calendar.js';
import ical, { ICalEventStatus } from 'ical-generator';

const REFRESH_SECONDS = 3600;

// RFC 5545 allows no control character in text but the tab, and line breaks, which are escaped.
const printable = (text) => text.replace(/[^\P{Cc}\t\r\n]/gu, ' ');

function toEvent(activity, url) {
    const { title, startDate, endDate, location, notes } = calendarEntry(activity, url);
    const cancelled = activity.status === 'cancelled';
    return {
        id: activity.id,
        sequence: activity.revision,
        stamp: activity.updatedAt,
        start: startDate,
        end: endDate,
        summary: printable(title),
        location: { title: printable(location), geo: { lat: activity.lat, lon: activity.lng } },
        description: printable(notes),
        status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    };
}

function sendCalendar(reply, calendar) {
    return reply
        .type('text/calendar; charset=utf-8')
        .header('cache-control', 'no-store')
        .header('content-disposition', 'attachment; filename="turnout.ics"')
        .send(`${ical({ prodId: '//Turnout//Turnout//EN', ...calendar })}\r\n`);
}

/** One entry to import. It has no name, which calendars take as a reason to start a new one. */
export const sendCalendarFile = (reply, activity, url) =>
    sendCalendar(reply, { events: [toEvent(activity, url)] });

/** A calendar to subscribe to. `urlOf` gives the address that leads back to each activity. */
export function sendCalendarFeed(reply, activities, urlOf) {
    const events = activities.map((activity) => toEvent(activity, urlOf(activity)));
    return sendCalendar(reply, { name: 'Turnout', ttl: REFRESH_SECONDS, events });
}
