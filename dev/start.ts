/** `npm run dev`: prepares the database, then runs the API, the app and the preview. */

import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const DEFAULT_DATABASE_URL = 'postgresql://tuvalle:tuvalle@127.0.0.1/tuvalle';
const VENV_BIN = 'api/.venv/bin';
const API_PORT = 8000;
const APP_PORT = 8081;
const PREVIEW_PORT = 8082;

function findLanAddress(): string {
    const addresses = Object.values(networkInterfaces()).flat();
    return (
        addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
        '127.0.0.1'
    );
}

/** The command prints its own reason when it fails. */
function runOrExit(command: string, ...commandArguments: string[]): void {
    if (spawnSync(command, commandArguments, { stdio: 'inherit' }).status !== 0) {
        process.exit(1);
    }
}

if (!existsSync(`${VENV_BIN}/tuvalle`)) {
    console.error("Error: the server's packages are not installed. Run `npm run api:install`");
    process.exit(1);
}

// The development server has test logins, so it listens on the network only when asked to.
const isLan = process.argv.includes('--lan');
const host = isLan ? findLanAddress() : '127.0.0.1';
const apiUrl = `http://${host}:${API_PORT}`;
process.env.DATABASE_URL ??= DEFAULT_DATABASE_URL;
Object.assign(process.env, {
    PUBLIC_URL: apiUrl,
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_NO_TELEMETRY: '1',
    BROWSER: 'none',
});

runOrExit(`${VENV_BIN}/tuvalle`, 'migrate');
runOrExit(`${VENV_BIN}/python`, '-m', 'dev.sample_data');

console.log(`
Browser preview of the phone app  http://localhost:${PREVIEW_PORT}
Web map and API                   ${apiUrl}
Development build                 open tuvalle://expo-development-client/?url=http://${host}:${APP_PORT}
${isLan ? '' : '                                  (for a phone on Wi-Fi: npm run dev -- --lan)\n'}
The first load of each takes a minute. Ctrl-C stops everything.
`);

const uvicornOptions = `--host ${host} --port ${API_PORT} --reload --reload-dir api/tuvalle --log-level warning`;
const { result } = concurrently(
    [
        {
            name: 'api',
            command: `${VENV_BIN}/python -u -m uvicorn --factory dev.server:create_development_app ${uvicornOptions}`,
        },
        {
            name: 'app',
            command: `expo start app --dev-client --port ${APP_PORT} ${isLan ? '--lan' : '--localhost'}`,
        },
        { name: 'preview', command: `expo start dev --web --localhost --port ${PREVIEW_PORT}` },
        { name: 'web', command: 'npm run --silent build:web' },
    ],
    { killOthersOn: ['failure'] },
);
result.catch(() => (process.exitCode = 1));
