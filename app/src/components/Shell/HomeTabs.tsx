import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams, StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountScreen } from '../Account/AccountScreen';
import { useAccountEffects } from '../Account/useAccountEffects';
import { useFollowEffects } from '../Follow/useFollowEffects';
import { SavedScreen } from '../Lists/SavedScreen';
import { MapScreen, type MapScreenParams } from '../Map/MapScreen';
import { OfflineScreen } from '../Offline/OfflineScreen';
import { useOfflineEffects } from '../Offline/useOfflineEffects';
import { SearchScreen } from '../Search/SearchScreen';
import { useTabNavigatorProps } from './useTabNavigatorProps';

export type TabParamList = {
    Map: MapScreenParams;
    Search: undefined;
    Saved: undefined;
    Offline: undefined;
    Account: undefined;
};

const Tabs = createBottomTabNavigator<TabParamList>();

export function HomeTabs(
    _props: StaticScreenProps<NavigatorScreenParams<TabParamList> | undefined>,
): ReactElement {
    // This screen stays mounted under every other, so it hosts the effects that span the app.
    useAccountEffects();
    useFollowEffects();
    useOfflineEffects();
    return (
        <Tabs.Navigator {...useTabNavigatorProps()}>
            <Tabs.Screen name="Map" component={MapScreen} />
            <Tabs.Screen name="Search" component={SearchScreen} />
            <Tabs.Screen name="Saved" component={SavedScreen} />
            <Tabs.Screen name="Offline" component={OfflineScreen} />
            <Tabs.Screen name="Account" component={AccountScreen} />
        </Tabs.Navigator>
    );
}
