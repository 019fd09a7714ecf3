jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.' }],
    getCalendars: jest.fn(() => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }]),
}));
