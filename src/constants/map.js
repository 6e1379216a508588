/** Mapbox's scale: at zoom 0 the world is 512 points wide, and each level doubles it. */
export const ZOOM = { world: 1, city: 11.5, district: 12.5, street: 14, closest: 17 };

/** Pins closer together than this many points are drawn as one cluster. */
export const CLUSTER_RADIUS = 48;
export const PIN = { radius: 18, ring: 2.5, iconSize: 20 };
export const CAMERA_MOVE_MS = 350;

/** Why the device gave no position, by the locator's status. */
export const LOCATION_PROBLEMS = {
    denied: "Turnout isn't allowed to use your location.",
    off: 'Location is switched off on this phone.',
    unavailable: "Your location couldn't be found.",
};
