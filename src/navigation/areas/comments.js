import { CommentsScreen } from '../../screens/comments/CommentsScreen';

export const screens = [
    { name: 'Comments', component: CommentsScreen, path: 'activities/:activityId/comments' },
];
