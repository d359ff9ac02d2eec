import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface InlineActionProps {
    message: string;
    actionLabel: string;
    onPress: () => void;
}

/** A remark about the results, with the one action that changes it. */
export function InlineAction({ message, actionLabel, onPress }: InlineActionProps): ReactElement {
    return (
        <View style={styles.row}>
            <Text variant="caption" color="secondaryText" style={styles.message}>
                {message}
            </Text>
            <Button label={actionLabel} variant="text" style={styles.button} onPress={onPress} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    message: { flex: 1 },
    button: { maxWidth: '50%', paddingHorizontal: 4 },
});
