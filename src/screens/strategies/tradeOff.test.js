import { outlookFor, plainMoney } from '../../../test/support/outlooks';
import { A_AND_B, LOAN, STUCK } from '../../../test/support/storedData';
import { moneyFormatter } from '../../utils/money';
import { planVerdict } from './planWording';
import { tradeOff } from './tradeOff';

const [A, B] = A_AND_B;
const ONE_DEBT = 'One debt leaves no order to choose, so avalanche and snowball are the same plan.';
const TIE = 'Snowball costs the same as avalanche and clears a first debt in the same month.';
const DEARER = 'Snowball costs 42.06 more than avalanche, but clears a first debt 3 months sooner.';

test.each([
    ['one debt', [LOAN], { extraMonthly: 20000 }, ONE_DEBT],
    ['a tie', [A, B], {}, TIE],
    [
        'a rescued debt',
        [STUCK],
        { extraMonthly: 20000 },
        `${ONE_DEBT} Under minimum-only, Stuck never clears: interest adds 200.00 a month. Paying it 326.02 a month clears it in 4 years.`,
    ],
    ['no way out', [STUCK, B], {}, 'No strategy finishes. Raise the extra until a date shows.'],
    [
        'minimum-only chosen',
        [A, B],
        { strategy: 'minimum', extraMonthly: 10000 },
        `${DEARER} Switching to avalanche saves 227.24 and ends 17 months sooner.`,
    ],
    [
        'minimum-only never finishing',
        [STUCK],
        { strategy: 'minimum', extraMonthly: 20000 },
        `${ONE_DEBT} Switch to avalanche to finish in Jul 2030.`,
    ],
    ['an order of its own', [A, B], { extraMonthly: 10000, order: ['B'] }, DEARER],
    [
        'only avalanche finishing',
        [STUCK, { id: 'Free', balance: 900000, aprPercent: 0, payment: 1000 }],
        { extraMonthly: 6000 },
        expect.stringMatching(/^Under snowball and minimum-only, Stuck never clears/),
    ],
])('the trade-off with %s', (_, debts, plan, expected) => {
    expect(tradeOff(outlookFor({ debts, plan }), plainMoney)).toEqual(expected);
});

test.each([
    [90660, 90740, 'costs about the same as avalanche'],
    [90749, 90750, 'costs $1 more than avalanche'],
])('with cents hidden, %i beside %i %s', (avalanche, snowball, expected) => {
    const outlook = outlookFor({ debts: [A, B] });
    const costing = (totalInterest) => ({ ...outlook.active, totalInterest });
    const columns = {
        ...outlook.columns,
        avalanche: costing(avalanche),
        snowball: costing(snowball),
    };
    const money = moneyFormatter({ currencyCode: 'USD', currencySymbol: '$' }, true);
    expect(tradeOff({ ...outlook, columns }, money)).toContain(expected);
});

test('a plan that gains nothing on minimum-only says what would', () => {
    expect(planVerdict(outlookFor({ debts: [LOAN] }), plainMoney).text).toBe(
        '661.86 of interest in all, the same as minimum-only. More extra ends it sooner.',
    );
});
