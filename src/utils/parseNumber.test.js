import * as fc from 'fast-check';
import { check } from '../../test/support/properties';
import { CURRENCY_SIGN, parseNumber } from './parseNumber';

test('digits and marks read the same with a stray space after them', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,'), maxLength: 8 });
    const options = fc.record({
        decimals: fc.constantFrom(1, 2, 4),
        groupingMark: fc.constantFrom('.', ',', undefined),
        sign: fc.constantFrom(CURRENCY_SIGN, undefined),
    });
    check(
        fc.property(texts, options, (text, each) => {
            expect(parseNumber(text, each)).toEqual(parseNumber(`${text} `, each));
        }),
        3000,
    );
});
