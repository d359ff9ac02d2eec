import { readFileSync } from 'node:fs';

import { expect, test } from './support/phone';
import { findRoute, openRoute } from './support/routes';

const HIKING_ROUTE = "type = 'hiking' AND topology = 'line' AND ascent_m > 0 AND length_m > 3000";

test('spec check 4: a hiking route shows its length, ascent, profile and shelters in order', async ({
    phone,
}) => {
    const route = await findRoute(HIKING_ROUTE, 3);

    await openRoute(phone, route);

    const { page } = phone;
    await expect(page.getByLabel(/^Length:/)).toContainText(
        `${(route.lengthM / 1000).toFixed(1)} km`,
    );
    await expect(page.getByLabel(/^Ascent:/)).toContainText(`${route.ascentM} m`);
    await expect(page.getByRole('slider', { name: /^Elevation profile/ })).toBeVisible();
    const rows = page.getByTestId('route-places').getByRole('button');
    await expect(rows).toContainText(route.places.map(({ name }) => name));
    const distancesKm = (await rows.allTextContents()).map(parseFloat);
    expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
    expect(distancesKm.at(-1)).toBeGreaterThan(distancesKm[0]);
});

test('dragging on the profile moves along the route', async ({ phone }) => {
    const route = await findRoute(HIKING_ROUTE);
    await openRoute(phone, route);
    const profile = phone.page.getByRole('slider');
    // A trial click waits until the sheet has stopped moving.
    await profile.click({ trial: true });
    const { x, y, width, height } = (await profile.boundingBox())!;

    await phone.page.mouse.move(x + 10, y + height / 2);
    await phone.page.mouse.down();
    await phone.page.mouse.move(x + 0.75 * width, y + height / 2, { steps: 6 });
    await phone.page.mouse.up();

    await expect
        .poll(async () => Number(await profile.getAttribute('aria-valuenow')) / route.lengthM)
        .toBeCloseTo(0.75, 1);
});

test('a route without elevation data says so instead of showing 0 m', async ({ phone }) => {
    await openRoute(phone, await findRoute('ascent_m IS NULL'));

    await expect(phone.getText('No elevation data for this route')).toBeVisible();
    await expect(phone.page.getByLabel(/^Ascent:/)).toHaveCount(0);
});

test('a route is exported as GPX', async ({ phone }) => {
    const route = await findRoute(HIKING_ROUTE, 1);
    await openRoute(phone, route);
    const download = phone.page.waitForEvent('download');

    await phone.page.getByRole('button', { name: /Export as GPX/ }).dispatchEvent('click');

    const gpx = readFileSync(await (await download).path(), 'utf8');
    const pointCount = await phone.page.evaluate(
        (text) =>
            new DOMParser().parseFromString(text, 'text/xml').querySelectorAll('trkpt').length,
        gpx,
    );
    expect(pointCount).toBe(route.geometry.coordinates[0].length);
});
