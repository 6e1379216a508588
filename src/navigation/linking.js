import { LINK_PREFIX } from '@turnout/rules/links.js';
import { SCREENS, TABS } from './areas';

function pathsOf(screens) {
    const linked = screens.filter(({ path }) => path !== undefined);
    return Object.fromEntries(linked.map(({ name, path }) => [name, path]));
}

export const LINKING = {
    prefixes: [LINK_PREFIX],
    config: {
        // Puts the tabs beneath a linked screen, so that Back has somewhere to go.
        initialRouteName: 'Tabs',
        screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
    },
};
