import { isOutage } from '../database/outage.js';
import { ApiError, invalid, notFound, tooLarge, unavailable } from './errors.js';

function fromValidation({ validation, validationContext }) {
    // An id that is malformed names nothing, like one that is unknown.
    if (validationContext === 'params') return notFound();
    const fields = {};
    for (const { instancePath, message } of validation) {
        fields[instancePath.slice(1).replaceAll('/', '.') || validationContext] ??= message;
    }
    return invalid(fields);
}

export function toApiError(error) {
    if (error instanceof ApiError) return error;
    if (error.validation) return fromValidation(error);
    if (error.statusCode === 413) return tooLarge('This is too large to send');
    if (error.statusCode >= 400 && error.statusCode < 500)
        return invalid({ request: error.message });
    if (isOutage(error)) return unavailable();
    return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

/** Gives every failure the one error shape. */
export function replyWithError(error, request, reply) {
    const { status, code, message, fields, headers } = toApiError(error);
    // Only the stack: a database error's other properties quote the row.
    if (status >= 500)
        request.log.error(
            { route: request.routeOptions.url, stack: error.stack },
            'Request failed',
        );
    return reply
        .status(status)
        .headers(headers)
        .type('application/json')
        .send({ code, message, fields });
}
