import * as Location from 'expo-location';

import { locationTaskAdapter } from './locationTask';

const OPTIONS = { intervalMs: 2000, notification: { title: 'Title', body: 'Body' } };

jest.mock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    hasServicesEnabledAsync: jest.fn(),
    startLocationUpdatesAsync: jest.fn(),
}));

test('a start is refused while location services are off', async () => {
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

    await expect(locationTaskAdapter.start(OPTIONS)).rejects.toThrow('Location services are off');
});

test('the task keeps reporting while the user rests', async () => {
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);

    await locationTaskAdapter.start(OPTIONS);

    expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1]).toMatchObject({
        timeInterval: 2000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
    });
});
