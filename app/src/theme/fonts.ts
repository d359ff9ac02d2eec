import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

import { FONTS } from './tokens';

export function loadFonts(): Promise<void> {
    return loadAsync({
        [FONTS.regular]: DMSans_400Regular,
        [FONTS.medium]: DMSans_500Medium,
        [FONTS.bold]: DMSans_700Bold,
        ...MaterialCommunityIcons.font,
    });
}
