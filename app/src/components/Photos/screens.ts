import { PhotoViewerScreen } from './PhotoViewerScreen';

export const photoScreens = { PhotoViewer: PhotoViewerScreen };
