import { linkToken } from '@turnout/rules/links.js';
import { z } from 'zod';
import { idParams } from '../http/schemas.js';
import { manageAddress, screenUrl } from '../links/addresses.js';
import { tokensIn } from '../links/tokens.js';
import { readEntry, readFeed } from './entries.js';
import { sendCalendarFeed, sendCalendarFile } from './icalendar.js';

const response = {
    200: { description: 'iCalendar', content: { 'text/calendar': { schema: z.string() } } },
};

export async function calendarRoutes(app) {
    const activityUrl = ({ id }) => screenUrl(app, `activities/${id}`);

    manageAddress(app, '/me/calendar', {
        noun: "my calendar feed's address",
        tokens: tokensIn('calendar_feeds', 'user_id'),
        ownerOf: (db, { viewer }) => viewer.id,
        // In the query, which neither this server nor its proxy logs.
        urlOf: (token) => `${app.settings.publicUrl}/calendar.ics?token=${token}`,
    });

    app.get(
        '/calendar.ics',
        {
            config: { access: 'public' },
            schema: {
                summary: "What the token's owner hosts or goes to",
                // A malformed token names nothing, like one that is unknown.
                querystring: z.object({ token: linkToken.catch('') }),
                response,
            },
        },
        async ({ query }, reply) =>
            sendCalendarFeed(reply, await readFeed(app.db, query.token), activityUrl),
    );

    app.get(
        '/activities/:id/calendar.ics',
        { schema: { summary: 'One activity, for a calendar', params: idParams('id'), response } },
        async ({ viewer, params }, reply) =>
            sendCalendarFile(
                reply,
                await readEntry(app.db, viewer, params.id),
                activityUrl(params),
            ),
    );
}
