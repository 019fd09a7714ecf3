import * as fc from 'fast-check';
import { amounts, rates } from '../../test/fixtures/typed-input.json';
import { balances, check } from '../../test/support/properties';
import currencies from '../constants/currencies.json';

const inLocale = (languageTag) => {
    jest.resetModules();
    const decimalSeparator = (1.1).toLocaleString(languageTag)[1];
    jest.doMock('expo-localization', () => ({
        getLocales: () => [{ languageTag, decimalSeparator }],
    }));
    return { ...require('./fields'), ...require('../utils/money') };
};

const result = (value, refused) =>
    refused ? { error: expect.stringContaining(refused) } : { value };

const MORE_AMOUNTS = [
    { text: '1,234,567.8', cents: 123456780 },
    { text: '1 000', cents: 100000 },
    { text: '１２３．５', cents: 12350 },
    { text: '१,२३४', cents: 123400 },
    { text: 'Rs. 500', cents: 50000 },
    { text: '$500 USD', cents: 50000 },
    { text: '\u200e12.50\n', cents: 1250 },
    { text: '007', cents: 700 },
    { text: '1.000', refused: 'more than two decimals' },
    { text: '0,500', refused: 'more than two decimals' },
    { text: '1 234,567', refused: 'more than two decimals' },
    { text: '12 34', refused: 'not a number' },
    { text: '1.2.3', refused: 'not a number' },
    { text: '1,234.5,6', refused: 'not a number' },
    { text: '5%', refused: 'not a number' },
    { text: '2m', refused: 'not a number' },
    { text: '2m$', refused: 'not a number' },
    { text: '10 k€', refused: 'not a number' },
    { text: '$', refused: 'not a number' },
    { text: '.', refused: 'not a number' },
    { text: '(500)', refused: 'negative' },
    { text: '-$500', refused: 'negative' },
    { text: '$−500', refused: 'negative' },
    { text: '0.00', refused: 'above 0' },
    { text: '100000000.01', refused: 'above 100,000,000' },
    { text: '9'.repeat(400), refused: 'above 100,000,000' },
].map((each) => ({ locale: 'en-US', ...each }));

test.each([...amounts, ...MORE_AMOUNTS])(
    'the amount "$text" in $locale',
    ({ locale, text, cents, refused }) => {
        expect(inLocale(locale).readBalance(text)).toEqual(result(cents, refused));
    },
);

test.each(rates)('the rate "$text" in $locale', ({ locale, text, aprPercent, refused }) => {
    expect(inLocale(locale).readApr(text)).toEqual(result(aprPercent, refused));
});

test.each([
    'en-US',
    'de-DE',
    'fr-FR',
    'fr-CA',
    'de-CH',
    'en-IN',
    'pt-BR',
    'sv-SE',
    'ja-JP',
    'ar-EG',
    'he-IL',
    'bn-BD',
])('every amount that the app shows or fills in reads back the same in %s', (locale) => {
    const { amountText, moneyFormatter, readBalance } = inLocale(locale);
    check(
        fc.property(balances, fc.constantFrom(...currencies), (value, { code, symbol }) => {
            const shown = moneyFormatter({ currencyCode: code, currencySymbol: symbol })(value);
            expect([shown, readBalance(shown)]).toEqual([shown, { value }]);
            expect(readBalance(amountText(value))).toEqual({ value });
        }),
    );
});

test('a whole number may be typed with a zero fraction', () => {
    const { readTerm } = inLocale('en-US');
    expect([' 36 ', '36.0', '٣٦'].map((text) => readTerm(text).value)).toEqual([36, 36, 36]);
    expect(['1.000', '36.5', '0', '481'].map((text) => readTerm(text).value)).toEqual(
        Array(4).fill(undefined),
    );
});

test('hidden cents round half up', () => {
    const money = inLocale('en-US').moneyFormatter(
        { currencyCode: 'USD', currencySymbol: '$' },
        true,
    );
    expect([250, 249, -20].map(money)).toEqual(['$3', '$2', '$0']);
});
