import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
    fraction,
    label,
}: {
    fraction: number;
    label: string;
}): ReactElement {
    const styles = useStyles();
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.fill },
    bar: { height: 8, borderRadius: 4, backgroundColor: colors.positiveFill },
}));
