import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { TYPOGRAPHY } from '../../theme/tokens';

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
    const isLarge = variant === 'display' || variant === 'title';
    return (
        <NativeText
            maxFontSizeMultiplier={isLarge ? 1.4 : 2}
            style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
            {...props}
        />
    );
}
