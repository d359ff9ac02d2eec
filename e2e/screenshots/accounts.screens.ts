import { createTestEmail, relaunchWithExpiredSession, signIn } from '../support/account';
import {
    addPhotos,
    createList,
    drawPhoto,
    findUnusedPlace,
    openPlace,
    writeReview,
} from '../support/content';
import { runSql } from '../support/environment';
import { expect, type Phone } from '../support/phone';
import { test } from './capture';

function insertReviews(placeId: string) {
    runSql(`
        WITH samples (name, stars, text) AS (VALUES
            ('Tunturisopuli', 5, 'Sheltered from the wind, with dry firewood and a new grate. The path is wet after rain.'),
            (NULL, 4, 'Lovely evening sun. Bring your own water.'),
            ('Melontaa', 5, ''), ('Kaamos', 3, 'Busy at weekends.')
        ), authors AS (
            INSERT INTO users (email, display_name, language)
            SELECT gen_random_uuid() || '@example.com', name, 'en' FROM samples RETURNING *
        )
        INSERT INTO reviews (id, place_id, author_id, stars, text, updated_at)
        SELECT gen_random_uuid(), ${placeId}, id, stars, text, now() - (6 - stars) * interval '9 days'
        FROM authors JOIN samples ON display_name IS NOT DISTINCT FROM name`);
}

function scrollToHeading(phone: Phone, name: string) {
    return phone.page
        .getByRole('heading', { name })
        .evaluate((element) =>
            element.scrollIntoView({ container: 'nearest' } as ScrollIntoViewOptions),
        );
}

test('account-sign-in', async ({ phone, capture }) => {
    await phone.openTab('Account');
    await capture('guest');
    await phone.openTab('Saved');
    await capture('saved-guest');
    await phone.getButton('Sign in').click();
    await capture('email');
    await phone.page.getByRole('textbox').fill(createTestEmail());
    await phone.getButton('Send code').click();
    await phone.page.getByRole('textbox', { name: 'Six-digit code' }).fill('654321');
    await expect(phone.getText('That is not the right code')).toBeVisible();
    await capture('wrong-code');
});

test('account-profile', async ({ phone, capture }) => {
    const { uid } = await signIn(phone);
    await phone.openTab('Account');
    await phone.getButton(/Add your name/).click();
    await phone.page.getByRole('textbox').fill('Tunturisopuli');
    await capture('name');
    await phone.getButton('Save').click();
    await phone.getButton(/Change name/).waitFor();
    await capture('profile');
    await capture('sign-out', phone.getButton('Sign out'));
    await capture('deletion', phone.getButton('Delete account'));
    await phone.getButton('Data and credits').click();
    await capture('credits');
    await relaunchWithExpiredSession(phone, uid);
    await phone.getButton('Back').click();
    await phone.setConnection('airplane');
    await phone.page.evaluate(() =>
        window.preview.services.outbox.enqueue({
            kind: 'review',
            place: { id: '1', name: 'Niittylahden laavu' },
            stars: 5,
            text: '',
        }),
    );
    await phone.openTab('Account');
    await capture('expired-with-queue');
});

test('account-lists', async ({ phone, capture }) => {
    const places = (['lean_to', 'sauna', 'campfire', 'kota'] as const).map(findUnusedPlace);
    const routeId = runSql('SELECT min(id) FROM routes WHERE lat BETWEEN 64 AND 65');
    const placeIds = places.map(({ id }) => id);
    await signIn(phone);
    await phone.openTab('Saved');
    await phone.getText('Plan your next trip').waitFor();
    await capture('empty');
    await createList(phone, 'Some day', []);
    await createList(phone, 'Saunas', [placeIds[1]]);
    await createList(phone, 'Autumn in Kainuu', placeIds, [routeId]);
    await capture('lists');
    await phone.getButton(/^Autumn in Kainuu/).click();
    await capture('list');
    await phone.getButton(new RegExp(`^${places[3].name}`)).click();
    await phone.getButton('Saved. Change lists').click();
    await capture('save');
});

test('account-lists-unavailable', async ({ phone, capture }) => {
    await phone.page.route('**/lists', () => undefined);
    await signIn(phone);
    await phone.openTab('Saved');
    await capture('loading');
    await phone.getButton('Retry').waitFor();
    await capture('failed');
    await phone.page.unroute('**/lists');
    const listId = await createList(phone, 'Some day', []);
    await phone.setConnection('airplane');
    await capture('offline');
    await phone.navigate('List', { listId });
    await capture('empty-list');
});

test('account-reviews', async ({ phone, capture }) => {
    const place = findUnusedPlace();
    insertReviews(place.id);
    await signIn(phone);
    await openPlace(phone, place);
    await addPhotos(phone, [0, 1, 2, 3, 4].map(drawPhoto));
    await phone.getButton('Photo 5 of 5').waitFor();
    await scrollToHeading(phone, 'Photos');
    await capture('sections');
    await phone.getButton('Photo 2 of 5').click();
    await capture('viewer');
    await phone.page.getByRole('button', { name: 'Back' }).last().click();
    await phone.setConnection('airplane');
    await addPhotos(phone, [drawPhoto(5)]);
    await phone.getButton('Write a review').click();
    await phone.page.getByRole('radio', { name: '4 stars' }).click();
    await capture('form');
    await writeReview(phone, '4 stars', 'Quiet, and the spring nearby was running.');
    await phone
        .getButton('Do not send')
        .evaluate((element) =>
            element.scrollIntoView({ container: 'nearest' } as ScrollIntoViewOptions),
        );
    await capture('queued');
});

test('account-reports', async ({ phone, capture }) => {
    await openPlace(phone, findUnusedPlace());
    await phone.getButton('Report issue').click();
    await capture('form');
    await phone.page.getByRole('radio', { name: 'Missing place' }).click();
    await phone.getButton('Send report').click();
    await capture('errors');
    await phone.getButton('Mark it on the map').click();
    await capture('pin');
    await phone.getButton('Place the pin here').click();
    await phone.page.getByRole('textbox').fill('A new kota on the shore');
    await capture('discard', phone.getButton('Back').last());
    await phone.getButton('Send report').click();
    await phone.getButton('Done').waitFor();
    await capture('confirmation');
});
