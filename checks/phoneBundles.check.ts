import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, test } from 'node:test';

import { PRODUCTION_ENVIRONMENT, runExpo } from './expo';

const OUTPUT_DIRECTORY = 'app/dist';
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

function getBundlePath(platform: string) {
    const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, 'utf8'));
    return `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`;
}

function listSources(platform: string): string[] {
    return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
}

before(() => {
    const { status, stderr } = runExpo('export -p android -p ios --source-maps');
    assert.equal(status, 0, stderr);
});

for (const platform of ['android', 'ios']) {
    test(`the ${platform} bundle is Hermes bytecode`, () => {
        assert.equal(
            readFileSync(getBundlePath(platform)).toString('hex', 0, 8),
            HERMES_MAGIC_NUMBER,
        );
    });

    test(`the ${platform} bundle holds the native map and nothing from dev/, web/ or test/`, () => {
        const ownSources = listSources(platform).filter(
            (source) => !source.includes('node_modules'),
        );

        assert.ok(ownSources.includes('/app/src/native/MapboxView.tsx'));
        assert.deepEqual(
            ownSources.filter((source) => /^\/(dev|web|app\/test)\/|\.test\./.test(source)),
            [],
        );
    });
}

for (const name of Object.keys(PRODUCTION_ENVIRONMENT)) {
    test(`a production build without ${name} fails and names it`, () => {
        const { status, stderr } = runExpo('export -p android --output-dir dist/refused', {
            ...PRODUCTION_ENVIRONMENT,
            [name]: '',
        });

        assert.notEqual(status, 0);
        assert.match(stderr, new RegExp(`A production build needs ${name}`));
    });
}
