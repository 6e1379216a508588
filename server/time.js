import { Temporal } from 'temporal-polyfill';
import { invalid } from './http/errors.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The zone's proper IANA name, or a 400 that blames `field`. */
export function knownTimeZone(name, field) {
    try {
        return new Temporal.ZonedDateTime(0n, name).timeZoneId;
    } catch {
        throw invalid({ [field]: `${name} is not a known time zone` });
    }
}

/** The instants at which a calendar day starts and the next one starts, in a zone. */
export function dayBounds(date, timeZone) {
    const day = Temporal.PlainDate.from(date);
    return [day, day.add({ days: 1 })].map(
        (each) => new Date(each.toZonedDateTime(timeZone).epochMilliseconds),
    );
}
