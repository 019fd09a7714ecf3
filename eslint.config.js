const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const forbidImports = (files, group, message) => ({
    files,
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

module.exports = defineConfig([
    { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results'] },
    expo,
    {
        rules: {
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'no-restricted-properties': [
                'error',
                { property: 'toSorted', message: 'Hermes lacks it. Copy, then sort.' },
            ],
        },
    },
    {
        files: ['src/**', 'App.js'],
        rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'] },
    },
    forbidImports(['src/engine/**'], ['../*'], 'The engine imports nothing from outside itself.'),
    forbidImports(
        ['src/screens/**', 'src/components/**'],
        ['**/services/*', '@react-native-async-storage/*'],
        'Screens reach storage through the store.',
    ),
    { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
    {
        files: ['*.config.js', 'bench/**', 'e2e/**', 'plugins/**', 'scripts/**', 'test/**'],
        languageOptions: { globals: globals.node },
    },
]);
