/** Makes the modules required after it see a device set to this locale. */
export const switchLocale = (locale) => {
    jest.resetModules();
    jest.doMock('expo-localization', () => ({ getLocales: () => [locale] }));
};

export const localeOf = (languageTag) => ({
    languageTag,
    regionCode: new Intl.Locale(languageTag).region,
    decimalSeparator: (1.1).toLocaleString(languageTag)[1],
});
