import { getDistanceM } from '../app/src/domain/geometry';
import type { Directions } from '../app/src/services/directions/directionsService';
import { failDirections, findLeanToWithAccessPoint, typeOrigin } from './support/directions';
import { expect, test } from './support/phone';

const WALK_TEXT = /^then .+ on foot, in a straight line$/;

test('spec check 12: without location, directions ask for an origin and lead to the access point', async ({
    phone,
}) => {
    const place = await findLeanToWithAccessPoint();
    const accessPoint = { lat: place.accessLat!, lon: place.accessLon! };
    await phone.setLocationPermission('denied');
    await phone.navigate('PlaceDetail', { placeId: place.id });

    await phone.getButton('Directions').click();
    await expect(phone.getText('Location is not allowed')).toBeVisible();
    await typeOrigin(phone, 'Iisal');
    const response = phone.page.waitForResponse('**/directions?*');
    await phone
        .getButton(/^Iisalmi/)
        .first()
        .click();

    const { geometry, steps }: Directions = await (await response).json();
    const [lon, lat] = geometry.coordinates.at(-1)!;
    expect(getDistanceM(steps[0], { lat: 63.559, lon: 27.191 })).toBeLessThan(5000);
    expect(getDistanceM({ lat, lon }, accessPoint)).toBeLessThan(2);
    await expect(phone.getButton('Starting point: Iisalmi. Change')).toBeVisible();
    await expect(phone.getText(WALK_TEXT)).toBeVisible();
});

test('a failed request offers Retry in a toast', async ({ phone }) => {
    await failDirections(phone);
    await phone.navigate('Directions', { placeId: (await findLeanToWithAccessPoint()).id });
    const toast = phone.page.getByRole('alert').filter({ hasText: 'cannot be reached' });
    await expect(toast).toBeVisible();

    await phone.page.unrouteAll();
    await phone.getButton('Retry').last().click();

    await expect(phone.getText(WALK_TEXT)).toBeVisible();
});

test('the hand-off works when the request fails', async ({ phone }) => {
    const place = await findLeanToWithAccessPoint();
    await failDirections(phone);
    await phone.navigate('Directions', { placeId: place.id });
    await expect(phone.getText('No driving directions')).toBeVisible();

    await phone.getButton('Open in navigation app').click();

    const [url] = await phone.page.evaluate(() => window.preview.standIns.device.openedUrls);
    expect(url).toContain(`${place.accessLat!.toFixed(6)},${place.accessLon!.toFixed(6)}`);
});

test('offline, the bearing and distance stand in until the connection returns', async ({
    phone,
}) => {
    const place = await findLeanToWithAccessPoint();
    await phone.emitFix({ lat: place.lat - 0.018, lon: place.lon });
    await phone.navigate('PlaceDetail', { placeId: place.id });
    await expect(phone.getText(place.name).first()).toBeVisible();
    await phone.setConnection('airplane');

    await phone.getButton('Directions').click();

    await expect(phone.getText('In a straight line to the north')).toBeVisible();
    await expect(phone.getText(/^2\.0\skm$/)).toBeVisible();
    await phone.setConnection('wifi');
    await expect(phone.getText(WALK_TEXT)).toBeVisible();
});

test('going back from the origin picker keeps the directions', async ({ phone }) => {
    await phone.navigate('Directions', { placeId: (await findLeanToWithAccessPoint()).id });
    await phone.getButton('Starting point: My location. Change').click();

    await phone.getButton('Back').click();

    await expect(phone.getText(WALK_TEXT)).toBeVisible();
});
