import { AxiosError, create } from 'axios';
import { ApiError } from './ApiError';

const TIMEOUT_MS = 15_000;
const TIMED_OUT = { code: 'timeout', message: 'That took too long. Try again.' };
const UNREACHABLE = {
    code: 'unreachable',
    message: "Can't reach Turnout. Check your connection and try again.",
};
const UNAVAILABLE = { code: 'unavailable', message: 'Turnout is having trouble. Try again soon.' };

/** Every request goes through here. It resolves to the body, or rejects with an ApiError. */
export const client = create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

let credentials = null;

export function connectClient({ apiUrl, adapter }) {
    client.defaults.baseURL = apiUrl;
    client.defaults.adapter = adapter;
}

/** @param {{ token: string, onRefused: () => void } | null} next `onRefused` hears of a 401. */
export function setCredentials(next) {
    credentials = next;
}

export const bearer = (token) => `Bearer ${token}`;

function describeFailure({ response, code }) {
    if (!response) return code === AxiosError.ETIMEDOUT ? TIMED_OUT : UNREACHABLE;
    const { status, data } = response;
    // A proxy in front of the server answers with a page of its own.
    return { ...(data?.code && data.message ? data : UNAVAILABLE), status };
}

client.interceptors.request.use(
    (config) => {
        if (credentials) config.headers.Authorization ??= bearer(credentials.token);
        return config;
    },
    null,
    { synchronous: true },
);

client.interceptors.response.use(
    (response) => response.data,
    (error) => {
        const failure = describeFailure(error);
        // A late refusal of an earlier account's token says nothing about this account.
        const sentAsThisAccount =
            credentials && error.config?.headers.Authorization === bearer(credentials.token);
        if (failure.status === 401 && sentAsThisAccount) credentials.onRefused();
        throw new ApiError(failure);
    },
);
