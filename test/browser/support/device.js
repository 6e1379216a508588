import { TOKEN_KEY } from '../../../dev/browserTokenStore.js';

function deviceStorage(token, location) {
    const answer =
        typeof location === 'string' ? { status: location } : { status: 'found', point: location };
    return [
        { name: 'turnout.dev.location', value: JSON.stringify(answer) },
        ...(token ? [{ name: TOKEN_KEY, value: token }] : []),
    ];
}

/** A browser context for the app at `server.appUrl`. Options not named here are Playwright's. */
export async function newDevice(browser, server, { token, location, banners = false, ...options }) {
    const localStorage = deviceStorage(token, location);
    const context = await browser.newContext({
        baseURL: server.appUrl,
        storageState: { cookies: [], origins: [{ origin: server.appUrl, localStorage }] },
        ...options,
    });
    await context.addInitScript((url) => (globalThis.TURNOUT_API_URL = url), server.url);
    if (!banners) await context.addInitScript(() => (globalThis.TURNOUT_NO_PUSH = true));
    return context;
}
