import { spawnSync } from 'node:child_process';

export const PRODUCTION_ENVIRONMENT = {
    EXPO_PUBLIC_API_URL: 'https://tuvalle.example',
    EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example',
};

/** Runs the Expo command line in app/, with `environment` in place of any local .env file. */
export function runExpo(
    commandLine: string,
    environment: Record<string, string> = PRODUCTION_ENVIRONMENT,
) {
    return spawnSync('npx', ['expo', ...commandLine.split(' ')], {
        cwd: 'app',
        encoding: 'utf8',
        maxBuffer: 64 * 1024 * 1024,
        env: { ...process.env, EXPO_NO_DOTENV: '1', ...environment },
    });
}
