import { readFile } from 'node:fs/promises';
import { PHOTO_LIMITS, PHOTO_QUALITIES, PHOTO_UPLOAD_LIMITS } from '@turnout/rules/photos.js';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { invalid, tooLarge, unavailable } from '../http/errors.js';

const THUMBNAIL = { longSide: 640, quality: 72 };
const MAX_WAITING = 200;
// Checked first, so that the readers of SVG, TIFF and the like never see a stranger's file.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

// Decoding can take hundreds of megabytes, and no photo is decoded twice.
const decoders = pLimit(2);
sharp.cache(false);

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

function refuseDamaged() {
    throw invalid({ file: 'This photo is damaged or incomplete. Choose another.' });
}

async function decode(bytes) {
    if (!JPEG_PNG_OR_WEBP.test(bytes.toString('latin1', 0, 12))) {
        throw invalid({ file: 'This is not a JPEG, PNG or WebP photo' });
    }
    // Many cameras write files that decode whole, but with a warning.
    const source = sharp(bytes, { failOn: 'error', limitInputPixels: false, autoOrient: true });
    const { width, height } = await source.metadata().catch(refuseDamaged);
    if (width * height > PHOTO_UPLOAD_LIMITS.megapixels * 1e6) {
        throw tooLarge(
            `This photo is over ${PHOTO_UPLOAD_LIMITS.megapixels} megapixels. Choose a smaller one.`,
        );
    }
    // Memory grows with the width, however few the rows.
    if (Math.max(width, height) > PHOTO_UPLOAD_LIMITS.longSide) {
        throw tooLarge('This photo is too long and narrow. Crop it, or choose another.');
    }
    const { data, info } = await source
        .resize(within(PHOTO_LIMITS.longSide))
        .flatten({ background: 'white' })
        .raw()
        .toBuffer({ resolveWithObject: true })
        .catch(refuseDamaged);
    return () => sharp(data, { raw: info });
}

async function encode(bytes) {
    const pixels = await decode(bytes);
    let image;
    for (const quality of PHOTO_QUALITIES) {
        image = await pixels().jpeg({ quality }).toBuffer();
        if (image.length < PHOTO_LIMITS.bytes) break;
    }
    const thumbnail = await pixels()
        .resize(within(THUMBNAIL.longSide))
        .jpeg({ quality: THUMBNAIL.quality })
        .toBuffer();
    return { image, thumbnail };
}

/** Draws an uploaded file again as two upright JPEGs, from its pixels alone. */
export async function encodePhoto(path) {
    if (decoders.pendingCount >= MAX_WAITING) {
        throw unavailable('A lot of photos are arriving right now. Try again in a moment.');
    }
    return decoders(async () => encode(await readFile(path)));
}
