import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useIsTextLarge } from '../ui/textScale';

interface InlineActionProps {
    message: string;
    actionLabel: string;
    onPress: () => void;
}

/** A remark about the results, with the one action that changes it. */
export function InlineAction({ message, actionLabel, onPress }: InlineActionProps): ReactElement {
    const isTextLarge = useIsTextLarge();
    return (
        <View style={isTextLarge ? styles.column : styles.row}>
            <Text variant="caption" color="secondaryText" style={styles.message}>
                {message}
            </Text>
            <Button label={actionLabel} variant="text" style={styles.button} onPress={onPress} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    column: { alignItems: 'flex-start' },
    message: { flexGrow: 1, flexShrink: 1 },
    button: { paddingHorizontal: 4 },
});
