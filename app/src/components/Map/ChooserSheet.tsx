import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type MarkerGroup, sumCounts } from '../../domain/markers/clustering';
import type { Marker, MarkerTile } from '../../domain/markers/tile';
import { toPosition } from '../../domain/markers/worldUnits';
import { PAGE_MARGIN } from '../../theme/tokens';
import { MapSheet } from '../MapSheet/MapSheet';
import type { RecordSummary } from '../Record/RecordRow';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { PinnedText } from '../ui/textScale';
import { MarkerList } from './MarkerList';
import { useAndroidBack } from './useAndroidBack';

export const CHOOSER_HEIGHT = 280;

interface ChooserSheetProps {
    tiles: readonly MarkerTile[];
    groups: readonly MarkerGroup[];
    onChoose: (marker: Marker, record: RecordSummary | undefined) => void;
    onClose: () => void;
}

/** Lists the markers that cover each other at one spot. */
export function ChooserSheet({
    tiles,
    groups,
    onChoose,
    onClose,
}: ChooserSheetProps): ReactElement {
    const { t } = useTranslation(['map', 'common']);
    useAndroidBack(onClose);
    return (
        <MapSheet snapPoints={[CHOOSER_HEIGHT, '100%']} onClose={onClose}>
            <PinnedText>
                <View style={styles.header}>
                    <Text role="heading" variant="heading" style={styles.title}>
                        {t('placesHere', { count: sumCounts(groups) })}
                    </Text>
                    <IconButton icon="close" label={t('common:close')} onPress={onClose} />
                </View>
            </PinnedText>
            <MarkerList
                tiles={tiles}
                groups={groups}
                center={toPosition(groups[0].x, groups[0].y)}
                onPress={onChoose}
            />
        </MapSheet>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: PAGE_MARGIN,
        paddingRight: 8,
    },
    title: { flex: 1 },
});
