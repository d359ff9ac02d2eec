import type { Page } from '@playwright/test';

import type { Schemas } from '../../app/src/api/types';
import { createTestEmail, TEST_LOGIN_CODE } from './account';
import { API_URL } from './environment';
import { expect, type Phone } from './phone';

export const POSITION = { lat: 62.8924, lon: 27.677 };
export const POSITION_TEXT = '62.89240, 27.67700';

export function sendRequest(method: string, path: string, sessionToken: string, body?: object) {
    return fetch(API_URL + path, {
        method,
        headers: { Authorization: `Bearer ${sessionToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
    });
}

/** Creates an account and a share of one hour through the API, in place of a phone. */
export async function createApiShare() {
    const email = createTestEmail();
    await sendRequest('POST', '/auth/codes', '', { email });
    const grant = await sendRequest('POST', '/auth/sessions', '', { email, code: TEST_LOGIN_CODE });
    const { token: sessionToken } = await grant.json();
    const response = await sendRequest('POST', '/shares', sessionToken, { durationHours: 1 });
    const { token, url }: Schemas['OwnedShare'] = await response.json();
    return {
        url,
        upload: (fields: Partial<Schemas['SharePositionInput']> = {}) =>
            sendRequest('PUT', `/shares/${token}/position`, sessionToken, {
                ...POSITION,
                recordedAt: new Date().toISOString(),
                accuracyM: 12,
                batteryLevel: 0.64,
                ...fields,
            }),
        stop: () => sendRequest('DELETE', `/shares/${token}`, sessionToken),
    };
}

export function getViewerHeading(viewer: Page) {
    return viewer.getByRole('heading', { level: 1 });
}

export async function waitForViewerMap(viewer: Page) {
    await expect(viewer.locator('#map[data-is-idle="true"]')).toBeVisible();
}

/** Creates a share of one hour on a phone that has not been asked for permissions yet. */
export async function createLink(phone: Phone) {
    await phone.navigate('ShareLocation');
    await phone.page.getByRole('radio', { name: '1 h', exact: true }).click();
    await phone.getButton('Create link').click();
    await phone.getButton('Continue').click();
    await phone.getButton('Copy link').click();
    await expect(phone.getText('Copied')).toBeVisible();
    return phone.page.evaluate(() => navigator.clipboard.readText());
}

export async function stopSharing(phone: Phone) {
    await phone.getButton('Stop').click();
    await phone.getButton('Stop sharing').click();
}
