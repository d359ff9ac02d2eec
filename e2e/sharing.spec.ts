import type { Page } from '@playwright/test';

import { signIn } from './support/account';
import { runSql } from './support/environment';
import { expect, test as phoneTest } from './support/phone';
import {
    createLink,
    getViewerHeading,
    POSITION,
    POSITION_TEXT,
    sendRequest,
    stopSharing,
} from './support/sharing';

interface OpenShare {
    token: string;
    sessionToken: string;
    /** The link, open in another browser and showing the position. */
    viewer: Page;
}

const test = phoneTest.extend<{ share: OpenShare }>({
    share: async ({ phone, browser }, provide) => {
        const { token: sessionToken } = await signIn(phone);
        await phone.emitFix(POSITION);
        const url = await createLink(phone);
        const viewer = await browser.newPage();
        await viewer.goto(url);
        await expect(viewer.getByText(POSITION_TEXT)).toBeVisible();
        await provide({ token: url.split('/s/')[1], sessionToken, viewer });
        await viewer.close();
    },
});

test('spec check 8: Stop ends the share in the viewer', async ({ phone, share: { viewer } }) => {
    await stopSharing(phone);

    await expect(getViewerHeading(viewer)).toHaveText('Sharing ended');
    await expect(viewer.getByText(POSITION_TEXT)).toHaveCount(0);
    await viewer.reload();
    await expect(getViewerHeading(viewer)).toHaveText('Sharing ended');
});

test('spec check 9: a share is over a minute after its expiry', async ({ share }) => {
    const { token, sessionToken, viewer } = share;

    runSql(
        `UPDATE location_shares SET expires_at = now() - interval '1 minute' WHERE token = '${token}'`,
    );
    await viewer.reload();

    await expect(getViewerHeading(viewer)).toHaveText('Sharing ended');
    const position = { ...POSITION, recordedAt: new Date().toISOString() };
    const response = await sendRequest('PUT', `/shares/${token}/position`, sessionToken, position);
    expect(response.status).toBe(409);
});

test('a stop made offline closes the link after a restart', async ({
    phone,
    share: { viewer },
}) => {
    await phone.setConnection('airplane');
    await stopSharing(phone);
    await expect(phone.getText('The link closes when you are back online')).toBeVisible();
    await phone.launch();
    await expect(phone.getButton('Your link is not closed yet')).toBeVisible();

    await phone.setConnection('mobile');

    await expect(getViewerHeading(viewer)).toHaveText('Sharing ended');
});
