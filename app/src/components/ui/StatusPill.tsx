import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { FLOATING_SHADOW, TOUCH_TARGET } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatusPillProps {
    icon: IconName;
    label: string;
    onPress?: () => void;
}

/** A short status that floats over the map. */
export function StatusPill({ icon, label, onPress }: StatusPillProps): ReactElement {
    const styles = useStyles();
    const pill = (
        <View style={styles.pill}>
            <Icon name={icon} size={16} color="activeOnChrome" />
            <Text variant="captionStrong" color="onChrome" style={styles.label}>
                {label}
            </Text>
            {onPress && <Icon name="chevron-right" size={16} color="onChrome" />}
        </View>
    );
    return onPress ? (
        <Touchable aria-label={label} onPress={onPress} style={styles.target}>
            {pill}
        </Touchable>
    ) : (
        pill
    );
}

const useStyles = createStyles((colors) => ({
    target: {
        minHeight: TOUCH_TARGET,
        marginVertical: -6,
        paddingVertical: 6,
        maxWidth: '100%',
        justifyContent: 'center',
    },
    pill: {
        minHeight: 32,
        maxWidth: '100%',
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: 16,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        backgroundColor: colors.chrome,
        boxShadow: FLOATING_SHADOW,
    },
    label: { flexShrink: 1 },
}));
