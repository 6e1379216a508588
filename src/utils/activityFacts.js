// The wording that a card and the activity's own screen share.
import { isFull } from '@turnout/rules/activities.js';
import { formatLength } from './distances';
import { plural } from './words';

const FEW_SPOTS = 2;

export const hostName = ({ host }) => host?.displayName ?? 'Former member';

export function describeDistance({ distanceKm, approximate }) {
    if (distanceKm === null) return null;
    return `${approximate ? 'About ' : ''}${formatLength(distanceKm)} away`;
}

/** "3/4 going", or "12 went". */
export function describeGoing({ goingCount, capacity, status }) {
    const count = capacity === null ? goingCount : `${goingCount}/${capacity}`;
    return `${count} ${{ scheduled: 'going', completed: 'went', cancelled: 'had joined' }[status]}`;
}

export function describeSpots(activity) {
    const { status, capacity, goingCount } = activity;
    if (status !== 'scheduled') return null;
    if (capacity === null) return 'No limit';
    return isFull(activity) ? 'Full' : `${plural(capacity - goingCount, 'spot')} left`;
}

export function isNearlyFull({ status, capacity, goingCount }) {
    return status === 'scheduled' && capacity !== null && capacity - goingCount <= FEW_SPOTS;
}
