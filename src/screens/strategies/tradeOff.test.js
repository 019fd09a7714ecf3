import { A_AND_B, LOAN, STUCK } from '../../../test/support/storedData';
import { compareStrategies } from '../../engine';
import { tradeOff } from './tradeOff';

const [A, B] = A_AND_B;
const ONE_DEBT = 'With one debt, avalanche and snowball are the same plan.';
const TIE = 'Snowball costs the same as avalanche and clears a first debt in the same month.';

test.each([
    [
        'one debt',
        [LOAN],
        { extra: 20000 },
        `Avalanche finishes 2 months sooner than minimum-only and saves 118.74 in interest. ${ONE_DEBT}`,
    ],
    [
        'no extra',
        [LOAN],
        {},
        `Avalanche takes as long and costs as much as minimum-only. Add a monthly extra to do better. ${ONE_DEBT}`,
    ],
    [
        'a tie',
        [A, B],
        {},
        `Avalanche finishes 2 months sooner than minimum-only and saves 4.65 in interest. ${TIE}`,
    ],
    [
        'no interest',
        [{ ...B, aprPercent: 0 }],
        { extra: 2500 },
        `Avalanche finishes 10 months sooner than minimum-only. ${ONE_DEBT}`,
    ],
    [
        'a rescued debt',
        [STUCK],
        { extra: 20000 },
        `Minimum-only never gets you out of debt. Avalanche finishes in Jul 2030. ${ONE_DEBT}`,
    ],
    [
        'no way out',
        [STUCK, B],
        { strategy: 'snowball' },
        'Snowball never gets you out of debt on what you pay now.',
    ],
    [
        'a very slow debt',
        [{ ...STUCK, aprPercent: 0, payment: 1000 }],
        {},
        `Avalanche takes over 50 years on what you pay now. ${ONE_DEBT}`,
    ],
    [
        'minimum-only chosen',
        [A, B],
        { strategy: 'minimum', extra: 10000 },
        expect.stringMatching(/^Avalanche finishes 17 months sooner/),
    ],
    [
        'a target',
        [A, B],
        { extra: 10000, targetId: 'B' },
        expect.stringMatching(/^Your plan finishes .* saves 185.18/),
    ],
    [
        'only avalanche finishing',
        [STUCK, { id: 'Free', balance: 900000, aprPercent: 0, payment: 1000 }],
        { extra: 6000 },
        expect.stringMatching(/Snowball never gets you out of debt, but avalanche finishes.$/),
    ],
])('the trade-off with %s', (_, debts, options, expected) => {
    const plan = { strategy: 'avalanche', extra: 0, freed: 0, ...options };
    const dated = debts.map((debt) => ({ ...debt, firstDue: '2027-01-15' }));
    expect(
        tradeOff(compareStrategies(dated, plan), plan, (cents) => (cents / 100).toFixed(2)),
    ).toEqual(expected);
});
