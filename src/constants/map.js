/** Mapbox's scale: at zoom 0 the world is 512 points wide, and each level doubles it. */
export const ZOOM = { world: 0, city: 11.5, district: 12.5, street: 14, closest: 17 };

/** Pins closer together than this many points are drawn as one cluster. */
export const CLUSTER_RADIUS = 48;
export const PIN = { radius: 16, ring: 2, iconSize: 20 };
export const AREA = { opacity: 0.16, ring: 2 };
/** Blue, as in every maps app, so that it is never taken for an activity. */
export const ORIGIN_DOT = { radius: 6, ring: 2.5, color: '#1A73E8' };
export const CAMERA_MOVE_MS = 350;

/** Why the device gave no position, by the locator's status. */
export const LOCATION_PROBLEMS = {
    denied: "Turnout isn't allowed to use your location.",
    off: 'Location is switched off on this phone.',
    unavailable: "Your location couldn't be found.",
};
