import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeatureSlots } from '../../providers/featureSlots';
import { useRouteDetail } from '../../providers/mapQueries';
import { createObservable } from '../../services/observable';
import { createStyles } from '../../theme/theme';
import { PAGE_MARGIN, TOUCH_TARGET } from '../../theme/tokens';
import { MapSheet } from '../MapSheet/MapSheet';
import { SheetScrollView } from '../MapSheet/SheetScrollView';
import { SIDE_PANEL_WIDTH, useHasSidePanel, useMapInsets } from '../MapSheet/useSheetLayout';
import { ShareLinkButton } from '../Record/ShareLinkButton';
import { BackButton } from '../ui/BackButton';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';
import { PinnedText } from '../ui/textScale';
import { RouteContent } from './RouteContent';
import { RouteMap } from './RouteMap';

const FOOTER_HEIGHT = TOUCH_TARGET + 24;
const LOW_SHEET_HEIGHT = 88;
const OPEN_SHEET_RATIO = 0.48;

export function RouteDetailScreen({
    route: { params },
}: StaticScreenProps<{ routeId: string }>): ReactElement {
    const styles = useStyles();
    const { RouteActions } = useFeatureSlots();
    const { data: route, error, refetch } = useRouteDetail(params.routeId);
    const safeArea = useSafeAreaInsets();
    const hasSidePanel = useHasSidePanel();
    const sheetHeights = [
        LOW_SHEET_HEIGHT,
        Math.round(useWindowDimensions().height * OPEN_SHEET_RATIO),
    ];
    const [isLowered, setIsLowered] = useState(false);
    const insets = useMapInsets(safeArea.top + TOUCH_TARGET, sheetHeights[isLowered ? 0 : 1]);
    // An observable, so that a drag on the profile renders only the profile and the map.
    const [cursorM] = useState(() => createObservable<number | null>(null));

    const footer = route && (
        <View
            style={[
                styles.footer,
                { paddingBottom: 12 + safeArea.bottom },
                hasSidePanel && styles.panelFooter,
            ]}
        >
            <PinnedText>
                <RouteActions route={route} />
            </PinnedText>
        </View>
    );

    return (
        <View style={styles.screen}>
            <View style={styles.mapArea}>
                {route && (
                    <RouteMap key={route.id} route={route} insets={insets} cursorM={cursorM} />
                )}
                <View
                    pointerEvents="box-none"
                    style={[styles.toolbar, { top: safeArea.top + 12, left: insets.left + 16 }]}
                >
                    <BackButton variant="map" />
                    {route && <ShareLinkButton path={`/r/${route.id}`} variant="map" />}
                </View>
                <MapSheet
                    snapPoints={[...sheetHeights, '100%']}
                    initialIndex={1}
                    surface="page"
                    onIndexChange={(index) => setIsLowered(index === 0)}
                >
                    <SheetScrollView
                        key={params.routeId}
                        bottomInset={hasSidePanel ? FOOTER_HEIGHT : 0}
                    >
                        {route && <RouteContent route={route} cursorM={cursorM} />}
                        {!route &&
                            (error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />)}
                    </SheetScrollView>
                </MapSheet>
            </View>
            {footer}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    screen: { flex: 1, backgroundColor: colors.border },
    mapArea: { flex: 1, overflow: 'hidden' },
    toolbar: {
        position: 'absolute',
        right: 16,
        flexDirection: 'row',
        justifyContent: 'space-between',
    },
    footer: {
        paddingTop: 12,
        paddingHorizontal: PAGE_MARGIN,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.card,
    },
    panelFooter: { position: 'absolute', left: 0, bottom: 0, width: SIDE_PANEL_WIDTH },
}));
