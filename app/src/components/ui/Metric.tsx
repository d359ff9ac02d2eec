import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface MetricProps {
    value: string;
    label: string;
    variant: 'heading' | 'title' | 'display';
}

/** A large figure over its label, for a wrapping row of them. */
export function Metric({ value, label, variant }: MetricProps): ReactElement {
    return (
        <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.metric}>
            <Text variant={variant}>{value}</Text>
            <Text variant="caption" color="secondaryText">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({ metric: { flexGrow: 1 } });
