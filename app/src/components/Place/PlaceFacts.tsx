import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category } from '../../api/types';
import { formatCoordinates, getDistanceM } from '../../domain/geometry';
import { useFormatters } from '../../providers/formatters';
import { useTextActions } from '../../providers/useTextActions';
import { ATTRIBUTE_ICONS } from '../ui/attributeIcons';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import type { PlacePreview } from './placePreview';

const FIRE_SITE_CATEGORIES: readonly Category[] = ['campfire', 'lean_to', 'kota'];

export function PlaceFacts({ place }: { place: PlacePreview }): ReactElement {
    const { t } = useTranslation(['place', 'common']);
    const { formatDistance } = useFormatters();
    const { copyText } = useTextActions();
    const { accessLat, accessLon, keysInfo, costInfo, description } = place;
    const roadEndDistanceM =
        accessLat && accessLon ? getDistanceM(place, { lat: accessLat, lon: accessLon }) : null;
    const coordinates = formatCoordinates(place);
    return (
        <>
            {FIRE_SITE_CATEGORIES.includes(place.category) && (
                <Notice tone="warning" icon="fire-alert" message={t('wildfire')} />
            )}
            <View>
                {keysInfo ? (
                    <ListRow icon="key-variant" title={keysInfo} subtitle={t('keyTitle')} />
                ) : null}
                {costInfo ? (
                    <ListRow icon="currency-eur" title={costInfo} subtitle={t('cost')} />
                ) : null}
                {roadEndDistanceM !== null && (
                    <ListRow
                        icon="parking"
                        title={t('roadEnd', { distance: formatDistance(roadEndDistanceM) })}
                        subtitle={t('roadEndHint')}
                    />
                )}
                {place.nearWater && (
                    <ListRow
                        icon={ATTRIBUTE_ICONS.nearWater}
                        title={t('common:attribute.nearWater')}
                        subtitle={t('nearWater')}
                    />
                )}
                <ListRow
                    icon="map-marker-outline"
                    title={coordinates}
                    subtitle={t('coordinates')}
                    trailing={
                        <IconButton
                            icon="content-copy"
                            label={t('copyCoordinates')}
                            onPress={() => copyText(coordinates)}
                        />
                    }
                />
            </View>
            {description ? (
                <>
                    <SectionTitle>{t('about')}</SectionTitle>
                    <Text selectable>{description}</Text>
                </>
            ) : null}
        </>
    );
}
