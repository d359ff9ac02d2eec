import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';

interface RowGroupProps extends PropsWithChildren {
    title?: string;
    action?: ReactNode;
}

/** A card of `ListRow`s under an optional title. */
export function RowGroup({ title, action, children }: RowGroupProps): ReactElement {
    return (
        <View>
            {title ? (
                <View style={styles.header}>
                    <SectionTitle>{title}</SectionTitle>
                    {action}
                </View>
            ) : null}
            <Card style={styles.card}>{children}</Card>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
    },
    card: { paddingVertical: 6, paddingHorizontal: 12, gap: 4 },
});
