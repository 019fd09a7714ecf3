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

/** The preset's transforms, with the React Compiler on as it is in the builds. */
const compiling = ({ transform }) => {
    const scripts = '\\.[jt]sx?$';
    const [babel, options] = transform[scripts];
    const caller = { ...options.caller, supportsReactCompiler: true };
    return { [scripts]: [babel, { ...options, caller }] };
};

// Every screen test runs as iOS. Android repeats the acceptance checks and what differs there.
const SCREEN_TESTS = {
    ios: '!(*.android)',
    android: '{acceptance,datePicker,dialog,fields,keyboard,screenReaders,*.android}',
};

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: compiling(require(`jest-expo/${platform}/jest-preset`)),
    testMatch: [`<rootDir>/test/screens/${SCREEN_TESTS[platform]}.test.js`],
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
