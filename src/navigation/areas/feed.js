import { FeedScreen } from '../../screens/feed/FeedScreen';

export const tab = { name: 'Feed', component: FeedScreen, path: '', icon: 'home' };
