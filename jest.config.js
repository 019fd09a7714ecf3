const transformed = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    '@?expo',
    'immer',
    'react-redux',
    '@reduxjs',
    'uuid',
];

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/localeSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.js'],
    transformIgnorePatterns: [`node_modules/(?!${transformed.join('|')})`],
});

module.exports = {
    testTimeout: 120000,
    projects: [
        {
            displayName: 'logic',
            setupFiles: ['<rootDir>/test/support/localeSetup.js'],
            testMatch: ['<rootDir>/{src,plugins}/**/*.test.js'],
        },
        phone('ios'),
        phone('android'),
    ],
};
