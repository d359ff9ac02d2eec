import 'react-native-gesture-handler/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A first render compiles many modules, which is slow on a busy machine.
beforeAll(() => configure({ asyncUtilTimeout: 20_000 }));

// The query cache's five-minute collection timers must not keep Jest alive.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => {
        const timer = setTimeout(callback, delayMs);
        timer.unref();
        return timer;
    },
    clearTimeout: (timer) => clearTimeout(timer as NodeJS.Timeout),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs),
    clearInterval: (timer) => clearInterval(timer as NodeJS.Timeout),
});

const TEST_ONLY_WARNINGS = [
    // The bottom sheet looks for a native scroll view, which the test renderer does not have.
    "Couldn't find the scrollable node handle id!",
    // The Jest setup of @rnmapbox/maps lacks this event, which both native modules have.
    'rnmapbox maps: CameraChanged is not supported',
];
const warn = console.warn;
console.warn = (...values) => {
    if (!TEST_ONLY_WARNINGS.includes(values[0])) {
        warn(...values);
    }
};
