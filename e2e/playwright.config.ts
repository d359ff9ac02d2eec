import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, findChromium, REPOSITORY_DIRECTORY } from './support/environment';

export default defineConfig({
    outputDir: '../build/e2e',
    reporter: 'list',
    workers: Number(process.env.E2E_WORKERS ?? 1),
    forbidOnly: true,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/Helsinki',
        // Software rendering makes animations slow.
        contextOptions: { reducedMotion: 'reduce' },
        permissions: ['clipboard-read', 'clipboard-write'],
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
    },
    projects: [
        { name: 'tests', testMatch: '*.spec.ts' },
        {
            name: 'screenshots',
            testMatch: 'screenshots/*.screens.ts',
            timeout: 900_000,
        },
    ],
    webServer: {
        command: 'api/.venv/bin/python -m e2e.serve',
        cwd: REPOSITORY_DIRECTORY,
        env: { E2E_PORT: String(API_PORT) },
        url: `${API_URL}/health`,
        timeout: 300_000,
        reuseExistingServer: !process.env.CI,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
});
