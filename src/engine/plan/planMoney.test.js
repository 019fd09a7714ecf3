import { B_PAID_OFF, WITH_EXTRA } from '../../../test/journeys/planSteps';
import { outlookFor } from '../../../test/support/outlooks';
import { A_AND_B } from '../../../test/support/storedData';
import { freedBy, minimumPayments, standingMoney } from '..';

const [A, B] = A_AND_B;

test('a paid-off debt’s payment stands in a plan, but not under minimum-only', () => {
    const { household, plan } = outlookFor({ ...B_PAID_OFF, debts: [{ ...A, escrow: 900 }, B] });
    expect(standingMoney(household, plan)).toEqual({
        holds: 'extra',
        payments: 5000,
        rollover: 2500,
        extra: 0,
        short: 0,
        total: 7500,
        escrow: 900,
    });
    expect(minimumPayments(household)).toBe(5000);
});

test('a plan keeps paying what a falling minimum has given up', () => {
    const minimum = { percent: 3, plusInterest: false, floor: 2500 };
    const { household, plan } = outlookFor({ debts: [{ ...A, minimum, byMonth: true }] });
    expect(standingMoney(household, plan).payments).toBe(5000);
    expect(minimumPayments(household)).toBe(3000);
});

test.each([
    ['the last debt', WITH_EXTRA, [5000, 0]],
    ['minimum-only', { debts: A_AND_B, plan: { strategy: 'minimum' } }, [0, 0]],
    ['rollover switched off', { ...WITH_EXTRA, debts: [{ ...A, rollsOver: false }, B] }, [0, 0]],
])('nothing is freed by %s', (_, data, freed) => {
    const { household, plan, active } = outlookFor(data);
    expect(household.debts.map((debt) => freedBy(debt, plan, active))).toEqual(freed);
});
