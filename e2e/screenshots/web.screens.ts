import { type Browser, expect, type Page, test } from '@playwright/test';

import { API_URL, runSql } from '../support/environment';
import { waitForMapIdle } from '../support/phone';
import { createApiShare, waitForViewerMap } from '../support/sharing';
import { ContactSheet } from './contactSheet';
import { getVariantName, WEB_VARIANTS } from './variants';

type Scenario = (page: Page, capture: (state: string) => Promise<void>) => Promise<void>;

/** Runs `scenario` in a new browser profile for each variant. */
async function captureVariants(browser: Browser, name: string, scenario: Scenario) {
    const sheet = new ContactSheet(name);
    for (const variant of WEB_VARIANTS) {
        const { language, appearance, width, height } = variant;
        const page = await browser.newPage({
            locale: language,
            colorScheme: appearance,
            viewport: { width, height },
        });
        await scenario(page, (state) => sheet.addScreenshot(page, state, getVariantName(variant)));
        await page.close();
    }
    await sheet.save(browser);
}

test('web-map', async ({ browser }) => {
    const placeId = runSql(
        "SELECT min(id) FROM places WHERE category = 'lean_to' AND access_lat > 62",
    );
    const pathsByState = {
        country: '/',
        place: `/?placeId=${placeId}`,
        route: `/r/${runSql('SELECT min(id) FROM routes')}`,
        search: '/app/search',
        about: '/app/about',
    };
    await captureVariants(browser, 'web-map', async (page, capture) => {
        for (const [state, path] of Object.entries(pathsByState)) {
            await page.goto(API_URL + path, { waitUntil: 'networkidle' });
            if (!path.startsWith('/app/')) {
                await page.getByText('Natural Earth').waitFor({ state: 'attached' });
            }
            await waitForMapIdle(page);
            await capture(state);
        }
    });
});

test('web-viewer', async ({ browser }) => {
    await captureVariants(browser, 'web-viewer', async (page, capture) => {
        async function captureStatus(status: string) {
            await expect(page.locator('body')).toHaveAttribute('data-status', status);
            await capture(status);
        }
        const share = await createApiShare();
        await page.goto(share.url);
        await captureStatus('waiting');

        const recordedAt = new Date(Date.now() - 47 * 60_000).toISOString();
        await share.upload({ recordedAt, accuracyM: 350, batteryLevel: 0.09 });
        await waitForViewerMap(page);
        await captureStatus('stale');

        await share.upload();
        await captureStatus('live');

        await page.route('**/viewer/map*', (route) => route.abort());
        await page.reload();
        await page.context().setOffline(true);
        await captureStatus('reconnecting');

        await page.context().setOffline(false);
        await share.stop();
        await captureStatus('ended');
    });
});
