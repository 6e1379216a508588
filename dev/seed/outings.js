import { next } from './calendar.js';
import { PLACES } from './places.js';

/** The first of `party` posts an activity at a time such as 'Sat 08:30', and the others join it. */
export async function arrangeOuting(people, { party, when, weeksLater, place, ...fields }) {
    const [host, ...guests] = party.split(' ').map((handle) => people[handle]);
    const activity = await host.post('/activities', {
        visibility: 'public',
        paceLevel: 'moderate',
        durationMin: 60,
        ...next(when, weeksLater),
        ...PLACES[place],
        ...fields,
    });
    for (const guest of guests) await guest.post(`/activities/${activity.id}/join`);
    return activity;
}
