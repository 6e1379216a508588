const SKINS = { fair: '#F6D2B8', tan: '#E2AE84', brown: '#B87A50', deep: '#7D4B30' };
const HAIR_COLOURS = {
    black: '#221A20',
    chestnut: '#5E3823',
    blond: '#DDB060',
    red: '#B5502A',
    silver: '#D9D9E0',
};
// A backdrop, and a shirt that stands out from it.
const OUTFITS = [
    ['#FFD9A8', '#D81B60'],
    ['#BFE3F7', '#F0713B'],
    ['#C9EBD3', '#5B4BC4'],
    ['#E3D7FA', '#1E8E7E'],
    ['#FFD0DC', '#27408B'],
    ['#FFF0A8', '#2B74D6'],
    ['#B8ECE8', '#C2403A'],
];

const PARTING = 'M30 46C26 14 74 14 70 46C64 41 57 36 55 31C50 38 38 43 30 46Z';
const HAIRLINE = 'M31 44C27 15 73 15 69 44C67 36 64 33 50 33S33 36 31 44Z';
const HAIRCUTS = {
    short: { front: 'M31 45C22 22 42 16 50 19C62 12 77 24 69 45L65 33C54 37 42 35 35 33Z' },
    cropped: { front: HAIRLINE },
    beard: {
        front: `${HAIRLINE}M31 47C30 80 70 80 69 47C66 58 61 55 58 57C59 68 41 68 42 57C39 55 34 58 31 47Z`,
    },
    curls: { back: 'M50 10a28 27 0 1 0 .1 0Z', front: HAIRLINE },
    bun: { back: 'M50 8a10 9 0 1 0 .1 0Z', front: PARTING },
    bob: { back: 'M26 66C18 4 82 4 74 66Q50 74 26 66Z', front: PARTING },
    long: { back: 'M23 88C16 -3 84 -3 77 88Z', front: PARTING },
};

/** A head and shoulders as SVG, from a skin, a hair colour and a haircut: 'tan black bob'. */
export function portrait(looks, outfit) {
    const [skinName, hairName, haircut] = looks.split(' ');
    const [skin, hair] = [SKINS[skinName], HAIR_COLOURS[hairName]];
    const [backdrop, shirt] = OUTFITS[outfit % OUTFITS.length];
    const { back = '', front } = HAIRCUTS[haircut];
    return `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300" viewBox="0 0 100 100">
        <rect width="100" height="100" fill="${backdrop}"/>
        <path d="${back}" fill="${hair}"/>
        <ellipse cx="50" cy="104" rx="36" ry="28" fill="${shirt}"/>
        <rect x="42" y="58" width="16" height="26" rx="8" fill="${skin}"/>
        <path d="M42 64H58V71Q50 77 42 71Z" opacity=".14"/>
        <rect x="28" y="44" width="44" height="9" rx="4.5" fill="${skin}"/>
        <ellipse cx="50" cy="47" rx="19" ry="23" fill="${skin}"/>
        <path d="${front}" fill="${hair}"/>
        <path d="M42.5 47v1M57.5 47v1" stroke="#221A20" stroke-width="3.6" stroke-linecap="round"/>
        <path d="M44 57.5H56C55 64.5 45 64.5 44 57.5Z" fill="#FFFFFF"/>
    </svg>`;
}
