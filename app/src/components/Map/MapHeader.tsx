import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Viewport } from '../../domain/camera';
import { useFeatureSlots } from '../../providers/featureSlots';
import { useIsOnline } from '../../providers/services';
import { useDataset } from '../../providers/useDataset';
import { MAX_CONTENT_WIDTH, TOUCH_TARGET } from '../../theme/tokens';
import { useFilterEditor } from '../Filters/useFilterEditor';
import { StatusPill } from '../ui/StatusPill';
import { FilterChips, MAP_MARGIN } from './FilterChips';
import { SearchBar } from './SearchBar';

/** The search bar and the chips at the default text size, without the status bar. */
export const SEARCH_CONTROLS_HEIGHT = 116;

interface MapHeaderProps {
    left: number;
    viewport: Viewport | null;
    hiddenUnknownCount: number;
    hasSearchControls: boolean;
    onSearchControlsLayout: (height: number) => void;
}

/** What floats over the top of the map: search, filter chips and status pills. */
export function MapHeader({
    left,
    viewport,
    hiddenUnknownCount,
    hasSearchControls,
    onSearchControlsLayout,
}: MapHeaderProps): ReactElement {
    const { t } = useTranslation(['map', 'common']);
    const { MapNotices } = useFeatureSlots();
    const [{ attributes, includeUnknown }, changeFilters] = useFilterEditor();
    const isOnline = useIsOnline();
    const dataset = useDataset();
    return (
        <View style={[styles.header, { top: useSafeAreaInsets().top, left }]}>
            {hasSearchControls && (
                <View
                    style={styles.passThrough}
                    onLayout={({ nativeEvent: { layout } }) =>
                        layout.height > 0 && onSearchControlsLayout(layout.height)
                    }
                >
                    <View style={styles.search}>
                        <SearchBar />
                    </View>
                    <FilterChips />
                </View>
            )}
            <View style={styles.notices} aria-live="polite">
                {!isOnline && <StatusPill icon="cloud-off-outline" label={t('offline')} />}
                <MapNotices viewport={viewport} />
                {hiddenUnknownCount > 0 && (
                    <StatusPill
                        icon="help-circle-outline"
                        label={t('showUnknown', { count: hiddenUnknownCount })}
                        onPress={() => changeFilters({ includeUnknown: true })}
                    />
                )}
                {includeUnknown && attributes.length > 0 && (
                    <StatusPill
                        icon="help-circle-outline"
                        label={t('hideUnknown')}
                        onPress={() => changeFilters({ includeUnknown: false })}
                    />
                )}
                {dataset?.isSample && (
                    <StatusPill icon="flask-outline" label={t('common:sampleData')} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { position: 'absolute', right: 0, pointerEvents: 'box-none' },
    passThrough: { pointerEvents: 'box-none' },
    search: { maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: MAP_MARGIN, paddingTop: 8 },
    notices: {
        marginTop: 4,
        marginLeft: MAP_MARGIN,
        // The compass and the map's buttons use the right edge.
        marginRight: TOUCH_TARGET + 2 * MAP_MARGIN,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 8,
        pointerEvents: 'box-none',
    },
});
