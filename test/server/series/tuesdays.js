import { idsOf, postActivity } from '../../support/activities.js';
import { signUpMany } from '../../support/people.js';
import { datesOf } from '../../support/series.js';

/** Tuesdays at 18:00 in Chicago, 2 to 23 March. The clocks go forward on the 14th. */
export async function tuesdays(server, fieldsFor = () => ({})) {
    const [host, guest] = await signUpMany(server, 2);
    const { seriesId } = await postActivity(host, {
        startAt: '2027-03-02T18:00:00-06:00',
        recurrence: { weekdays: [2], untilDate: '2027-03-23' },
        ...(await fieldsFor(host, guest)),
    });
    const ids = idsOf(await datesOf(host, seriesId));
    return {
        host,
        guest,
        seriesId,
        ids,
        week: (number) => `/activities/${ids[number - 1]}`,
        each: async (field) => (await datesOf(host, seriesId)).map((date) => date[field]),
    };
}
