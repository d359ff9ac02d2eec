import { signIn } from '../support/account';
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
    await phone.getButton('Create link').click();
    await expect(phone.getButton('Continue')).toBeVisible();
    await capture('explanation');

    await phone.getButton('Continue').click();
    await phone.setConnection('airplane');
    await capture('blocked-and-offline');
});

test('sharing-active', async ({ phone, capture }) => {
    const { token } = await signIn(phone);
    await createLink(phone);
    await expect(phone.getText('Copied')).toBeHidden();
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
