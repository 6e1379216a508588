// A series lives in local dates and clock times. These give its dates their starts.
import { addDays, weeklyDates } from '@turnout/rules/series.js';
import { Temporal } from 'temporal-polyfill';
import { toInstant, toLocal } from '../time.js';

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
