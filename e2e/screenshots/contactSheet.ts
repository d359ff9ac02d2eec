import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../support/environment';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build/screenshots');

/** Saves screenshots under `name`, and all of them as one image with a row for each state. */
export class ContactSheet {
    private readonly figuresByState = new Map<string, string[]>();

    constructor(private readonly name: string) {
        mkdirSync(path.join(OUTPUT_DIRECTORY, name), { recursive: true });
    }

    async addScreenshot(page: Page, state: string, variantName: string) {
        const caption = `${state}.${variantName}`;
        const png = await page.screenshot();
        writeFileSync(path.join(OUTPUT_DIRECTORY, this.name, `${caption}.png`), png);
        const image = `<img src="data:image/png;base64,${png.toString('base64')}">`;
        this.figuresByState.set(state, [
            ...(this.figuresByState.get(state) ?? []),
            `<figure style="margin:8px"><figcaption>${caption}</figcaption>${image}</figure>`,
        ]);
    }

    async save(browser: Browser) {
        const rows = [...this.figuresByState.values()].map(
            (figures) => `<div style="display:flex">${figures.join('')}</div>`,
        );
        const page = await browser.newPage();
        await page.setContent(
            `<body style="background:#AAA;font:16px sans-serif">${rows.join('')}</body>`,
        );
        await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, `${this.name}.png`),
            fullPage: true,
        });
        await page.close();
    }
}
