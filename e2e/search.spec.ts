import type { Page as ApiPage, PlaceSummary, RouteSummary } from '../app/src/api/types';
import { getDistanceM } from '../app/src/domain/geometry';
import { runSql } from './support/environment';
import { KUOPIO } from './support/offline';
import { expect, type Phone, test } from './support/phone';
import { getResults, submitSearch } from './support/search';

/** Returns the page that the result list, not a suggestion or a count, loads from `path`. */
async function waitForResultPage<Item>(phone: Phone, path: string): Promise<ApiPage<Item>> {
    const response = await phone.page.waitForResponse((response) => {
        const { pathname, searchParams } = new URL(response.url());
        return pathname === path && searchParams.get('limit') === '30';
    });
    return response.json();
}

test('spec check 2: a sentence becomes chips and results within 25 km', async ({ phone }) => {
    const placePage = waitForResultPage<PlaceSummary>(phone, '/places');

    await submitSearch(phone, 'lean-to by a lake near Kuopio');

    await expect(phone.getButton('Remove Lean-to')).toBeVisible();
    await expect(phone.getButton('Remove By water')).toBeVisible();
    await expect(phone.getButton('Remove Kuopio · 25 km')).toBeVisible();
    const expectedCount = runSql(`
        SELECT count(*) FROM places WHERE is_visible AND category = 'lean_to' AND near_water
        AND ST_Distance(position, ST_Point(${KUOPIO.lon}, ${KUOPIO.lat})::geography) <= 25000`);
    await expect(phone.getText(`${expectedCount} places, nearest first`)).toBeVisible();
    const { items } = await placePage;
    await expect(getResults(phone).first()).toContainText(items[0].name);
    for (const place of items) {
        expect(place).toMatchObject({ category: 'lean_to', nearWater: true });
        expect(getDistanceM(KUOPIO, place)).toBeLessThanOrEqual(25_000);
    }
});

test('spec check 3: "ski track with lights" lists only lit routes', async ({ phone }) => {
    const routePage = waitForResultPage<RouteSummary>(phone, '/routes');

    await submitSearch(phone, 'ski track with lights');

    const expectedCount = runSql(
        "SELECT count(*) FROM routes WHERE is_visible AND type = 'ski' AND lit",
    );
    await expect(phone.getText(new RegExp(`^${expectedCount} routes$`))).toBeVisible();
    for (const route of (await routePage).items) {
        expect(route).toMatchObject({ type: 'ski', lit: true });
    }
    await expect(getResults(phone).first()).toBeVisible();
    for (const row of await getResults(phone).all()) {
        await expect(row).toHaveAccessibleName(/, Ski track \d.*, Lit$/);
    }
});

test('Show on map opens the map with the same filters', async ({ phone }) => {
    await submitSearch(phone, 'laavu 10 km säteellä Kuopiosta');

    await phone.getButton('Show on map').click();

    await expect(phone.page.getByRole('tab', { name: 'Map' })).toHaveAttribute(
        'aria-selected',
        'true',
    );
    await expect(phone.getButton('Remove Kuopio · 10 km')).toBeVisible();
    await expect(phone.page.getByRole('checkbox', { name: 'Lean-to' })).toBeChecked();
});

test("a misspelt place's name finds that place first", async ({ phone }) => {
    const name = runSql("SELECT min(name) FROM places WHERE name LIKE '%lahden laavu'");

    await submitSearch(phone, name.replace('lahden', 'lahen'));

    await expect(getResults(phone).first()).toContainText(name);
});

test('scrolling loads results past the first page', async ({ phone }) => {
    await submitSearch(phone, 'ilmainen near Tampere');
    await getResults(phone).first().hover();
    const secondPage = phone.page.waitForResponse(/cursor=30/);

    await phone.page.mouse.wheel(0, 10_000);

    expect((await secondPage).status()).toBe(200);
});

test('a recent query survives a restart', async ({ phone }) => {
    await submitSearch(phone, 'bastu nära Åbo');
    // The write is asynchronous, and a restart would interrupt it.
    const readStoredQueries = () => window.preview.services.keyValues.getItem('recentQueries');
    await expect.poll(() => phone.page.evaluate(readStoredQueries)).not.toBeNull();

    await phone.launch();
    await phone.openTab('Search');

    await expect(phone.getButton('bastu nära Åbo')).toBeVisible();
});
