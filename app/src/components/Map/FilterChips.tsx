import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import {
    type Attribute,
    ATTRIBUTES,
    getRouteCategory,
    MAP_CATEGORIES,
    type MapCategory,
} from '../../domain/categories';
import {
    type Filters,
    getActiveCategories,
    toggleCategory,
    toggleItem,
    toggleRouteType,
} from '../../domain/filters';
import { RemovableChip } from '../Filters/RemovableChip';
import { ROUTE_TYPE_ICONS } from '../Filters/routeTypeIcons';
import { useFilterEditor } from '../Filters/useFilterEditor';
import { ATTRIBUTE_ICONS } from '../ui/attributeIcons';
import { CategoryBadge } from '../ui/CategoryBadge';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';

export const MAP_MARGIN = 12;

type ToggleName = MapCategory | Attribute;

const TOGGLE_NAMES: ToggleName[] = [...MAP_CATEGORIES, ...ATTRIBUTES];

function isCategory(name: ToggleName): name is MapCategory {
    return MAP_CATEGORIES.includes(name as MapCategory);
}

function listActiveNames(filters: Filters): ToggleName[] {
    return [...getActiveCategories(filters), ...filters.attributes];
}

/** Memoized: the map screen renders for every fix and camera step. */
export const FilterChips = memo(function FilterChips(): ReactElement {
    const { t } = useTranslation(['common', 'filters']);
    const [filters, changeFilters] = useFilterEditor();

    // Filters set on another screen move to the front. A chip stays put under the user's finger.
    const [expectedFilters, setExpectedFilters] = useState(filters);
    const [leadingNames, setLeadingNames] = useState(listActiveNames(filters));
    if (!shallowEqual(filters, expectedFilters)) {
        setExpectedFilters(filters);
        setLeadingNames(listActiveNames(filters));
    }
    function applyChange(change: Partial<Filters>): void {
        setExpectedFilters({ ...filters, ...change });
        changeFilters(change);
    }

    const { near, routeTypes, attributes } = filters;
    const activeNames = listActiveNames(filters);
    // A route type's own chip stands in for its category.
    const narrowedNames: ToggleName[] = routeTypes.map(getRouteCategory);
    const names = [...new Set([...leadingNames, ...TOGGLE_NAMES])].filter(
        (name) => !narrowedNames.includes(name),
    );

    function renderToggle(name: ToggleName): ReactElement {
        const isSelected = activeNames.includes(name);
        const details = isCategory(name)
            ? {
                  label: t(`category.${name}`),
                  leading: <CategoryBadge category={name} size={24} />,
                  onPress: () => applyChange(toggleCategory(filters, name)),
              }
            : {
                  label: t(`attribute.${name}`),
                  leading: (
                      <Icon
                          name={ATTRIBUTE_ICONS[name]}
                          size={18}
                          color={isSelected ? 'onPrimary' : 'heading'}
                      />
                  ),
                  onPress: () => applyChange({ attributes: toggleItem(attributes, name) }),
              };
        return (
            <Chip
                key={name}
                role="checkbox"
                aria-checked={isSelected}
                isSelected={isSelected}
                trailingIcon={isSelected ? 'close' : undefined}
                surface="map"
                {...details}
            />
        );
    }

    return (
        <ScrollView
            key={leadingNames.join()}
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.row}
        >
            {near && (
                <RemovableChip
                    icon="map-marker"
                    label={t('filters:near', { name: near.name, radiusKm: near.radiusKm })}
                    surface="map"
                    onRemove={() => applyChange({ near: null })}
                />
            )}
            {routeTypes.map((type) => (
                <RemovableChip
                    key={type}
                    icon={ROUTE_TYPE_ICONS[type]}
                    label={t(`routeType.${type}`)}
                    surface="map"
                    onRemove={() => applyChange(toggleRouteType(filters, type))}
                />
            ))}
            {names.map(renderToggle)}
        </ScrollView>
    );
});

const styles = StyleSheet.create({
    row: { paddingHorizontal: MAP_MARGIN, paddingVertical: 4, gap: 8 },
});
