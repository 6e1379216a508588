import { AxiosError } from 'axios';

/**
 * An axios adapter that answers from a table such as `{ 'GET /me': () => [200, me] }`.
 * A request that the table lacks fails as if there were no network.
 */
export function scriptedServer(routes) {
    return async (config) => {
        const answer = routes[`${config.method.toUpperCase()} ${config.url}`];
        if (!answer) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        const [status, data] = await answer(config);
        const response = { status, data, headers: {}, config };
        if (status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
        return response;
    };
}

export const refusal = (status, code, rest) => [status, { code, message: 'Refused', ...rest }];
