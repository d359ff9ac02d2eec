import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteDetail } from '../../api/types';
import type { RoutePlace } from '../../domain/route/followedRoute';
import { useFormatters } from '../../providers/formatters';
import { TOUCH_TARGET } from '../../theme/tokens';
import { useOpenRecord } from '../Record/useOpenRecord';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CategoryBadge } from '../ui/CategoryBadge';
import { Text } from '../ui/Text';
import { Decoration, useIsTextLarge } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';
import { useGetAccessWarning } from '../Record/useGetAccessWarning';

const INITIAL_PLACE_COUNT = 15;
/** Nearer than this, a place is in sight of the route. */
const MIN_DETOUR_M = 50;
const LISTED_ATTRIBUTES = ['firewood', 'overnight'] as const;

export function RoutePlaces({ route }: { route: RouteDetail }): ReactElement {
    const { t } = useTranslation('route');
    const [isExpanded, setIsExpanded] = useState(false);
    const { places } = route;
    const shownPlaces = isExpanded ? places : places.slice(0, INITIAL_PLACE_COUNT);
    if (places.length === 0) {
        return (
            <Card>
                <Text color="secondaryText">{t('noPlaces')}</Text>
            </Card>
        );
    }
    return (
        <Card testID="route-places" style={styles.card}>
            {shownPlaces.map((place) => (
                <PlaceRow key={place.id} place={place} hasDistance={route.topology !== 'network'} />
            ))}
            {shownPlaces.length < places.length && (
                <Button
                    label={t('showAllPlaces', { count: places.length })}
                    variant="text"
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </Card>
    );
}

/** A network has no start to measure a distance from. */
function PlaceRow({
    place,
    hasDistance,
}: {
    place: RoutePlace;
    hasDistance: boolean;
}): ReactElement {
    const { t } = useTranslation(['route', 'common']);
    const { formatDistance, formatNumber } = useFormatters();
    const openRecord = useOpenRecord();
    const warning = useGetAccessWarning()(place);
    const isTextLarge = useIsTextLarge();
    const details = [
        t(`common:category.${place.category}`),
        ...LISTED_ATTRIBUTES.map((name) => place[name] && t(`common:attribute.${name}`)),
        place.distanceFromRouteM >= MIN_DETOUR_M &&
            t('offRoute', { distance: formatDistance(place.distanceFromRouteM) }),
    ];
    return (
        <Touchable
            onPress={() => openRecord(place)}
            style={[styles.row, isTextLarge && styles.stackedRow]}
        >
            {hasDistance && (
                <Text variant="captionStrong" color="positive" style={styles.distance}>
                    {`${formatNumber(place.distanceAlongM / 1000, 1)}\u00A0km`}
                </Text>
            )}
            <Decoration>
                <CategoryBadge category={place.category} size={36} />
            </Decoration>
            <View style={styles.texts}>
                <Text variant="strong">{place.name}</Text>
                <Text variant="caption" color="secondaryText">
                    {details.filter(Boolean).join(' · ')}
                </Text>
                {warning && (
                    <Text variant="captionStrong" color="warning">
                        {warning}
                    </Text>
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 8, gap: 0 },
    row: {
        minHeight: TOUCH_TARGET,
        paddingVertical: 8,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
    },
    stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
    distance: { minWidth: 50 },
    texts: { flexShrink: 1 },
});
