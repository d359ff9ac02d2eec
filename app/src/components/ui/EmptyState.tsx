import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
    icon: IconName;
    title: string;
    message?: string;
}

/** Says why there is nothing to show. `children` are the buttons that lead on. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.container}>
            <View style={styles.disc}>
                <Icon name={icon} size={36} color="onChrome" />
            </View>
            <Text role="heading" variant="heading" style={styles.text}>
                {title}
            </Text>
            {message ? (
                <Text color="secondaryText" style={styles.text}>
                    {message}
                </Text>
            ) : null}
            {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingVertical: 24,
        gap: 8,
    },
    disc: {
        width: 72,
        height: 72,
        marginBottom: 8,
        borderRadius: 36,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.positiveFill,
    },
    text: { textAlign: 'center', maxWidth: 320 },
    actions: { marginTop: 12, minWidth: 200, maxWidth: '100%', gap: 8 },
}));
