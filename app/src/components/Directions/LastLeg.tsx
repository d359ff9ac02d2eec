import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBearing, type Position } from '../../domain/geometry';
import { useFormatters } from '../../providers/formatters';
import type { Directions } from '../../services/directions/directionsService';
import { createStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { hasWalk } from './walk';

interface LastLegProps {
    place: Position;
    directions: Directions;
    /** Milliseconds since the epoch. */
    driveEndTime: number;
    onPress: () => void;
}

/** What is left between the car and the place. */
export function LastLeg({ place, directions, driveEndTime, onPress }: LastLegProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation(['directions', 'common']);
    const { formatDistance, formatDuration, formatTime, formatToward } = useFormatters();
    const { roadEnd, offRoadDistanceM, offRoadDurationS, crossesWater } = directions;

    function describeLeg(): { icon: IconName; title: string; subtitle?: string } {
        const distance = formatDistance(offRoadDistanceM);
        const toward = formatToward(getBearing(roadEnd, place));
        if (offRoadDurationS === null) {
            const subtitle = t('trip.waterDetail', { distance, toward });
            return { icon: 'waves', title: t('trip.water'), subtitle };
        }
        if (!hasWalk(directions)) {
            return { icon: 'road-variant', title: t('trip.noWalk') };
        }
        const duration = formatDuration(offRoadDurationS);
        const time = formatTime(driveEndTime + offRoadDurationS * 1000);
        const subtitle = t('trip.walkDetail', { toward, duration, time });
        return { icon: 'walk', title: t('trip.walk', { distance }), subtitle };
    }

    return (
        <ListRow
            {...describeLeg()}
            style={[styles.tile, crossesWater && styles.acrossWater]}
            accessibilityHint={t('common:showOnMap')}
            onPress={onPress}
        />
    );
}

const useStyles = createStyles((colors) => ({
    tile: {
        paddingHorizontal: 12,
        paddingVertical: 10,
        borderRadius: RADIUS,
        backgroundColor: colors.positiveSurface,
    },
    acrossWater: { backgroundColor: colors.warningSurface },
}));
