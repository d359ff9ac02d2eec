import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ShareIllustration } from './ShareIllustration';

export function IllustratedCard({
    title,
    message,
}: {
    title: string;
    message: string;
}): ReactElement {
    return (
        <Card style={styles.card}>
            <ShareIllustration />
            <View style={styles.texts}>
                <Text role="heading" variant="heading">
                    {title}
                </Text>
                <Text color="secondaryText">{message}</Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0, gap: 0, overflow: 'hidden' },
    texts: { padding: 16, gap: 4 },
});
