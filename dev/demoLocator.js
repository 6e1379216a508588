const OVERRIDE_KEY = 'turnout.dev.location';
const RIVER_NORTH = { status: 'found', point: { lat: 41.8962, lng: -87.6372 } };

/**
 * Puts the device in Chicago, among the seeded activities. In a browser, another answer can be
 * stored as JSON under `turnout.dev.location`, such as `{"status":"denied"}`.
 */
export const demoLocator = {
    async locate() {
        const override = globalThis.localStorage?.getItem(OVERRIDE_KEY);
        return override ? JSON.parse(override) : RIVER_NORTH;
    },
};
