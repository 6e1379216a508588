import { notification } from '@turnout/rules/notifications.js';
import { account } from '@turnout/rules/people.js';
import { EXPORT_FILE_NAME } from '@turnout/rules/privacy.js';
import { z } from 'zod';
import { noContent } from '../http/schemas.js';
import { deleteAccount } from './deletion.js';
import { exportData } from './export.js';
import { EXPORT_SECTIONS } from './exportSections.js';

const rows = z.array(z.looseObject({}));

const personalData = z.object({
    exportedAt: z.date(),
    profile: account,
    ...Object.fromEntries(Object.keys(EXPORT_SECTIONS).map((section) => [section, rows])),
    mutedNotifications: z.array(z.string()),
    notifications: z.array(notification),
});

export async function privacyRoutes(app) {
    app.delete(
        '/me',
        {
            config: { access: 'account' },
            schema: { summary: 'Delete my account', response: noContent },
        },
        async (request, reply) => {
            await request.write((tx) => deleteAccount(tx, request.viewer));
            return reply.status(204).send();
        },
    );

    app.get(
        '/me/export',
        {
            config: { access: 'account', rateLimit: { perMinute: 20 } },
            schema: { summary: 'All of my data, as one file', response: { 200: personalData } },
        },
        async ({ viewer }, reply) => {
            const data = await exportData(app.db, viewer);
            return reply
                .header('content-disposition', `attachment; filename="${EXPORT_FILE_NAME}"`)
                .send(data);
        },
    );
}
