import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

/** Blocks that stand for content while it loads. */
export function Skeleton({
    rowCount = 3,
    rowHeight = 72,
}: {
    rowCount?: number;
    rowHeight?: number;
}): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    return (
        <View accessible role="progressbar" aria-label={t('loading')} style={styles.rows}>
            {Array.from({ length: rowCount }, (_, index) => (
                <View
                    key={index}
                    style={[
                        styles.row,
                        { height: rowHeight, opacity: 0.7 - (0.5 * index) / rowCount },
                    ]}
                />
            ))}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    rows: { gap: 8 },
    row: { borderRadius: RADIUS, backgroundColor: colors.border },
}));
