import { containsPosition, getBoundsAround } from '../app/src/domain/geometry';
import { signIn } from './support/account';
import { API_URL } from './support/environment';
import { showArea, tapMap, waitForMarkers, waitForStorage } from './support/map';
import {
    addArea,
    downloadArea,
    dragPointer,
    findHikingRoute,
    findLeanTo,
    getAreaCard,
    KUOPIO,
    postReadyArea,
    stallTilesAt,
} from './support/offline';
import { expect, type Phone, test } from './support/phone';
import { getResults, submitSearch } from './support/search';

const HELSINKI = { lat: 60.17, lon: 24.94 };

/** The preview's base map stays reachable, because it stands for the downloaded tiles. */
async function restartWithoutApi(phone: Phone) {
    await waitForStorage(phone);
    await phone.setConnection('airplane');
    await phone.page.route(
        ({ origin, pathname }) => origin === API_URL && !/map-style|basemap/.test(pathname),
        (route) => route.abort(),
    );
    await phone.launch();
}

async function confirmSelection(phone: Phone, name: string) {
    await phone.getButton('Continue').click();
    await phone.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await phone.getButton('Download').click();
    await expect(getAreaCard(phone, name)).toContainText('Ready');
    expect(await phone.getText('is ready for offline use').count()).toBe(0);
}

test('spec check 6: a downloaded area opens after a restart in airplane mode', async ({
    phone,
}) => {
    const place = await findLeanTo(KUOPIO);
    await signIn(phone);
    await showArea(phone, place, 2000);
    await phone.openTab('Offline');
    await phone.getButton('Add area').click();
    await expect(phone.page.getByRole('group', { name: /^Places: [1-9]/ })).toBeVisible();
    await confirmSelection(phone, 'Puijo');

    await restartWithoutApi(phone);

    const [pack] = await phone.page.evaluate(() =>
        Object.values(window.preview.standIns.offline.regions.getValue()),
    );
    expect([containsPosition(pack.bounds, place), pack.completedCount]).toEqual([
        true,
        pack.requiredCount,
    ]);
    await showArea(phone, place, 300);
    await waitForMarkers(phone);
    await tapMap(phone, place);
    await expect(phone.page.getByRole('heading', { name: place.name })).toBeVisible();
    await expect(phone.getText(/^Source: /)).toBeVisible();
    await expect(phone.getText('Not downloaded')).toBeHidden();

    await showArea(phone, HELSINKI, 5000);
    await phone.getButton('Not downloaded · show area').click();
    await expect(phone.getText('Not downloaded')).toBeHidden();

    await phone.navigate('PlaceDetail', { placeId: (await findLeanTo(HELSINKI)).id });
    await expect(phone.getText(/^Not downloaded\. /)).toBeVisible();
});

test('spec check 7: with 10 ready areas, Add area shows the limit', async ({ phone }) => {
    const { token } = await signIn(phone);
    for (let number = 1; number <= 10; number++) {
        await postReadyArea(token, `Area ${number}`, getBoundsAround(KUOPIO, 5000));
    }
    await phone.openTab('Offline');
    await expect(phone.getText(/^10 of 10 areas/)).toBeVisible();
    await expect(getAreaCard(phone, 'Area 10')).toContainText('Not on this phone');

    await phone.getButton('Add area').click();

    await expect(phone.getText('You have 10 areas')).toBeVisible();
    await expect(phone.getButton('Continue')).toBeHidden();
});

test('a route downloaded from its details can be found and followed offline', async ({ phone }) => {
    const route = await findHikingRoute(KUOPIO);
    await signIn(phone);
    await phone.navigate('RouteDetail', { routeId: route.id });
    await phone.getButton(/^Download for offline use/).click();
    await confirmSelection(phone, 'Weekend');
    await phone.setLocationPermission('granted');
    await phone.emitFix({ lat: route.lat, lon: route.lon });

    await restartWithoutApi(phone);
    await submitSearch(phone, route.name.toUpperCase().replaceAll('Ä', 'A').replaceAll('Ö', 'O'));
    await getResults(phone).filter({ hasText: route.name }).first().click();

    await expect(phone.getText('Available offline')).toBeVisible();
    await phone.getButton('Start following').click();
    await expect(phone.getText(/^Remaining$/)).toBeVisible();
});

test('a download interrupted at 40% resumes after a restart', async ({ phone }) => {
    await signIn(phone);
    await phone.openTab('Offline');
    await stallTilesAt(phone, 40);
    await addArea(phone, 'Puijo', KUOPIO, 3000);
    await expect(getAreaCard(phone, 'Puijo')).toContainText('Downloading 40%');
    await waitForStorage(phone);

    await phone.launch();
    await phone.openTab('Offline');

    await expect(getAreaCard(phone, 'Puijo')).toContainText('Ready');
});

test('the frame can be drawn and resized, and mobile data asks first', async ({ phone }) => {
    await signIn(phone);
    await phone.setConnection('mobile');
    await phone.navigate('AddArea');
    const dimensions = phone.getText(/ × /);
    await expect(dimensions).toHaveText(/^24\.0.km × 24\.0.km$/);

    // The frame starts 334 pt wide, so 167 pt are 12 km.
    await phone.getButton('Draw a new area').click();
    await dragPointer(phone, [100, 200], [267, 367]);
    await expect(dimensions).toHaveText(/^1[12]\.\d.km × 1[12]\.\d.km$/);
    await dragPointer(phone, [267, 367], [267, 534]);
    await expect(dimensions).toHaveText(/^1[12]\.\d.km × 2[34]\.\d.km$/);

    await phone.getButton('Continue').click();
    await expect(phone.getText('Download on mobile data?')).toBeVisible();
});

test('an area goes stale after 30 days, and Update makes it ready again', async ({ phone }) => {
    await signIn(phone);
    await downloadArea(phone, 'Puijo', KUOPIO, 3000);
    await waitForStorage(phone);
    await phone.page.clock.setSystemTime(Date.now() + 31 * 24 * 60 * 60 * 1000);
    await phone.launch();
    await phone.openTab('Offline');
    await expect(getAreaCard(phone, 'Puijo')).toContainText('Usable · update available');

    await phone.getButton('Update').click();

    await expect(getAreaCard(phone, 'Puijo')).toContainText('Ready');
});

test('an area can be renamed and deleted from its menu', async ({ phone }) => {
    await signIn(phone);
    await downloadArea(phone, 'Puijo', KUOPIO, 3000);

    await phone.getButton('Options for Puijo').click();
    await phone.getButton('Rename').click();
    await phone.page.getByRole('textbox', { name: 'Name' }).fill('Home');
    await phone.getButton('Save').click();
    await phone.getButton('Options for Home').click();
    await phone.getButton('Delete').click();
    await expect(phone.getText('Delete Home?')).toBeVisible();
    await phone.getButton('Delete').click();

    await expect(phone.getText('Take the map with you')).toBeVisible();
});
