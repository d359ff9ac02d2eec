import { ThemeProvider } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { createFormatters } from '../../i18n/formatters';
import { createI18n } from '../../i18n/i18n';
import { type FeatureSlots, FeatureSlotsContext } from '../../providers/featureSlots';
import { FormattersContext } from '../../providers/formatters';
import { QueryProvider } from '../../providers/QueryProvider';
import { GuestServicesContext, useGuestServices } from '../../providers/services';
import type { GuestServices } from '../../services/guestServices';
import { useAppSelector } from '../../store/hooks';
import { loadFonts } from '../../theme/fonts';
import { DARK_THEME, LIGHT_THEME } from '../../theme/theme';
import { ConfirmHost } from '../ui/ConfirmHost';
import { ToastHost } from '../ui/ToastHost';

interface GuestProvidersProps extends PropsWithChildren {
    services: GuestServices;
    slots: FeatureSlots;
}

/** What both the phone app and the web map mount above their navigator. */
export function GuestProviders({
    services,
    slots,
    children,
}: GuestProvidersProps): ReactElement | null {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
        void Promise.allSettled([services.storeRestored, loadFonts()]).then(() => setIsReady(true));
    }, [services]);

    if (!isReady) {
        return null;
    }
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <GuestServicesContext value={services}>
                    <FeatureSlotsContext value={slots}>
                        <StoreProvider store={services.store}>
                            <PreferenceProviders>
                                <ToastHost>
                                    <ConfirmHost>
                                        <QueryProvider>{children}</QueryProvider>
                                    </ConfirmHost>
                                </ToastHost>
                            </PreferenceProviders>
                        </StoreProvider>
                    </FeatureSlotsContext>
                </GuestServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

function PreferenceProviders({ children }: PropsWithChildren): ReactElement {
    const language = useAppSelector(useGuestServices().getLanguage);
    const appearance = useAppSelector((state) => state.preferences.appearance);
    const systemScheme = useColorScheme();
    const i18n = useMemo(() => createI18n(language), [language]);
    const formatters = useMemo(() => createFormatters(i18n), [i18n]);
    const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
    return (
        <ThemeProvider value={isDark ? DARK_THEME : LIGHT_THEME}>
            <I18nextProvider i18n={i18n}>
                <FormattersContext value={formatters}>{children}</FormattersContext>
            </I18nextProvider>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
