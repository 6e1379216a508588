// People and the API call it a route. The code calls it a track, since "route" means HTTP there.
import { z } from 'zod';

export const TRACK_LIMITS = { megabytes: 10 };

/** How much is cut from an end of a recording that is away from the pin. */
export const TRIM_M = 500;

const pairs = z.array(z.tuple([z.number(), z.number()]));

export const track = z.object({
    id: z.string(),
    distanceM: z.number(),
    ascentM: z.number().nullable(),
    trimmedStart: z.boolean(),
    trimmedEnd: z.boolean(),
    outline: z.array(pairs).describe('Each segment as [lat, lng] pairs, thinned for drawing'),
    profile: pairs.describe('[metres along, metres high] pairs; empty without elevation'),
});

export const uploadedTrack = track.pick({ id: true });
