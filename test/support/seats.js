import { idsOf } from './activities.js';

export const pathOf = ({ id }, ...rest) => ['/activities', id, ...rest].join('/');

/** Signs people up in the order given: each gets a seat, a place in line or an open request. */
export async function enrol(activity, people, choices) {
    for (const person of people) await person.post(pathOf(activity, 'waitlist'), choices);
}

export const statusOf = async (person, activity) => (await person.get(pathOf(activity))).myStatus;

export const participantIds = async (viewer, activity, query) =>
    idsOf(await viewer.list(pathOf(activity, 'participants'), query));
