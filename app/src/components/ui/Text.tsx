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

interface TextProps extends Omit<NativeTextProps, 'maxFontSizeMultiplier'> {
    variant?: keyof typeof TYPOGRAPHY;
    color?: ColorName;
    /** Lowers the limit that the variant and `PinnedText` set. */
    maxFontScale?: number;
}

export function Text({
    variant = 'body',
    color = 'text',
    maxFontScale = MAX_SCALES[variant] ?? Infinity,
    style,
    ...props
}: TextProps): ReactElement {
    const colors = useColors();
    return (
        <NativeText
            maxFontSizeMultiplier={Math.min(maxFontScale, use(MaxFontScaleContext))}
            style={[TYPOGRAPHY[variant], { color: colors[color], minWidth: 0 }, style]}
            {...props}
        />
    );
}
