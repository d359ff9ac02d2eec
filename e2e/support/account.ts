import { randomUUID } from 'node:crypto';

import { runSql } from './environment';
import type { Phone } from './phone';

/** The development server sends this code to every address at example.com. */
export const TEST_LOGIN_CODE = '123456';

export function createTestEmail() {
    return `hiker-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs the phone in, by default to a new account, without opening the Sign-in screen. */
export async function signIn(phone: Phone, email = createTestEmail()) {
    const credentials = await phone.page.evaluate(
        async ([address, code]) => {
            const { session } = window.preview.services;
            await session.requestCode(address);
            await session.signIn(address, code);
            const authorization = await session.getAuthorization();
            return { uid: session.user.getValue()!.uid, token: authorization!.split(' ')[1] };
        },
        [email, TEST_LOGIN_CODE],
    );
    return { email, ...credentials };
}

/** Fills in the Sign-in screen, which must be open. */
export async function completeSignIn(phone: Phone, email = createTestEmail()) {
    await phone.page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
    await phone.getButton('Send code').click();
    await phone.page.getByRole('textbox', { name: 'Six-digit code' }).fill(TEST_LOGIN_CODE);
}

/** The app is closed while the session ends, so that it gets its 401 after the restart. */
export async function relaunchWithExpiredSession(phone: Phone, uid: string) {
    await phone.page.goto('about:blank');
    runSql(`DELETE FROM user_sessions WHERE user_id = '${uid}'`);
    await phone.launch();
}
