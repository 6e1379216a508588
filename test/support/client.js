/**
 * An HTTP client for one caller. `get`, `post`, `put`, `patch` and `delete` resolve to the body, or
 * reject with an error that has `status`, `code` and `fields`. `send` resolves to the whole answer.
 * The data is the query of a GET, and otherwise the body: JSON, or a FormData.
 */
export function createClient(server, token) {
    async function send(method, path, data, headers = {}) {
        const url = new URL(path, server.url);
        const request = {
            method,
            headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
        };
        if (method === 'GET') {
            for (const [name, value] of Object.entries(data ?? {}))
                url.searchParams.set(name, value ?? '');
        } else if (data instanceof FormData) {
            request.body = data;
        } else if (data !== undefined) {
            request.body = JSON.stringify(data);
            request.headers['content-type'] = 'application/json';
        }
        const response = await (server.fetch ?? fetch)(url, request);
        const isJson = response.headers.get('content-type')?.includes('json');
        return {
            status: response.status,
            headers: response.headers,
            body: await (isJson ? response.json() : response.text()),
        };
    }

    const call = (method) => async (path, data, headers) => {
        const { status, body } = await send(method, path, data, headers);
        if (status < 400) return body;
        throw Object.assign(new Error(), body, { status, request: `${method} ${path}` });
    };
    const get = call('GET');

    /** The items of every page of a list. */
    async function list(path, query = {}) {
        const { items, nextCursor } = await get(path, query);
        return nextCursor
            ? [...items, ...(await list(path, { ...query, cursor: nextCursor }))]
            : items;
    }

    return {
        token,
        send,
        get,
        list,
        post: call('POST'),
        put: call('PUT'),
        patch: call('PATCH'),
        delete: call('DELETE'),
    };
}
