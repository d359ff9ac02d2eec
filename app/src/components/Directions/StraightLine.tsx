import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBearing, getCompassPoint, getDistanceM, type Position } from '../../domain/geometry';
import { useFormatters } from '../../providers/formatters';
import { useHeading } from '../../providers/useHeading';
import { Text } from '../ui/Text';
import { Compass } from './Compass';

export function StraightLine({ from, to }: { from: Position; to: Position }): ReactElement {
    const { t } = useTranslation(['directions', 'common']);
    const { formatDistance } = useFormatters();
    const heading = useHeading();
    const bearing = getBearing(from, to);
    const toward = t(`common:compassToward.${getCompassPoint(bearing)}`);
    return (
        <View accessible style={styles.row}>
            <Compass bearing={bearing} heading={heading ?? 0} />
            <View style={styles.texts}>
                <Text variant="display">{formatDistance(getDistanceM(from, to))}</Text>
                <Text variant="label">{t('straightLine.toward', { toward })}</Text>
                <Text variant="caption" color="secondaryText">
                    {t(heading === null ? 'straightLine.northUp' : 'straightLine.followArrow', {
                        degrees: Math.round(bearing) % 360,
                    })}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
    texts: { flex: 1 },
});
