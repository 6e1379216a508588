import { addDays } from '@turnout/rules/series.js';
import { next } from '../calendar.js';
import { PLACES } from '../places.js';

const SERIES = [
    {
        host: 'maya',
        when: 'Tue 18:30',
        weekdays: [2],
        weeks: 10,
        place: 'lakeShore',
        sport: 'run',
        title: 'Tuesday lakefront loop',
        durationMin: 60,
        paceLevel: 'moderate',
        paceText: 'Three groups',
        description:
            'Eight kilometres up to Fullerton and back, every week, whatever the weather. Pick a pace group, and nobody runs alone. Tacos afterwards.',
        paceGroups: [
            { label: 'Chatty', pace: '6:45/km' },
            { label: 'Steady', pace: '5:45/km' },
            { label: 'Swift', pace: '4:50/km' },
        ],
    },
    {
        host: 'tom',
        when: 'Sun 08:00',
        weekdays: [7],
        weeks: 6,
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

export async function seed({ people, activities, hoursAgo }) {
    for (const { host, when, weekdays, weeks, place, cancelledWeek, ...fields } of SERIES) {
        const start = next(when);
        const first = await hoursAgo(70, () =>
            people[host].post('/activities', {
                visibility: 'public',
                recurrence: { weekdays, untilDate: addDays(start.startAt, weeks * 7 - 2) },
                ...start,
                ...PLACES[place],
                ...fields,
            }),
        );
        activities[first.title] = first;
        if (cancelledWeek) {
            const dates = await people[host].list(`/series/${first.seriesId}/activities`);
            await people[host].post(`/activities/${dates[cancelledWeek - 1].id}/cancel`);
        }
    }
}
