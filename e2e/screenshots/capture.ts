import type { CDPSession, Locator, Page } from '@playwright/test';

import { expect, test as phoneTest, waitForMapIdle } from '../support/phone';
import { ContactSheet } from './contactSheet';
import { getVariantName, type Variant, APP_VARIANTS } from './variants';

const LAYOUT_SETTLE_MS = 400;

/**
 * What opens a dialog or a toast: a control to tap, or a function that uses no English text.
 * Their text is translated as they open, so they are opened again for each variant.
 */
type Trigger = Locator | (() => Promise<unknown>);

type Capture = (state: string, trigger?: Trigger) => Promise<void>;

async function applyVariant(page: Page, devTools: CDPSession, variant: Variant) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
    await page.setViewportSize({ width: variant.width, height: variant.height });
    await page.evaluate(async ({ language, appearance, fontScale }) => {
        await window.preview.setFontScale(fontScale);
        window.preview.services.store.dispatch({
            type: 'preferences/updatePreferences',
            payload: { language, appearance },
        });
    }, variant);
    await waitForLayout(page);
}

async function waitForLayout(page: Page) {
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await waitForMapIdle(page);
}

async function resolveTrigger(trigger: Trigger): Promise<() => Promise<unknown>> {
    if (typeof trigger === 'function') {
        return trigger;
    }
    // A locator finds its element by English text, and a handle keeps it in any language.
    const element = (await trigger.elementHandle())!;
    return () => element.dispatchEvent('click');
}

/** `capture(state)` saves what the screen shows in each variant, and returns to English. */
export const test = phoneTest.extend<{ capture: Capture }>({
    capture: async ({ phone: { page }, browser }, provide, { title }) => {
        const sheet = new ContactSheet(title);
        const devTools = await page.context().newCDPSession(page);
        await applyVariant(page, devTools, APP_VARIANTS[0]);
        await provide(async (state, trigger) => {
            await expect(page.getByTestId('toast')).toBeHidden();
            const openPopup = trigger && (await resolveTrigger(trigger));
            for (const variant of APP_VARIANTS) {
                await applyVariant(page, devTools, variant);
                if (openPopup) {
                    await openPopup();
                    await page.getByRole('dialog').or(page.getByTestId('toast')).first().waitFor();
                    await waitForLayout(page);
                }
                await sheet.addScreenshot(page, state, getVariantName(variant));
                if (openPopup) {
                    await page.keyboard.press('Escape');
                    await expect(page.getByRole('dialog')).toBeHidden();
                }
            }
            await applyVariant(page, devTools, APP_VARIANTS[0]);
        });
        await sheet.save(browser);
    },
});
