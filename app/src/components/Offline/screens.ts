import { AddAreaScreen } from './AddAreaScreen';

export const offlineScreens = { AddArea: AddAreaScreen };
