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
