import { band, HEIGHT, picture, repeat, scatter, sun, WIDTH } from './shapes.js';

const SHORE = 490;

function towers(seed, tallest, colour, windows) {
    return repeat(15, (index) => {
        const x = index * 50 - 20 * scatter(seed);
        const width = 38 + 22 * scatter(seed + index);
        const height = tallest * (0.3 + 0.7 * scatter(seed * 7 + index)) * (1 - (index / 16) ** 3);
        const lit = (cell) =>
            windows && scatter(cell + index * 31) > 0.6
                ? `<rect x="${x + 8 + (cell % 3) * 10}" y="${SHORE - height + 12 + Math.floor(cell / 3) * 18}" width="4" height="7" fill="${windows}" opacity="0.8"/>`
                : '';
        return `
            <rect x="${x}" y="${SHORE - height}" width="${width}" height="${height}" fill="${colour}"/>
            <rect x="${x}" y="${SHORE}" width="${width}" height="${height * 0.45}" fill="${colour}" opacity="0.2"/>
            ${repeat(Math.floor(height / 20) * 3, lit)}`;
    });
}

/** The city across the lake, with the sun low beside it. */
export function skyline({ sky, lake, far, near, light, seed }) {
    const glints = repeat(14, (row) => {
        const width = 50 + row * 9 + 90 * scatter(row + seed);
        return `<rect x="${885 - width / 2 + 30 * scatter(row)}" y="${SHORE + 10 + row * 18}" width="${width}" height="5" rx="3" fill="${light}" opacity="${0.8 - row * 0.05}"/>`;
    });
    const boat = `<path transform="translate(1040 555)" fill="${near}" d="M-38 0h80l-14 14h-54zM0-6v-96l40 96zM-6-6v-72l-28 72z"/>`;
    return picture(
        band(0, SHORE, sky),
        sun(900, 385, light),
        band(SHORE, HEIGHT, lake),
        towers(seed, 330, far),
        towers(seed + 1, 230, near, light),
        glints,
        boat,
    );
}

/** Wooded ridges, each nearer one darker. */
export function woods({ sky, ridges, light, seed }) {
    const layers = repeat(ridges.length, (depth) => {
        const groundAt = (x) =>
            350 + depth * 88 + 48 * Math.sin(x / (170 + depth * 35) + seed + depth * 2.2);
        const pines = repeat(depth ? 44 - depth * 8 : 0, (index) => {
            const x = WIDTH * scatter(index + depth * 50 + seed);
            const scale = depth * (0.3 + 0.25 * scatter(index));
            return `<path transform="translate(${x} ${groundAt(x) + 8}) scale(${scale})" d="M0-100l15 34h-8l17 30h-10l19 30h-30v14h-6v-14h-30l19-30h-10l17-30h-8z"/>`;
        });
        const crest = repeat(61, (step) => `L${step * 20} ${groundAt(step * 20)}`);
        return `<g fill="${ridges[depth]}"><path d="M0 ${HEIGHT}${crest}V${HEIGHT}z"/>${pines}</g>`;
    });
    return picture(band(0, HEIGHT, sky), sun(250 + 700 * scatter(seed), 270, light), layers);
}

/** A racket and balls, left on a court. */
export function court({ surround, surface, racket, ball }) {
    const holes = repeat(
        25,
        (hole) =>
            `<circle cx="${((hole % 5) - 2) * 30}" cy="${(Math.floor(hole / 5) - 2) * 30}" r="6"/>`,
    );
    const outline = '<ellipse rx="118" ry="132"/><path d="M-70 100L-20 175V290h40V175L70 100z"/>';
    const balls = [
        [800, 330],
        [885, 440],
        [735, 470],
    ].map(
        ([x, y]) => `
            <circle cx="${x + 14}" cy="${y + 16}" r="36" opacity="0.22"/>
            <g transform="translate(${x} ${y}) rotate(${x})">
                <circle r="36" fill="${ball}"/>
                <path d="M-25-25q22 25 0 50M25-25q-22 25 0 50" fill="none" stroke="white" stroke-width="4"/>
            </g>`,
    );
    return picture(
        band(0, HEIGHT, surround),
        `<g transform="rotate(-14 600 380)" stroke="white" stroke-width="12">
            <rect x="130" y="110" width="1400" height="900" fill="${surface}"/>
            <path d="M130 230H1500M1000 230V1000M1000 600H1500" fill="none"/>
        </g>
        <g transform="translate(556 368) rotate(58)" opacity="0.22">${outline}</g>
        <g transform="translate(540 350) rotate(58)">
            <g fill="${racket}">${outline}</g>
            <g opacity="0.35">${holes}</g>
            <rect x="-23" y="175" width="46" height="122" rx="10" fill="white"/>
        </g>`,
        ...balls,
    );
}
