// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createAccountAdapters } from './src/native/accountAdapters';
import { createCoreAdapters } from './src/native/coreAdapters';
import { openDatabase } from './src/native/database';
import { defineLocationTask } from './src/native/locationTask';
import { createOfflineAdapters } from './src/native/offlineAdapters';
import { createTrackingAdapters } from './src/native/trackingAdapters';
import { createServices } from './src/services/services';

const services = createServices({
    ...createCoreAdapters(),
    ...createAccountAdapters(),
    ...createTrackingAdapters(),
    ...createOfflineAdapters(),
    openDatabase,
});

// The system can start the app for this task alone, with no screen, so it is defined here.
defineLocationTask(services);

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, onReady: SplashScreen.hide }));
