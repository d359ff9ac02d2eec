import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isTransientError } from '../../api/errors';
import type { PlaceDetail } from '../../api/types';
import type { Position } from '../../domain/geometry';
import { useFormatters } from '../../providers/formatters';
import { useIsOnline } from '../../providers/services';
import type { Directions } from '../../services/directions/directionsService';
import { Button } from '../ui/Button';
import { CategoryBadge } from '../ui/CategoryBadge';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Decoration } from '../ui/textScale';
import { LocationNotice } from './LocationNotice';
import { StraightLine } from './StraightLine';
import { TripSummary } from './TripSummary';
import type { OriginState } from './useOrigin';

interface DirectionsSummaryProps {
    place: PlaceDetail;
    originState: OriginState;
    query: UseQueryResult<Directions>;
    /** Set when the bearing stands in for directions. */
    straightLineStart: Position | null;
    onShowWalk: (roadEnd: Position) => void;
}

/** The top of the sheet: the trip, or why there is none. */
export function DirectionsSummary({
    place,
    originState: { locateFailure, isLocating, locateOrigin },
    query: { data: directions, error, refetch },
    straightLineStart,
    onShowWalk,
}: DirectionsSummaryProps): ReactElement {
    const { t } = useTranslation(['directions', 'common']);
    const { formatError } = useFormatters();
    const isOnline = useIsOnline();
    const hasFailed = isOnline && error !== null && !directions;
    const needsLocation = !isOnline && !straightLineStart && locateFailure !== null;
    const isLoading = !directions && !straightLineStart && !hasFailed && !needsLocation;
    return (
        <View style={styles.summary}>
            <View style={styles.place}>
                <Decoration>
                    <CategoryBadge category={place.category} size={32} />
                </Decoration>
                <Text role="heading" variant="heading" style={styles.name}>
                    {place.name}
                </Text>
            </View>
            {place.temporarilyClosed && (
                <Notice tone="danger" icon="alert-outline" title={t('common:closed')} />
            )}
            {hasFailed && (
                <Notice
                    tone="danger"
                    icon="alert-circle-outline"
                    title={t('failed')}
                    message={formatError(error)}
                >
                    {isTransientError(error) && (
                        <Button
                            label={t('common:retry')}
                            icon="refresh"
                            variant="card"
                            style={styles.retry}
                            onPress={() => void refetch()}
                        />
                    )}
                </Notice>
            )}
            {straightLineStart && <StraightLine from={straightLineStart} to={place} />}
            {needsLocation && (
                <>
                    <LocationNotice failure={locateFailure} message={t('offline.needsLocation')} />
                    <Button
                        label={t('origin.useMyLocation')}
                        icon="crosshairs-gps"
                        variant="secondary"
                        isLoading={isLocating}
                        onPress={locateOrigin}
                    />
                </>
            )}
            {!isOnline && !directions && !needsLocation && (
                <Notice
                    tone="warning"
                    icon="cloud-off-outline"
                    title={t('common:offlineTitle')}
                    message={t('offline.message')}
                />
            )}
            {directions && (
                <TripSummary place={place} directions={directions} onShowWalk={onShowWalk} />
            )}
            {isLoading && <Skeleton rowHeight={56} />}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: 12 },
    place: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    name: { flex: 1 },
    retry: { alignSelf: 'flex-start', marginTop: 8 },
});
