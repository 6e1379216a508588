import { readStreets } from './readStreets.js';

/** Fastify plugin that serves the stand-in map its streets, decoded on the first request. */
export async function streetRoutes(app) {
    let streets;
    app.get('/dev/streets', { config: { access: 'public' }, schema: { hide: true } }, () => {
        streets ??= readStreets();
        return streets;
    });
}
