import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import { createBrightnessAdapter } from './brightness';

const USER_LEVEL = 0.8;
let screenLevel: number;

jest.mock('expo-brightness');

beforeEach(() => {
    screenLevel = USER_LEVEL;
    jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => screenLevel);
    jest.mocked(Brightness.setBrightnessAsync).mockImplementation(
        async (level) => void (screenLevel = level),
    );
    jest.mocked(Brightness.restoreSystemBrightnessAsync).mockImplementation(async () => {
        screenLevel = Platform.OS === 'android' ? USER_LEVEL : screenLevel;
    });
});

test('a restore that follows at once still returns to the level before every dim', async () => {
    const brightness = createBrightnessAdapter();

    void brightness.dim(0.2);
    void brightness.dim(0.2);
    await brightness.restore();

    expect(screenLevel).toBe(USER_LEVEL);
});

test('dimming never brightens the screen', async () => {
    screenLevel = 0.05;

    await createBrightnessAdapter().dim(0.2);

    expect(screenLevel).toBe(0.05);
});
