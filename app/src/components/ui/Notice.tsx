import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Decoration } from './textScale';

interface NoticeProps extends PropsWithChildren {
    tone: 'positive' | 'warning' | 'danger';
    icon: IconName;
    title?: string;
    message?: string;
}

export function Notice({ tone, icon, title, message, children }: NoticeProps): ReactElement {
    const colors = useColors();
    return (
        <View style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }]}>
            <Decoration>
                <Icon name={icon} size={22} color={tone} />
            </Decoration>
            <View style={styles.texts}>
                {title ? (
                    <Text variant="strong" color={tone}>
                        {title}
                    </Text>
                ) : null}
                {message ? <Text variant="caption">{message}</Text> : null}
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', padding: 12, gap: 12, borderRadius: RADIUS },
    texts: { flex: 1, gap: 2, justifyContent: 'center' },
});
