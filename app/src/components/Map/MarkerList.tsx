import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../domain/geometry';
import type { MarkerGroup } from '../../domain/markers/clustering';
import { findNearestMembers } from '../../domain/markers/members';
import { getMarkerKey, type Marker, type MarkerTile } from '../../domain/markers/tile';
import { useFormatters } from '../../providers/formatters';
import { useIsOnline } from '../../providers/services';
import { useUserLocation } from '../../providers/useUserLocation';
import { useAppSelector } from '../../store/hooks';
import { createStyles } from '../../theme/theme';
import { SheetList } from '../MapSheet/SheetList';
import { RecordRow, type RecordSummary } from '../Record/RecordRow';
import { CategoryBadge } from '../ui/CategoryBadge';
import { ListRow } from '../ui/ListRow';
import { LIST_PAGE_SIZE, useListRecords } from './useMarkerRecords';

// The order changes only after the user has moved about 100 m, not with every fix.
const ORIGIN_DECIMALS = 3;

interface MarkerListProps {
    tiles: readonly MarkerTile[];
    groups: readonly MarkerGroup[];
    /** Orders the list when the user's position is not known. */
    center: Position;
    onPress: (marker: Marker, record: RecordSummary | undefined) => void;
}

/** The members of `groups`, nearest first. A row shows its category until its name has loaded. */
export function MarkerList({ tiles, groups, center, onPress }: MarkerListProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation(['common', 'map']);
    const isOnline = useIsOnline();
    const { formatDistanceAndDirection } = useFormatters();
    const filters = useAppSelector((state) => state.filters);
    const { fix } = useUserLocation();
    const [limit, setLimit] = useState(LIST_PAGE_SIZE);

    const lat = fix ? Number(fix.lat.toFixed(ORIGIN_DECIMALS)) : center.lat;
    const lon = fix ? Number(fix.lon.toFixed(ORIGIN_DECIMALS)) : center.lon;
    const markers = useMemo(
        () => findNearestMembers(tiles, filters, groups, { lat, lon }, limit),
        [tiles, filters, groups, lat, lon, limit],
    );
    const records = useListRecords(markers);

    function renderRow({ item: marker }: { item: Marker }): ReactElement {
        const record = records[getMarkerKey(marker)];
        const locationText = fix ? formatDistanceAndDirection(fix, marker) : undefined;
        const { category, routeType } = marker;
        return (
            <View style={styles.row}>
                {record ? (
                    <RecordRow
                        record={record}
                        locationText={locationText}
                        onPress={() => onPress(marker, record)}
                    />
                ) : (
                    <ListRow
                        title={t(routeType ? `routeType.${routeType}` : `category.${category}`)}
                        subtitle={[locationText, !isOnline && t('map:nameNotDownloaded')]
                            .filter(Boolean)
                            .join(' · ')}
                        leading={<CategoryBadge category={category} />}
                        style={styles.unnamedRow}
                        onPress={() => onPress(marker, undefined)}
                    />
                )}
            </View>
        );
    }

    return (
        <SheetList
            data={markers}
            keyExtractor={getMarkerKey}
            renderItem={renderRow}
            // After a pan the nearest places must show, not whichever row was first before.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => setLimit(Math.max(limit, markers.length + LIST_PAGE_SIZE))}
            onEndReachedThreshold={1.5}
        />
    );
}

const useStyles = createStyles((colors) => ({
    row: {
        marginHorizontal: 8,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: colors.border,
    },
    unnamedRow: { minHeight: 72, paddingHorizontal: 12 },
}));
