import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countActiveFilters, EMPTY_FILTERS } from '../../domain/filters';
import { useIsOnline } from '../../providers/services';
import { useFilterEditor } from '../Filters/useFilterEditor';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { VisibleMarkers } from './useVisibleMarkers';

interface EmptyListProps {
    markers: VisibleMarkers;
    onShowFinland: () => void;
}

/** Says why no place is in view and offers the way on. */
export function EmptyList({ markers, onShowFinland }: EmptyListProps): ReactElement {
    const { t } = useTranslation(['map', 'common']);
    const isOnline = useIsOnline();
    const [filters, changeFilters] = useFilterEditor();
    const { status, retry, hiddenUnknownCount } = markers;

    if (status === 'incomplete') {
        return isOnline ? (
            <EmptyState
                isFailure
                icon="alert-circle-outline"
                title={t('common:loadFailed')}
                message={t('common:errors.network')}
            >
                <Button label={t('common:retry')} icon="refresh" onPress={retry} />
            </EmptyState>
        ) : (
            <EmptyState
                isFailure
                icon="cloud-off-outline"
                title={t('common:offlineTitle')}
                message={t('empty.offline')}
            />
        );
    }
    if (countActiveFilters(filters) === 0) {
        return (
            <EmptyState
                icon="map-search-outline"
                title={t('empty.title')}
                message={t('empty.move')}
            >
                <Button label={t('empty.showFinland')} onPress={onShowFinland} />
            </EmptyState>
        );
    }
    return (
        <EmptyState
            icon="filter-variant"
            title={t('empty.filteredTitle')}
            message={t('empty.filtered')}
        >
            {hiddenUnknownCount > 0 && (
                <Button
                    label={t('showUnknown', { count: hiddenUnknownCount })}
                    onPress={() => changeFilters({ includeUnknown: true })}
                />
            )}
            <Button
                label={t('empty.resetFilters')}
                variant={hiddenUnknownCount > 0 ? 'secondary' : 'primary'}
                onPress={() => changeFilters(EMPTY_FILTERS)}
            />
        </EmptyState>
    );
}
