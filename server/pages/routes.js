import { COMMUNITY_RULES } from '@turnout/rules/communityRules.js';
import { DAYS_UNTIL_PURGE, DELETION_EFFECTS } from '@turnout/rules/privacy.js';
import { REPORTERS_TO_HIDE_A_COMMENT } from '@turnout/rules/reports.js';
import { z } from 'zod';
import { KEPT_DAYS } from '../privacy/retention.js';
import { sendPage, servePages } from './render.js';

const PAGES = [
    { url: '/rules', view: 'rules', title: 'Community rules' },
    { url: '/privacy', view: 'privacy', title: 'Privacy' },
    { url: '/delete-account', view: 'deleteAccount', title: 'Delete your account' },
    { url: '/contact', view: 'contact', title: 'Contact' },
];

function linkTo(contact) {
    if (z.email().safeParse(contact).success) return `mailto:${contact}`;
    return z.httpUrl().safeParse(contact).data;
}

export async function pageRoutes(app) {
    await servePages(app);
    const { contact } = app.settings;
    const facts = {
        contact,
        contactLink: linkTo(contact),
        rules: COMMUNITY_RULES,
        deletionEffects: Object.values(DELETION_EFFECTS),
        daysUntilPurge: DAYS_UNTIL_PURGE,
        keptDays: KEPT_DAYS,
        reportersToHide: REPORTERS_TO_HIDE_A_COMMENT,
    };

    for (const { url, view, title } of PAGES) {
        app.get(url, { config: { access: 'public' }, schema: { hide: true } }, (request, reply) =>
            sendPage(reply, `pages/views/${view}`, { ...facts, title, indexable: true }),
        );
    }
}
