/** Lets a request with no body, with or without a JSON content type, count as `{}`. */
export function acceptEmptyBodies(app) {
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
        body === '' ? done(null, undefined) : parseJson(request, body, done),
    );
    app.addHook('preValidation', async (request) => {
        request.body ??= {};
    });
}
