/** A failed request. Its `message` is fit to show, and `status` is null when nothing answered. */
export class ApiError extends Error {
    constructor({ status = null, code, message, fields = {} }) {
        super(message);
        this.name = 'ApiError';
        this.status = status;
        this.code = code;
        this.fields = fields;
    }
}
