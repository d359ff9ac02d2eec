import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The initial of `name`, or a hiker for a user without one. */
export function Avatar({ name, size = 40 }: { name: string | null; size?: number }): ReactElement {
    const [initial] = name ?? '';
    return (
        <View aria-hidden style={[useStyles().disc, { width: size, height: size }]}>
            {initial ? (
                <Text
                    variant="strong"
                    color="positive"
                    allowFontScaling={false}
                    style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
                >
                    {initial.toUpperCase()}
                </Text>
            ) : (
                <Icon name="hiking" size={size * 0.56} color="positive" />
            )}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    disc: {
        borderRadius: 999,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.positiveSurface,
    },
}));
