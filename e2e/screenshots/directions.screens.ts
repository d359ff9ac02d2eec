import type { Page, PlaceSummary } from '../../app/src/api/types';
import type { Directions } from '../../app/src/services/directions/directionsService';
import { failDirections, findLeanToWithAccessPoint, typeOrigin } from '../support/directions';
import { expect, fetchJson } from '../support/phone';
import { test } from './capture';

async function findIslandPlaceId() {
    const { items } = await fetchJson<Page<PlaceSummary>>('/places?near=62.8,27.93&radiusKm=15');
    for (const { id, lat, lon } of items) {
        const path = `/directions?from=62.89,27.68&to=${lat},${lon}`;
        if ((await fetchJson<Directions>(path)).crossesWater) {
            return id;
        }
    }
    throw new Error('No sample place within 15 km of 62.8,27.93 lies across water');
}

test('directions', async ({ phone, capture }) => {
    await phone.navigate('Directions', { placeId: (await findLeanToWithAccessPoint()).id });
    await expect(phone.getText(/on foot/)).toBeVisible();
    await capture('overview');
    await phone.getText(/on foot/).click();
    await capture('walk');

    await phone.navigate('Directions', { placeId: await findIslandPlaceId() });
    await expect(phone.getText(/^Water lies/)).toBeVisible();
    await capture('island');
    await phone.page.mouse.move(195, 482);
    await phone.page.mouse.down();
    await phone.page.mouse.move(195, 40, { steps: 12 });
    await phone.page.mouse.up();
    await capture('steps');
});

test('directions-origin', async ({ phone, capture }) => {
    await phone.setLocationPermission('blocked');
    await phone.navigate('Directions', { placeId: (await findLeanToWithAccessPoint()).id });
    await expect(phone.getText('Location is not allowed')).toBeVisible();
    await capture('denied');
    await typeOrigin(phone, 'Kuo');
    await expect(phone.getButton(/^Kuopio/).first()).toBeVisible();
    await capture('suggestions');
    await typeOrigin(phone, 'Qxz');
    await capture('no-match');
    await phone.setConnection('airplane');
    await capture('offline-without-location');
});

test('directions-unavailable', async ({ phone, capture }) => {
    const { id: placeId } = await findLeanToWithAccessPoint();
    await phone.page.route('**/directions?*', () => undefined);
    await phone.navigate('Directions', { placeId });
    await capture('loading');
    await failDirections(phone);
    await expect(phone.getText('No driving directions')).toBeVisible();
    await capture('failed');
    await phone.setConnection('airplane');
    await capture('offline');
});
