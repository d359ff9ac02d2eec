import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ATTRIBUTES, ROUTE_TYPES } from '../../domain/categories';
import {
    countActiveFilters,
    EMPTY_FILTERS,
    toggleItem,
    toggleRouteType,
} from '../../domain/filters';
import { ATTRIBUTE_ICONS } from '../ui/attributeIcons';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { SectionTitle } from '../ui/SectionTitle';
import { useUnscaledWidth } from '../ui/textScale';
import { CategoryGrid } from './CategoryGrid';
import { RemovableChip } from './RemovableChip';
import { ROUTE_TYPE_ICONS } from './routeTypeIcons';
import { ToggleRow } from './ToggleRow';
import { useFilterCounts } from './useFilterCounts';
import { useFilterEditor } from './useFilterEditor';

const MIN_WIDTH_FOR_RESET_LABEL = 340;

/** Every change applies at once; the button at the bottom only returns to the map. */
export function FiltersScreen(): ReactElement {
    const { t } = useTranslation(['filters', 'common']);
    const navigation = useNavigation();
    const [filters, changeFilters] = useFilterEditor();
    const resetFilters = (): void => changeFilters(EMPTY_FILTERS);
    const isNarrow = useUnscaledWidth() < MIN_WIDTH_FOR_RESET_LABEL;
    const counts = useFilterCounts(filters);
    const { near, routeTypes, attributes, includeUnknown } = filters;

    const resultLabel = !counts
        ? t('common:showOnMap')
        : counts.resultCount > 0
          ? t('showResults', { count: counts.resultCount })
          : t('noResults');
    const unknownSummary = counts
        ? t(includeUnknown ? 'unknown.included' : 'unknown.hidden', { count: counts.unknownCount })
        : undefined;

    return (
        <Screen
            title={t('title')}
            headerAction={
                isNarrow ? (
                    <IconButton
                        icon="filter-remove-outline"
                        label={t('reset')}
                        onPress={resetFilters}
                    />
                ) : (
                    <Button
                        label={t('reset')}
                        variant="text"
                        isDisabled={countActiveFilters(filters) === 0}
                        onPress={resetFilters}
                    />
                )
            }
            footer={
                <>
                    {attributes.length > 0 && (
                        <Card style={styles.rows}>
                            <ToggleRow
                                icon="help-circle-outline"
                                title={t('unknown.title')}
                                subtitle={unknownSummary}
                                isOn={includeUnknown}
                                onToggle={() => changeFilters({ includeUnknown: !includeUnknown })}
                            />
                        </Card>
                    )}
                    <Button
                        label={resultLabel}
                        onPress={() =>
                            navigation.navigate('Home', { screen: 'Map' }, { pop: true })
                        }
                    />
                </>
            }
        >
            {near && (
                <View style={styles.chips}>
                    <RemovableChip
                        icon="map-marker"
                        label={t('near', { name: near.name, radiusKm: near.radiusKm })}
                        onRemove={() => changeFilters({ near: null })}
                    />
                </View>
            )}
            <SectionTitle>{t('categories')}</SectionTitle>
            <CategoryGrid counts={counts?.countsByCategory ?? null} />
            <SectionTitle>{t('attributes')}</SectionTitle>
            <Card style={styles.rows}>
                {ATTRIBUTES.map((name) => (
                    <ToggleRow
                        key={name}
                        icon={ATTRIBUTE_ICONS[name]}
                        title={t(`attribute.${name}`)}
                        isOn={attributes.includes(name)}
                        onToggle={() => changeFilters({ attributes: toggleItem(attributes, name) })}
                    />
                ))}
            </Card>
            <SectionTitle>{t('routeTypes')}</SectionTitle>
            <View style={styles.chips}>
                {ROUTE_TYPES.map((type) => {
                    const isSelected = routeTypes.includes(type);
                    const color = isSelected ? 'onPrimary' : 'heading';
                    return (
                        <Chip
                            key={type}
                            role="checkbox"
                            aria-checked={isSelected}
                            isSelected={isSelected}
                            label={t(`common:routeType.${type}`)}
                            leading={<Icon name={ROUTE_TYPE_ICONS[type]} size={18} color={color} />}
                            onPress={() => changeFilters(toggleRouteType(filters, type))}
                        />
                    );
                })}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
    rows: { paddingVertical: 4, gap: 0 },
});
