import * as Location from 'expo-location';

import { locationAdapter } from './location';

const LOCATION = { coords: { latitude: 62.9, longitude: 27.7, accuracy: 8 }, timestamp: 0 };

jest.mock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    hasServicesEnabledAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
}));

test.each([
    [true, false],
    [false, true],
])(
    'with location services enabled %s, the settings dialog is allowed: %s',
    async (isEnabled, expected) => {
        const getPosition = jest.mocked(Location.getCurrentPositionAsync);
        getPosition.mockResolvedValue(LOCATION as Location.LocationObject);
        jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);

        await locationAdapter.getCurrentFix();

        expect(getPosition.mock.lastCall?.[0]?.mayShowUserSettingsDialog).toBe(expected);
    },
);
