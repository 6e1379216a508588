import { DEFAULT_RADIUS_KM } from '@turnout/rules/feed.js';

/** `date` is a day in the device's zone, as YYYY-MM-DD. Null means any sport or any day. */
export const DEFAULT_FILTERS = { sport: null, radius: DEFAULT_RADIUS_KM, date: null };
