import { addDays, weekdayOf } from '@turnout/rules/series.js';
import { postActivity } from './activities.js';

/** Posts a series at noon UTC that starts in two days, and returns its dates. */
export async function postSeries(host, { weeks = 3, ...fields } = {}) {
    const firstDate = addDays(new Date(), 2);
    const { seriesId } = await postActivity(host, {
        startAt: `${firstDate}T12:00:00Z`,
        timeZone: 'UTC',
        recurrence: {
            weekdays: [weekdayOf(firstDate)],
            untilDate: addDays(firstDate, (weeks - 1) * 7),
        },
        ...fields,
    });
    return datesOf(host, seriesId);
}

export const datesOf = (viewer, seriesId) =>
    viewer.list(`/series/${seriesId}/activities`, { limit: 100 });
