import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countActiveFilters, EMPTY_FILTERS, type Filters } from '../../domain/filters';
import { useFilterEditor } from '../Filters/useFilterEditor';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { RADIUS_OPTIONS_KM } from './RadiusChip';

/** Offers the changes that can find more, the smallest first. */
export function NoResults({ hasKeywords }: { hasKeywords: boolean }): ReactElement {
    const { t } = useTranslation('search');
    const [filters, changeFilters] = useFilterEditor();
    const { near, attributes } = filters;
    const radiusKm = near && RADIUS_OPTIONS_KM.find((option) => option > near.radiusKm);

    const options: { label: string; changes: Partial<Filters> }[] = [];
    if (radiusKm) {
        options.push({
            label: t('empty.widen', { radiusKm }),
            changes: { near: { ...near, radiusKm } },
        });
    }
    if (near) {
        options.push({ label: t('searchEverywhere'), changes: { near: null } });
    }
    if (hasKeywords && countActiveFilters(filters) > 0) {
        options.push({ label: t('empty.clearFilters'), changes: EMPTY_FILTERS });
    } else if (attributes.length > 0) {
        options.push({ label: t('empty.clearAttributes'), changes: { attributes: [] } });
    }

    return (
        <EmptyState
            icon="map-search-outline"
            title={t('empty.title')}
            message={t(hasKeywords ? 'empty.checkSpelling' : 'empty.loosen')}
        >
            {options.map(({ label, changes }, index) => (
                <Button
                    key={label}
                    label={label}
                    variant={index === 0 ? 'primary' : 'card'}
                    onPress={() => changeFilters(changes)}
                />
            ))}
        </EmptyState>
    );
}
