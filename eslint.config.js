const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'app/test/**', 'e2e/**', 'checks/**'];

const DEVICE_MODULES = [
    '@rnmapbox/maps',
    '@react-native-community/netinfo',
    'expo-battery',
    'expo-brightness',
    'expo-clipboard',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-linking',
    'expo-localization',
    'expo-location',
    'expo-notifications',
    'expo-secure-store',
    'expo-sharing',
    'expo-sqlite',
    'expo-task-manager',
];

/** Forbids the directories `layers` of app/src to import the directories `forbiddenLayers`. */
function forbidImports(layers, forbiddenLayers) {
    return {
        target: layers.map((layer) => `app/src/${layer}`),
        from: forbiddenLayers.map((layer) => `app/src/${layer}`),
    };
}

const MISSING_IN_HERMES = 'Hermes, the engine of the phone app, does not have it.';

module.exports = defineConfig([
    globalIgnores(['**/build', '**/dist', '**/.expo', 'api/.venv', 'app/src/api/schema.d.ts']),
    expoConfig,
    {
        // TypeScript checks these, and faster.
        rules: Object.fromEntries(
            [
                'namespace',
                'default',
                'named',
                'no-unresolved',
                'no-named-as-default',
                'no-named-as-default-member',
            ].map((rule) => [`import/${rule}`, 'off']),
        ),
    },
    // Playwright reads a fixture's dependencies from its first parameter, even when there are none.
    { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-empty-object-type': [
                'error',
                { allowInterfaces: 'with-single-extends' },
            ],
            'import/order': [
                'error',
                {
                    'newlines-between': 'always',
                    groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
                },
            ],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ['app/index.ts', 'app/src/**'],
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    basePath: __dirname,
                    zones: [
                        { target: 'app', from: ['web', 'dev', 'app/test'] },
                        forbidImports(['components', 'providers', 'services', 'store'], ['native']),
                        forbidImports(['providers', 'services', 'store', 'native'], ['components']),
                        forbidImports(['services', 'store'], ['providers']),
                        forbidImports(
                            ['storage', 'api', 'domain'],
                            ['components', 'providers', 'services', 'store', 'native'],
                        ),
                    ],
                },
            ],
            'no-restricted-properties': [
                'error',
                ...['toSorted', 'groupBy'].map((property) => ({
                    property,
                    message: MISSING_IN_HERMES,
                })),
                ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
                    (property) => ({ object: 'Intl', property, message: MISSING_IN_HERMES }),
                ),
            ],
            'no-restricted-globals': [
                'error',
                ...[
                    'crypto',
                    'document',
                    'window',
                    'localStorage',
                    'Buffer',
                    'DecompressionStream',
                ].map((name) => ({ name, message: MISSING_IN_HERMES })),
            ],
        },
    },
    {
        files: ['app/src/**'],
        ignores: ['app/src/native/**'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            group: DEVICE_MODULES,
                            message: 'Only src/native imports device modules.',
                        },
                    ],
                },
            ],
        },
    },
]);
