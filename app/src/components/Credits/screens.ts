import { CreditsScreen } from './CreditsScreen';

export const creditsScreens = { Credits: CreditsScreen };
