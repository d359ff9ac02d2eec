import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRouteCategory } from '../../domain/categories';
import {
    type Filters,
    getActiveCategories,
    toggleCategory,
    toggleItem,
} from '../../domain/filters';
import { useFormatters } from '../../providers/formatters';
import { useGuestServices } from '../../providers/services';
import { updateFilters } from '../../store/filters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useColors } from '../../theme/theme';
import { ATTRIBUTE_ICONS } from '../ui/attributeIcons';
import { CategoryGlyph } from '../ui/CategoryGlyph';
import { Chip } from '../ui/Chip';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Dialog } from '../ui/Dialog';
import { Icon, type IconName } from '../ui/Icon';
import { RADIUS_OPTIONS_KM } from './radius';

const ICON_SIZE = 18;

interface FilterChipsProps {
    keywords?: string | null;
    onRemoveKeywords?: () => void;
}

/** The shared filters as removable chips. */
export function FilterChips({ keywords, onRemoveKeywords }: FilterChipsProps): ReactElement {
    const { t } = useTranslation(['search', 'common']);
    const { formatNumber } = useFormatters();
    const { playHaptic } = useGuestServices();
    const colors = useColors();
    const dispatch = useAppDispatch();
    const filters = useAppSelector((state) => state.filters);
    const { routeTypes, attributes, near } = filters;
    const [isChoosingRadius, setIsChoosingRadius] = useState(false);

    const formatRadius = (radiusKm: number): string =>
        `${formatNumber(radiusKm, Number.isInteger(radiusKm) ? 0 : 1)} km`;
    const renderIcon = (name: IconName): ReactElement => (
        <Icon name={name} size={ICON_SIZE} color="onPrimary" />
    );

    function changeFilters(changes: Partial<Filters>): void {
        playHaptic('selection');
        dispatch(updateFilters(changes));
    }

    function renderChip(label: string, leading: ReactNode, onRemove?: () => void): ReactElement {
        return (
            <Chip
                key={label}
                isSelected
                label={label}
                aria-label={t('removeChip', { label })}
                leading={leading}
                trailingIcon="close"
                onPress={onRemove}
            />
        );
    }

    return (
        <View style={styles.chips}>
            {keywords ? renderChip(`“${keywords}”`, renderIcon('magnify'), onRemoveKeywords) : null}
            {getActiveCategories(filters).map((category) => {
                const types = routeTypes.filter((type) => getRouteCategory(type) === category);
                const typeNames = types.map((type) => t(`common:routeType.${type}`)).join(', ');
                return renderChip(
                    typeNames || t(`common:category.${category}`),
                    <CategoryGlyph category={category} color={colors.onPrimary} size={ICON_SIZE} />,
                    () => changeFilters(toggleCategory(filters, category)),
                );
            })}
            {attributes.map((attribute) =>
                renderChip(
                    t(`common:attribute.${attribute}`),
                    renderIcon(ATTRIBUTE_ICONS[attribute]),
                    () => changeFilters({ attributes: toggleItem(attributes, attribute) }),
                ),
            )}
            {filters.includeUnknown &&
                attributes.length > 0 &&
                renderChip(t('unknownIncluded'), renderIcon('help-circle-outline'), () =>
                    changeFilters({ includeUnknown: false }),
                )}
            {near && (
                <>
                    {renderChip(
                        `${near.name} · ${formatRadius(near.radiusKm)}`,
                        renderIcon('map-marker'),
                        () => changeFilters({ near: null }),
                    )}
                    <Chip
                        label={t('radius')}
                        trailingIcon="chevron-down"
                        onPress={() => setIsChoosingRadius(true)}
                    />
                </>
            )}
            {near && isChoosingRadius && (
                <Dialog title={t('radiusTitle')} onDismiss={() => setIsChoosingRadius(false)}>
                    <ChoiceChips
                        label={t('radius')}
                        surface="card"
                        options={RADIUS_OPTIONS_KM.map((value) => ({
                            value,
                            label: formatRadius(value),
                        }))}
                        value={near.radiusKm}
                        onChange={(radiusKm) => {
                            changeFilters({ near: { ...near, radiusKm } });
                            setIsChoosingRadius(false);
                        }}
                    />
                </Dialog>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
