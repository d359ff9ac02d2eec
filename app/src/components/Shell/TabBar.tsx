import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { FONTS, RADIUS } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useHasSidePanel } from '../MapSheet/useSheetLayout';

const TABS = {
    Map: { icon: 'map', labelKey: 'tabs.map' },
    Search: { icon: 'magnify', labelKey: 'tabs.search' },
    Saved: { icon: 'bookmark', labelKey: 'tabs.saved' },
    Offline: { icon: 'cloud-download', labelKey: 'tabs.offline' },
    Account: { icon: 'account', labelKey: 'tabs.account' },
    About: { icon: 'information', labelKey: 'tabs.about' },
} as const;

/** The tabs along the bottom, or as a rail on the left of a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const isRail = useHasSidePanel();
    const isMapFocused = state.routes[state.index].name === 'Map';
    return (
        <View style={isMapFocused ? styles.underSheet : styles.underPage}>
            <View
                role="tablist"
                style={
                    isRail
                        ? [styles.rail, { paddingTop: insets.top + 12 }]
                        : [styles.bar, { paddingBottom: insets.bottom }]
                }
            >
                {state.routes.map((route, index) => {
                    const { icon, labelKey } = TABS[route.name as keyof typeof TABS];
                    const isFocused = index === state.index;
                    const color = isFocused ? 'activeOnChrome' : 'onChrome';
                    return (
                        <Touchable
                            key={route.key}
                            role="tab"
                            aria-label={t(labelKey)}
                            aria-selected={isFocused}
                            onPress={() => navigation.navigate(route.name)}
                            style={[styles.tab, !isRail && styles.barTab]}
                        >
                            <Icon name={icon} size={26} color={color} />
                            <Text
                                color={color}
                                numberOfLines={1}
                                maxFontScale={1.1}
                                style={[styles.label, isFocused && styles.focusedLabel]}
                            >
                                {t(labelKey)}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    // These show behind the bar's rounded corners.
    underSheet: { backgroundColor: colors.card },
    underPage: { backgroundColor: colors.page },
    bar: {
        flexDirection: 'row',
        borderTopLeftRadius: RADIUS,
        borderTopRightRadius: RADIUS,
        backgroundColor: colors.chrome,
    },
    rail: { flex: 1, width: 76, gap: 8, backgroundColor: colors.chrome },
    tab: { minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
    barTab: { flex: 1 },
    label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
    focusedLabel: { fontFamily: FONTS.bold },
}));
