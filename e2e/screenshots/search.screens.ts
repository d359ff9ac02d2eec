import { getResults, submitSearch } from '../support/search';
import { test } from './capture';

test('search', async ({ phone, capture }) => {
    await submitSearch(phone, 'cosy lean-to by a lake near Kuopio');
    await getResults(phone).first().waitFor();
    await capture('results');
    await phone.getButton('Radius').click();
    await capture('radius');
    await phone.page.getByRole('radio', { name: '10 km' }).click();
    await phone.getButton('Clear search').click();
    await phone.getButton('Clear').waitFor();
    await capture('start');
    await phone.page.getByRole('searchbox').fill('pyhä');
    await phone
        .getButton(/^Pyhä.*, /)
        .first()
        .waitFor();
    await capture('suggestions');
});

test('search-locations', async ({ phone, capture }) => {
    await submitSearch(phone, 'laavut ja ladut Pyhäjärvellä');
    await getResults(phone).first().waitFor();
    await capture('ambiguous');
    await phone.getButton('3 others').click();
    await capture('namesakes');
    await phone.getText('Lake · Säkylä, Satakunta').click();
    await submitSearch(phone, 'sauna near Kuopoi');
    await phone.getText('Did you mean').waitFor();
    await capture('not-found');
    await phone.setLocationPermission('blocked');
    await submitSearch(phone, 'sauna near me');
    await phone.getText('Location is off for Tuvalle').waitFor();
    await capture('denied');
});

test('search-failures', async ({ phone, capture }) => {
    await submitSearch(phone, 'accessible sauna with firewood within 5 km of Utsjoki');
    await phone.getText('Nothing found').waitFor();
    await capture('no-results');
    await phone.getButton('Clear search').click();
    await phone.page.route('**/search/parse', (route) => route.abort());
    await submitSearch(phone, 'niitylahden');
    await getResults(phone).first().waitFor();
    await capture('fallback');
    await phone.setConnection('airplane');
    await submitSearch(phone, 'Hanhilammen');
    await phone.getText('You are offline').first().waitFor();
    await capture('offline');
    await phone.getButton('Clear search').click();
    await capture('offline-start');
});
