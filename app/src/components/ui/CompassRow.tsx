import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Compass, type CompassProps } from './Compass';
import { useIsTextLarge } from './textScale';

/** A compass with the distance and the direction, which `children` give, beside or under it. */
export function CompassRow({
    children,
    testID,
    ...compassProps
}: PropsWithChildren<CompassProps & { testID?: string }>): ReactElement {
    return (
        <View accessible testID={testID} style={useIsTextLarge() ? styles.column : styles.row}>
            <Compass {...compassProps} />
            <View style={styles.texts}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
    column: { gap: 8 },
    texts: { flexShrink: 1 },
});
