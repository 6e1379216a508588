import { addDays } from '@turnout/rules/series.js';
import { pathOf } from '../../../test/support/seats.js';
import { datesOf } from '../../../test/support/series.js';
import { next } from '../calendar.js';
import { PLACES } from '../places.js';

const SERIES = [
    {
        host: 'maya',
        when: 'Tue 18:30',
        weekdays: [2],
        weeks: 10,
        regulars: 'aisha diego kofi tasha hana marcus grace noah owen',
        place: 'lakeShore',
        sport: 'run',
        title: 'Tuesday lakefront loop',
        durationMin: 60,
        paceLevel: 'moderate',
        paceText: 'Three groups',
        description:
            'Five miles up to Fullerton and back, every week, whatever the weather. Pick a pace group, and nobody runs alone. Tacos afterwards.',
        paceGroups: [
            { label: 'Chatty', pace: '11:00/mi' },
            { label: 'Steady', pace: '9:15/mi' },
            { label: 'Swift', pace: '7:45/mi' },
        ],
    },
    {
        host: 'tom',
        when: 'Sun 07:00',
        weekdays: [7],
        weeks: 6,
        regulars: 'andre noah maya sam',
        place: 'palmer',
        cancelledWeek: 2,
        sport: 'cycling',
        title: 'Sunday bakery ride',
        durationMin: 150,
        paceLevel: 'easy',
        paceText: '22 km/h',
        capacity: 16,
        description:
            'A different bakery each week, by quiet streets. We wait at every turn. Bring a helmet and a spare tube.',
    },
    {
        host: 'ruth',
        when: 'Mon 09:30',
        weekdays: [1, 4],
        weeks: 4,
        regulars: 'carmen jess andre',
        place: 'washington',
        sport: 'pickleball',
        title: 'Morning dinks',
        durationMin: 90,
        paceLevel: 'easy',
        paceText: 'Beginners welcome',
        capacity: 8,
        description:
            'Two courts, twice a week. We swap partners every game, and I have paddles to lend.',
    },
];

const DATES_WITH_SIGN_UPS = 3;

/** The regulars spread over the pace groups, and fewer have signed up for each later date. */
async function signUpRegulars(people, regulars, date, position) {
    const handles = regulars.split(' ');
    const keen = handles.slice(0, Math.ceil(handles.length / (position + 1)));
    for (const [index, handle] of keen.entries()) {
        const paceGroupId = date.paceGroups[index % date.paceGroups.length]?.id;
        await people[handle].post(pathOf(date, 'join'), { paceGroupId });
    }
}

export async function seed({ people, activities, hoursAgo, schedule }) {
    for (const { when, weekdays, weeks, place, regulars, cancelledWeek, ...plan } of SERIES) {
        const { host: handle, ...fields } = plan;
        const host = people[handle];
        const start = next(when);
        const first = await hoursAgo(52, () =>
            host.post('/activities', {
                visibility: 'public',
                recurrence: { weekdays, untilDate: addDays(start.startAt, weeks * 7 - 2) },
                ...start,
                ...PLACES[place],
                ...fields,
            }),
        );
        const dates = await datesOf(host, first.seriesId);
        for (const [position, { id }] of dates.slice(0, DATES_WITH_SIGN_UPS).entries()) {
            const date = await host.get(pathOf({ id }));
            await hoursAgo(51 - position, () => signUpRegulars(people, regulars, date, position));
        }
        activities[first.title] = await host.get(pathOf(first));
        if (cancelledWeek)
            schedule(26, () => host.post(pathOf(dates[cancelledWeek - 1], 'cancel')));
    }
}
