/** A refusal that the caller is meant to read. */
export class ApiError extends Error {
    constructor(status, code, message, { fields, headers = {} } = {}) {
        super(message);
        Object.assign(this, { status, code, fields, headers });
    }
}

/** `fields` maps each field's name to what is wrong with it. */
export const invalid = (fields) =>
    new ApiError(400, 'invalid', Object.values(fields)[0], { fields });

export const unauthorized = (message = 'Sign in to continue') =>
    new ApiError(401, 'unauthorized', message);

export const forbidden = (message) => new ApiError(403, 'forbidden', message);

/** The one answer for what does not exist and for what the caller may not see. */
export const notFound = () => new ApiError(404, 'not_found', 'This is not available');

export const conflict = (code, message) => new ApiError(409, code, message);

export const tooLarge = (message) => new ApiError(413, 'too_large', message);

export const rateLimited = (message, retryAfterSeconds) =>
    new ApiError(429, 'rate_limited', message, { headers: { 'retry-after': retryAfterSeconds } });

export const unavailable = (message = 'Turnout is unavailable right now. Try again in a moment.') =>
    new ApiError(503, 'unavailable', message);

/** The row, or a 404 where there is none. */
export function found(row) {
    if (!row) throw notFound();
    return row;
}
