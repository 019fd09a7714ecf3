import * as fc from 'fast-check';
import { localeOf, switchLocale } from '../../test/support/locales';
import { check } from '../../test/support/properties';
import { CURRENCIES } from '../constants/catalog';
import { currencySettings, hidesCents } from './currency';
import { moneyFormatter } from './money';
import { shownSavings } from './wording';

const settingsFor = (code) => currencySettings(CURRENCIES.get(code));
const exact = moneyFormatter(settingsFor('USD'));
const whole = moneyFormatter(settingsFor('USD'), true);
const centsIn = (text) => Number(text.replace(/[$,]/g, '')) * 100;
const sum = (amounts) => amounts.reduce((a, b) => a + b, 0);

test('hidden cents round half up, and something owed never reads as nothing', () => {
    expect([250, 249, 30, 1, 0, -20].map(whole)).toEqual(['$3', '$2', '$1', '$1', '$0', '$0']);
});

test('an amount to pay rounds up, so that paying what is shown settles it', () => {
    expect([47931, 47900, 1, 0].map(whole.due)).toEqual(['$480', '$479', '$1', '$0']);
});

test.each([
    ['parts', [4650, 350], ['$47', '$3']],
    ['parts', [50, 50, 50, 50], ['$1', '$1', '$0', '$0']],
    ['parts', [10, 20], ['$0', '$1']],
    ['parts', [], []],
    ['dueParts', [47900, 1010, 0], ['$479', '$11', '$0']],
])('%s of %j are %j', (method, amounts, shown) => {
    expect(whole[method](amounts)).toEqual(shown);
});

test('parts add up to the sum shown, and each is within one unit and never negative', () => {
    const amount = fc.oneof(fc.nat(150), fc.nat(1e10));
    check(
        fc.property(fc.array(amount, { maxLength: 20 }), (amounts) => {
            for (const [split, total] of [
                [whole.parts, whole],
                [whole.dueParts, whole.due],
            ]) {
                const parts = split(amounts).map(centsIn);
                expect(sum(parts)).toBe(centsIn(total(sum(amounts))));
                parts.forEach((part, index) => {
                    expect(part).toBeGreaterThanOrEqual(0);
                    expect(Math.abs(part - amounts[index])).toBeLessThan(100);
                });
            }
        }),
    );
});

test('nothing is rounded while cents are shown', () => {
    expect([exact(30), exact.due(47931)]).toEqual(['$0.30', '$479.31']);
    expect(exact.parts([4650, 350])).toEqual(['$46.50', '$3.50']);
    expect(exact.dueParts([4650, 1])).toEqual(['$46.50', '$0.01']);
});

test.each([
    ['en-US', 'USD', '$', true],
    ['en-US', 'CAD', 'CA$', true],
    ['en-CA', 'CAD', '$', true],
    ['en-US', 'PLN', 'zł', true],
    ['de-DE', 'EUR', '€', false],
    ['nl-NL', 'EUR', '€', true],
    ['bn-BD', 'BDT', '৳', false],
    ['he-IL', 'ILS', '₪', true],
    ['ar-EG', 'EGP', '\u200e\u2068ج.م.\u2069', true],
    ['en-US', 'AED', '\u200e\u2068د.إ\u2069', true],
])('in %s the sign of %s is %s', (languageTag, code, symbol, onLeft) => {
    switchLocale(localeOf(languageTag));
    expect(require('./money').currencySign(settingsFor(code))).toEqual({ symbol, onLeft });
});

test.each([
    ['ja-JP', 'JPY', true],
    ['ko-KR', 'KRW', true],
    ['de-DE', 'EUR', false],
    ['en', 'USD', false],
])('a first launch in %s has %s, with hidden cents %s', (languageTag, currencyCode, hideCents) => {
    switchLocale(localeOf(languageTag));
    const { firstSettings } = require('../store/firstSettings');
    const settings = firstSettings();
    expect([settings.currencyCode, hidesCents(settings)]).toEqual([currencyCode, hideCents]);
});

test('a difference is that of the amounts as they are shown', () => {
    expect([whole.difference(90740, 90660), whole.difference(90750, 90740)]).toEqual([0, 100]);
    expect(exact.difference(90740, 90660)).toBe(80);
    const run = (totalInterest) => ({ date: '2030-01-15', totalInterest });
    expect(shownSavings(run(90740), run(90660), whole)).toEqual({ months: 0, interest: 0 });
});
