import { localeOf, switchLocale } from '../../test/support/locales';

afterEach(() => jest.restoreAllMocks());

// In a browser, expo-localization gives no region or decimal mark for a tag that Intl refuses.
test.each([
    ['en-US@posix', 'USD', '$1,234.50', '1234.50'],
    ['en_GB.UTF-8', 'GBP', '£1,234.50', '1234.50'],
    ['en-GB-oed', 'GBP', '£1,234.50', '1234.50'],
    ['de_DE@euro', 'EUR', '1.234,50\xa0€', '1234,50'],
    ['ar-EG-u-nu-latn', 'EGP', expect.stringContaining('1,234.50'), '1234.50'],
    ['C', 'USD', '$1,234.50', '1234.50'],
    ['POSIX', 'USD', '$1,234.50', '1234.50'],
    ['', 'USD', '$1,234.50', '1234.50'],
])('the locale "%s" shows and fills in amounts', (languageTag, currencyCode, shown, filledIn) => {
    switchLocale({ languageTag, regionCode: null, decimalSeparator: null });
    const settings = require('../store/firstSettings').firstSettings();
    expect(settings.currencyCode).toBe(currencyCode);
    expect(require('./money').moneyFormatter(settings)(123450)).toEqual(shown);
    expect(require('../forms/readers').amountText(123450)).toBe(filledIn);
    expect(require('./dates').formatDay('2027-01-06')).toContain('2027');
});

test.each(['th-TH', 'th-TH-u-ca-buddhist', 'ja-JP-u-ca-japanese', 'fa-IR-u-nu-latn'])(
    'years are Gregorian in %s, where Intl ignores the calendar option as Hermes on iOS does',
    (languageTag) => {
        const { DateTimeFormat } = Intl;
        jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
            (tag, { calendar, ...options }) => new DateTimeFormat(tag, options),
        );
        switchLocale(localeOf(languageTag));
        expect(require('./dates').formatMonth('2027-01-06')).toContain('2027');
    },
);
