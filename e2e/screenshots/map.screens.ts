import type { Page, PlaceSummary } from '../../app/src/api/types';
import {
    findCoincidentPlaces,
    readCamera,
    setFilters,
    showArea,
    tapMap,
    waitForMarkers,
    waitForStorage,
} from '../support/map';
import { expect, fetchJson, waitForMapIdle } from '../support/phone';
import { test } from './capture';

const KUOPIO = { lat: 62.8924, lon: 27.677 };
const NUUKSIO = { lat: 60.31, lon: 24.52 };
const GULF_OF_BOTHNIA = { lat: 61.8, lon: 19.8 };

test('map-zoom', async ({ phone, capture }) => {
    await waitForMarkers(phone);
    await capture('country');
    await showArea(phone, KUOPIO, 40_000);
    await capture('region');
    await showArea(phone, NUUKSIO, 5000);
    await capture('town');
    await showArea(phone, KUOPIO, 900);
    await capture('close');
});

test('map-sheets', async ({ phone, capture }) => {
    const { items } = await fetchJson<Page<PlaceSummary>>(
        `/places?category=lean_to&firewood=true&origin=${KUOPIO.lat},${KUOPIO.lon}`,
    );
    await waitForMarkers(phone);
    await phone.getButton('Locate me').click();
    await expect.poll(async () => (await readCamera(phone)).zoom).toBe(12);
    await showArea(phone, items[0], 500);
    await waitForMarkers(phone);
    await tapMap(phone, items[0]);
    await capture('tapped');
    await showArea(phone, KUOPIO, 8000);
    await phone.getButton('List').click();
    await capture('list');
    await phone.getButton('Map').click();

    const { position } = findCoincidentPlaces();
    await showArea(phone, position, 700);
    await tapMap(phone, position);
    await expect(phone.getText(/places at this spot/)).toBeVisible();
    await capture('chooser');
    await showArea(phone, GULF_OF_BOTHNIA, 5000);
    await phone.getButton('List').click();
    await capture('empty');
});

test('map-filters', async ({ phone, capture }) => {
    await phone.getButton('Filters').click();
    await expect(phone.getButton(/^Show [\d,]+ places$/)).toBeVisible();
    await capture('none');
    await phone.page.getByRole('checkbox', { name: 'Lean-to' }).click();
    await phone.page.getByRole('switch', { name: 'Firewood' }).click();
    await capture('attributes');
    await phone.getButton(/^Show [\d,]+ places$/).click();
    await capture('filtered');
    await setFilters(phone, { near: { name: 'Kuopio', ...KUOPIO, radiusKm: 25 } });
    await showArea(phone, KUOPIO, 25_000);
    await capture('near');
});

test('map-states', async ({ phone, capture }) => {
    await waitForMarkers(phone);
    await phone.setConnection('airplane');
    await waitForStorage(phone);
    await phone.launch();
    await waitForMarkers(phone);
    await capture('offline');
    await phone.getButton('List').click();
    await capture('offline-list');
    await phone.getButton('Map').click();
    await phone.setLocationPermission('blocked');
    await capture('denied', phone.getButton('Locate me'));
});

test('map-battery', async ({ phone, capture }) => {
    await waitForMarkers(phone);
    await capture('low-battery', () =>
        phone.page.evaluate(async () => {
            const { battery, isForeground } = window.preview.standIns.tracking.adapters;
            await window.preview.services.keyValues.removeItem('hasSuggestedBatteryMode');
            battery.setValue({ level: 0.15, isCharging: false });
            isForeground.setValue(false);
            await new Promise((resolve) => setTimeout(resolve));
            isForeground.setValue(true);
        }),
    );
    await capture('toast', phone.getButton('Turn on battery mode'));
});

test('map-first-launch', async ({ phone, capture }) => {
    await waitForMarkers(phone);
    await phone.page.route('**/markers/tiles/*', () => undefined);
    await phone.page.evaluate(() =>
        window.preview.services.database.run('DELETE FROM marker_tiles'),
    );
    await phone.launch();
    await expect(phone.getText('Loading places…')).toBeVisible();
    await capture('loading');
    await expect(phone.getText('Places not loaded')).toBeVisible({ timeout: 60_000 });
    await capture('failed');
    await phone.setConnection('airplane');
    await phone.launch();
    await expect(phone.getText('Places not loaded')).toBeVisible();
    await waitForMapIdle(phone.page);
    await phone.getButton('List').click();
    await capture('offline');
});
