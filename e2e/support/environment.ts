import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
export const API_PORT = Number(process.env.E2E_PORT ?? 18_400);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${API_PORT + 1}/?api=${API_URL}`;

export function findChromium(): string {
    return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

export function readDatabaseUrl(): string {
    return readFileSync(path.join(REPOSITORY_DIRECTORY, 'build/e2e-database-url'), 'utf8');
}

/** Runs `sql` as a maintainer would, and returns its rows with columns separated by `|`. */
export function runSql(sql: string): string {
    return execFileSync('psql', ['-XqAt', '-v', 'ON_ERROR_STOP=1', '-c', sql, readDatabaseUrl()])
        .toString()
        .trim();
}
