import * as fc from 'fast-check';
import { amounts, rates } from '../../test/fixtures/typed-input.json';
import { localeOf, switchLocale } from '../../test/support/locales';
import { balances, check } from '../../test/support/properties';
import currencies from '../constants/currencies.json';

const inLocale = (languageTag) => {
    switchLocale(localeOf(languageTag));
    return { ...require('./readers'), ...require('../utils/money') };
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
    { text: '500 dollars', cents: 50000 },
    { text: 'Fr. 3’456.–', cents: 345600 },
    { text: '500:- kr', cents: 50000 },
    { text: 'KSh 5,000/=', cents: 500000 },
    { text: '500-', refused: 'negative' },
    { text: '-500,-', refused: 'negative' },
    { text: '12.50,-', refused: 'not a number' },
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

test('a due day that some months lack is told to use 28', () => {
    const { readDueDay } = inLocale('en-US');
    expect(['28', '29', '31', '32', '0'].map(readDueDay)).toEqual([
        { value: 28 },
        ...Array(2).fill({ error: 'Use 1 to 28. For a later day, use 28' }),
        ...Array(2).fill({ error: 'Use 1 to 28' }),
    ]);
});

test('a name must have something visible in it', () => {
    const { readName } = inLocale('en-US');
    const blank = [
        '',
        ' ',
        '\u200b',
        '\u200e \u2060',
        '\u3164',
        '\u2800',
        '\ufe0f\xad',
        '\0',
        '\u{e0041}',
    ];
    expect(blank.map(readName)).toEqual(blank.map(() => ({ error: 'Enter a name' })));
    const visible = ['👩\u200d🎓', '?', 'وام\u200cها', '家'];
    expect(visible.map(readName)).toEqual(visible.map((value) => ({ value })));
});
