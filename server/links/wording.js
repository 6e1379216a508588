import { isFull, phaseOf } from '@turnout/rules/activities.js';
import { calendarEntry } from '@turnout/rules/calendar.js';

const PHASES = { cancelled: 'Cancelled', started: 'Already started', completed: 'Finished' };

const counted = (count, noun) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

function describeSeats(activity) {
    if (activity.capacity === null) return 'No limit on seats';
    if (isFull(activity)) return 'Full, with a waitlist';
    return `${counted(activity.capacity - activity.goingCount, 'seat')} left`;
}

/** In the activity's own zone, since a page with no script cannot know the reader's. */
function describeTime({ startDate, endDate }, timeZone) {
    return new Intl.DateTimeFormat('en', {
        weekday: 'short',
        month: 'short',
        day: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
        timeZoneName: 'short',
        timeZone,
    }).formatRange(startDate, endDate);
}

export function activityPage(activity, now) {
    const { title, sport, otherLabel, approximate } = activity;
    const entry = calendarEntry(activity);
    const phase = phaseOf(activity, now);
    const time = describeTime(entry, activity.timeZone);
    const standing = PHASES[phase] ?? describeSeats(activity);
    return {
        view: 'activity',
        title,
        summary: [time, activity.placeLabel, standing].filter(Boolean).join(' · '),
        sport: otherLabel ?? sport[0].toUpperCase() + sport.slice(1),
        time,
        place: entry.location,
        standing,
        upcoming: phase === 'upcoming',
        needsApproval: approximate,
    };
}

export function groupPage({ name, description, type, memberCount }) {
    const facts = [
        counted(memberCount, 'member'),
        type === 'open' ? 'Anyone can join' : 'Ask to join',
    ];
    return { view: 'group', title: name, summary: facts.join(' · '), description, facts };
}

export const PRIVATE_PAGE = {
    view: 'private',
    title: 'Shared with you',
    summary: 'Open this link in Turnout to see more.',
};
