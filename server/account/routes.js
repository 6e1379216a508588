import { account, profileChanges } from '@turnout/rules/people.js';
import { readAccount, changeProfile } from './profile.js';

export async function accountRoutes(app) {
    app.get(
        '/me',
        {
            config: { access: 'account' },
            schema: { summary: 'My account', response: { 200: account } },
        },
        (request) => readAccount(app.db, request.viewer),
    );

    app.patch(
        '/me',
        {
            config: { access: 'account' },
            schema: {
                summary: 'Set up or edit my profile',
                body: profileChanges,
                response: { 200: account },
            },
        },
        (request) => request.write((tx) => changeProfile(tx, request.viewer, request.body)),
    );
}
