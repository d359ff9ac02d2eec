import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../support/environment';
import { createApiShare, waitForViewerMap } from '../support/sharing';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build/screenshots/viewer');
const VARIANTS = [
    { name: 'en', locale: 'en-GB', colorScheme: 'light', viewport: { width: 390, height: 844 } },
    { name: 'fi', locale: 'fi-FI', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
    { name: 'sv', locale: 'sv-FI', colorScheme: 'light', viewport: { width: 320, height: 640 } },
    { name: 'wide', locale: 'en-GB', colorScheme: 'light', viewport: { width: 1280, height: 800 } },
] as const;

for (const { name, ...options } of VARIANTS) {
    test.describe(name, () => {
        test.use(options);

        test('viewer', async ({ page }) => {
            mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
            async function capture(status: string, pictureName = status) {
                await expect(page.locator('body')).toHaveAttribute('data-status', status);
                await page.screenshot({
                    path: path.join(OUTPUT_DIRECTORY, `${pictureName}-${name}.png`),
                });
            }
            const share = await createApiShare();

            await page.goto(share.url);
            await capture('waiting');

            const recordedAt = new Date(Date.now() - 47 * 60_000).toISOString();
            await share.upload({ recordedAt, accuracyM: 350, batteryLevel: 0.09 });
            await waitForViewerMap(page);
            await capture('stale');

            await share.upload();
            await capture('live');

            await page.route('**/viewer/map*', (route) => route.abort());
            await page.reload();
            await page.context().setOffline(true);
            await capture('reconnecting', 'reconnecting-without-map');

            await page.context().setOffline(false);
            await share.stop();
            await capture('ended');
        });
    });
}
