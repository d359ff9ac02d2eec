import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useHasSidePanel } from '../MapSheet/useSheetLayout';
import { renderScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

interface TabNavigatorProps {
    tabBar: (props: BottomTabBarProps) => ReactElement;
    screenLayout: typeof renderScreenBoundary;
    screenOptions: { headerShown: false; tabBarPosition: 'left' | 'bottom' };
}

/** The props that the phone app's and the web map's tab navigators share. */
export function useTabNavigatorProps(): TabNavigatorProps {
    return {
        tabBar: (props) => <TabBar {...props} />,
        screenLayout: renderScreenBoundary,
        screenOptions: {
            headerShown: false,
            tabBarPosition: useHasSidePanel() ? 'left' : 'bottom',
        },
    };
}
