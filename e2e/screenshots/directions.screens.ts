import { failDirections, findLeanToWithAccessPoint, typeOrigin } from '../support/directions';
import { runSql } from '../support/environment';
import { expect } from '../support/phone';
import { test } from './capture';

test('directions', async ({ phone, capture }) => {
    await phone.navigate('Directions', { placeId: (await findLeanToWithAccessPoint()).id });
    await expect(phone.getText(/on foot/)).toBeVisible({ timeout: 40_000 });
    await capture('overview');
    await phone.getText(/on foot/).click();
    await capture('walk');

    // The nearest place to a point in the open water of Kallavesi is on an island.
    const placeId = runSql(
        'SELECT id FROM places ORDER BY position <-> ST_Point(27.93, 62.8, 4326)::geography LIMIT 1',
    );
    await phone.navigate('Directions', { placeId });
    await expect(phone.getText(/by car/)).toBeVisible();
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
    await phone.launch();
    await failDirections(phone);
    await phone.navigate('Directions', { placeId });
    await expect(phone.getText('No driving directions')).toBeVisible();
    await capture('failed');
    await phone.setConnection('airplane');
    await capture('offline');
});
