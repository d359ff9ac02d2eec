import path from 'node:path';

import { test } from '@playwright/test';

import { API_URL, runSql } from '../support/environment';
import { waitForMapIdle } from '../support/phone';
import { OUTPUT_DIRECTORY } from './capture';

test.use({ viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 });

test('web-map', async ({ page }) => {
    const placeId = runSql(
        "SELECT min(id) FROM places WHERE category = 'lean_to' AND access_lat > 62",
    );
    const paths = {
        country: '/',
        town: '/?view=62.9_27.7_11',
        place: `/?placeId=${placeId}`,
        route: `/r/${runSql('SELECT min(id) FROM routes')}`,
        search: '/app/search',
        about: '/app/about',
    };
    for (const [index, [name, pagePath]] of Object.entries(paths).entries()) {
        await page.emulateMedia({ colorScheme: index % 2 === 0 ? 'light' : 'dark' });
        await page.goto(API_URL + pagePath, { waitUntil: 'networkidle' });
        if (!pagePath.startsWith('/app/')) {
            await page.getByText('Natural Earth').waitFor();
        }
        await waitForMapIdle(page);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'web-map', `${name}.png`) });
    }
});
