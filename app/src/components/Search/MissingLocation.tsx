import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuestServices, useObservable } from '../../providers/services';
import { buildNearFilter, type NamedLocation } from '../../services/search/interpretation';
import { useFilterEditor } from '../Filters/useFilterEditor';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ActiveFilterChips } from './ActiveFilterChips';
import { getLocationKey } from './LocationRow';
import { SearchScrollView } from './SearchScrollView';
import type { Search } from './useSearch';

export interface SearchViewProps {
    search: Search;
    onUpdate: (changes: Partial<Search>) => void;
    /** Submits the query again. */
    onRetry: () => void;
}

/** Stands in for the results when "near X" or "near me" has no position. */
export function MissingLocation({ search, onUpdate, onRetry }: SearchViewProps): ReactElement {
    const { t } = useTranslation(['search', 'common']);
    const { openSettings, locationPermission } = useGuestServices();
    const isBlocked = useObservable(locationPermission) === 'blocked';
    const [, changeFilters] = useFilterEditor();
    const { locateFailure, unresolvedLocation, locationCandidates } = search;

    function searchAround(location: NamedLocation | null): void {
        changeFilters({ near: location && buildNearFilter(location) });
        onUpdate({ unresolvedLocation: null, locateFailure: null, locationCandidates: [] });
    }

    return (
        <SearchScrollView>
            <ActiveFilterChips />
            <EmptyState
                icon={locateFailure ? 'crosshairs-off' : 'map-marker-question-outline'}
                title={
                    locateFailure
                        ? t(`missing.${locateFailure}`)
                        : t('missing.title', { name: unresolvedLocation })
                }
                message={t(locateFailure ? 'missing.nameInstead' : 'missing.message')}
            >
                {locationCandidates.map((location) => (
                    <Button
                        key={getLocationKey(location)}
                        icon="map-marker"
                        label={t('missing.didYouMean', { name: location.name })}
                        onPress={() => searchAround(location)}
                    />
                ))}
                {locateFailure && isBlocked && openSettings && (
                    <Button label={t('common:openSettings')} onPress={() => void openSettings()} />
                )}
                {locateFailure && !isBlocked && (
                    <Button label={t('common:retry')} icon="refresh" onPress={onRetry} />
                )}
                <Button
                    label={t('searchEverywhere')}
                    variant="card"
                    onPress={() => searchAround(null)}
                />
            </EmptyState>
        </SearchScrollView>
    );
}
