import {
    createStaticNavigation,
    type NavigationContainerRef,
    useTheme,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, Ref } from 'react';

import { GuestProviders } from './components/Shell/GuestProviders';
import { PHONE_SLOTS } from './components/Shell/phoneSlots';
import { type RootParamList, RootStack } from './components/Shell/RootStack';
import { ServicesContext } from './providers/services';
import type { Services } from './services/services';

const Navigation = createStaticNavigation(RootStack);

interface AppProps {
    services: Services;
    navigationRef?: Ref<NavigationContainerRef<RootParamList>>;
    /** Fires when the first screen has rendered. */
    onReady?: () => void;
}

export function App({ services, ...navigationProps }: AppProps): ReactElement {
    return (
        <ServicesContext value={services}>
            <GuestProviders services={services} slots={PHONE_SLOTS}>
                <ThemedNavigation {...navigationProps} />
            </GuestProviders>
        </ServicesContext>
    );
}

function ThemedNavigation({ navigationRef, onReady }: Omit<AppProps, 'services'>): ReactElement {
    const theme = useTheme();
    return (
        <>
            <StatusBar style={theme.dark ? 'light' : 'dark'} />
            <Navigation ref={navigationRef} theme={theme} onReady={onReady} />
        </>
    );
}
