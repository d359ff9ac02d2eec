import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../providers/formatters';
import { useIsOnline } from '../../providers/services';
import type { ResultQuery } from '../../services/search/results';
import { RemovableChip } from '../Filters/RemovableChip';
import { useFilterEditor } from '../Filters/useFilterEditor';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { ActiveFilterChips } from './ActiveFilterChips';
import { InlineAction } from './InlineAction';
import type { SearchViewProps } from './MissingLocation';
import { NamesakeChoice } from './NamesakeChoice';
import { type Results, useHiddenCount } from './searchQueries';

interface ResultHeaderProps extends SearchViewProps {
    query: ResultQuery;
    results: Results | undefined;
}

/** Shows how the query was understood, and how many results it has. */
export function ResultHeader(props: ResultHeaderProps): ReactElement {
    const { search, query, results, onUpdate, onRetry } = props;
    const { t } = useTranslation(['search', 'common']);
    const { formatNumber } = useFormatters();
    const [, changeFilters] = useFilterEditor();
    const isOnline = useIsOnline();
    const hiddenCount = useHiddenCount(query, results);
    const hasResults = !!results?.items.length;
    // Words that were searched as a name and found one were understood after all.
    const unknownWords = search.keywords === search.text && hasResults ? [] : search.unknownWords;

    function formatCount(key: 'places' | 'routes' | 'hidden', count: number): string {
        return count > 0 ? t(`count.${key}`, { count, formatted: formatNumber(count) }) : '';
    }

    function formatTitle({ placeCount, routeCount }: Results): string {
        const counts = [formatCount('places', placeCount), formatCount('routes', routeCount)];
        const summary = counts.filter(Boolean).join(t('count.and'));
        const hasKnownOrigin = query.filters.near !== null || search.sortOrigin.isUser;
        const isByDistance = hasKnownOrigin && !query.keywords && placeCount + routeCount > 1;
        return isByDistance ? t('count.nearestFirst', { summary }) : summary;
    }

    return (
        <View style={styles.header}>
            {!isOnline && results && (
                <Notice tone="warning" icon="cloud-off-outline" message={t('fallback.offline')} />
            )}
            <ActiveFilterChips>
                {search.keywords !== null && (
                    <RemovableChip
                        icon="magnify"
                        label={t('quoted', { text: search.keywords })}
                        onRemove={() => onUpdate({ keywords: null, isFallback: false })}
                    />
                )}
            </ActiveFilterChips>
            {isOnline && search.isFallback && (
                <InlineAction
                    message={t('fallback.unavailable')}
                    actionLabel={t('common:retry')}
                    onPress={onRetry}
                />
            )}
            {unknownWords.length > 0 && (
                <Text variant="caption" color="secondaryText">
                    {t('notUnderstood', {
                        words: unknownWords.map((text) => t('quoted', { text })).join(', '),
                    })}
                </Text>
            )}
            <NamesakeChoice candidates={search.locationCandidates} />
            {hasResults && (
                <View aria-live="polite" style={styles.title}>
                    <SectionTitle>{formatTitle(results)}</SectionTitle>
                </View>
            )}
            {hiddenCount > 0 && (
                <InlineAction
                    message={formatCount('hidden', hiddenCount)}
                    actionLabel={t('includeUnknown')}
                    onPress={() => changeFilters({ includeUnknown: true })}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingTop: 4, paddingBottom: 8, gap: 4 },
    title: { marginTop: 4 },
});
