import { findUnusedPlace } from '../support/content';
import { runSql } from '../support/environment';
import type { Phone } from '../support/phone';
import { test } from './capture';

async function openPlace(phone: Phone, condition: string) {
    const placeId = runSql(`SELECT min(id) FROM places WHERE ${condition}`);
    await phone.navigate('PlaceDetail', { placeId });
    await phone.getButton('Report issue').waitFor();
}

test('place', async ({ phone, capture }) => {
    await phone.setLocationPermission('granted');
    await openPlace(phone, "category = 'lean_to' AND firewood AND NOT wheelchair AND near_water");
    await capture('lean-to');
    await openPlace(phone, "access_type = 'reservation' AND keys_info <> '' AND access_lat > 0");
    await capture('reservable');
    await phone.expandSheet();
    await capture('expanded');
    await phone.navigate('PlaceDetail', { placeId: '999999999' });
    await phone.getButton('Retry').waitFor();
    await capture('not-found');
});

test('place-unavailable', async ({ phone, capture }) => {
    const { id: placeId } = findUnusedPlace();
    const placeUrl = `**/places/${placeId}`;
    await phone.page.route(placeUrl, () => undefined);
    await phone.navigate('PlaceDetail', { placeId });
    await capture('loading');
    await phone.page.route(placeUrl, (route) => route.abort());
    await phone.getText('Could not load').waitFor();
    await capture('failed');
    await phone.page.route(placeUrl, async (route) => {
        const response = await route.fetch();
        const place = await response.json();
        await route.fulfill({ response, json: { ...place, updatedAt: 'not a date' } });
    });
    await phone.getButton('Retry').click();
    await phone.getText('This screen stopped working').waitFor();
    await capture('crash');
});
