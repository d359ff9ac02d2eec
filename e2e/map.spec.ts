import type { Page, PlaceSummary, RouteSummary } from '../app/src/api/types';
import { getDistanceM } from '../app/src/domain/geometry';
import { runSql } from './support/environment';
import {
    findCoincidentPlaces,
    readCamera,
    setFilters,
    showArea,
    tapMap,
    waitForMarkers,
    waitForStorage,
} from './support/map';
import { KUOPIO } from './support/offline';
import { expect, fetchJson, type Phone, test } from './support/phone';

async function fetchCount(path: string) {
    return (await fetchJson<Page<unknown>>(path)).totalCount;
}

function formatCount(count: number) {
    return count.toLocaleString('en-GB');
}

async function expectCountInView(phone: Phone, count: number) {
    await expect(phone.getText(`${formatCount(count)} places in view`)).toBeVisible();
}

/** Returns a lean-to with no other marker within 300 m. */
function findLoneLeanTo() {
    const id = runSql(`
        SELECT id FROM places AS place
        WHERE is_visible AND category = 'lean_to' AND lat > 66
            AND NOT EXISTS (SELECT FROM places WHERE is_visible AND id <> place.id
                AND ST_DWithin(position, place.position, 300))
            AND NOT EXISTS (SELECT FROM routes WHERE is_visible
                AND ST_DWithin(position, place.position, 300))
        ORDER BY id LIMIT 1`);
    return fetchJson<PlaceSummary>(`/places/${id}`);
}

test('the clusters of the whole country add up to every place and route', async ({ phone }) => {
    await expectCountInView(phone, (await fetchCount('/places')) + (await fetchCount('/routes')));
});

test('filters count like the API, can include not known and survive a restart', async ({
    phone,
}) => {
    const query = '/places?category=lean_to&firewood=true';
    const knownCount = await fetchCount(query);
    const totalCount = await fetchCount(`${query}&includeUnknown=true`);
    await phone.page.getByRole('checkbox', { name: 'Lean-to' }).click();
    await phone.getButton('Filters, 1 on').click();
    await phone.page.getByRole('switch', { name: 'Firewood' }).click();
    await phone.getButton(`Show ${formatCount(knownCount)} places`).click();
    await expectCountInView(phone, knownCount);

    await phone.getButton(`Include ${formatCount(totalCount - knownCount)} not known`).click();
    await expectCountInView(phone, totalCount);

    await waitForStorage(phone);
    await phone.launch();
    await expectCountInView(phone, totalCount);
});

test('a tap on a cluster zooms to its members', async ({ phone }) => {
    await waitForMarkers(phone);
    await setFilters(phone, { near: { name: 'Kuopio', ...KUOPIO, radiusKm: 10 } });

    await tapMap(phone, KUOPIO);

    await expect.poll(async () => (await readCamera(phone)).zoom).toBeGreaterThan(8);
    expect(getDistanceM((await readCamera(phone)).center, KUOPIO)).toBeLessThan(5000);
});

test('a marker opens its place sheet, also without a network', async ({ phone }) => {
    const place = await findLoneLeanTo();
    await waitForMarkers(phone);
    await phone.setConnection('airplane');
    await showArea(phone, place, 500);

    await tapMap(phone, place);
    await expect(phone.getButton('Directions')).toBeVisible();
    await expect(phone.getText('You are offline')).toBeVisible();

    await phone.setConnection('wifi');
    await expect(phone.page.getByRole('heading', { name: place.name })).toBeVisible();
});

test('places that cover each other open a chooser', async ({ phone }) => {
    const { position, name } = findCoincidentPlaces();
    await waitForMarkers(phone);
    await showArea(phone, position, 700);

    await tapMap(phone, position);
    await phone.page.getByRole('button', { name }).first().click();

    await expect(phone.page.getByRole('heading', { name })).toBeVisible();
});

test("a route's marker opens Route detail", async ({ phone }) => {
    const { items } = await fetchJson<Page<RouteSummary>>('/routes?type=bike&origin=68,25&limit=1');
    await waitForMarkers(phone);
    await setFilters(phone, { routeTypes: ['bike'] });
    await showArea(phone, items[0], 500);

    await tapMap(phone, items[0]);

    await expect(phone.page.getByRole('heading', { name: items[0].name })).toBeVisible();
});

test('the list starts with the place nearest to the user', async ({ phone }) => {
    const { items } = await fetchJson<Page<PlaceSummary>>(
        `/places?category=sauna&origin=${KUOPIO.lat},${KUOPIO.lon}&limit=1`,
    );
    await waitForMarkers(phone);
    await setFilters(phone, { categories: ['sauna'] });
    await phone.getButton('Locate me').click();
    await expect.poll(async () => (await readCamera(phone)).zoom).toBe(12);
    await showArea(phone, KUOPIO, 50_000);

    await phone.getButton('List').click();

    await expect(phone.getButton(/, Sauna · /).first()).toContainText(items[0].name);
});

test('a launch without a network restores the camera and the markers', async ({ phone }) => {
    await waitForMarkers(phone);
    await showArea(phone, KUOPIO, 20_000);
    const camera = await readCamera(phone);
    const title = await phone.getText(/places in view$/).innerText();
    await phone.setConnection('airplane');
    await waitForStorage(phone);

    await phone.launch();

    await expect(phone.getText(title)).toBeVisible();
    expect((await readCamera(phone)).zoom).toBeCloseTo(camera.zoom);
});

test('a failed request offers Retry and keeps the markers', async ({ phone }) => {
    await waitForMarkers(phone);
    const title = await phone.getText(/places in view$/).innerText();
    await waitForStorage(phone);
    await phone.page.route('**/dataset', (route) => route.abort());

    await phone.launch();

    await expect(phone.getButton('Retry')).toBeVisible();
    await expect(phone.getText(title)).toBeVisible();
});

test('Locate me explains a denied permission', async ({ phone }) => {
    await phone.setLocationPermission('blocked');

    await phone.getButton('Locate me').click();

    await expect(phone.getText('Tuvalle cannot see where you are')).toBeVisible();
    await expect(phone.getButton('Open Settings')).toBeVisible();
});

test('scrolling the list loads names past its first page', async ({ phone }) => {
    const { items } = await fetchJson<Page<PlaceSummary>>(
        `/places?category=sauna&origin=${KUOPIO.lat},${KUOPIO.lon}&limit=1&cursor=70`,
    );
    await phone.setLocationPermission('granted');
    await phone.launch();
    await setFilters(phone, { categories: ['sauna'] });
    await waitForMarkers(phone);
    await phone.getButton('List').click();
    await phone.expandSheet();

    await expect(async () => {
        await phone.page.mouse.move(195, 500);
        await phone.page.mouse.wheel(0, 500);
        await expect(phone.getText(items[0].name).first()).toBeAttached({ timeout: 700 });
    }).toPass({ timeout: 60_000 });
});

test("a route's line opens Route detail", async ({ phone }) => {
    const [name, lat, lon] = runSql(`
        SELECT name, ST_Y(point), ST_X(point)
        FROM routes, ST_LineInterpolatePoint(ST_GeometryN(geometry, 1), 0.25) AS point
        WHERE type = 'bike' AND lat > 67 AND length_m > 5000 ORDER BY id LIMIT 1`).split('|');
    const position = { lat: Number(lat), lon: Number(lon) };
    await waitForMarkers(phone);
    await setFilters(phone, { routeTypes: ['bike'] });
    await showArea(phone, position, 500);

    await expect(async () => {
        await tapMap(phone, position);
        await expect(phone.page.getByRole('heading', { name })).toBeVisible({ timeout: 5000 });
    }).toPass({ timeout: 60_000 });
});
