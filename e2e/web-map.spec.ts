import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { runSql } from './support/environment';
import { waitForMapIdle } from './support/phone';
import { test } from './support/webMap';

function findLeanTo() {
    const [id, name, lat, lon] = runSql(
        "SELECT id, name, lat, lon FROM places WHERE category = 'lean_to' AND access_lat > 62 ORDER BY id LIMIT 1",
    ).split('|');
    return { id, name, lat, lon };
}

function getHeading(page: Page, name: string | RegExp) {
    return page.getByRole('heading', { name }).first();
}

async function expectAccessible(page: Page) {
    const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        .analyze();
    expect(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ).toEqual([]);
}

for (const [layout, viewport] of Object.entries({
    phone: { width: 390, height: 844 },
    desktop: { width: 1280, height: 800 },
})) {
    test.describe(`at ${layout} width`, () => {
        test.use({ viewport });

        test('a guest searches, opens a result and goes back to the map', async ({ page }) => {
            await page.goto('/');
            await expect(page.getByText(/^4\d,\d{3} places in view$/)).toBeVisible();
            await expectAccessible(page);

            await page.getByRole('tab', { name: 'Search' }).click();
            await page.getByRole('searchbox').fill('lean-to near Kuopio');
            await page.keyboard.press('Enter');
            const firstResult = page.getByTestId('search-result').getByRole('button').first();
            await expect(firstResult).toBeVisible();
            await expectAccessible(page);

            await firstResult.press('Enter');
            await expect(page).toHaveURL(/\/p\/\d+$/);
            await expect(page.getByLabel(/^Firewood: /)).toBeVisible();
            await expectAccessible(page);

            await page.goBack();
            await expect(firstResult).toBeVisible();
            await page.goBack();
            await expect(page.getByText(/places in view$/)).toBeVisible();
        });

        test('a link opens its route', async ({ page }) => {
            const [id, name] = runSql('SELECT id, name FROM routes ORDER BY id LIMIT 1').split('|');

            await page.goto(`/r/${id}`);

            await expect(getHeading(page, name)).toBeVisible();
            await expectAccessible(page);
        });
    });
}

test('the address restores the camera and the filters', async ({ page }) => {
    await page.goto('/?view=62.9_27.7_9');
    await page.getByRole('checkbox', { name: 'Kota' }).click();
    await expect(page).toHaveURL(/view=62\.90000_27\.70000_9\.00&category=kota/);
    const address = page.url();
    await page.evaluate(() => localStorage.clear());

    await page.goto(address);

    await expect(page.getByRole('checkbox', { name: 'Kota' })).toBeChecked();
    await expect(page).toHaveURL(address);
});

test("the browser's Back button closes a place that was opened on the map", async ({ page }) => {
    const { id, name, lat, lon } = findLeanTo();
    await page.goto(`/?view=${lat}_${lon}_17`);
    await expect(page.getByText(/places? in view$/)).toBeVisible();
    await expect(async () => {
        await waitForMapIdle(page);
        await page.getByTestId('map').click();
        await expect(page).toHaveURL(new RegExp(`placeId=${id}`), { timeout: 2000 });
    }).toPass();
    await expect(getHeading(page, name)).toBeVisible();

    await page.goBack();

    await expect(page.getByText(/places? in view$/)).toBeVisible();
    await expect(page).not.toHaveURL(/placeId/);
});

test('a guest gets directions from the position of the browser', async ({ page, context }) => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 62.8924, longitude: 27.677 });
    await page.goto(`/p/${findLeanTo().id}`);

    await page.getByRole('button', { name: 'Directions', exact: true }).click();

    await expect(page.getByText(/on foot, in a straight line/).first()).toBeVisible();
    await expectAccessible(page);
});

test('a guest reports a closed place', async ({ page }) => {
    const text = `Roof has fallen in ${Date.now()}`;
    await page.goto(`/app/report?placeId=${findLeanTo().id}`);
    await page.getByRole('radio', { name: /closed/i }).click();
    await page.getByRole('textbox').fill(text);
    await expectAccessible(page);

    await page.getByRole('button', { name: /^Send/ }).click();

    await expect
        .poll(() => runSql(`SELECT type FROM reports WHERE text = '${text}'`))
        .toBe('closed');
});

test('saving a place points to the phone app', async ({ page }) => {
    await page.goto(`/p/${findLeanTo().id}`);

    await page.getByRole('button', { name: 'Save to list' }).click();

    await expect(page.getByRole('dialog')).toContainText('Tuvalle app');
});

for (const [path, heading] of [
    ['/app/filters', 'Filters'],
    ['/app/about', 'Tuvalle'],
]) {
    test(`${path} passes the accessibility check`, async ({ page }) => {
        await page.goto(path);
        await expect(getHeading(page, heading)).toBeVisible();

        await expectAccessible(page);
    });
}
