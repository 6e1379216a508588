import { haversineKm } from '@turnout/rules/geo.js';

export const metresBetween = (from, to) => haversineKm(from, to) * 1000;

const sumOfSteps = (lists, step) =>
    lists.reduce(
        (total, list) =>
            list.slice(1).reduce((sum, item, index) => sum + step(list[index], item), total),
        0,
    );

/** Averaged with its neighbours, or a sensor's jitter would count as climbing. */
function smoothHeights(segment) {
    const heights = segment.flatMap(({ ele }) => ele ?? []);
    return heights.map((height, index) =>
        index === 0 || index === heights.length - 1
            ? height
            : (heights[index - 1] + 2 * height + heights[index + 1]) / 4,
    );
}

/** Distance and climb, leaving out the gaps between segments. Climb is null without elevation. */
export function measure(segments) {
    const heights = segments.map(smoothHeights);
    const ascentM = sumOfSteps(heights, (from, to) => Math.max(0, to - from));
    const tenths = (metres) => Math.round(metres * 10) / 10;
    return {
        distanceM: tenths(sumOfSteps(segments, metresBetween)),
        ascentM: heights.some((list) => list.length > 0) ? tenths(ascentM) : null,
    };
}

/** About `most` evenly spread items in all, keeping both ends of each list. */
export function thin(lists, most) {
    const stride = Math.ceil(lists.reduce((total, { length }) => total + length, 0) / most);
    return lists.map((list) =>
        list.filter((_, index) => index % stride === 0 || index === list.length - 1),
    );
}

/** Returns `[distanceM, elevationM]` for each point of `segments` that has an elevation. */
export function computeElevationProfile(segments) {
    const profile = [];
    let distanceM = 0;
    for (const segment of segments) {
        let previousPoint = segment[0];
        for (const point of segment) {
            distanceM += metresBetween(previousPoint, point);
            if (point.ele !== undefined) profile.push([Math.round(distanceM), point.ele]);
            previousPoint = point;
        }
    }
    return profile;
}
