import type BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { sumCounts } from '../../domain/markers/clustering';
import type { Marker } from '../../domain/markers/tile';
import { useIsOnline } from '../../providers/services';
import { useColors } from '../../theme/theme';
import { PAGE_MARGIN, TOUCH_TARGET } from '../../theme/tokens';
import { MapSheet, SHEET_HANDLE_HEIGHT } from '../MapSheet/MapSheet';
import { SheetScrollView } from '../MapSheet/SheetScrollView';
import { useHasSidePanel } from '../MapSheet/useSheetLayout';
import { useOpenRecord } from '../Record/useOpenRecord';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { PinnedText } from '../ui/textScale';
import { EmptyList } from './EmptyList';
import { MarkerList } from './MarkerList';
import { useAndroidBack } from './useAndroidBack';
import type { VisibleMarkers } from './useVisibleMarkers';

const HEADER_HEIGHT = TOUCH_TARGET + 4;
export const COLLAPSED_LIST_HEIGHT = SHEET_HANDLE_HEIGHT + HEADER_HEIGHT;

interface ListSheetProps {
    markers: VisibleMarkers;
    expandedHeight: number;
    isExpanded: boolean;
    onExpandedChange: (isExpanded: boolean) => void;
    /** For a row without a stored record: the marker is then all there is to show. */
    onOpenMarker: (marker: Marker) => void;
    onShowFinland: () => void;
}

/** The places in view: a count that pulls up into a list. */
export function ListSheet({
    markers,
    expandedHeight,
    isExpanded,
    onExpandedChange,
    onOpenMarker,
    onShowFinland,
}: ListSheetProps): ReactElement {
    const { t } = useTranslation(['map', 'common']);
    const colors = useColors();
    const openRecord = useOpenRecord();
    const isOnline = useIsOnline();
    const isPanel = useHasSidePanel();
    const sheetRef = useRef<BottomSheet>(null);
    // The sheet reopens as it was left when a place's sheet has replaced it in between.
    const [initialIndex] = useState(isExpanded ? 1 : 0);
    const collapse = (): void => sheetRef.current?.collapse();
    useAndroidBack(collapse, isExpanded && !isPanel);

    const { tiles, groupsInView, center, status, retry } = markers;
    const count = sumCounts(groupsInView);
    const titles = {
        complete: count > 0 ? t('inView', { count }) : t('noneInView'),
        loading: t('loading'),
        incomplete: count > 0 ? t('atLeastInView', { count }) : t('notLoaded'),
    };

    function renderContent(): ReactElement {
        if (count > 0 && center && (isExpanded || isPanel)) {
            return (
                <MarkerList
                    // A new view starts at its nearest place.
                    key={`${center.lat},${center.lon}`}
                    tiles={tiles}
                    groups={groupsInView}
                    center={center}
                    onPress={(marker, record) =>
                        record ? openRecord(record) : onOpenMarker(marker)
                    }
                />
            );
        }
        return (
            <SheetScrollView>
                {status === 'loading' ? (
                    <Skeleton />
                ) : (
                    (isExpanded || isPanel) && (
                        <EmptyList
                            markers={markers}
                            onShowFinland={() => {
                                collapse();
                                onShowFinland();
                            }}
                        />
                    )
                )}
            </SheetScrollView>
        );
    }

    return (
        <MapSheet
            ref={sheetRef}
            snapPoints={[COLLAPSED_LIST_HEIGHT, expandedHeight, '100%']}
            initialIndex={initialIndex}
            onIndexChange={(index) => onExpandedChange(index > 0)}
        >
            <PinnedText>
                <View style={styles.header}>
                    {status === 'loading' && (
                        <ActivityIndicator color={colors.heading} aria-hidden />
                    )}
                    <Text
                        role="heading"
                        variant="strong"
                        numberOfLines={2}
                        maxFontScale={1.1}
                        style={styles.title}
                    >
                        {titles[status]}
                    </Text>
                    {status === 'incomplete' && isOnline && !isExpanded ? (
                        <Button
                            label={t('common:retry')}
                            icon="refresh"
                            variant="text"
                            onPress={retry}
                        />
                    ) : (
                        !isPanel && (
                            <Button
                                label={t(isExpanded ? 'showMap' : 'showList')}
                                icon={isExpanded ? 'map-outline' : 'format-list-bulleted'}
                                variant="text"
                                onPress={
                                    isExpanded ? collapse : () => sheetRef.current?.snapToIndex(1)
                                }
                            />
                        )
                    )}
                </View>
            </PinnedText>
            {renderContent()}
        </MapSheet>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: HEADER_HEIGHT,
        paddingLeft: PAGE_MARGIN,
        paddingRight: 4,
        paddingBottom: 4,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
    },
    title: { flex: 1 },
});
