import { arrangeOuting } from '../outings.js';

const OUTINGS = [
    {
        title: 'Birthday run and pancakes',
        description: 'Three easy miles, then breakfast is on me.',
        sport: 'run',
        paceLevel: 'easy',
        when: 'Sun 09:30',
        place: 'oz',
        visibility: 'friends',
        party: 'hana noah grace ingrid',
    },
    {
        title: 'Shakedown ride for my new bike',
        sport: 'cycling',
        when: 'Sat 13:00',
        place: 'buckingham',
        durationMin: 120,
        visibility: 'friends',
        party: 'maya tom diego',
    },
    {
        title: 'Bring-a-friend tennis',
        description: 'We swap partners every four games. I have two spare rackets.',
        sport: 'tennis',
        when: 'Sat 11:30',
        place: 'waveland',
        durationMin: 120,
        capacity: 8,
        visibility: 'friends_of_friends',
        party: 'elena omar priya noah',
    },
    {
        title: 'Murals and coffee walk',
        sport: 'walk',
        paceLevel: 'easy',
        when: 'Sun 11:00',
        place: 'douglass',
        visibility: 'friends_of_friends',
        party: 'carmen ruth sam',
    },
];

export async function seed({ people, activities, hoursAgo }) {
    for (const outing of OUTINGS) {
        activities[outing.title] = await hoursAgo(60, () => arrangeOuting(people, outing));
    }
}
