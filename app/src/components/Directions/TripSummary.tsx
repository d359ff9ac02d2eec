import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceDetail } from '../../api/types';
import type { Position } from '../../domain/geometry';
import { useFormatters } from '../../providers/formatters';
import { useGuestServices } from '../../providers/services';
import type { Directions } from '../../services/directions/directionsService';
import { Icon } from '../ui/Icon';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { LastLeg } from './LastLeg';
import { hasWalk } from './walk';

// A nearer road is in sight, or within the error of a town's centre point.
const MIN_REMOTE_ORIGIN_M = 300;

interface TripSummaryProps {
    place: PlaceDetail;
    directions: Directions;
    onShowWalk: (roadEnd: Position) => void;
}

export function TripSummary({ place, directions, onShowWalk }: TripSummaryProps): ReactElement {
    const { t } = useTranslation('directions');
    const { formatDistance, formatDuration, formatTime } = useFormatters();
    const { getTime } = useGuestServices();
    const { roadEnd, distanceM, durationS, originOffRoadDistanceM } = directions;
    const hasDrive = distanceM > 0;
    const hasFerry = directions.steps.some(({ maneuver }) => maneuver === 'board_ferry');
    const driveEndTime = getTime() + durationS * 1000;
    return (
        <>
            <View>
                <View style={styles.headline}>
                    <Text variant={hasDrive ? 'display' : 'title'} style={styles.duration}>
                        {hasDrive ? formatDuration(durationS) : t('trip.noDrive')}
                    </Text>
                    {hasFerry && (
                        <>
                            <Icon name="ferry" size={20} color="warning" />
                            <Text variant="captionStrong" color="warning">
                                {t('trip.ferry')}
                            </Text>
                        </>
                    )}
                </View>
                {hasDrive && (
                    <Text color="secondaryText">
                        {t(hasWalk(directions) ? 'trip.driveToRoadEnd' : 'trip.driveToPlace', {
                            distance: formatDistance(distanceM),
                            time: formatTime(driveEndTime),
                        })}
                    </Text>
                )}
            </View>
            <LastLeg
                place={place}
                directions={directions}
                driveEndTime={driveEndTime}
                onPress={() => onShowWalk(roadEnd)}
            />
            {hasDrive && originOffRoadDistanceM >= MIN_REMOTE_ORIGIN_M && (
                <Text variant="caption" color="secondaryText">
                    {t('trip.remoteOrigin', { distance: formatDistance(originOffRoadDistanceM) })}
                </Text>
            )}
            {hasDrive && <SectionTitle>{t('steps')}</SectionTitle>}
        </>
    );
}

const styles = StyleSheet.create({
    headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
    duration: { flexGrow: 1 },
});
