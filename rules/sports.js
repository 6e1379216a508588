import { z } from 'zod';

export const SPORTS = [
    'run',
    'hike',
    'walk',
    'cycling',
    'tennis',
    'padel',
    'badminton',
    'pickleball',
    'other',
];

/** Sports that cover ground, and so can have a route and pace groups. */
export const DISTANCE_SPORTS = ['run', 'hike', 'walk', 'cycling'];

export const sport = z.enum(SPORTS, 'Pick a sport');
