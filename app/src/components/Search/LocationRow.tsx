import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NamedLocation } from '../../services/search/interpretation';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const KIND_ICONS: Record<NamedLocation['kind'], IconName> = {
    municipality: 'city-variant-outline',
    national_park: 'pine-tree',
    fell: 'image-filter-hdr',
    region: 'map-outline',
    area: 'forest',
    village: 'home-group',
    lake: 'waves',
    island: 'island',
    other: 'map-marker-outline',
};

export function getLocationKey({ name, kind, lat, lon }: NamedLocation): string {
    return [name, kind, lat, lon].join();
}

/** Returns what tells a location from its namesakes: `Lake · Säkylä, Satakunta`. */
export function describeLocation(t: TFunction<'search'>, location: NamedLocation): string {
    const area = [location.municipalityName, location.region].filter(Boolean).join(', ');
    return [t(`kind.${location.kind}`), area].filter(Boolean).join(' · ');
}

interface LocationRowProps {
    location: NamedLocation;
    onPress: () => void;
}

export function LocationRow({ location, onPress }: LocationRowProps): ReactElement {
    const { t } = useTranslation('search');
    return (
        <ListRow
            icon={KIND_ICONS[location.kind]}
            title={location.name}
            subtitle={describeLocation(t, location)}
            onPress={onPress}
        />
    );
}
