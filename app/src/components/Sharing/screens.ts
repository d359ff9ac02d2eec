import { ShareLocationScreen } from './ShareLocationScreen';

export const sharingScreens = { ShareLocation: ShareLocationScreen };
