import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { accountScreens } from '../Account/screens';
import { followScreens } from '../Follow/screens';
import { offlineScreens } from '../Offline/screens';
import { sharingScreens } from '../Sharing/screens';
import { guestScreens } from './guestScreens';
import { HomeTabs } from './HomeTabs';
import { renderScreenBoundary } from './ScreenBoundary';

export const RootStack = createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screenLayout: renderScreenBoundary,
    screens: {
        Home: HomeTabs,
        ...guestScreens,
        ...followScreens,
        ...accountScreens,
        ...offlineScreens,
        ...sharingScreens,
    },
});

export type RootParamList = StaticParamList<typeof RootStack>;

declare global {
    namespace ReactNavigation {
        interface RootParamList extends StaticParamList<typeof RootStack> {}
    }
}
