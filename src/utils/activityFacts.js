// The wording that a card and the activity's own screen share.
import { isFull } from '@turnout/rules/activities.js';
import { isOpen } from '@turnout/rules/seats.js';
import { formatLength } from './distances';
import { plural } from './words';

const FEW_SEATS = 2;
const CLOSE_KM = 0.1;

export const hostName = ({ host }) => host?.displayName ?? 'Former member';

export function describeDistance({ distanceKm, approximate }) {
    if (distanceKm === null) return null;
    if (distanceKm < CLOSE_KM) return 'Close by';
    return `${approximate ? 'About ' : ''}${formatLength(distanceKm)} away`;
}

/** "3/4 going", or "12 went". */
export function describeGoing({ goingCount, capacity, status }) {
    const count = capacity === null ? goingCount : `${goingCount}/${capacity}`;
    return `${count} ${{ scheduled: 'going', completed: 'went', cancelled: 'had joined' }[status]}`;
}

export function describeSeatsLeft(activity) {
    const { capacity, goingCount } = activity;
    if (!isOpen(activity, new Date())) return null;
    if (capacity === null) return 'No limit';
    return isFull(activity) ? 'Full' : `${plural(capacity - goingCount, 'seat')} left`;
}

export function isNearlyFull(activity) {
    const { capacity, goingCount } = activity;
    return isOpen(activity, new Date()) && capacity !== null && capacity - goingCount <= FEW_SEATS;
}
