import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import { createTestServices } from '../../test/createTestServices';
import { GuestServicesContext } from './services';
import { useUserLocation } from './useUserLocation';

const FIX = { lat: 62.9, lon: 27.7, accuracyM: 8, course: null, timestamp: 0 };

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

/** Renders the hook on a covered screen, and then lets a fix arrive. */
async function renderCoveredHook() {
    const { services, fakes } = createTestServices();
    fakes.location.permission.setValue('granted');
    services.locationPermission.setValue('granted');
    jest.mocked(useIsFocused).mockReturnValue(false);
    const wrapper = ({ children }: PropsWithChildren) => (
        <GuestServicesContext value={services}>
            <Provider store={services.store}>{children}</Provider>
        </GuestServicesContext>
    );
    const hook = renderHook(() => useUserLocation(), { wrapper });
    await act(async () => services.lastFix.setValue(FIX));
    return hook;
}

test('a covered screen does not render for a fix', async () => {
    const { result } = await renderCoveredHook();

    expect(result.current.fix).toBeNull();
});

test('a screen that is shown again has the newest fix', async () => {
    const { result, rerender } = await renderCoveredHook();

    jest.mocked(useIsFocused).mockReturnValue(true);
    await act(async () => rerender({}));

    expect(result.current.fix).toEqual(FIX);
});
