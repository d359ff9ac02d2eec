import { relaunchWithExpiredSession, signIn } from '../support/account';
import { expect } from '../support/phone';
import { createLink, sendRequest } from '../support/sharing';
import { test } from './capture';

test('sharing-start', async ({ phone, capture }) => {
    await phone.navigate('ShareLocation');
    await capture('signed-out');

    await signIn(phone);
    await phone.page.getByRole('textbox', { name: 'Who is it for?' }).fill('Home');
    await capture('form');

    await phone.page.evaluate(() =>
        window.preview.standIns.tracking.adapters.locationTask.permission.setValue('denied'),
    );
    await capture('explanation', () => phone.page.getByRole('button').last().click());

    await phone.getButton('Create link').click();
    await phone.getButton('Continue').click();
    await phone.setConnection('airplane');
    await capture('blocked-and-offline');
});

test('sharing-active', async ({ phone, capture }) => {
    const { token } = await signIn(phone);
    await createLink(phone);
    await capture('active');

    await phone.navigate('Home');
    await capture('map');

    const label = 'The whole ski club and everyone at home in Sodankylä';
    await sendRequest('POST', '/shares', token, { durationHours: 24, label });
    await phone.navigate('ShareLocation');
    await expect(phone.getText(label)).toBeVisible();
    await phone.setConnection('airplane');
    await capture('offline-and-remote');

    await phone.getButton('Stop').first().click();
    await phone.getButton('Stop sharing').click();
    await capture('stopping');
});

test('sharing-faults', async ({ phone, capture }) => {
    const { uid } = await signIn(phone);
    await createLink(phone);
    await phone.getText('Position sent').waitFor();
    await phone.page.route('**/shares/*/position', (route) => route.abort());
    await phone.page.clock.setSystemTime(Date.now() + 10 * 60_000);
    await phone.getText('No recent position').waitFor();
    await capture('overdue');

    await phone.page.evaluate(() => {
        const { standIns, services } = window.preview;
        standIns.tracking.adapters.locationTask.start = () => Promise.reject(new Error('No GPS'));
        services.store.dispatch({
            type: 'preferences/updatePreferences',
            payload: { isBatteryMode: true },
        });
    });
    await phone.getButton('Open Settings').waitFor();
    await capture('task-failed');

    await relaunchWithExpiredSession(phone, uid);
    await phone.getButton('Send code').waitFor();
    await capture('sign-in-again');
    await phone.getButton('Back').click();
    await phone.navigate('ShareLocation');
    await capture('session-expired');
});
