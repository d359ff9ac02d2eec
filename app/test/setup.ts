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

// The bottom sheet looks for a native scroll view, which the test renderer does not have.
const warn = console.warn;
console.warn = (...values) => {
    if (values[0] !== "Couldn't find the scrollable node handle id!") {
        warn(...values);
    }
};
