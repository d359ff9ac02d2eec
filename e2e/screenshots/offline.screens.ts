import { getBoundsAround } from '../../app/src/domain/geometry';
import { MAX_AREA_COUNT } from '../../app/src/domain/offline/limits';
import { signIn } from '../support/account';
import { showArea } from '../support/map';
import {
    addArea,
    downloadArea,
    findHikingRoute,
    findLeanTo,
    getAreaCard,
    KUOPIO,
    postReadyArea,
    stallTilesAt,
} from '../support/offline';
import { expect } from '../support/phone';
import { test } from './capture';

const NUUKSIO = { lat: 60.31, lon: 24.5 };
const KOLI = { lat: 63.09, lon: 29.8 };
const REPOVESI = { lat: 61.18, lon: 26.88 };
const SAARISELKA = { lat: 68.25, lon: 28.1 };

test('offline-areas', async ({ phone, capture }) => {
    await phone.openTab('Offline');
    await capture('signed-out');
    const { token } = await signIn(phone);
    await expect(phone.getButton('Add area')).toBeVisible();
    await capture('empty');

    await downloadArea(phone, 'Nuuksio', NUUKSIO, 8000);
    await phone.page.clock.setSystemTime(Date.now() + 31 * 24 * 60 * 60 * 1000);
    await stallTilesAt(phone, 20);
    await addArea(phone, 'Koli', KOLI);
    await expect(getAreaCard(phone, 'Koli')).toContainText('20%');
    await phone.setConnection('airplane');
    await expect(getAreaCard(phone, 'Koli')).toContainText('Connection lost');
    await phone.setConnection('wifi');
    await stallTilesAt(phone, null);
    await downloadArea(phone, 'Urho Kekkonen park', SAARISELKA, 30_000);
    await stallTilesAt(phone, 60);
    await addArea(phone, 'Repovesi', REPOVESI);
    await expect(getAreaCard(phone, 'Repovesi')).toContainText('60%');
    await capture('list');

    await addArea(phone, 'Kuopio', KUOPIO);
    await postReadyArea(token, 'Pallas', getBoundsAround({ lat: 68.05, lon: 24.05 }, 10_000));
    await phone.page.evaluate(() => window.preview.services.offlineAreas.synchronize());
    await phone.getButton('Options for Repovesi').click();
    await capture('menu');
});

test('offline-unavailable', async ({ phone, capture }) => {
    await phone.page.route('**/offline-areas', (route) => route.abort());
    const { token } = await signIn(phone);
    await phone.openTab('Offline');
    await phone.getButton('Retry').waitFor();
    await capture('failed');
    await phone.page.unroute('**/offline-areas');
    for (let number = 1; number <= MAX_AREA_COUNT; number++) {
        await postReadyArea(token, `Kuopio ${number}`, getBoundsAround(KUOPIO, 5000));
    }
    await phone.getButton('Retry').click();
    await phone.getText('10 of 10 areas').waitFor();
    await capture('limit', phone.getButton('Add area'));
});

test('offline-add-area', async ({ phone, capture }) => {
    await signIn(phone);
    await phone.openTab('Offline');
    await phone.getButton('Add area').click();
    await expect(phone.page.getByRole('group', { name: /^Places: \d/ })).toBeVisible();
    await capture('selection');
    await phone.getButton('Continue').click();
    await capture('confirmation');
    await phone.getButton('Cancel').click();
    await phone.getButton('Back').click();

    const line = { type: 'MultiLineString' as const, coordinates: [] };
    await phone.navigate('AddArea', {
        bounds: getBoundsAround(KUOPIO, 150_000),
        name: 'Savo',
        line,
    });
    await capture('too-large');
    await phone.getButton('Back').click();

    await phone.navigate('RouteDetail', { routeId: (await findHikingRoute(KOLI)).id });
    await phone.getButton(/^Download for offline use/).click();
    await capture('route');
});

test('offline-map', async ({ phone, capture }) => {
    await signIn(phone);
    await downloadArea(phone, 'Kuopio', KUOPIO, 8000);
    await phone.setConnection('airplane');
    await phone.launch();
    await showArea(phone, KUOPIO, 10_000);
    await capture('inside');
    await showArea(phone, { lat: KUOPIO.lat + 0.18, lon: KUOPIO.lon }, 14_000);
    await capture('outside');
    await phone.navigate('PlaceDetail', { placeId: (await findLeanTo(NUUKSIO)).id });
    await capture('place-not-downloaded');
    await phone.navigate('Home', { screen: 'Offline' });
    await capture('no-connection', phone.getButton('Add area'));
});
