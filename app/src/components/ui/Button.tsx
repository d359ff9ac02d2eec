import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Decoration } from './textScale';
import { Touchable } from './Touchable';

const VARIANTS = {
    primary: { background: 'primary', foreground: 'onPrimary' },
    /** On a card. */
    secondary: { background: 'fill', foreground: 'heading' },
    /** On the page or the map. */
    card: { background: 'card', foreground: 'heading' },
    danger: { background: 'dangerFill', foreground: 'onDanger' },
    text: { background: null, foreground: 'positive' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    icon?: IconName;
    variant?: keyof typeof VARIANTS;
    isDisabled?: boolean;
    isLoading?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    icon,
    variant = 'primary',
    isDisabled,
    isLoading,
    style,
}: ButtonProps): ReactElement {
    const colors = useColors();
    const { background, foreground } = VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={onPress}
            style={[styles.button, background && { backgroundColor: colors[background] }, style]}
        >
            {isLoading ? (
                <ActivityIndicator color={colors[foreground]} aria-hidden />
            ) : (
                icon && (
                    <Decoration>
                        <Icon name={icon} size={20} color={foreground} />
                    </Decoration>
                )
            )}
            <Text variant="strong" color={foreground} maxFontScale={1.75} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: RADIUS,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    label: { flexShrink: 1, textAlign: 'center' },
});
