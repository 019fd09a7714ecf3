jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.' }],
}));
