import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MAP_CATEGORIES, type MapCategory } from '../../domain/categories';
import { getActiveCategories, toggleCategory } from '../../domain/filters';
import { useFormatters } from '../../providers/formatters';
import { createStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { CategoryBadge } from '../ui/CategoryBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useFilterEditor } from './useFilterEditor';

// Fits the longest category name at the default text size.
const MIN_TILE_WIDTH = 156;

/** `counts` is null until every marker has loaded. */
export function CategoryGrid({
    counts,
}: {
    counts: ReadonlyMap<MapCategory, number> | null;
}): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const [filters, changeFilters] = useFilterEditor();
    const activeCategories = getActiveCategories(filters);
    const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
    return (
        <View style={styles.grid}>
            {MAP_CATEGORIES.map((category) => {
                const isChecked = activeCategories.includes(category);
                return (
                    <Touchable
                        key={category}
                        role="checkbox"
                        aria-checked={isChecked}
                        style={[styles.tile, { flexBasis }, isChecked && styles.checkedTile]}
                        onPress={() => changeFilters(toggleCategory(filters, category))}
                    >
                        <CategoryBadge category={category} size={32} />
                        <View style={styles.texts}>
                            <Text variant="label" style={styles.name}>
                                {t(`category.${category}`)}
                            </Text>
                            <View style={styles.countRow}>
                                <Text variant="caption" color="secondaryText">
                                    {counts && formatNumber(counts.get(category) ?? 0)}
                                </Text>
                                <Icon
                                    name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                                    size={20}
                                    color={isChecked ? 'positive' : 'outline'}
                                />
                            </View>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    tile: {
        flexGrow: 1,
        flexShrink: 1,
        paddingVertical: 6,
        paddingLeft: 8,
        paddingRight: 6,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        borderRadius: RADIUS,
        borderWidth: 2,
        borderColor: colors.card,
        backgroundColor: colors.card,
    },
    checkedTile: { borderColor: colors.positive, backgroundColor: colors.positiveSurface },
    texts: { flex: 1 },
    name: { fontSize: 14, lineHeight: 18 },
    countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
