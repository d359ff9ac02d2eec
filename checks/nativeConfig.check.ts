import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { runExpo } from './expo';

const { android, ios } = JSON.parse(runExpo('config --type introspect --json').stdout)._internal
    .modResults;

// expo-dev-launcher adds this text, and its build phase removes it from a release build.
const DEBUG_ONLY_KEY = 'NSLocalNetworkUsageDescription';
const permissionKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription') && key !== DEBUG_ONLY_KEY)
    .sort();

function readPermissionTexts(language: string): Record<string, string> {
    return JSON.parse(readFileSync(`app/locales/${language}.json`, 'utf8')).ios;
}

test('the Android manifest asks for exactly the permissions that the app uses', () => {
    const permissions: { $: Record<string, string> }[] =
        android.manifest.manifest['uses-permission'];

    const requested = permissions
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    assert.deepEqual(requested.sort(), [
        'ACCESS_BACKGROUND_LOCATION',
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
    ]);
});

test('Info.plist has a purpose text for each API that the app or its libraries link', () => {
    assert.deepEqual(permissionKeys, [
        'NSCameraUsageDescription',
        'NSLocationAlwaysAndWhenInUseUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSMotionUsageDescription',
        'NSPhotoLibraryUsageDescription',
    ]);
});

test('location is the only background mode on iOS', () => {
    assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['location']);
});

test('the iOS app has no entitlements', () => {
    assert.deepEqual(ios.entitlements, {});
});

test('the iOS app refuses plain HTTP to the internet', () => {
    assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

for (const language of ['fi', 'sv']) {
    test(`each permission text is translated into ${language}`, () => {
        const texts = readPermissionTexts(language);

        assert.deepEqual(Object.keys(texts).sort(), permissionKeys);
        assert.deepEqual(
            permissionKeys.filter((key) => texts[key] === ios.infoPlist[key]),
            [],
        );
    });
}
