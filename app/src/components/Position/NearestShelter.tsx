import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBearing, getDistanceM, type Position } from '../../domain/geometry';
import type { Marker } from '../../domain/markers/tile';
import { useFormatters } from '../../providers/formatters';
import { useServices } from '../../providers/services';
import { useHeading } from '../../providers/useHeading';
import { Card } from '../ui/Card';
import { CategoryBadge } from '../ui/CategoryBadge';
import { CompassRow } from '../ui/CompassRow';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { SHELTER_RADIUS_M, useNearestShelter } from './useNearestShelter';

export function NearestShelter({ from }: { from: Position }): ReactElement {
    const { t } = useTranslation('follow');
    const shelter = useNearestShelter(from);
    return (
        <>
            <SectionTitle>{t('position.shelter')}</SectionTitle>
            {shelter === undefined && <Skeleton rowCount={1} rowHeight={180} />}
            {shelter === null && (
                <Card>
                    <Text color="secondaryText">
                        {t('position.noShelter', { radiusKm: SHELTER_RADIUS_M / 1000 })}
                    </Text>
                </Card>
            )}
            {shelter && <ShelterCard from={from} shelter={shelter} />}
        </>
    );
}

function ShelterCard({ from, shelter }: { from: Position; shelter: Marker }): ReactElement {
    const { t } = useTranslation(['follow', 'common']);
    const navigation = useNavigation();
    const { repository } = useServices();
    const { formatDistance, formatToward } = useFormatters();
    const heading = useHeading();
    const bearing = getBearing(from, shelter);
    const placeId = String(shelter.id);
    // A marker has no name. Without a network or a downloaded area, its category stands in.
    const { data: name } = useQuery({
        queryKey: ['shelterName', placeId],
        queryFn: ({ signal }) => repository.getPlace(placeId, signal).then((place) => place.name),
        meta: { isSilent: true },
    });
    const category = t(`common:category.${shelter.category}`);
    return (
        <>
            <Card style={styles.card}>
                <ListRow
                    leading={<CategoryBadge category={shelter.category} size={40} />}
                    title={name ?? category}
                    subtitle={name && category}
                    trailing={<Icon name="chevron-right" color="secondaryText" />}
                    onPress={() => navigation.navigate('PlaceDetail', { placeId })}
                />
                <Divider />
                <CompassRow testID="shelter-bearing" bearing={bearing} heading={heading ?? 0}>
                    <Text variant="display">{formatDistance(getDistanceM(from, shelter))}</Text>
                    <Text variant="label">
                        {t('position.bearing', {
                            toward: formatToward(bearing),
                            degrees: Math.round(bearing) % 360,
                        })}
                    </Text>
                </CompassRow>
            </Card>
            <Text variant="caption" color="secondaryText">
                {t('position.shelterHint')}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({ card: { paddingTop: 8, gap: 10 } });
