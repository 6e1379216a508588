import { addDays } from '@turnout/rules/series.js';
import { Temporal } from 'temporal-polyfill';
import { invalid } from './http/errors.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const daysAgo = (db, days) => new Date(db.now() - days * DAY_MS);

/** The zone's proper IANA name, or a 400 that blames `field`. */
export function knownTimeZone(name, field) {
    try {
        return new Temporal.ZonedDateTime(0n, name).timeZoneId;
    } catch {
        throw invalid({ [field]: `${name} is not a known time zone` });
    }
}

export function toLocal(instant, timeZone) {
    const local = Temporal.Instant.from(instant.toISOString()).toZonedDateTimeISO(timeZone);
    return { date: local.toPlainDate().toString(), clockTime: local.toPlainTime().toString() };
}

/**
 * A local date at `clockTime`, or else at its start. Temporal's default is RFC 5545's: a repeated
 * time is the first, and a skipped one moves on.
 */
export function toInstant(date, { clockTime, timeZone }) {
    const local = Temporal.PlainDate.from(date).toZonedDateTime({ timeZone, plainTime: clockTime });
    return new Date(local.epochMilliseconds);
}

/** The instants at which a calendar day starts and the next one starts, in a zone. */
export function dayBounds(date, timeZone) {
    return [date, addDays(date, 1)].map((day) => toInstant(day, { timeZone }));
}
