import * as activities from './activities';
import * as comments from './comments';
import * as feed from './feed';
import * as groups from './groups';
import * as links from './links';
import * as map from './map';
import * as media from './media';
import * as notifications from './notifications';
import * as participation from './participation';
import * as people from './people';
import * as safety from './safety';

// Tabs appear in this order.
const AREAS = [
    feed,
    map,
    groups,
    notifications,
    people,
    activities,
    participation,
    comments,
    media,
    safety,
    links,
];

/**
 * The screens above the tabs. A `path`, such as 'activities/:activityId', makes one a deep link.
 * @type {{ name: string, component: Function, path?: string, options?: object }[]}
 */
export const SCREENS = AREAS.flatMap((area) => area.screens ?? []);

/**
 * `icon` is an Ionicons name that has an outlined twin. `Badge` is drawn on the icon's corner.
 * @type {{ name: string, component: Function, path: string, icon: string, Badge?: Function }[]}
 */
export const TABS = AREAS.flatMap((area) => area.tab ?? []);
