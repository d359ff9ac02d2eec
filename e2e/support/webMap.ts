import { spawn } from 'node:child_process';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { API_PORT, readDatabaseUrl, REPOSITORY_DIRECTORY } from './environment';

/** Points `page` at the web map's production build, served by `tuvalle serve`. */
export const test = baseTest.extend<object, { serverUrl: string }>({
    serverUrl: [
        async ({}, provide, { parallelIndex }) => {
            const port = API_PORT + 2 + parallelIndex;
            const url = `http://127.0.0.1:${port}`;
            const server = spawn('api/.venv/bin/tuvalle', ['serve', `--port=${port}`], {
                cwd: REPOSITORY_DIRECTORY,
                stdio: ['ignore', 'ignore', 'inherit'],
                env: {
                    ...process.env,
                    DATABASE_URL: readDatabaseUrl(),
                    JWT_SECRET: 'loopback-secret-that-protects-nothing',
                    PUBLIC_URL: url,
                    MEDIA_DIRECTORY: path.join(REPOSITORY_DIRECTORY, 'build/media'),
                    WEB_DIRECTORY: path.join(REPOSITORY_DIRECTORY, 'web/dist'),
                    SMTP_HOST: '127.0.0.1',
                    SMTP_FROM: 'no-reply@tuvalle.example',
                },
            });
            await expect(async () => expect((await fetch(`${url}/health`)).ok).toBe(true)).toPass();
            await provide(url);
            server.kill();
            await new Promise((resolve) => server.once('exit', resolve));
        },
        { scope: 'worker' },
    ],
    baseURL: ({ serverUrl }, provide) => provide(serverUrl),
});
