/** `npm run dev`: prepares the database, then runs the API, the app and the preview. */

import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const DEFAULT_DATABASE_URL = 'postgresql://tuvalle:tuvalle@127.0.0.1/tuvalle';
const VENV_BIN = 'api/.venv/bin';
const LOOPBACK_ADDRESS = '127.0.0.1';
const API_PORT = 8000;
const APP_PORT = 8081;
const PREVIEW_PORT = 8082;

function exitWithError(message: string): never {
    console.error(`Error: ${message}`);
    process.exit(1);
}

function findLanAddress(): string {
    const addresses = Object.values(networkInterfaces()).flat();
    return (
        addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
        exitWithError('--lan needs a network interface with an IPv4 address')
    );
}

/** Expo skips a server whose port is taken, and would leave the printed address to its owner. */
async function requireFreePort(host: string, port: number): Promise<void> {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error: Error) =>
        exitWithError(`port ${port} is not free. Stop the program that uses it (${error.message})`),
    );
    await once(server.close(), 'close');
}

/** The command prints its own reason when it fails. */
function runOrExit(command: string, ...commandArguments: string[]): void {
    if (spawnSync(command, commandArguments, { stdio: 'inherit' }).status !== 0) {
        process.exit(1);
    }
}

function prepareDatabase(): void {
    runOrExit(`${VENV_BIN}/tuvalle`, 'migrate');
    console.log('Checking for data. An empty database gets the sample, which takes half a minute.');
    runOrExit(`${VENV_BIN}/python`, '-m', 'dev.sample_data');
}

function printAddresses(host: string, isLan: boolean): void {
    console.log(`
Browser preview of the phone app  http://localhost:${PREVIEW_PORT}
Web map and API                   http://${host}:${API_PORT}
Development build                 open tuvalle://expo-development-client/?url=http://${host}:${APP_PORT}
${isLan ? '' : '                                  (for a phone on Wi-Fi: npm run dev -- --lan)\n'}
The first load of each takes a minute. Ctrl-C stops everything.
`);
}

function runServers(host: string, isLan: boolean): void {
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
}

async function startDevelopment(commandArguments: string[]): Promise<void> {
    const unknownArgument = commandArguments.find((argument) => argument !== '--lan');
    if (unknownArgument) {
        exitWithError(`unknown argument ${unknownArgument}. The only option is --lan`);
    }
    if (!existsSync(`${VENV_BIN}/tuvalle`)) {
        exitWithError("the server's packages are not installed. Run `npm run api:install`");
    }

    // The development server has test logins, so it listens on the network only when asked to.
    const isLan = commandArguments.includes('--lan');
    const host = isLan ? findLanAddress() : LOOPBACK_ADDRESS;
    await requireFreePort(host, API_PORT);
    await requireFreePort(host, APP_PORT);
    await requireFreePort(LOOPBACK_ADDRESS, PREVIEW_PORT);

    const apiUrl = `http://${host}:${API_PORT}`;
    process.env.DATABASE_URL ??= DEFAULT_DATABASE_URL;
    Object.assign(process.env, {
        PUBLIC_URL: apiUrl,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_NO_TELEMETRY: '1',
        BROWSER: 'none',
    });
    prepareDatabase();
    printAddresses(host, isLan);
    runServers(host, isLan);
}

void startDevelopment(process.argv.slice(2));
