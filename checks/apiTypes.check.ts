import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

function readOutput(command: string, ...commandArguments: string[]) {
    return execFileSync(command, commandArguments, { encoding: 'utf8' });
}

test('openapi.json matches the server', () => {
    const exported = readOutput('api/.venv/bin/python', '-m', 'tuvalle.openapi');

    assert.ok(exported === readFileSync('api/openapi.json', 'utf8'), 'Run `npm run api:types`');
});

test("the app's API types match openapi.json", () => {
    const generated = readOutput(
        'npx',
        'openapi-typescript',
        'api/openapi.json',
        '--default-non-nullable=false',
    );

    assert.ok(
        generated === readFileSync('app/src/api/schema.d.ts', 'utf8'),
        'Run `npm run api:types`',
    );
});
