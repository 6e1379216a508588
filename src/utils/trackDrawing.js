import { radiansOf } from '@turnout/rules/geo.js';

// A flat route should look flat, not fill the chart with its noise.
const LEAST_HEIGHT_RANGE_M = 40;

const toPath = (points) =>
    `M${points.map((point) => point.map((value) => value.toFixed(1))).join('L')}`;

function rangeOf(points, axis) {
    const values = points.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { min, max, size: max - min, middle: (min + max) / 2 };
}

/** The outline, north up and centred in a box: an SVG `path`, and its `start` and `finish`. */
export function fitOutline(outline, { width, height, margin }) {
    const [firstLat, firstLng] = outline[0][0];
    const eastOfStart = (lng) => ((lng - firstLng + 540) % 360) - 180;
    const flat = outline.map((line) =>
        line.map(([lat, lng]) => [eastOfStart(lng) * Math.cos(radiansOf(firstLat)), -lat]),
    );

    const [across, down] = [0, 1].map((axis) => rangeOf(flat.flat(), axis));
    const perPoint =
        Math.max(across.size / (width - 2 * margin), down.size / (height - 2 * margin)) || 1;
    const lines = flat.map((line) =>
        line.map(([x, y]) => [
            width / 2 + (x - across.middle) / perPoint,
            height / 2 + (y - down.middle) / perPoint,
        ]),
    );
    return { path: lines.map(toPath).join(''), start: lines[0][0], finish: lines.at(-1).at(-1) };
}

/** The profile across a box: SVG paths for its `line` and the `area` below, and its extremes. */
export function fitProfile(profile, { width, height, margin }) {
    const [along, heights] = [0, 1].map((axis) => rangeOf(profile, axis));
    const perMetre = (height - 2 * margin) / Math.max(heights.size, LEAST_HEIGHT_RANGE_M);
    const line = toPath(
        profile.map(([x, y]) => [
            ((x - along.min) / (along.size || 1)) * width,
            height - margin - (y - heights.min) * perMetre,
        ]),
    );
    return { line, area: `${line}V${height}H0Z`, lowest: heights.min, highest: heights.max };
}
