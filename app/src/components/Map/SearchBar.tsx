import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countActiveFilters } from '../../domain/filters';
import { useAppSelector } from '../../store/hooks';
import { createStyles } from '../../theme/theme';
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Looks like a field and opens the Search tab. The button at its end opens Filters. */
export function SearchBar(): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation('map');
    const navigation = useNavigation();
    const count = useAppSelector((state) => countActiveFilters(state.filters));
    return (
        <View style={styles.bar}>
            <Touchable
                aria-label={t('searchLabel')}
                style={styles.field}
                onPress={() => navigation.navigate('Home', { screen: 'Search' })}
            >
                <Icon name="magnify" color="secondaryText" />
                <Text color="secondaryText" numberOfLines={1} style={styles.hint}>
                    {t('searchHint')}
                </Text>
            </Touchable>
            <View>
                <IconButton
                    icon="tune"
                    label={count > 0 ? t('activeFilters', { count }) : t('filters')}
                    onPress={() => navigation.navigate('Filters')}
                />
                {count > 0 && (
                    <View aria-hidden style={styles.badge}>
                        <Text variant="captionStrong" color="onPrimary" maxFontScale={1}>
                            {count}
                        </Text>
                    </View>
                )}
            </View>
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: 4,
        borderRadius: RADIUS,
        backgroundColor: colors.card,
        boxShadow: FLOATING_SHADOW,
    },
    field: {
        flex: 1,
        minHeight: TOUCH_TARGET + 4,
        paddingLeft: 12,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
    },
    hint: { flex: 1 },
    badge: {
        position: 'absolute',
        top: 2,
        right: 0,
        minWidth: 18,
        paddingHorizontal: 4,
        borderRadius: 9,
        alignItems: 'center',
        backgroundColor: colors.primary,
        pointerEvents: 'none',
    },
}));
