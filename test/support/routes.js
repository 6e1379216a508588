/** A plugin that fills `routes` with every route that is registered after it. */
export function routeTable() {
    const routes = [];
    async function plugin(app) {
        app.addHook('onRoute', (route) => {
            if (route.method !== 'HEAD')
                routes.push({ ...route, name: `${route.method} ${route.url}` });
        });
    }
    // Fastify's way to let a plugin's hooks reach its siblings.
    plugin[Symbol.for('skip-override')] = true;
    return { routes, plugin };
}
