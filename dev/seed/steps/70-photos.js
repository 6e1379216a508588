import sharp from 'sharp';
import { uploadPhoto } from '../../../test/support/photos.js';
import { portrait } from '../pictures/portraits.js';
import { court, skyline, woods } from '../pictures/scenes.js';

const SUNRISE = skyline({
    sky: ['#6D5BD0', '#F77FA6', '#FFD29D'],
    lake: ['#F29CA3', '#4B3F96'],
    far: '#9C5C9E',
    near: '#3E2A68',
    light: '#FFF1C9',
    seed: 2,
});
const MORNING = skyline({
    sky: ['#3D9BE9', '#A5DCF7', '#FFF3D6'],
    lake: ['#6CC9DC', '#156C9C'],
    far: '#7FAFD3',
    near: '#24527D',
    light: '#FFFDF0',
    seed: 5,
});
const DUSK = skyline({
    sky: ['#151B4A', '#7A3A80', '#FF8A5B'],
    lake: ['#A9506E', '#12163D'],
    far: '#4A2C66',
    near: '#181438',
    light: '#FFD37A',
    seed: 9,
});
const SUMMER = woods({
    sky: ['#8FD3E8', '#FFF4CF', '#FFF4CF'],
    ridges: ['#B3DBC4', '#7DBFA3', '#489A80', '#25705F', '#12443F'],
    light: '#FFFFFF',
    seed: 1,
});
const AUTUMN = woods({
    sky: ['#FF9E7A', '#FFE8B8', '#FFE8B8'],
    ridges: ['#F7B885', '#E8895E', '#C25A4B', '#853544', '#48203A'],
    light: '#FFF8E3',
    seed: 4,
});
const BLUE_COURT = court({
    surround: ['#17479E', '#0F3478'],
    surface: '#2B74D6',
    racket: '#F5387A',
    ball: '#DDF247',
});
const GREEN_COURT = court({
    surround: ['#E07A52', '#C45F3E'],
    surface: '#279478',
    racket: '#23294F',
    ball: '#E6F553',
});

const PICTURES = {
    'Lakefront sunrise 5K': [SUNRISE, MORNING, SUMMER],
    'Harbor hop before work': [MORNING],
    'After-work Riverwalk stroll': [DUSK],
    'Skyline 10K': [SUNRISE],
    'Palos ravines and stairs': [SUMMER, AUTUMN],
    'North Branch woods': [AUTUMN],
    'Friday night padel': [BLUE_COURT],
    'Padel for first-timers': [GREEN_COURT],
};

// The rest have no photo, and show their initials.
const LOOKS = {
    maya: 'deep black curls',
    diego: 'tan black beard',
    priya: 'brown black long',
    tom: 'fair blond short',
    hana: 'fair black bob',
    marcus: 'deep black cropped',
    elena: 'fair chestnut bun',
    sam: 'fair chestnut beard',
    aisha: 'brown black bun',
    lucas: 'tan chestnut short',
    grace: 'fair black long',
    noah: 'fair chestnut curls',
    zoe: 'fair red bob',
    owen: 'fair red short',
    carmen: 'tan chestnut long',
    ruth: 'brown silver curls',
    kofi: 'deep black beard',
    ingrid: 'fair blond long',
    omar: 'tan black short',
    tasha: 'deep black bun',
};

const upload = async (person, svg) =>
    uploadPhoto(person, await sharp(Buffer.from(svg)).jpeg({ quality: 100 }).toBuffer());

export async function seed({ people, activities }) {
    await Promise.all(
        Object.entries(PICTURES).map(async ([title, pictures]) => {
            const { id, host } = activities[title];
            const owner = people[host.handle];
            await owner.patch(`/activities/${id}`, {
                photoUrls: await Promise.all(pictures.map((svg) => upload(owner, svg))),
            });
        }),
    );
    for (const [index, [handle, looks]] of Object.entries(LOOKS).entries()) {
        const person = people[handle];
        await person.patch('/me', { photoUrl: await upload(person, portrait(looks, index)) });
    }
}
