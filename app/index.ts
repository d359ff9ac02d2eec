// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createAccountAdapters } from './src/native/accountAdapters';
import { createCoreAdapters } from './src/native/coreAdapters';
import { openDatabase } from './src/native/database';
import { createOfflineAdapters } from './src/native/offlineAdapters';
import { createTrackingAdapters } from './src/native/trackingAdapters';
import { createServices } from './src/services/services';

// The system can start the app for the location task alone, with no screen. Creating the services
// here, at module scope, defines that task in time.
const services = createServices({
    ...createCoreAdapters(),
    ...createAccountAdapters(),
    ...createTrackingAdapters(),
    ...createOfflineAdapters(),
    openDatabase,
});

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, onReady: SplashScreen.hide }));
