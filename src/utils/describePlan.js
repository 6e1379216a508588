import { endOf } from '@turnout/rules/activities.js';
import { SPORTS } from '../constants/sports';
import { coordinates } from './openInMaps';
import { formatMoment } from './times';

/** An activity as a message for someone who is not on Turnout. */
export function describePlan(activity) {
    const { title, sport, otherLabel, host, approximate, placeLabel, startAt } = activity;
    return [
        `My plan: ${title} (${otherLabel ?? SPORTS[sport].label})`,
        host && `Host: ${host.displayName} (@${host.handle} on Turnout)`,
        `Where: ${approximate ? 'Within about 1 km of this point' : placeLabel}`,
        `Coordinates: ${coordinates(activity)}`,
        `Starts: ${formatMoment(startAt)}`,
        `Expected finish: ${formatMoment(endOf(activity))}`,
    ]
        .filter(Boolean)
        .join('\n');
}
