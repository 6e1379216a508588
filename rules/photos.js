import { z } from 'zod';
import { queryValue } from './values.js';

/** What every photo is reduced to, on the device and again on the server. */
export const PHOTO_LIMITS = { longSide: 1600, bytes: 1_000_000 };

/** What the server takes. */
export const PHOTO_UPLOAD_LIMITS = { megabytes: 10, megapixels: 50, longSide: 50_000 };

/** JPEG qualities, tried in turn until a photo is small enough. Pure noise fits at the last. */
export const PHOTO_QUALITIES = [82, 65, 45, 20];

export const upload = z.object({ url: z.string() });

export const photoQuery = z.object({
    size: queryValue(z.enum(['full', 'thumb'], 'Use size=thumb, or leave it out')),
});
