import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

// Metro caches the settings that it inlines, so these examples stay out of its usual cache.
const TEMPORARY_DIRECTORY = path.resolve('build/check-tmp');

export const PRODUCTION_ENVIRONMENT = {
    EXPO_PUBLIC_API_URL: 'https://tuvalle.example',
    EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example',
};

/** Runs the Expo command line in app/, with `environment` in place of any local .env file. */
export function runExpo(
    commandLine: string,
    environment: Record<string, string> = PRODUCTION_ENVIRONMENT,
) {
    mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
    return spawnSync('npx', ['expo', ...commandLine.split(' ')], {
        cwd: 'app',
        encoding: 'utf8',
        maxBuffer: 64 * 1024 * 1024,
        env: { ...process.env, EXPO_NO_DOTENV: '1', TMPDIR: TEMPORARY_DIRECTORY, ...environment },
    });
}
