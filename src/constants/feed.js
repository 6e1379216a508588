export const RADIUS_STEPS_KM = [5, 10, 25, 50];

/** `date` is a day in the device's zone, as YYYY-MM-DD. Null means any sport or any day. */
export const DEFAULT_FILTERS = { sport: null, radius: 25, date: null };
