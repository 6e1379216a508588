import { addMinutes, areIntervalsOverlapping } from 'date-fns';
import { pathOf } from '../../../test/support/seats.js';

const SEATS_LEFT = {
    'Friday night padel': 0,
    'Doubles under the lights': 0,
    'Fast doubles': 0,
    'Half-court threes': 0,
    'Need a fourth for padel': 1,
    'Sunday mixed doubles': 1,
};
// How many join each of the others, in turn, so that every seed comes out the same.
const TURNOUTS = [5, 7, 3, 4, 2, 3, 6, 1, 3, 0, 2];

function joinerCount({ title, capacity, goingCount }, index) {
    const freeSeats = (capacity ?? Infinity) - goingCount;
    if (title in SEATS_LEFT) return freeSeats - SEATS_LEFT[title];
    return Math.max(0, Math.min(TURNOUTS[index % TURNOUTS.length], freeSeats - 1));
}

function rotate(list, by) {
    const start = by % list.length;
    return [...list.slice(start), ...list.slice(0, start)];
}

const spanOf = ({ startAt, durationMin }) => ({
    start: startAt,
    end: addMinutes(startAt, durationMin),
});

async function withDiary(person) {
    const plans = await person.list('/me/plans', { limit: 100 });
    return { ...person, diary: plans.map(spanOf) };
}

/** People join the open activities in the sports that they like, when they are free. */
export async function seed({ people, activities, schedule }) {
    const everyone = await Promise.all(Object.values(people).map(withDiary));
    const open = Object.values(activities).filter(
        ({ visibility, needsApproval, goingCount }) =>
            visibility === 'public' && !needsApproval && goingCount === 1,
    );
    // The games that must fill up have the first pick of players.
    const inTurn = [...open.entries()].sort(
        ([, one], [, other]) => (other.title in SEATS_LEFT) - (one.title in SEATS_LEFT),
    );

    for (const [index, activity] of inTurn) {
        const span = spanOf(activity);
        const [first, ...others] = everyone.filter(({ sports }) => sports.includes(activity.sport));
        // Those at the top of the account chooser join last, which leaves them plenty to try.
        const joiners = [...rotate(others, index), first]
            .filter(({ diary }) => !diary.some((plan) => areIntervalsOverlapping(plan, span)))
            .slice(0, joinerCount(activity, index));
        for (const [place, person] of joiners.entries()) {
            person.diary.push(span);
            schedule((44 - (index % 22)) / (place + 1), () =>
                person.post(pathOf(activity, 'join')),
            );
        }
    }
}
