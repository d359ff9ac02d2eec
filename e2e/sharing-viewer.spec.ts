import AxeBuilder from '@axe-core/playwright';
import { expect, test, type WebSocketRoute } from '@playwright/test';

import {
    createApiShare,
    getViewerHeading,
    POSITION_TEXT,
    waitForViewerMap,
} from './support/sharing';

const MAP_FILES = '**/viewer/map*';

test('the viewer waits, then shows the first position on a map', async ({ page }) => {
    const share = await createApiShare();
    await page.goto(share.url);
    await expect(getViewerHeading(page)).toHaveText('Waiting for the first position');

    await share.upload();

    await expect(getViewerHeading(page)).toHaveText('Updated just now');
    await expect(page.getByRole('definition')).toHaveText(['±12 m', '64%', /\d\d:\d\d/]);
    await waitForViewerMap(page);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('no request names the token in its Referer header', async ({ page }) => {
    const share = await createApiShare();
    await share.upload();
    const referers: Promise<string | null>[] = [];
    page.on('request', (request) => referers.push(request.headerValue('Referer')));

    await page.goto(share.url);
    await waitForViewerMap(page);

    expect((await Promise.all(referers)).filter((referer) => referer?.includes('/s/'))).toEqual([]);
});

test('the position shows before any script or style has loaded', async ({ page }) => {
    const share = await createApiShare();
    await share.upload();
    await page.route('**/viewer/*', (route) => route.abort());

    await page.goto(share.url);

    await expect(page.getByText(POSITION_TEXT)).toBeVisible();
});

test.describe('when the map cannot load', () => {
    let share: Awaited<ReturnType<typeof createApiShare>>;

    test.beforeEach(async ({ page }) => {
        share = await createApiShare();
        await share.upload();
        await page.route(MAP_FILES, (route) => route.abort());
    });

    test('the position still updates as text', async ({ page }) => {
        await page.goto(share.url);
        await expect(page.getByText('The map could not be loaded')).toBeVisible();

        await share.upload({ lat: 68.33 });

        await expect(page.getByText('68.33000, 27.67700')).toBeVisible();
    });

    test('the coordinates can be copied', async ({ page }) => {
        await page.goto(share.url);

        await page.getByRole('button', { name: 'Copy coordinates' }).click();

        await expect(page.getByText('Copied')).toBeVisible();
        expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(POSITION_TEXT);
    });

    test('the language can be changed', async ({ page }) => {
        await page.goto(share.url);

        await page.getByLabel('Language').selectOption('Suomi');

        await expect(getViewerHeading(page)).toHaveText('Päivitetty juuri nyt');
    });

    test('a position that is not renewed is marked as old', async ({ page }) => {
        await page.clock.install();
        await page.goto(share.url);
        await expect(page.getByRole('status')).toHaveText('Live');

        await page.clock.fastForward('12:10');

        await expect(getViewerHeading(page)).toHaveText('Updated 12 minutes ago');
        await expect(page.getByRole('status')).toHaveText('No recent signal');
    });

    test("the age does not depend on the reader's clock", async ({ page }) => {
        await page.clock.install({ time: new Date('2040-01-01') });

        await page.goto(share.url);

        await expect(getViewerHeading(page)).toHaveText('Updated just now');
    });

    test('the viewer reconnects by itself and catches up', async ({ page }) => {
        let handleSocket = (socket: WebSocketRoute): unknown => socket.close();
        await page.routeWebSocket('**/live', (socket) => handleSocket(socket));
        await page.goto(share.url);
        await expect(page.getByRole('status')).toHaveText('Reconnecting');
        await share.upload({ lat: 68.33 });

        handleSocket = (socket) => socket.connectToServer();

        await expect(page.getByText('68.33000, 27.67700')).toBeVisible();
        await expect(page.getByRole('status')).toHaveText('Live');
    });

    test('a disconnected viewer drops the position at the expiry', async ({ page }) => {
        await page.clock.install();
        await page.routeWebSocket('**/live', (socket) => socket.close());
        await page.goto(share.url);
        await expect(page.getByRole('status')).toHaveText('Reconnecting');

        await page.clock.fastForward('01:00:05');

        await expect(getViewerHeading(page)).toHaveText('Sharing ended');
        expect(await page.content()).not.toContain('62.892');
    });
});
