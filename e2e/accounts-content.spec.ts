import { randomUUID } from 'node:crypto';

import type { PlaceDetail } from '../app/src/api/types';
import { getDistanceM } from '../app/src/domain/geometry';
import { signIn } from './support/account';
import { addPhotos, drawPhoto, findUnusedPlace, openPlace, writeReview } from './support/content';
import { runSql } from './support/environment';
import { expect, fetchJson, test, waitForMapIdle } from './support/phone';

test('spec check 10: a review written offline is posted once on reconnect', async ({ phone }) => {
    const place = findUnusedPlace();
    const getRatingCount = async () =>
        (await fetchJson<PlaceDetail>(`/places/${place.id}`)).ratingCount;
    await signIn(phone);
    await openPlace(phone, place);
    await phone.setConnection('airplane');

    await phone.getButton('Write a review').click();
    await writeReview(phone, '4 stars', 'Dry firewood.');
    await expect(phone.getText('Waiting to be sent')).toBeVisible();
    expect(await getRatingCount()).toBe(0);
    await phone.setConnection('wifi');

    await expect(phone.getText('★ 4.0 (1)')).toBeVisible();
    await expect(phone.getText('Dry firewood.')).toHaveCount(1);
    await expect(phone.getText(/Waiting to be sent|Sending/)).toHaveCount(0);
    expect(await getRatingCount()).toBe(1);
});

test('spec check 11: a guest reports a missing place with a map pin', async ({ phone }) => {
    const position = { lat: 64.2, lon: 27.7 };
    const text = `A new kota ${randomUUID()}`;
    await phone.setLocationPermission('granted');
    await phone.emitFix(position);
    await phone.openTab('Account');

    await phone.getButton('Report a missing place').click();
    await phone.page.getByRole('textbox', { name: 'What is there?' }).fill(text);
    await phone.getButton('Mark it on the map').click();
    await waitForMapIdle(phone.page);
    await phone.getButton('Go to my position').click();
    await phone.getButton('Place the pin here').click();
    await phone.getButton('Send report').click();

    await expect(phone.getText(/Report (sent|saved)/)).toBeVisible();
    const selectReport = (columns: string) =>
        runSql(`SELECT ${columns} FROM reports WHERE text = '${text}'`);
    await expect.poll(() => selectReport('type, status, reporter_id')).toBe('missing_place|open|');
    const [lat, lon] = selectReport('lat, lon').split('|').map(Number);
    expect(getDistanceM({ lat, lon }, position)).toBeLessThan(5);
});

test('photos queued offline survive a restart, and a refused one blocks no other', async ({
    phone,
}) => {
    const place = findUnusedPlace();
    const textFile = { ...drawPhoto(0), buffer: Buffer.from('not an image') };
    await signIn(phone);
    await openPlace(phone, place);
    await phone.setConnection('airplane');
    await addPhotos(phone, [textFile, drawPhoto(1), drawPhoto(2)]);
    await expect(phone.getText('Waiting to be sent')).toHaveCount(3);

    await phone.launch();
    await phone.setConnection('wifi');
    await openPlace(phone, place);

    await expect(phone.getButton('Photo 2 of 2')).toBeVisible();
    await expect(phone.getText('The file is not a JPEG, PNG or WebP photo.')).toBeVisible();
});

test('the author deletes a photo in the viewer', async ({ phone }) => {
    await signIn(phone);
    await openPlace(phone, findUnusedPlace());
    await addPhotos(phone, [drawPhoto(0)]);

    await phone.getButton('Photo 1 of 1').click();
    await phone.getButton('Delete photo').click();
    await phone.getButton('Delete').click();

    await expect(phone.getButton('Add photo')).toBeVisible();
    await expect(phone.getText('No photos yet.')).toBeVisible();
});
