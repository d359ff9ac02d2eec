import { test as baseTest, expect, type Page } from '@playwright/test';

import type { RootParamList } from '../../app/src/components/Shell/RootStack';
import type { Position } from '../../app/src/domain/geometry';
import type { Permission } from '../../app/src/services/location';
import type { Connection } from '../../dev/standIns/device';
import { API_URL, PREVIEW_URL } from './environment';

/** Drives the phone app's browser preview and its stand-ins. */
export class Phone {
    constructor(readonly page: Page) {}

    /** Starts the app. A second call is a restart: SQLite and the stand-ins keep their state. */
    async launch() {
        // Leaving the page first releases its lock on the database file.
        await this.page.goto('about:blank');
        await this.page.goto(PREVIEW_URL);
        await this.page.waitForFunction(() => window.preview?.navigation.isReady());
    }

    async navigate<Name extends keyof RootParamList>(name: Name, params?: RootParamList[Name]) {
        const action = {
            type: 'NAVIGATE',
            payload: { name, params: params as object, pop: name === 'Home' },
        };
        await this.page.evaluate((action) => window.preview.navigation.dispatch(action), action);
    }

    async setConnection(connection: Connection) {
        await this.page.evaluate(
            (value) => window.preview.standIns.device.connection.setValue(value),
            connection,
        );
    }

    async setLocationPermission(permission: Permission) {
        await this.page.evaluate(
            (value) => window.preview.standIns.device.location.permission.setValue(value),
            permission,
        );
    }

    async emitFix(fix: Position & { accuracyM?: number; course?: number; timestamp?: number }) {
        await this.page.evaluate(
            (value) => window.preview.standIns.device.location.emitFix(value),
            fix,
        );
    }

    getButton(name: string | RegExp) {
        return this.page.getByRole('button', { name, exact: true });
    }

    /** Ignores the screens that the current one covers. */
    getText(text: string | RegExp) {
        return this.page.getByText(text).filter({ visible: true });
    }

    /** Drags the topmost sheet to the top of the screen. */
    async expandSheet() {
        await this.page.getByTestId('sheet-handle').filter({ visible: true }).last().hover();
        await this.page.mouse.down();
        await this.page.mouse.move(195, 10, { steps: 8 });
        await this.page.mouse.up();
    }

    async openTab(name: string) {
        await this.page.getByRole('tab', { name }).click();
    }
}

export async function waitForMapIdle(page: Page) {
    await expect(page.locator('.tuvalle-map:not([data-is-idle="true"]):visible')).toHaveCount(0);
}

/** Returns the JSON that the API answers for `path`. */
export async function fetchJson<Body>(path: string): Promise<Body> {
    const response = await fetch(API_URL + path);
    expect(response.status).toBe(200);
    return response.json();
}

/** Gives each test a freshly installed app, and fails it on an uncaught error. */
export const test = baseTest.extend<{ phone: Phone }>({
    phone: async ({ page }, provide) => {
        const uncaughtErrors: Error[] = [];
        page.on('pageerror', (error) => uncaughtErrors.push(error));
        const phone = new Phone(page);
        await phone.launch();
        await provide(phone);
        expect(uncaughtErrors).toEqual([]);
    },
});

export { expect };
