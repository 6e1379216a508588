const SEATS_LEFT = {
    'Friday night padel': 0,
    'Doubles under the lights': 0,
    'Fast doubles': 0,
    'Half-court threes': 0,
    'Need a fourth for padel': 1,
    'Sunday mixed doubles': 1,
};
// How many join each of the others, in turn, so that every seed comes out the same.
const TURNOUTS = [5, 8, 3, 6, 2, 4, 7, 1, 4, 0, 3];

function joinerCount({ title, capacity, goingCount }, index) {
    const freeSeats = (capacity ?? Infinity) - goingCount;
    if (title in SEATS_LEFT) return freeSeats - SEATS_LEFT[title];
    return Math.max(0, Math.min(TURNOUTS[index % TURNOUTS.length], freeSeats - 1));
}

function rotate(list, by) {
    const start = by % list.length;
    return [...list.slice(start), ...list.slice(0, start)];
}

/** People join the open activities in the sports that they like. */
export async function seed({ people, activities, hoursAgo }) {
    const open = Object.values(activities).filter(
        ({ visibility, needsApproval }) => visibility === 'public' && !needsApproval,
    );
    for (const [index, activity] of open.entries()) {
        const [first, ...others] = Object.values(people).filter(
            ({ id, sports }) => id !== activity.hostId && sports.includes(activity.sport),
        );
        // Those at the top of the account chooser join last, which leaves them plenty to try.
        const joiners = [...rotate(others, index), first].slice(0, joinerCount(activity, index));
        for (const [place, person] of joiners.entries()) {
            await hoursAgo((48 - (index % 24)) / (place + 1), () =>
                person.post(`/activities/${activity.id}/join`),
            );
        }
    }
}
