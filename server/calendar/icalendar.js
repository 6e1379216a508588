import { calendarEntry } from '@turnout/rules/calendar.js';
import ICAL from 'ical.js';

// A line holds 75 bytes, and ical.js does not count the space that starts a folded one.
ICAL.foldLength = 74;

// Properties are jCal (RFC 7265): a name, parameters, a type and a value.
const property = (name, type, value) => [name, {}, type, value];

const instant = (name, date) =>
    property(name, 'date-time', date.toISOString().replace(/\.\d+/, ''));

// RFC 5545 allows no control character in text but the tab, and the line feed, which is escaped.
const text = (name, value) =>
    property(name, 'text', value.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\t\n]/gu, ' '));

const HEADER = [text('version', '2.0'), text('prodid', '-//Turnout//Turnout//EN')];

// Each standard property has an older twin, which is all that some calendars read.
const SUBSCRIPTION = [
    property('name', 'unknown', 'Turnout'),
    property('x-wr-calname', 'unknown', 'Turnout'),
    property('refresh-interval', 'duration', 'PT1H'),
    property('x-published-ttl', 'unknown', 'PT1H'),
];

function toEvent(activity, url) {
    const { title, startDate, endDate, location, notes } = calendarEntry(activity, url);
    const properties = [
        text('uid', activity.id),
        property('sequence', 'integer', activity.revision),
        instant('dtstamp', activity.updatedAt),
        instant('dtstart', startDate),
        instant('dtend', endDate),
        text('summary', title),
        text('location', location),
        property(
            'geo',
            'float',
            [activity.lat, activity.lng].map((degrees) => Number(degrees.toFixed(6))),
        ),
        text('description', notes),
        text('status', activity.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED'),
    ];
    return ['vevent', properties, []];
}

function sendCalendar(reply, properties, events) {
    return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="turnout.ics"')
        .send(ICAL.stringify(['vcalendar', properties, events]));
}

/** One entry to import. It has no name, which calendars take as a reason to start a new one. */
export const sendCalendarFile = (reply, activity, url) =>
    sendCalendar(reply, HEADER, [toEvent(activity, url)]);

/** A calendar to subscribe to. `urlOf` gives the address that leads back to each activity. */
export function sendCalendarFeed(reply, activities, urlOf) {
    const events = activities.map((activity) => toEvent(activity, urlOf(activity)));
    return sendCalendar(reply, [...HEADER, ...SUBSCRIPTION], events);
}
