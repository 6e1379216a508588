// Draws the app's icons and its links' preview. Run `npm run icons` after changing the mark.
import path from 'node:path';
import sharp from 'sharp';

const ROOT = path.join(import.meta.dirname, '..');

const PIN =
    'M512 52C728 52 892 214 892 424C892 644 694 826 552 956Q512 990 472 956C330 826 132 644 132 424C132 214 296 52 512 52Z';

function person(x, y, scale) {
    return `<g transform="translate(${x} ${y}) scale(${scale})">
        <circle cy="-276" r="80"/>
        <path d="M-134 -30A134 134 0 0 1 134 -30Q134 0 104 0H-104Q-134 0 -134 -30Z"/>
    </g>`;
}

/** The mark is a map pin with three people cut out of it. */
function picture({ scale, ink = '#FFFFFF', cornerRadius }) {
    const ground =
        cornerRadius === undefined
            ? ''
            : `<rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#pink)"/>`;

    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
        <linearGradient id="pink" x2="1" y2="1">
            <stop stop-color="#FF4081"/>
            <stop offset="0.55" stop-color="#D81B60"/>
            <stop offset="1" stop-color="#AD1457"/>
        </linearGradient>
        <mask id="people">
            <rect width="1024" height="1024" fill="white"/>
            ${person(334, 560, 0.72)} ${person(690, 560, 0.72)}
            <g stroke="white" stroke-width="48">${person(512, 590, 1)}</g>
            ${person(512, 590, 1)}
        </mask>
        ${ground}
        <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
            <path d="${PIN}" fill="${ink}" mask="url(#people)"/>
        </g>
    </svg>`;
}

const PICTURES = [
    { name: 'icon', size: 1024, scale: 0.76, cornerRadius: 0 },
    // Android's launchers may crop all but the middle 61%.
    { name: 'adaptive-icon', size: 1024, scale: 0.5 },
    { name: 'notification-icon', size: 96, scale: 1 },
    { name: 'splash', size: 1024, scale: 1 },
    { name: 'splash-dark', size: 1024, scale: 1, ink: '#FF4081' },
    { name: 'favicon', size: 96, scale: 0.86, cornerRadius: 224 },
    // Chat apps show a picture this small beside the words, and a larger one above them.
    { name: 'preview', folder: 'server/links', size: 256, scale: 0.76, cornerRadius: 0 },
];

for (const { name, folder = 'src/assets', size, ...look } of PICTURES) {
    const image = sharp(Buffer.from(picture(look))).resize(size);
    // The App Store refuses an icon with an alpha channel.
    if (name === 'icon') image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(ROOT, folder, `${name}.png`));
}
