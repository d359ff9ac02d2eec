import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../providers/formatters';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Stars } from './Stars';

/** `starCounts` holds the number of reviews with 1 to 5 stars, at least one in all. */
export function RatingSummary({ starCounts }: { starCounts: readonly number[] }): ReactElement {
    const { t } = useTranslation('content');
    const { formatNumber } = useFormatters();
    const rows = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
    const totalCount = rows.reduce((sum, { count }) => sum + count, 0);
    const average = rows.reduce((sum, { stars, count }) => sum + stars * count, 0) / totalCount;
    return (
        <View style={styles.summary}>
            <View style={styles.average}>
                <Text variant="display">{formatNumber(average, 1)}</Text>
                <Stars rating={average} size={18} />
                <Text variant="caption" color="secondaryText">
                    {t('reviews.count', { count: totalCount, total: formatNumber(totalCount) })}
                </Text>
            </View>
            <View style={styles.fill}>
                {rows.map(({ stars, count }) => (
                    <View key={stars} style={styles.row}>
                        <Text
                            aria-hidden
                            variant="caption"
                            color="secondaryText"
                            style={styles.digit}
                        >
                            {stars}
                        </Text>
                        <View style={styles.fill}>
                            <ProgressBar
                                fraction={count / totalCount}
                                label={t('reviews.stars', { count: stars })}
                            />
                        </View>
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: 24 },
    average: { alignItems: 'center', gap: 2 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    digit: { minWidth: 10 },
    fill: { flex: 1 },
});
