import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Decoration } from '../ui/textScale';

interface SignInIntroProps {
    icon: IconName;
    title: string;
    message: string;
}

/** Low enough to leave room for the field and the keyboard on a small phone. */
export function SignInIntro({ icon, title, message }: SignInIntroProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.banner}>
            <View style={styles.titleRow}>
                <Decoration>
                    <Icon name={icon} size={28} color="activeOnChrome" />
                </Decoration>
                <Text role="heading" variant="heading" color="onChrome" style={styles.title}>
                    {title}
                </Text>
            </View>
            <Text color="onChrome">{message}</Text>
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    banner: {
        padding: 20,
        marginBottom: 8,
        gap: 8,
        borderRadius: RADIUS,
        backgroundColor: colors.chrome,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    title: { flex: 1 },
}));
