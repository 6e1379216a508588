import { MapScreen } from '../../screens/map/MapScreen';

export const tab = { name: 'Map', component: MapScreen, path: 'map', icon: 'map' };
