import { borrower } from '../../test/support/borrower';
import * as lenders from '../../test/support/lenders';
import { dayIn, isPaidOff, monthOf, payoffOn, sumOf } from '../engine';
import { planChanged } from './actions';

// A borrower follows the Ladder, and each payment also goes to a lender that keeps its own books.

const ENTERED = '2027-01-10';
const FIVE_YEARS = 60;

const terms = (balance, apr, more) => ({ balance, apr, from: '2026-12-20', ...more });

const fields = (type, { balance, apr }, more) => ({
    type,
    originalBalance: String(balance / 100),
    apr: String(apr),
    dueDay: '20',
    ...more,
});

const CAR = terms(1800000, 7.5, { payment: 43522 });
const HOME = terms(9000000, 6.5, { payment: 176095, escrow: 45000 });
const CARD = terms(800000, 24);
const IN_USE = terms(480000, 22.9, { payment: 40000, spending: 25000 });
const SOFA = terms(300000, 29.99, { payment: 10000, lastDay: '2027-12-15' });
const STUDY = terms(2000000, 7, { payment: 66077, repaymentFrom: '2027-12-20' });

const DEBTS = {
    car: [() => lenders.dailyInterestLoan(CAR), fields('auto', CAR, { term: '48' })],
    mortgage: [
        () => lenders.monthlyMortgage(HOME),
        fields('mortgage', HOME, { term: '60', byMonth: true, escrow: '450' }),
    ],
    card: [() => lenders.dailyCard(CARD), fields('creditCard', CARD, { formula: 'plusInterest' })],
    offer: [
        () => lenders.deferredOffer(SOFA),
        fields('storeCard', SOFA, {
            payment: '100',
            addChange: { kind: 'offer', apr: '29.99' },
            new1Date: SOFA.lastDay,
            new1Defers: true,
            new1BuiltUp: '0',
        }),
    ],
    student: [
        () => lenders.studentLoan(STUDY),
        fields('student', STUDY, { term: '36', nextPayment: '2028-01-20', startDate: STUDY.from }),
    ],
    inUse: [
        () => lenders.dailyCard(IN_USE),
        fields('creditCard', IN_USE, { payment: '400', spending: '250' }),
    ],
};

const isCard = (name) => ['card', 'offer', 'inUse'].includes(name);

/** Gives the bills that were underpaid, the largest `gap` between the books, and what was `left`. */
const follow = async (name, plan, months) => {
    const [open, typed] = DEBTS[name];
    const lender = open();
    const user = await borrower({}, ENTERED);
    await user.editor(name, typed).save();
    await user.must(planChanged(plan));
    const result = { underpaid: [], gap: 0, left: null };
    const compare = (day) => {
        const gap = Math.abs(payoffOn(user.debt(name), day) - lender.payoff(day));
        result.gap = Math.max(result.gap, gap);
    };

    for (let nth = 1; nth <= months && result.left === null; nth++) {
        const month = monthOf(ENTERED) + nth - 1;
        await user.goTo(nth === 1 ? ENTERED : dayIn(month, 1));
        const due = dayIn(month, 20);
        const day = user.row(name).dueBy ?? due;
        await user.goTo(day);
        const row = user.row(name);
        const [billed, paid] = [lender.bill(day), sumOf(row.tick, 'amount')];
        if (paid < billed && !row.clears) result.underpaid.push({ due, billed, paid });
        if (paid > 0) lender.pay(day, paid);
        await user.mark(row);
        compare(day);
        if (isPaidOff(user.debt(name))) {
            result.left = lender.payoff(day);
        } else if (isCard(name) && nth % 3 === 0) {
            await user
                .balance(name, {
                    balance: (lender.statement(day) / 100).toFixed(2),
                    includesBill: true,
                    includesExtra: true,
                })
                .save();
        }
    }
    return result;
};

describe.each([
    ['on its bills', { strategy: 'minimum' }],
    ['with 160 extra', { extraMonthly: 16000 }],
])('five years of following the Ladder %s', (_, plan) => {
    test.each([
        ['car', 500],
        ['mortgage', 0],
        ['card', 500],
        ['offer', 500],
        ['student', 500],
    ])('the %s is never underpaid, and stays within %i cents of its lender', async (name, most) => {
        const { underpaid, gap, left } = await follow(name, plan, FIVE_YEARS);
        expect(underpaid).toEqual([]);
        expect(gap).toBeLessThanOrEqual(most);
        // Only a card on its minimum outlasts the five years. No other is a day's interest short.
        expect(left === null).toBe(name === 'card' && plan.strategy === 'minimum');
        const { apr, originalBalance } = DEBTS[name][1];
        expect(left ?? 0).toBeLessThanOrEqual((originalBalance * apr) / 365);
    });
});

test('a card in use stays within a month’s charges of its lender for a year', async () => {
    const { underpaid, gap } = await follow('inUse', {}, 12);
    expect(underpaid).toEqual([]);
    expect(gap).toBeLessThan(IN_USE.spending);
});
