import { Axios, AxiosError } from 'axios';

function settle(config, [status, data]) {
    const response = { status, data, headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
    return response;
}

/**
 * An axios adapter that answers from a table such as `{ 'GET /me': () => [200, me] }`. A request
 * that the table lacks goes to the adapter `otherwise`, or fails as if there were no network.
 */
export function scriptedServer(routes, otherwise) {
    return async (config) => {
        const answer = routes[`${config.method.toUpperCase()} ${config.url}`];
        if (answer) return settle(config, await answer(config));
        if (otherwise) return otherwise(config);
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    };
}

/** An axios adapter for the in-memory server. */
export function adapterFor(server) {
    return async (config) => {
        const response = await server.fetch(new Axios({}).getUri(config), {
            method: config.method.toUpperCase(),
            headers: config.headers.toJSON(),
            body: config.data,
        });
        return settle(config, [response.status, await response.text()]);
    };
}

export const refusal = (status, code, rest) => [status, { code, message: 'Refused', ...rest }];
