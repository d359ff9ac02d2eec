import {
    DarkTheme,
    DefaultTheme,
    type Theme as NavigationTheme,
    useTheme,
} from '@react-navigation/native';
import type { StyleSheet } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

function buildNavigationTheme(base: NavigationTheme, colors: Colors): NavigationTheme {
    const { primary, page, card, text, border } = colors;
    return { ...base, colors: { ...base.colors, primary, background: page, card, text, border } };
}

export const LIGHT_THEME = buildNavigationTheme(DefaultTheme, LIGHT_COLORS);
export const DARK_THEME = buildNavigationTheme(DarkTheme, DARK_COLORS);

export function useColors(): Colors {
    return useTheme().dark ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds the styles once per theme and returns the hook that selects the current ones. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (colors: Colors) => Styles,
): () => Styles {
    const lightStyles = buildStyles(LIGHT_COLORS);
    const darkStyles = buildStyles(DARK_COLORS);
    return function useStyles() {
        return useTheme().dark ? darkStyles : lightStyles;
    };
}
