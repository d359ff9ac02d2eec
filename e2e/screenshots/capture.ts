import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../support/environment';
import { test as phoneTest, waitForMapIdle } from '../support/phone';

export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build/screenshots');
const LAYOUT_SETTLE_MS = 600;

const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };

const VARIANTS = [
    { language: 'en', appearance: 'light', width: 390, height: 844, insets: NOTCH_INSETS },
    { language: 'fi', appearance: 'dark', width: 390, height: 844, insets: NOTCH_INSETS },
    { language: 'sv', appearance: 'light', width: 320, height: 640, insets: STATUS_BAR_INSETS },
] as const;

type Variant = (typeof VARIANTS)[number];

async function applyVariant(
    page: Page,
    devTools: CDPSession,
    { width, height, insets, ...payload }: Variant,
) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.evaluate(
        (payload) =>
            void window.preview.services.store.dispatch({
                type: 'preferences/updatePreferences',
                payload,
            }),
        payload,
    );
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await waitForMapIdle(page);
}

interface Picture {
    caption: string;
    png: Buffer;
}

async function writeContactSheet(page: Page, name: string, pictures: Picture[]) {
    const figures = pictures.map(
        ({ caption, png }) =>
            `<figure style="margin:0"><img srcset="data:image/png;base64,${png.toString('base64')} 1.5x"><figcaption>${caption}</figcaption></figure>`,
    );
    const sheet = await page
        .context()
        .browser()!
        .newPage({ viewport: { width: 2340, height: 400 }, deviceScaleFactor: 1 });
    await sheet.setContent(
        `<body style="display:flex;flex-wrap:wrap;gap:16px;background:#888;font:16px sans-serif">${figures.join('')}</body>`,
    );
    await sheet.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), fullPage: true });
    await sheet.close();
}

/**
 * `capture(name)` saves the current state in each variant and returns to English. Each test's
 * pictures also go on one contact sheet, named after the test.
 */
export const test = phoneTest.extend<{ capture: (name: string) => Promise<void> }>({
    capture: async ({ phone: { page } }, provide, { title }) => {
        const pictures: Picture[] = [];
        const devTools = await page.context().newCDPSession(page);
        await applyVariant(page, devTools, VARIANTS[0]);
        mkdirSync(path.join(OUTPUT_DIRECTORY, title), { recursive: true });
        await provide(async (name) => {
            for (const variant of VARIANTS) {
                await applyVariant(page, devTools, variant);
                const caption = `${name}-${variant.language}`;
                const png = await page.screenshot();
                writeFileSync(path.join(OUTPUT_DIRECTORY, title, `${caption}.png`), png);
                pictures.push({ caption, png });
            }
            await applyVariant(page, devTools, VARIANTS[0]);
        });
        await writeContactSheet(page, title, pictures);
    },
});
