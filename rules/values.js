import { z } from 'zod';

export const id = z.guid('This is not a valid id').toLowerCase();

const inRange = (value) => value >= '2000' && value < '2200';
const OUT_OF_RANGE = 'Use a year between 2000 and 2199';

const NO_INSTANT = 'Pick a date and time';
const dateTime = (precision) => z.iso.datetime({ offset: true, precision, error: NO_INSTANT });

/** An instant in a request. Answers declare theirs as `z.date()`, which is sent as ISO 8601. */
export const instant = z
    .union([dateTime(), dateTime(z.TimePrecision.Minute)], NO_INSTANT)
    .refine(inRange, OUT_OF_RANGE);

export const calendarDate = z.iso.date('Pick a date').refine(inRange, OUT_OF_RANGE);

/** Only the shape: phones do not know every zone, so the server checks that it exists. */
export const timeZone = z
    .string('Name a time zone')
    .regex(/^[A-Za-z][\w+\-/]{0,63}$/, 'Use a time zone name such as America/Chicago');

/** A query parameter that may be absent, and is then `fallback`. An empty one counts as absent. */
export function queryValue(schema, fallback) {
    const value = z.preprocess((sent) => (sent === '' ? fallback : sent), schema.optional());
    return fallback === undefined ? value.optional() : value.default(fallback);
}

/** The same for a number. `z.coerce` would turn a blank parameter into 0. */
export function queryNumber(schema, fallback) {
    const toNumber = (sent) => (String(sent).trim() === '' ? fallback : Number(sent));
    return queryValue(z.preprocess(toNumber, schema.optional()), fallback);
}
