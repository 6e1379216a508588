import { z } from 'zod';
import { activityListQuery } from './feed.js';
import { calendarDate, queryValue } from './values.js';

const MAX_SERIES_WEEKS = 26;

export const TOO_FAR = `Pick a date within ${MAX_SERIES_WEEKS} weeks from today`;
const WEEKDAY_MESSAGE = 'Use 1 for Monday to 7 for Sunday';
const NO_WEEKDAYS = 'Pick at least one day';

export const recurrence = z.object({
    weekdays: z
        .array(z.int(WEEKDAY_MESSAGE).min(1, WEEKDAY_MESSAGE).max(7, WEEKDAY_MESSAGE), NO_WEEKDAYS)
        .min(1, NO_WEEKDAYS)
        .overwrite((weekdays) => [...new Set(weekdays)].sort()),
    untilDate: calendarDate,
});

/** Which dates of a series a change is for. */
export const scope = z.enum(['this', 'future'], 'Use this or future').default('this');

export const seriesDatesQuery = activityListQuery.extend({
    when: queryValue(z.enum(['all', 'upcoming'], 'Use all or upcoming'), 'all'),
});

export const seriesExtension = z.object({
    untilDate: calendarDate.optional().describe(`By default, ${MAX_SERIES_WEEKS} weeks from today`),
});

export const series = z.object({
    id: z.string(),
    weekdays: z.array(z.number()),
    untilDate: z.string(),
});

// Dates here are YYYY-MM-DD and belong to no zone, so UTC serves as a calendar without clock changes.

export function addDays(date, days) {
    const day = new Date(date);
    day.setUTCDate(day.getUTCDate() + days);
    return day.toISOString().slice(0, 10);
}

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

export const latestUntilDate = (today) => addDays(today, MAX_SERIES_WEEKS * 7);

/** Each chosen weekday from `firstDate` to `untilDate`, both included. */
export function weeklyDates(firstDate, { weekdays, untilDate }) {
    const dates = [];
    for (let date = firstDate; date <= untilDate; date = addDays(date, 1)) {
        if (weekdays.includes(weekdayOf(date))) dates.push(date);
    }
    return dates;
}

/** What is wrong with the end date of a new series, or null. */
export function untilDateProblem(pattern, { firstDate, today }) {
    if (pattern.untilDate > latestUntilDate(today)) return TOO_FAR;
    if (weeklyDates(firstDate, pattern).length > 0) return null;
    return 'None of the chosen days falls between the start and this date';
}
