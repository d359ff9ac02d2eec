import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category } from '../../api/types';
import { CATEGORY_COLORS, MAP_COLORS } from '../../theme/colors';
import { CategoryGlyph } from './CategoryGlyph';

/** The category's white glyph on its colour. */
export function CategoryBadge({
    category,
    size = 44,
}: {
    category: Category;
    size?: number;
}): ReactElement {
    const shape = { width: size, height: size, borderRadius: size * 0.27 };
    return (
        <View style={[styles.badge, shape, { backgroundColor: CATEGORY_COLORS[category] }]}>
            <CategoryGlyph category={category} color={MAP_COLORS.halo} size={size * 0.64} />
        </View>
    );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
