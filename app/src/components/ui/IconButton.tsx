import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createStyles, useColors } from '../../theme/theme';
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    icon: IconName;
    /** What a screen reader announces. */
    label: string;
    onPress: () => void;
    /** `map` floats over the map, `filled` sits on a card and `plain` has no background. */
    variant?: 'map' | 'filled' | 'plain';
    /** Highlights the button. Let `label` state the change too. */
    isActive?: boolean;
    isLoading?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'plain',
    isActive,
    isLoading,
}: IconButtonProps): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const isOnMap = variant === 'map';
    const activeColor: ColorName = isOnMap ? 'chrome' : 'positive';
    const restingColor: ColorName = isOnMap ? 'onChrome' : 'heading';
    const color = isActive ? activeColor : restingColor;
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            onPress={onPress}
            style={[styles.button, styles[variant], isActive && isOnMap && styles.activeOnMap]}
        >
            {isLoading ? (
                <ActivityIndicator color={colors[color]} aria-hidden />
            ) : (
                <Icon name={icon} color={color} />
            )}
        </Touchable>
    );
}

const useStyles = createStyles((colors) => ({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: RADIUS,
        alignItems: 'center',
        justifyContent: 'center',
    },
    map: { backgroundColor: colors.chrome, boxShadow: FLOATING_SHADOW },
    activeOnMap: { backgroundColor: colors.activeOnChrome },
    filled: { backgroundColor: colors.fill },
    plain: {},
}));
