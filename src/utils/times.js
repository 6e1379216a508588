import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';
import { getCalendars } from 'expo-localization';

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const formatters = new Map();

// Formatters are slow to make. Each keeps the zone that it was made in, so the offset is in its key.
function formatWith(options, instant) {
    const key = JSON.stringify([options, new Date().getTimezoneOffset()]);
    if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(undefined, options));
    return formatters.get(key).format(new Date(instant));
}

function dateOptions(instant, now) {
    return {
        day: 'numeric',
        month: 'short',
        ...(!isSameYear(instant, now) && { year: 'numeric' }),
    };
}

function clockOptions() {
    const hourCycle = { true: 'h23', false: 'h12' }[uses24HourClock()];
    return { hour: 'numeric', minute: '2-digit', ...(hourCycle && { hourCycle }) };
}

/** The device's IANA time zone, such as "America/Chicago". */
export function deviceTimeZone() {
    return getCalendars()[0].timeZone;
}

/** Undefined where the device does not say. */
export function uses24HourClock() {
    return getCalendars()[0].uses24hourClock ?? undefined;
}

/** "Today", "Tomorrow" or "Sat 9 Jan", with the year when it is not this one. */
export function formatDay(instant, now = new Date()) {
    return (
        NEAR_DAYS[differenceInCalendarDays(instant, now)] ??
        formatWith({ weekday: 'short', ...dateOptions(instant, now) }, instant)
    );
}

/** "Sat", "9" and "Jan", for setting one above the other. */
export function formatDayParts(instant) {
    return {
        weekday: formatWith({ weekday: 'short' }, instant),
        day: formatWith({ day: 'numeric' }, instant),
        month: formatWith({ month: 'short' }, instant),
    };
}

/** "6:30 PM" or "18:30", as the device's clock shows it. */
export function formatClock(instant) {
    return formatWith(clockOptions(), instant);
}

/** "Sat, Jan 9, 6:30 PM CST", for someone who reads it on another day or in another zone. */
export function formatMoment(instant) {
    const day = { weekday: 'short', ...dateOptions(instant, new Date()) };
    return formatWith({ ...day, ...clockOptions(), timeZoneName: 'short' }, instant);
}

/** "Tomorrow, 6:30 PM". */
export function formatDayAndClock(instant) {
    return `${formatDay(instant)}, ${formatClock(instant)}`;
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatMinutes(totalMinutes) {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) return `${minutes} min`;
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "Just now", "5 min ago", "3 h ago", "2 d ago", and the date after a week. */
export function formatAge(instant, now = new Date()) {
    const minutes = differenceInMinutes(now, instant);
    if (minutes < 1) return 'Just now';
    if (minutes < MINUTES_PER_HOUR) return `${minutes} min ago`;
    if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ago`;
    if (minutes < 7 * MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_DAY)} d ago`;
    return formatWith(dateOptions(instant, now), instant);
}

/** The instant's day in the device's zone, as YYYY-MM-DD. date-fns's `parseISO` reads it back. */
export function toDayString(instant) {
    return lightFormat(instant, 'yyyy-MM-dd');
}

/** The moment on `day` when the device's clock reads as it does at `time`. */
export function atClockTime(day, time) {
    return set(day, {
        hours: time.getHours(),
        minutes: time.getMinutes(),
        seconds: 0,
        milliseconds: 0,
    });
}
