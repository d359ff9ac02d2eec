import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countActiveFilters, EMPTY_FILTERS, type Filters } from '../../domain/filters';
import { updateFilters } from '../../store/filters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { getWiderRadiusKm } from './radius';

/** Offers the changes that can find more, the smallest first. */
export function NoResults({ hasKeywords }: { hasKeywords: boolean }): ReactElement {
    const { t } = useTranslation('search');
    const dispatch = useAppDispatch();
    const filters = useAppSelector((state) => state.filters);
    const { near, attributes } = filters;
    const radiusKm = near && getWiderRadiusKm(near.radiusKm);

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
                    onPress={() => dispatch(updateFilters(changes))}
                />
            ))}
        </EmptyState>
    );
}
