import { type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { TYPOGRAPHY } from '../../theme/tokens';
import { MaxFontScaleContext } from './textScale';

/** Large text needs less enlarging. */
const MAX_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
    display: 1.4,
    title: 1.4,
    heading: 1.75,
};

interface TextProps extends NativeTextProps {
    variant?: keyof typeof TYPOGRAPHY;
    color?: ColorName;
}

export function Text({
    variant = 'body',
    color = 'text',
    style,
    ...props
}: TextProps): ReactElement {
    const colors = useColors();
    const maxFontScale = Math.min(use(MaxFontScaleContext), MAX_SCALES[variant] ?? Infinity);
    return (
        <NativeText
            maxFontSizeMultiplier={maxFontScale}
            style={[TYPOGRAPHY[variant], { color: colors[color], minWidth: 0 }, style]}
            {...props}
        />
    );
}
