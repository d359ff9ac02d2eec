import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Decoration } from './textScale';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
    title: string;
    subtitle?: string;
    icon?: IconName;
    leading?: ReactNode;
    /** Not a control when the row has `onPress`: controls must not nest. */
    trailing?: ReactNode;
    isDestructive?: boolean;
}

export function ListRow({
    title,
    subtitle,
    icon,
    leading,
    trailing,
    isDestructive,
    style,
    ...props
}: ListRowProps): ReactElement {
    const content = (
        <>
            {icon ? (
                <Decoration>
                    <Icon name={icon} color={isDestructive ? 'danger' : 'heading'} />
                </Decoration>
            ) : (
                leading
            )}
            <View style={styles.texts}>
                <Text variant="label" color={isDestructive ? 'danger' : 'text'}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" color="secondaryText">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {trailing}
        </>
    );
    return props.onPress ? (
        <Touchable style={[styles.row, style]} {...props}>
            {content}
        </Touchable>
    ) : (
        <View style={[styles.row, style]}>{content}</View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: TOUCH_TARGET,
        paddingVertical: 6,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
    },
    texts: { flex: 1 },
});
