import { radiansOf } from '@turnout/rules/geo.js';
import { NAME_STYLES, showsAt } from './cartography';
import { toScreen } from './projection';

const PRIORITY = Object.keys(NAME_STYLES);
const LETTER_WIDTH = 0.55;
const REPEAT_DISTANCE = 240;

function measure(name, frame) {
    const { size, room } = NAME_STYLES[name.kind];
    const length = name.text.length * size * LETTER_WIDTH;
    const turn = radiansOf(name.angle ?? 0);
    const [along, across] = [Math.abs(Math.cos(turn)), Math.abs(Math.sin(turn))];
    return {
        ...name,
        ...toScreen(name, frame),
        key: `${name.text} ${name.x} ${name.y}`,
        reachX: (length * along + size * across) / 2 + room,
        reachY: (length * across + size * along) / 2 + room,
    };
}

function clash(a, b) {
    const [dx, dy] = [Math.abs(a.x - b.x), Math.abs(a.y - b.y)];
    if (a.text === b.text && Math.hypot(dx, dy) < REPEAT_DISTANCE) return true;
    return dx < a.reachX + b.reachX && dy < a.reachY + b.reachY;
}

/** The names that fit in a frame without touching, with their places on the screen. */
export function placeNames(tiles, frame) {
    const candidates = tiles
        .flatMap((tile) => tile.names)
        .filter(({ kind }) => showsAt(frame.zoom, NAME_STYLES[kind]))
        .map((name) => measure(name, frame))
        .filter(({ x, y }) => x > 0 && x < frame.width && y > 0 && y < frame.height)
        .sort((a, b) => PRIORITY.indexOf(a.kind) - PRIORITY.indexOf(b.kind) || a.rank - b.rank);

    const placed = [];
    for (const name of candidates) {
        if (!placed.some((other) => clash(name, other))) placed.push(name);
    }
    return placed;
}
