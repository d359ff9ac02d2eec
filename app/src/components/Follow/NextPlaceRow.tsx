import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findNearestPlace, type Progress } from '../../domain/route/progress';
import { useFormatters } from '../../providers/formatters';
import type { FollowSession } from '../../services/tracking/following';
import { TOUCH_TARGET } from '../../theme/tokens';
import { useOpenRecord } from '../Record/useOpenRecord';
import { useGetAccessWarning } from '../Record/useGetAccessWarning';
import { CategoryBadge } from '../ui/CategoryBadge';
import { Text } from '../ui/Text';
import { Decoration } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';

interface NextPlaceRowProps {
    session: FollowSession;
    progress: Progress | null;
}

/** The next place along the route or, where the route has no order, the nearest one. */
export function NextPlaceRow({
    session: { route, state },
    progress,
}: NextPlaceRowProps): ReactElement | null {
    const { t } = useTranslation('follow');
    const { formatDistance, formatDirection } = useFormatters();
    const openRecord = useOpenRecord();
    const getAccessWarning = useGetAccessWarning();
    if (!state || progress?.isFinished) {
        return null;
    }
    const next = progress ? progress.nextPlace : findNearestPlace(route.detail.places, state.fix);
    if (!next) {
        return (
            progress && (
                <Text variant="caption" color="secondaryText">
                    {t('noPlaceAhead')}
                </Text>
            )
        );
    }

    const { place, distanceM } = next;
    const warning = getAccessWarning(place);
    return (
        <Touchable onPress={() => openRecord(place)} style={styles.row}>
            <Decoration>
                <CategoryBadge category={place.category} size={40} />
            </Decoration>
            <View style={styles.texts}>
                <Text variant="caption" color={warning ? 'warning' : 'secondaryText'}>
                    {[t(progress ? 'next' : 'nearest'), warning].filter(Boolean).join(' · ')}
                </Text>
                <Text variant="strong" numberOfLines={2}>
                    {place.name}
                </Text>
            </View>
            <View style={styles.distance}>
                <Text variant="heading" color="positive">
                    {formatDistance(distanceM)}
                </Text>
                {!progress && (
                    <Text variant="caption" color="secondaryText">
                        {formatDirection(state.fix, place)}
                    </Text>
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12 },
    texts: { flex: 1 },
    distance: { alignItems: 'flex-end' },
});
