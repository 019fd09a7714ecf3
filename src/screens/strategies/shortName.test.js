import { shortName } from './shortName';

test.each([
    ['Store card', 'Store card'],
    ['Barclays Platinum Rewards card A', 'Barclays … card A'],
    ['Wonderful Home Warehouse Sofa', 'Wonderful … Sofa'],
    ['Studienkreditrückzahlung Sparkasse', 'Studienkreditrückzahlung Sparkasse'],
    ['Studienkredit 2 Sparkasse', 'Studienkredit 2 Sparkasse'],
])('%s is cut only between words', (name, short) =>
    expect(shortName({ saved: { name } })).toBe(short),
);
