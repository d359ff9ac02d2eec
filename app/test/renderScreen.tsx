import { createNavigationContainerRef, CommonActions } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '../src/App';
import type { RootParamList } from '../src/components/Shell/RootStack';
import type { Services } from '../src/services/services';

/** Renders the app, opens the screen `name` and returns the navigation. */
export async function renderScreen<Name extends keyof RootParamList>(
    services: Services,
    name: Name,
    params?: RootParamList[Name],
) {
    const navigation = createNavigationContainerRef<RootParamList>();
    await services.storeRestored;
    render(<App services={services} navigationRef={navigation} />);
    await waitFor(() => expect(navigation.isReady()).toBe(true));
    await act(async () => navigation.dispatch(CommonActions.navigate(name, params)));
    return navigation;
}
