import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { FLOATING_SHADOW, TOUCH_TARGET } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
    label: string;
    leading?: ReactNode;
    trailingIcon?: IconName;
    isSelected?: boolean;
    /** What lies under the chip. */
    surface?: 'page' | 'card' | 'map';
}

/** A 40 pt pill in a 48 pt target. Pass `role` and `aria-checked` when it is a toggle. */
export function Chip({
    label,
    leading,
    trailingIcon,
    isSelected,
    surface = 'page',
    ...props
}: ChipProps): ReactElement {
    const styles = useStyles();
    const color = isSelected ? 'onPrimary' : 'text';
    return (
        <Touchable aria-label={label} style={styles.target} {...props}>
            <View style={[styles.pill, styles[surface], isSelected && styles.selected]}>
                {leading}
                <Text
                    variant="label"
                    color={color}
                    numberOfLines={2}
                    maxFontScale={1.6}
                    style={styles.label}
                >
                    {label}
                </Text>
                {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
            </View>
        </Touchable>
    );
}

const useStyles = createStyles((colors) => ({
    target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    pill: {
        minHeight: 40,
        marginVertical: 4,
        minWidth: TOUCH_TARGET,
        paddingHorizontal: 14,
        borderRadius: TOUCH_TARGET / 2,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
    },
    page: { backgroundColor: colors.card },
    card: { backgroundColor: colors.fill },
    map: { backgroundColor: colors.card, boxShadow: FLOATING_SHADOW },
    selected: { backgroundColor: colors.primary },
    label: { fontSize: 15, flexShrink: 1 },
}));
