import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Decoration } from './textScale';

interface EmptyStateProps extends PropsWithChildren {
    icon: IconName;
    title: string;
    message?: string;
    isFailure?: boolean;
}

/** Says why there is nothing to show. `children` are the buttons that lead on. */
export function EmptyState({
    icon,
    title,
    message,
    isFailure,
    children,
}: EmptyStateProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.container}>
            <Decoration>
                <View style={[styles.disc, isFailure && styles.failureDisc]}>
                    <Icon name={icon} size={36} color={isFailure ? 'warning' : 'onChrome'} />
                </View>
            </Decoration>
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
    failureDisc: { backgroundColor: colors.warningSurface },
    text: { textAlign: 'center', maxWidth: 320 },
    actions: { marginTop: 12, minWidth: 200, maxWidth: '100%', gap: 8 },
}));
