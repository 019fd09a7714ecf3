import { outlookFor, plainMoney } from '../../../test/support/outlooks';
import { A_AND_B, LOAN, STUCK } from '../../../test/support/storedData';
import { tradeOff } from './tradeOff';

const [A, B] = A_AND_B;
const ONE_DEBT = 'One debt leaves no order to choose, so avalanche and snowball are the same plan.';
const TIE = 'Snowball costs the same as avalanche and clears a first debt in the same month.';
const DEARER = 'Snowball costs 42.06 more than avalanche, but clears a first debt 3 months sooner.';

test.each([
    ['one debt', [LOAN], { extraMonthly: 20000 }, ONE_DEBT],
    ['no extra', [LOAN], {}, `${ONE_DEBT} Add a monthly extra to do better than minimum-only.`],
    ['a tie', [A, B], {}, TIE],
    [
        'a rescued debt',
        [STUCK],
        { extraMonthly: 20000 },
        `${ONE_DEBT} Minimum-only never gets you out of debt.`,
    ],
    ['no way out', [STUCK, B], {}, 'Neither avalanche nor snowball finishes on this extra.'],
    [
        'minimum-only chosen',
        [A, B],
        { strategy: 'minimum', extraMonthly: 10000 },
        `${DEARER} Avalanche would finish 17 months sooner and save 227.24 in interest.`,
    ],
    [
        'minimum-only never finishing',
        [STUCK],
        { strategy: 'minimum', extraMonthly: 20000 },
        `${ONE_DEBT} Avalanche would finish in Jul 2030.`,
    ],
    ['an order of its own', [A, B], { extraMonthly: 10000, order: ['B'] }, DEARER],
    [
        'only avalanche finishing',
        [STUCK, { id: 'Free', balance: 900000, aprPercent: 0, payment: 1000 }],
        { extraMonthly: 6000 },
        expect.stringMatching(/^Snowball never gets you out of debt, but avalanche finishes./),
    ],
])('the trade-off with %s', (_, debts, plan, expected) => {
    expect(tradeOff(outlookFor({ debts, plan }), plainMoney)).toEqual(expected);
});
