const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const forbidImports = (files, group, message) => ({
    files,
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const LOOKBEHIND = /\(\?<[=!]/;
const STORAGE = ['**/services/*', '@react-native-async-storage/*'];
const ENGINE_LAYERS = ['basics', 'ledger', 'simulation', 'plan', 'advice'];

module.exports = defineConfig([
    { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results'] },
    expo,
    {
        rules: {
            'import/named': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: 'Hermes lacks it. Copy, then sort.' },
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector: `Literal[raw=${LOOKBEHIND}], TemplateElement[value.raw=${LOOKBEHIND}]`,
                    message: 'A lookbehind stops Safari before 16.4 from starting.',
                },
            ],
        },
    },
    {
        files: ['src/**', 'App.js'],
        rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
    },
    ...ENGINE_LAYERS.map((layer, depth) =>
        forbidImports(
            [`src/engine/${layer}/**`],
            ['../../*', ...ENGINE_LAYERS.slice(depth + 1).map((later) => `../${later}/*`)],
            'The engine imports nothing from outside itself, nor from a later layer.',
        ),
    ),
    forbidImports(['src/screens/**'], STORAGE, 'Screens reach storage through the store.'),
    forbidImports(
        ['src/components/**'],
        [...STORAGE, '**/forms/**', '**/screens/**'],
        'Shared parts know nothing of storage, forms or screens.',
    ),
    forbidImports(
        ['src/hooks/**'],
        ['**/components/**', '**/forms/**', '**/screens/**'],
        'Hooks lie below the parts that use them.',
    ),
    { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
    {
        files: ['*.config.js', 'bench/**', 'e2e/**', 'plugins/**', 'scripts/**', 'test/**'],
        languageOptions: { globals: globals.node },
    },
]);
