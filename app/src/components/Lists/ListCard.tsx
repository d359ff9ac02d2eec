import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SavedItem, SavedList } from '../../services/lists/listService';
import { createStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { getRecordCategory } from '../Record/getRecordCategory';
import { CategoryBadge } from '../ui/CategoryBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Decoration } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';
import { useListSummary } from './useListSummary';

const SMALL_TILE_SIZE = 32;
const TILE_GAP = 4;
const LARGE_TILE_SIZE = 2 * SMALL_TILE_SIZE + TILE_GAP;

function Tile({ item, size }: { item: SavedItem | undefined; size: number }): ReactElement {
    const styles = useStyles();
    return item ? (
        <CategoryBadge category={getRecordCategory(item.record)} size={size} />
    ) : (
        <View style={[styles.emptyTile, { width: size, height: size, borderRadius: size * 0.27 }]}>
            {size === LARGE_TILE_SIZE && <Icon name="bookmark-outline" size={32} color="outline" />}
        </View>
    );
}

/** A list with a mosaic of its three newest items. */
export function ListCard({
    list,
    onPress,
}: {
    list: SavedList;
    onPress: () => void;
}): ReactElement {
    const styles = useStyles();
    const summary = useListSummary(list);
    const { name, items } = list;
    return (
        <Touchable aria-label={`${name}, ${summary}`} onPress={onPress} style={styles.card}>
            <Decoration>
                <View style={styles.mosaic}>
                    <Tile item={items.at(0)} size={LARGE_TILE_SIZE} />
                    <View style={styles.smallTiles}>
                        <Tile item={items.at(1)} size={SMALL_TILE_SIZE} />
                        <Tile item={items.at(2)} size={SMALL_TILE_SIZE} />
                    </View>
                </View>
            </Decoration>
            <View style={styles.texts}>
                <Text variant="heading" numberOfLines={2}>
                    {name}
                </Text>
                <Text variant="caption" color="secondaryText">
                    {summary}
                </Text>
            </View>
            <Icon name="chevron-right" color="secondaryText" />
        </Touchable>
    );
}

const useStyles = createStyles((colors) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: 12,
        paddingRight: 8,
        borderRadius: RADIUS,
        backgroundColor: colors.card,
    },
    mosaic: { flexDirection: 'row', gap: TILE_GAP, marginRight: 14 },
    smallTiles: { gap: TILE_GAP },
    emptyTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.fill },
    texts: { flex: 1, gap: 2 },
}));
