import { CalendarSubscriptionScreen } from '../../screens/calendar/CalendarSubscriptionScreen';
import { LinkScreen } from '../../screens/links/LinkScreen';
import { ShareLinkScreen } from '../../screens/links/ShareLinkScreen';

export const screens = [
    { name: 'Link', component: LinkScreen, path: 'links/:token' },
    { name: 'ShareLink', component: ShareLinkScreen },
    {
        name: 'CalendarSubscription',
        component: CalendarSubscriptionScreen,
        path: 'profile/calendar',
    },
];
