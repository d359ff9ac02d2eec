import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDistanceM } from '../../domain/geometry';
import { useFormatters } from '../../providers/formatters';
import { getResultBounds, getResultKey, type SearchResult } from '../../services/search/results';
import { useAppSelector } from '../../store/hooks';
import { FLOATING_SHADOW, PAGE_MARGIN, TOUCH_TARGET } from '../../theme/tokens';
import { RecordRow } from '../Record/RecordRow';
import { useOpenRecord } from '../Record/useOpenRecord';
import { useShowOnMap } from '../Shell/useShowOnMap';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';
import { PinnedText } from '../ui/textScale';
import type { SearchViewProps } from './MissingLocation';
import { NoResults } from './NoResults';
import { ResultHeader } from './ResultHeader';
import { useResults } from './searchQueries';

export function ResultList(props: SearchViewProps): ReactElement {
    const { keywords, sortOrigin } = props.search;
    const { t } = useTranslation(['search', 'common']);
    const { formatDistance, formatDistanceAndDirection } = useFormatters();
    const openRecord = useOpenRecord();
    const showOnMap = useShowOnMap();
    const filters = useAppSelector((state) => state.filters);
    const query = useMemo(
        () => ({ filters, keywords, origin: filters.near ?? sortOrigin }),
        [filters, keywords, sortOrigin],
    );
    const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useResults(query);

    function formatLocation(record: SearchResult): string | undefined {
        const { near } = filters;
        if (near && getDistanceM(near, sortOrigin) > 0) {
            const distance = formatDistance(getDistanceM(near, record));
            return t('distanceFrom', { distance, name: near.name });
        }
        return sortOrigin.isUser ? formatDistanceAndDirection(sortOrigin, record) : undefined;
    }

    function renderEmptyList(): ReactElement {
        if (data) {
            return <NoResults hasKeywords={keywords !== null} />;
        }
        return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rowCount={5} />;
    }

    function renderFooter(): ReactElement | null {
        if (!hasNextPage) {
            return null;
        }
        return error && !isFetching ? (
            <Button label={t('common:retry')} variant="card" onPress={() => void fetchNextPage()} />
        ) : (
            <Skeleton rowCount={1} />
        );
    }

    return (
        <>
            <FlashList
                data={data?.items}
                keyExtractor={getResultKey}
                renderItem={({ item }) => (
                    <View testID="search-result" style={styles.row}>
                        <RecordRow
                            record={item}
                            locationText={formatLocation(item)}
                            onPress={() => openRecord(item)}
                        />
                    </View>
                )}
                ListHeaderComponent={<ResultHeader {...props} query={query} results={data} />}
                ListEmptyComponent={renderEmptyList()}
                ListFooterComponent={renderFooter()}
                onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={styles.content}
            />
            {data && data.items.length > 0 && (
                <PinnedText>
                    <Button
                        label={t('common:showOnMap')}
                        icon="map"
                        style={styles.mapButton}
                        onPress={() => showOnMap(getResultBounds(data.items, query))}
                    />
                </PinnedText>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: 2 * TOUCH_TARGET },
    row: { paddingBottom: 8 },
    mapButton: {
        position: 'absolute',
        bottom: 16,
        alignSelf: 'center',
        paddingHorizontal: 24,
        boxShadow: FLOATING_SHADOW,
    },
});
