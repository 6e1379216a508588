import { ApiError, invalid, notFound, unauthorized } from '../../server/http/errors.js';
import { accountRoutes } from './accounts.js';
import { activityRoutes } from './activities.js';
import { commentRoutes } from './comments.js';
import { groupRoutes } from './groups.js';
import { notificationRoutes } from './notifications.js';
import { peopleRoutes } from './people.js';
import { safetyRoutes } from './safety.js';
import { createStore } from './store.js';

/**
 * Each route has `answer({ store, me, token, params, input })`, and the shared schemas of its `input`
 * (the query of a GET, or else the body) and its `output`. One without an output answers 204.
 */
export const ROUTES = Object.entries({
    ...accountRoutes,
    ...peopleRoutes,
    ...activityRoutes,
    ...commentRoutes,
    ...groupRoutes,
    ...safetyRoutes,
    ...notificationRoutes,
}).map(([name, route]) => ({
    ...route,
    name,
    pattern: new RegExp(`^${name.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

/** @param {string} request Such as 'GET /me'. */
export const findRoute = (request) => ROUTES.find(({ pattern }) => pattern.test(request));

function validate(schema, value) {
    const { data, error } = schema.safeParse(value);
    if (!error) return data;
    const fields = {};
    for (const { path, message } of error.issues) fields[path.join('.')] ??= message;
    throw invalid(fields);
}

function respond(store, url, { method, headers, body }) {
    const name = `${method} ${url.pathname}`;
    const route = findRoute(name);
    if (!route) throw notFound();

    const token = new Headers(headers).get('authorization')?.replace('Bearer ', '');
    const me = store.sessions.one({ token })?.user;
    if (!me && !route.isPublic) throw unauthorized();

    const sent = typeof body === 'string' ? JSON.parse(body) : Object.fromEntries(url.searchParams);
    const input = route.input && validate(route.input, sent);
    const result = route.answer({
        store,
        me,
        token,
        params: route.pattern.exec(name).groups,
        input,
    });
    return route.output
        ? Response.json(route.output.parse(result), { status: route.status })
        : new Response(null, { status: 204 });
}

/**
 * The core of the API in memory, behind a `fetch`. Every list is one page, and nothing is rate
 * limited. test/contract/ holds it to the real server's answers.
 */
export function createMemoryServer() {
    const store = createStore();
    return {
        url: 'http://127.0.0.1',
        async fetch(url, request) {
            try {
                return respond(store, new URL(url), request);
            } catch (error) {
                if (!(error instanceof ApiError)) throw error;
                const { status, code, message, fields } = error;
                return Response.json({ code, message, fields }, { status });
            }
        },
    };
}
