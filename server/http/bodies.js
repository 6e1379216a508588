const hasBody = (headers) => 'transfer-encoding' in headers || headers['content-length'] > 0;

/** Lets a request with no body count as `{}`, whatever content type its client put on it. */
export function acceptEmptyBodies(app) {
    app.addHook('onRequest', async ({ raw }) => {
        if (!hasBody(raw.headers)) delete raw.headers['content-type'];
    });
    // A body sent in chunks shows that it is empty only once it is read.
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
        body === '' ? done(null, undefined) : parseJson(request, body, done),
    );
    app.addHook('preValidation', async (request) => {
        request.body ??= {};
    });
}
