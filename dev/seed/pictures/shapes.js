export const WIDTH = 1200;
export const HEIGHT = 760;

export const picture = (...layers) =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${layers.join('')}</svg>`;

export const repeat = (length, draw) => Array.from({ length }, (_, index) => draw(index)).join('');

/** A number from 0 to 1 that looks random, and is the same on every run. */
export const scatter = (seed) => Math.abs(Math.sin(seed * 91.7 + 3.1) * 1000) % 1;

/** A band across the picture that fades through `colours`, from top to bottom. */
export function band(top, bottom, colours) {
    const stops = repeat(
        colours.length,
        (index) =>
            `<stop offset="${index / (colours.length - 1)}" stop-color="${colours[index]}"/>`,
    );
    return `
        <linearGradient id="band${top}" x2="0" y2="1">${stops}</linearGradient>
        <rect y="${top}" width="${WIDTH}" height="${bottom - top}" fill="url(#band${top})"/>`;
}

export function sun(x, y, colour) {
    return repeat(
        5,
        (ring) =>
            `<circle cx="${x}" cy="${y}" r="${62 + ring ** 1.5 * 34}" fill="${colour}" opacity="${ring ? 0.13 : 1}"/>`,
    );
}
