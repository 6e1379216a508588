import { PhotoViewerScreen } from '../../screens/photos/PhotoViewerScreen';

export const screens = [
    { name: 'PhotoViewer', component: PhotoViewerScreen, options: { animation: 'fade' } },
];
