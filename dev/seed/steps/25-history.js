import { next } from '../calendar.js';
import { arrangeOuting } from '../outings.js';

const WEEKS = 8;
const HOURS_OF_NOTICE = 24;

const HABITS = [
    {
        title: 'Midweek miles',
        sport: 'run',
        when: 'Wed 06:30',
        place: 'northAvenue',
        party: 'maya hana diego noah',
        weeksAgo: [8, 7, 5, 4, 3, 2, 1],
    },
    {
        title: 'Padel after work',
        sport: 'padel',
        when: 'Mon 19:00',
        place: 'union',
        durationMin: 90,
        party: 'omar maya lucas ingrid',
        weeksAgo: [6, 4, 2, 1],
    },
    {
        title: 'Sunday social ride',
        sport: 'cycling',
        when: 'Sun 09:00',
        place: 'palmer',
        durationMin: 150,
        party: 'tom diego maya tasha sam',
        weeksAgo: [7, 4, 2],
    },
    {
        title: 'Forest preserve loop',
        sport: 'hike',
        when: 'Sat 09:30',
        place: 'palos',
        durationMin: 240,
        party: 'sam zoe maya tom linh',
        weeksAgo: [3, 2],
    },
    {
        title: 'Badminton doubles',
        sport: 'badminton',
        when: 'Thu 19:00',
        place: 'pingTom',
        party: 'priya wei arjun aisha',
        weeksAgo: [5, 3, 1],
    },
    {
        title: 'Pilsen park laps',
        sport: 'run',
        when: 'Tue 18:00',
        place: 'douglass',
        party: 'diego marcus kofi owen',
        weeksAgo: [6, 3, 1],
    },
];

/** Past weeks, so that people have a record and hosts a standing. */
export async function seed({ server, people, hoursAgo }) {
    for (let week = WEEKS; week > 0; week -= 1) {
        for (const { weeksAgo, ...habit } of HABITS) {
            if (!weeksAgo.includes(week)) continue;
            const hoursSince = (Date.now() - new Date(next(habit.when, -week).startAt)) / 3_600_000;
            await hoursAgo(hoursSince + HOURS_OF_NOTICE, () =>
                arrangeOuting(people, { ...habit, weeksLater: -week }),
            );
        }
    }
    await server.app.jobs.get('complete_activities').run(server.app.db);
}
