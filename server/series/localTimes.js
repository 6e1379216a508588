// A series lives in local dates and clock times. These turn them into instants and back.
import { addDays, weeklyDates } from '@turnout/rules/series.js';
import { Temporal } from 'temporal-polyfill';

export function toLocal(instant, timeZone) {
    const local = Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(
        timeZone,
    );
    return { date: local.toPlainDate().toString(), clockTime: local.toPlainTime().toString() };
}

/** Temporal's default is RFC 5545's: a repeated time is the first, and a skipped one moves on. */
function toInstant(date, { clockTime, timeZone }) {
    const local = Temporal.PlainDate.from(date).toZonedDateTime({ timeZone, plainTime: clockTime });
    return new Date(local.epochMilliseconds);
}

/** The starts of a series from `firstDate` on. */
export function weeklyStarts(firstDate, series) {
    return weeklyDates(firstDate, series).map((date) => toInstant(date, series));
}

/** What a new start for one date means for the rest: a number of days, and a clock time. */
export function moveBetween(before, after) {
    const from = toLocal(before.startAt, before.timeZone);
    const to = toLocal(after.startAt, after.timeZone);
    const { days } = Temporal.PlainDate.from(from.date).until(to.date);
    return { days, clockTime: to.clockTime, timeZone: after.timeZone };
}

export function movedStart({ startAt, timeZone }, move) {
    return toInstant(addDays(toLocal(startAt, timeZone).date, move.days), move);
}
