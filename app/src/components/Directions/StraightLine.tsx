import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBearing, getDistanceM, type Position } from '../../domain/geometry';
import { useFormatters } from '../../providers/formatters';
import { useHeading } from '../../providers/useHeading';
import { CompassRow } from '../ui/CompassRow';
import { Text } from '../ui/Text';

export function StraightLine({ from, to }: { from: Position; to: Position }): ReactElement {
    const { t } = useTranslation('directions');
    const { formatDistance, formatToward } = useFormatters();
    const heading = useHeading();
    const bearing = getBearing(from, to);
    const toward = formatToward(bearing);
    return (
        <CompassRow bearing={bearing} heading={heading ?? 0}>
            <Text variant="display">{formatDistance(getDistanceM(from, to))}</Text>
            <Text variant="label">{t('straightLine.toward', { toward })}</Text>
            <Text variant="caption" color="secondaryText">
                {t(heading === null ? 'straightLine.northUp' : 'straightLine.followArrow', {
                    degrees: Math.round(bearing) % 360,
                })}
            </Text>
        </CompassRow>
    );
}
