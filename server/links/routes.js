import { readFile } from 'node:fs/promises';
import { linkTarget, linkToken } from '@turnout/rules/links.js';
import { z } from 'zod';
import { accessActivity, lockActivity, requireManager } from '../activities/access.js';
import { accessGroup, lockGroup, requireModerator } from '../groups/access.js';
import { idParams } from '../http/schemas.js';
import { manageAddress, pageUrl } from './addresses.js';
import { resolveLink } from './targets.js';
import { tokensIn } from './tokens.js';

const previewImage = await readFile(new URL('preview.png', import.meta.url));

export async function linkRoutes(app) {
    const page = { params: idParams('id'), urlOf: (token) => pageUrl(app, token) };

    manageAddress(app, '/activities/:id/link', {
        ...page,
        noun: "an activity's link",
        tokens: tokensIn('links', 'activity_id'),
        async ownerOf(db, { viewer, params }, { lock }) {
            requireManager(await (lock ? lockActivity : accessActivity)(db, viewer, params.id));
            return params.id;
        },
    });

    manageAddress(app, '/groups/:id/link', {
        ...page,
        noun: "a group's link",
        tokens: tokensIn('links', 'group_id'),
        async ownerOf(db, { viewer, params }, { lock }) {
            requireModerator(await (lock ? lockGroup : accessGroup)(db, viewer, params.id));
            return params.id;
        },
    });

    app.get(
        '/links/:token',
        {
            schema: {
                summary: 'The activity or group that a link leads to',
                params: z.object({ token: linkToken }),
                response: { 200: linkTarget },
            },
        },
        ({ viewer, params }) => resolveLink(app.db, viewer, params.token),
    );

    app.get(
        '/link-preview.png',
        { config: { access: 'public' }, schema: { hide: true } },
        (request, reply) =>
            reply
                .type('image/png')
                .header('cache-control', 'public, max-age=86400')
                .send(previewImage),
    );
}
