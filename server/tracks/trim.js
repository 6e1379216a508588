import { TRIM_M } from '@turnout/rules/tracks.js';
import { metresBetween } from './measure.js';

// Nearer than this, an end shows nothing that the pin does not.
const AT_THE_PIN_M = 100;

const reversed = (segments) => segments.map((segment) => segment.toReversed()).reverse();

function trimStart(segments) {
    let along = 0;
    for (const [number, segment] of segments.entries()) {
        const firstKept = segment.findIndex((point, index) => {
            along += metresBetween(segment[index - 1] ?? point, point);
            // A watch left running at the door gathers metres without going anywhere.
            return along >= TRIM_M && metresBetween(segments[0][0], point) > AT_THE_PIN_M;
        });
        if (firstKept >= 0) {
            return [segment.slice(firstKept), ...segments.slice(number + 1)].filter(
                ({ length }) => length > 1,
            );
        }
    }
    return [];
}

/** A recording may start or end at someone's door, so each end away from the pin is cut, once. */
export function trimEnds(track, pin) {
    let { segments } = track;
    if (!track.isRecording || segments.length === 0) return track;

    const isAway = (end) => metresBetween(end, pin) > AT_THE_PIN_M;
    const trimmedStart = track.trimmedStart || isAway(segments[0][0]);
    const trimmedEnd = track.trimmedEnd || isAway(segments.at(-1).at(-1));
    if (trimmedStart !== track.trimmedStart) segments = trimStart(segments);
    if (trimmedEnd !== track.trimmedEnd) segments = reversed(trimStart(reversed(segments)));
    return { ...track, segments, trimmedStart, trimmedEnd };
}
