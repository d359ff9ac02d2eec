import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRouteCategory } from '../../domain/categories';
import { toggleCategory, toggleItem, toggleRouteType } from '../../domain/filters';
import { useColors } from '../../theme/theme';
import { RemovableChip } from '../Filters/RemovableChip';
import { ROUTE_TYPE_ICONS } from '../Filters/routeTypeIcons';
import { useFilterEditor } from '../Filters/useFilterEditor';
import { ATTRIBUTE_ICONS } from '../ui/attributeIcons';
import { CategoryGlyph } from '../ui/CategoryGlyph';
import { Chip } from '../ui/Chip';
import { RadiusChip } from './RadiusChip';

/** The filters that the map shares, as removable chips. `children` come before them. */
export function ActiveFilterChips({ children }: PropsWithChildren): ReactElement {
    const { t } = useTranslation(['common', 'filters', 'search']);
    const colors = useColors();
    const [filters, changeFilters] = useFilterEditor();
    const { routeTypes, attributes, includeUnknown, near } = filters;
    // A route type's own chip stands in for its category.
    const narrowedCategories = routeTypes.map(getRouteCategory);
    const categories = filters.categories.filter((name) => !narrowedCategories.includes(name));
    return (
        <View style={styles.chips}>
            {children}
            {categories.map((category) => (
                <Chip
                    key={category}
                    isSelected
                    label={t(`category.${category}`)}
                    aria-label={t('filters:remove', { label: t(`category.${category}`) })}
                    leading={
                        <CategoryGlyph category={category} color={colors.onPrimary} size={18} />
                    }
                    trailingIcon="close"
                    onPress={() => changeFilters(toggleCategory(filters, category))}
                />
            ))}
            {routeTypes.map((type) => (
                <RemovableChip
                    key={type}
                    icon={ROUTE_TYPE_ICONS[type]}
                    label={t(`routeType.${type}`)}
                    onRemove={() => changeFilters(toggleRouteType(filters, type))}
                />
            ))}
            {attributes.map((attribute) => (
                <RemovableChip
                    key={attribute}
                    icon={ATTRIBUTE_ICONS[attribute]}
                    label={t(`attribute.${attribute}`)}
                    onRemove={() =>
                        changeFilters({ attributes: toggleItem(attributes, attribute) })
                    }
                />
            ))}
            {includeUnknown && attributes.length > 0 && (
                <RemovableChip
                    icon="help-circle-outline"
                    label={t('search:unknownIncluded')}
                    onRemove={() => changeFilters({ includeUnknown: false })}
                />
            )}
            {near && (
                <>
                    <RemovableChip
                        icon="map-marker"
                        label={t('filters:near', { name: near.name, radiusKm: near.radiusKm })}
                        onRemove={() => changeFilters({ near: null })}
                    />
                    <RadiusChip
                        radiusKm={near.radiusKm}
                        onChange={(radiusKm) => changeFilters({ near: { ...near, radiusKm } })}
                    />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
