import { LINK_PREFIX, secretAddress } from '@turnout/rules/links.js';
import { noContent } from '../http/schemas.js';

export const pageUrl = ({ settings }, token) => `${settings.publicUrl}/l/${token}`;

/** The address that opens one of the app's screens. */
export const screenUrl = ({ settings }, path) => `${settings.appLinkPrefix ?? LINK_PREFIX}${path}`;

/**
 * Declares the GET, POST and DELETE at `path` that read, make and revoke a secret address.
 * `ownerOf(db, request, { lock })` gives the id that owns it in `tokens`, or refuses the caller.
 */
export function manageAddress(app, path, { noun, params, tokens, ownerOf, urlOf }) {
    const options = (summary, response) => ({
        schema: { summary, response, ...(params && { params }) },
    });
    const answer = (token) => ({ url: token ? urlOf(token) : null });
    const write = (request, change) =>
        request.write(async (tx) => change(tx, await ownerOf(tx, request, { lock: true })));

    app.get(path, options(`Read ${noun}`, { 200: secretAddress }), async (request) =>
        answer(await tokens.find(app.db, await ownerOf(app.db, request, { lock: false }))),
    );

    app.post(
        path,
        options(`Make ${noun}, or return the one that exists`, { 201: secretAddress }),
        async (request, reply) => {
            const token = await write(request, tokens.make);
            return reply.status(201).send(answer(token));
        },
    );

    app.delete(path, options(`Revoke ${noun}`, noContent), async (request, reply) => {
        await write(request, tokens.revoke);
        return reply.status(204).send();
    });
}
