import { randomUUID } from 'node:crypto';
import { account, profileChanges, session, signInRequest } from '@turnout/rules/people.js';
import { upload } from '@turnout/rules/photos.js';
import { z } from 'zod';
import { conflict, unauthorized } from '../../server/http/errors.js';
import { blank } from './store.js';

const ID_TOKEN_PREFIX = 'id-token-of:';
const NEW_ACCOUNT = { ...blank(account.omit({ id: true, createdAt: true })), isNew: true };

export const accountRoutes = {
    'POST /dev/id-token': {
        isPublic: true,
        input: z.object({ subject: z.string() }),
        output: signInRequest,
        answer: ({ input }) => ({ idToken: ID_TOKEN_PREFIX + input.subject }),
    },
    'POST /auth/google': {
        isPublic: true,
        input: signInRequest,
        output: session,
        answer({ store, input: { idToken } }) {
            if (!idToken.startsWith(ID_TOKEN_PREFIX))
                throw unauthorized('Google sign-in was not accepted. Try again.');
            const user = store.users.ensure({ idToken }, NEW_ACCOUNT);
            return { ...store.sessions.add({ user, token: randomUUID() }), isNew: user.isNew };
        },
    },
    'DELETE /auth/session': { answer: ({ store, token }) => store.sessions.remove({ token }) },
    'GET /me': { output: account, answer: ({ me }) => me },
    'PATCH /me': {
        input: profileChanges,
        output: account,
        answer({ store, me, input }) {
            const holder = store.users.one({ handle: input.handle }) ?? me;
            if (holder !== me) throw conflict('handle_taken', 'That handle is taken');
            if (input.acceptsRules) me.rulesAcceptedAt = new Date();
            return Object.assign(me, input, { isNew: false });
        },
    },
    'DELETE /me': {
        answer({ store, me }) {
            store.sessions.remove({ user: me });
            store.users.remove({ id: me.id });
            store.activities.remove({ hostId: me.id });
        },
    },
    'POST /uploads': {
        status: 201,
        output: upload,
        answer: () => ({ url: `http://127.0.0.1/photos/${randomUUID()}` }),
    },
};
