const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that ship only ES modules, which Jest must transform too.
const ES_MODULE_PACKAGES =
    'immer|react-redux|@reduxjs|@shopify|@gorhom|@rnmapbox|supercluster|kdbush|flatbush|flatqueue|react-error-boundary';

function createProject(platform, testMatch) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        rootDir: 'app',
        testMatch,
        setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
        moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
        transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
        ),
    };
}

module.exports = {
    testTimeout: 60_000,
    // On two cores the default is a single worker.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
        createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
        // Only components and adapters can differ by platform.
        createProject('android', ['<rootDir>/src/{components,native}/**/*.test.{ts,tsx}']),
    ],
};
