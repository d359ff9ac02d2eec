import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RouteDetail } from '../../api/types';
import { useFormatters } from '../../providers/formatters';
import type { MutableObservable } from '../../services/observable';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ElevationChart } from './ElevationChart';
import { Metric } from '../ui/Metric';
import { useFormatElevation } from './useFormatElevation';

const MIN_WIDTH_FOR_LARGE_FIGURES = 360;

interface RouteMetricsProps {
    route: RouteDetail;
    cursorM: MutableObservable<number | null>;
}

export function RouteMetrics({ route, cursorM }: RouteMetricsProps): ReactElement {
    const { t } = useTranslation('route');
    const { formatDistance } = useFormatters();
    const formatElevation = useFormatElevation();
    const variant = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_FIGURES ? 'heading' : 'title';
    const { ascentM, descentM, elevationProfile } = route;
    return (
        <Card>
            <View style={styles.metrics}>
                <Metric
                    variant={variant}
                    value={formatDistance(route.lengthM)}
                    label={t(route.topology === 'network' ? 'totalLength' : 'length')}
                />
                {ascentM !== null && (
                    <Metric
                        variant={variant}
                        value={formatElevation(ascentM)}
                        label={t('ascent')}
                    />
                )}
                {descentM !== null && (
                    <Metric
                        variant={variant}
                        value={formatElevation(descentM)}
                        label={t('descent')}
                    />
                )}
            </View>
            {elevationProfile && elevationProfile.length > 1 ? (
                <ElevationChart route={route} profile={elevationProfile} cursorM={cursorM} />
            ) : (
                <View style={styles.missing}>
                    <Icon name="image-filter-hdr" size={20} color="secondaryText" />
                    <Text variant="caption" color="secondaryText" style={styles.missingText}>
                        {t('noElevation')}
                    </Text>
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
    missing: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    missingText: { flex: 1 },
});
