import { endOf } from '@turnout/rules/activities.js';
import { SPORTS } from '../constants/sports';

const MOMENT = {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
};

const formatMoment = (instant) => new Date(instant).toLocaleString(undefined, MOMENT);
const webMapUrl = ({ lat, lng }) =>
    `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)},${lng.toFixed(6)}`;

/** An activity as a message for someone who is not on Turnout, and may read it days later. */
export function describePlan(activity) {
    const { title, sport, otherLabel, host, approximate, placeLabel, startAt } = activity;
    return [
        `My plan: ${title} (${otherLabel ?? SPORTS[sport].label})`,
        host && `Host: ${host.displayName} (@${host.handle} on Turnout)`,
        `Where: ${approximate ? 'Within about 1 km of this point' : placeLabel}`,
        webMapUrl(activity),
        `Starts: ${formatMoment(startAt)}`,
        `Expected finish: ${formatMoment(endOf(activity))}`,
    ]
        .filter(Boolean)
        .join('\n');
}
