import { linkToken } from '@turnout/rules/links.js';
import { sendCalendarFile } from '../calendar/icalendar.js';
import { found } from '../http/errors.js';
import { sendPage, servePages } from '../pages/render.js';
import { pageUrl, screenUrl } from './addresses.js';
import { findPublicActivity, findPublicGroup, findTarget } from './targets.js';
import { activityPage, groupPage, PRIVATE_PAGE } from './wording.js';

const PUBLIC_PAGE = { config: { access: 'public' }, schema: { hide: true } };

function sendDeadLink(reply) {
    return sendPage(reply.status(404), 'pages/views/error', {
        title: 'This link no longer works',
        message: 'It may have been turned off, or cut short. Ask whoever sent it for a new one.',
    });
}

async function findPage(db, token) {
    const activity = await findPublicActivity(db, token);
    if (activity) return activityPage(activity, db.now());
    const target = await findTarget(db, token);
    if (!target?.groupId) return target && PRIVATE_PAGE;
    return groupPage(found(await findPublicGroup(db, target.groupId)));
}

export async function linkPageRoutes(app) {
    await servePages(app);
    app.addHook('preHandler', async ({ params }, reply) => {
        if (!linkToken.safeParse(params.token).success) return sendDeadLink(reply);
    });

    app.get('/l/:token', PUBLIC_PAGE, async ({ params: { token } }, reply) => {
        const page = await findPage(app.db, token);
        if (!page) return sendDeadLink(reply);
        return sendPage(reply, `links/views/${page.view}`, {
            ...page,
            token,
            openUrl: screenUrl(app, `links/${token}`),
            preview: {
                title: page.title,
                description: page.summary,
                url: pageUrl(app, token),
                image: `${app.settings.publicUrl}/link-preview.png`,
            },
        });
    });

    app.get('/l/:token/calendar.ics', PUBLIC_PAGE, async ({ params: { token } }, reply) => {
        const activity = await findPublicActivity(app.db, token);
        if (!activity) return sendDeadLink(reply);
        return sendCalendarFile(reply, activity, pageUrl(app, token));
    });
}
