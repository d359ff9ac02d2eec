import type { ExpoConfig } from 'expo/config';

import english from './locales/en.json';

const BRAND_COLOR = '#264653';
// App Store Connect refuses a build without a text for each API that a library links. So the camera
// and motion have one, although the app never asks for them.
const permissionTexts = english.ios;

/** A store build without these could never load a place or a map. */
function requireProductionSettings(): void {
    if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
        throw new Error(
            'A production build needs EXPO_PUBLIC_API_URL, the https:// address of the server',
        );
    }
    if (!process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.startsWith('pk.')) {
        throw new Error(
            'A production build needs EXPO_PUBLIC_MAPBOX_TOKEN, a public (pk.) Mapbox token',
        );
    }
}

const config: ExpoConfig = {
    name: 'Tuvalle',
    slug: 'tuvalle',
    scheme: 'tuvalle',
    version: '1.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: './locales/en.json', fi: './locales/fi.json', sv: './locales/sv.json' },
    ios: {
        bundleIdentifier: 'fi.tuvalle.app',
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            CFBundleAllowMixedLocalizations: true,
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
        },
    },
    android: {
        package: 'fi.tuvalle.app',
        // A restored backup would hold another phone's offline areas, without their tiles.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/monochrome-icon.png',
            backgroundColor: BRAND_COLOR,
        },
        permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'],
        blockedPermissions: [
            'android.permission.ACTIVITY_RECOGNITION',
            'android.permission.CAMERA',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.WRITE_SETTINGS',
        ],
    },
    plugins: [
        // Listed first, so that it runs after the plugins whose additions it removes.
        './plugins/withoutUnusedCapabilities',
        '@rnmapbox/maps',
        ['expo-localization', { supportedLocales: ['fi', 'sv', 'en'] }],
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        [
            'expo-splash-screen',
            { image: './assets/splash.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
        ],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
        [
            'expo-image-picker',
            {
                photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
                cameraPermission: permissionTexts.NSCameraUsageDescription,
                microphonePermission: false,
            },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
                locationAlwaysAndWhenInUsePermission:
                    permissionTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
                locationAlwaysPermission: false,
                motionUsagePermission: permissionTexts.NSMotionUsageDescription,
                isIosBackgroundLocationEnabled: true,
                isAndroidBackgroundLocationEnabled: true,
            },
        ],
    ],
};

// A function, because Expo loads this module once, before it has set NODE_ENV.
export default function getConfig(): ExpoConfig {
    if (process.env.NODE_ENV === 'production' || process.env.EAS_BUILD_PROFILE === 'production') {
        requireProductionSettings();
    }
    return config;
}
