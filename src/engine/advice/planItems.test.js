import { FIVE, withPlan } from '../../../test/journeys/planSteps';
import { outlookFor } from '../../../test/support/outlooks';
import { STUCK } from '../../../test/support/storedData';
import { itemEffect, oneOffSentEarly } from '..';

test('a one-off that rescues a plan has no saving to name', () => {
    const oneOff = { id: 'gift', month: '2027-02', amount: 500000, yearly: false };
    const { household, plan, active } = outlookFor({ debts: [STUCK], plan: { oneOffs: [oneOff] } });
    expect(active.date).not.toBeNull();
    expect(itemEffect(household, plan, active, oneOff)).toEqual({ saved: null, finishesWithout: false });
});

const APRIL = { id: 'April', month: '2027-04', amount: 200000, yearly: false };
const SENT = [{ month: '2027-04', on: '2027-01' }];

test.each([
    ['its amount', 200000, {}, 'April'],
    ['its amount with the extra', 230000, {}, 'April'],
    ['its amount, beside a large extra', 200000, { extraMonthly: 150000 }, 'April'],
    ['less than its amount', 150000, {}, undefined],
    ['only the month’s own extra', 200000, { extraMonthly: 200000 }, undefined],
    ['the extra, rounded up', 200500, { extraMonthly: 200000 }, undefined],
    ['this month’s own one-off', 230000, { oneOffs: [{ ...APRIL, id: 'now', month: '2027-01' }, APRIL] }, undefined],
    ['one that is marked already', 230000, { oneOffs: [{ ...APRIL, yearly: true, sent: SENT }] }, undefined],
])('whether paying %s is a one-off sent early', (_, amount, changes, expected) => {
    const payments = [{ id: 'paid', debtId: 'Visa', date: '2027-01-05', amount, bill: null }];
    const { household, plan } = outlookFor({ ...withPlan(FIVE, { oneOffs: [APRIL], ...changes }), payments });
    expect(oneOffSentEarly(household, plan)?.id).toBe(expected);
});
