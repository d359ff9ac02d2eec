import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, useTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SearchScreen } from '@tuvalle/app/src/components/Search/SearchScreen';
import { GuestProviders } from '@tuvalle/app/src/components/Shell/GuestProviders';
import { guestScreens } from '@tuvalle/app/src/components/Shell/guestScreens';
import { renderScreenBoundary } from '@tuvalle/app/src/components/Shell/ScreenBoundary';
import { useTabNavigatorProps } from '@tuvalle/app/src/components/Shell/useTabNavigatorProps';
import type { GuestServices } from '@tuvalle/app/src/services/guestServices';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutScreen } from './AboutScreen';
import { AddressedMapScreen } from './AddressedMapScreen';
import { WEB_SLOTS } from './webSlots';

const Tabs = createBottomTabNavigator();

function WebTabs(): ReactElement {
    return (
        <Tabs.Navigator {...useTabNavigatorProps()} backBehavior="fullHistory">
            <Tabs.Screen name="Map" component={AddressedMapScreen} />
            <Tabs.Screen name="Search" component={SearchScreen} />
            <Tabs.Screen name="About" component={AboutScreen} />
        </Tabs.Navigator>
    );
}

/** Leaves out of the address a parameter that only passes a value from one screen to the next. */
function linkWithout(
    parameterName: string,
    path: string,
): {
    path: string;
    stringify: Record<string, () => string>;
    parse: Record<string, () => undefined>;
} {
    return {
        path,
        stringify: { [parameterName]: () => '' },
        parse: { [parameterName]: () => undefined },
    };
}

const Navigation = createStaticNavigation(
    createNativeStackNavigator({
        initialRouteName: 'Home',
        screenOptions: { headerShown: false },
        screenLayout: renderScreenBoundary,
        screens: {
            Home: {
                screen: WebTabs,
                linking: {
                    screens: {
                        Map: linkWithout('bounds', ''),
                        Search: 'app/search',
                        About: 'app/about',
                    },
                },
            },
            PlaceDetail: { screen: guestScreens.PlaceDetail, linking: 'p/:placeId' },
            RouteDetail: { screen: guestScreens.RouteDetail, linking: 'r/:routeId' },
            Filters: { screen: guestScreens.Filters, linking: 'app/filters' },
            Directions: { screen: guestScreens.Directions, linking: 'app/directions/:placeId' },
            Report: { screen: guestScreens.Report, linking: linkWithout('pin', 'app/report') },
            ReportPin: {
                screen: guestScreens.ReportPin,
                linking: linkWithout('start', 'app/report/pin'),
            },
            PhotoViewer: {
                screen: guestScreens.PhotoViewer,
                linking: 'app/photos/:placeId/:photoId',
            },
            Credits: { screen: guestScreens.Credits, linking: 'app/credits' },
        },
    }),
);

function LinkedNavigation(): ReactElement {
    const { language } = useTranslation().i18n;
    useEffect(() => {
        document.documentElement.lang = language;
    }, [language]);
    return (
        <Navigation
            theme={useTheme()}
            linking={{ enabled: true, prefixes: [] }}
            documentTitle={{ formatter: () => 'Tuvalle' }}
        />
    );
}

export function WebMap({ services }: { services: GuestServices }): ReactElement {
    return (
        <GuestProviders services={services} slots={WEB_SLOTS}>
            <LinkedNavigation />
        </GuestProviders>
    );
}
