import { completeSignIn, signIn } from './support/account';
import { createList, findUnusedPlace } from './support/content';
import { runSql } from './support/environment';
import { showArea, tapMap, waitForMarkers } from './support/map';
import { expect, test } from './support/phone';

test('spec check 1: a guest reads a lean-to, and Save to list opens Sign-in', async ({ phone }) => {
    const place = findUnusedPlace();
    await showArea(phone, place, 200);
    await waitForMarkers(phone);

    await tapMap(phone, place);
    await expect(phone.page.getByRole('heading', { name: place.name })).toBeVisible();
    for (const field of ['Firewood', 'Overnight', 'Dogs', 'Wheelchair']) {
        await expect(phone.page.getByRole('group', { name: `${field}: ` })).toBeVisible();
    }
    await phone.getButton('Save to list').click();

    await expect(phone.page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    await expect(phone.getText('Sign in to save places and routes')).toBeVisible();
});

test('saving a route continues after sign-in, and its list opens offline', async ({ phone }) => {
    const [routeId, routeName] = runSql('SELECT id, name FROM routes ORDER BY id LIMIT 1').split(
        '|',
    );
    await phone.navigate('RouteDetail', { routeId });
    await phone.getButton('Save to list').click();
    await completeSignIn(phone);
    await phone.getButton('Create and save').click();
    await expect(phone.getButton('Saved. Change lists')).toBeVisible();

    await phone.setConnection('airplane');
    await phone.launch();
    await phone.openTab('Saved');
    await phone.getButton('Favourites, 1 route').click();

    await expect(phone.getText(routeName)).toBeVisible();
});

test('Undo puts a removed place back in its list', async ({ phone }) => {
    const place = findUnusedPlace();
    await signIn(phone);
    await phone.navigate('List', { listId: await createList(phone, 'Autumn', [place.id]) });

    await phone.getButton(`Remove ${place.name}`).click();
    await expect(phone.getButton(`Remove ${place.name}`)).toHaveCount(0);
    await phone.getButton('Undo').click();

    await expect(phone.getButton(`Remove ${place.name}`)).toBeVisible();
});

test('a revoked session opens Sign-in and loses no list', async ({ phone }) => {
    const { email, uid } = await signIn(phone);
    await createList(phone, 'Autumn', []);
    // The app is closed first, so that it gets its 401 after the restart.
    await phone.page.goto('about:blank');
    runSql(`DELETE FROM user_sessions WHERE user_id = '${uid}'`);

    await phone.launch();
    await expect(phone.page.getByRole('textbox', { name: 'E-mail address' })).toHaveValue(email);
    await phone.getButton('Back').click();
    await phone.openTab('Saved');

    await expect(phone.getButton(/^Autumn/)).toBeVisible();
});

test('deleting the account signs out and removes it', async ({ phone }) => {
    const { uid } = await signIn(phone);
    await phone.openTab('Account');

    await phone.getButton('Delete account').click();
    await phone.getButton('Delete for good').click();

    await expect(phone.getButton('Sign in')).toBeVisible();
    expect(runSql(`SELECT count(*) FROM users WHERE id = '${uid}'`)).toBe('0');
});
