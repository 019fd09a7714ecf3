import { borrower } from '../../test/support/borrower';
import { A_AND_B, LOAN } from '../../test/support/storedData';
import { catchUpPayments, isPaidOff, nextBill, projectDebt } from '../engine';
import { billsMarked, entriesSaved } from './actions';
import { selectHousehold, selectProjection } from './selectors';

// The calendar as a borrower meets it. Unless a test moves it, today is 6 January 2027.

const nextDue = (user, id = 'Loan') => nextBill(user.debt(id)).due;
const states = (user) =>
    user.list().rows.map(({ debt, state, left }) => `${debt.id} ${state} ${left}`);
const MORTGAGE = {
    id: 'Home',
    balance: 30000000,
    aprPercent: 6.5,
    termMonths: 360,
    payment: 189620,
};

test('December’s payment logged in January leaves January due', async () => {
    const user = await borrower({ debts: [{ ...LOAN, startDate: '2026-11-15' }] });
    await user.payment('Loan', { date: '2026-12-17' }).save();
    expect([nextDue(user), ...states(user)]).toEqual(['2027-01-15', 'Loan due 88849']);
});

test('a lump sum after January is paid leaves February due', async () => {
    const user = await borrower({ debts: [{ ...LOAN, startDate: '2026-12-01', dueDay: 1 }] });
    await user.payment('Loan').save();
    user.goTo('2027-01-19');
    await user.payment('Loan', { amount: '1000' }).save();
    expect(nextDue(user)).toBe('2027-02-01');
});

test.each([
    ['7 days ahead and in full', '2027-01-25', '888.49', '2027-02'],
    ['7 days ahead and more', '2027-01-25', '1000', '2027-02'],
    ['8 days ahead and more', '2027-01-24', '1000', 'extra'],
    ['14 days ahead and its own amount', '2027-01-18', '888.49', '2027-02'],
    ['15 days ahead', '2027-01-17', '888.49', 'extra'],
    ['a cent short', '2027-01-30', '888.48', 'extra'],
])(
    'next month’s bill is the default only when near and covered: %s',
    async (_, day, amount, bill) => {
        const user = await borrower(
            { debts: [{ ...LOAN, startDate: '2027-01-01', dueDay: 1 }] },
            day,
        );
        expect(user.payment('Loan', { amount }).texts.bill).toBe(bill);
    },
);

test('a bill is due, part paid, overdue and at last paid', async () => {
    const user = await borrower(
        { debts: [{ ...LOAN, dueDay: 25, startDate: '2026-12-25' }] },
        '2027-01-02',
    );
    const seen = states(user);
    await user.payment('Loan', { amount: '444.25' }).save();
    seen.push(...states(user));
    user.goTo('2027-01-26');
    seen.push(...states(user));
    await user.payment('Loan', { amount: '444.24' }).save();
    expect([...seen, ...states(user), nextDue(user)]).toEqual([
        'Loan due 88849',
        'Loan partPaid 44424',
        'Loan overdue 44424',
        'Loan paid 0',
        '2027-02-25',
    ]);
});

test('what is above a bill is extra, unless the user says that it covers the others', async () => {
    const user = await borrower({ debts: [{ ...LOAN, startDate: '2026-10-15' }] });
    const reached = (coversOthers) => {
        const { row } = user.payment('Loan', { amount: '2000', coversOthers });
        return [row.bills.map(({ due }) => due), row.extraPart];
    };
    expect(reached(false)).toEqual([['2027-01-15'], 111151]);
    expect(reached(true)).toEqual([['2027-01-15', '2026-11-15'], 22302]);
});

test('paid bills stay paid, and the month asks no more, when the payment is raised', async () => {
    const user = await borrower({ debts: [{ ...LOAN, startDate: '2026-11-15' }] }, '2027-01-20');
    await user.payment('Loan', { amount: '1776.98', coversOthers: true }).save();
    await user.editor('Loan', { payment: '950' }).save();
    expect([nextDue(user), ...states(user)]).toEqual(['2027-02-15', 'Loan paid 0']);
});

test('the extra is still to send after the target’s own payment, however small it is', async () => {
    const user = await borrower({ debts: [LOAN], plan: { extraMonthly: 500 } });
    await user.payment('Loan').save();
    expect(states(user)).toEqual(['Loan partPaid 500']);
});

describe('a payoff that the list asks for', () => {
    const household = { debts: A_AND_B, plan: { strategy: 'snowball', extraMonthly: 60000 } };

    test('is exact, clears its debt, and leaves the other rows standing', async () => {
        const user = await borrower(household);
        // B's 500.00 has earned 22 days at 5%, and the plan sets 31 days aside for its due day.
        expect(states(user)).toEqual(['A due 17288', 'B due 50151']);
        await user.mark(user.row('B'));
        expect([isPaidOff(user.debt('B')), ...states(user)]).toEqual([
            true,
            'A due 17288',
            'B paid 0',
        ]);
    });

    test('is today’s, where the plan’s amount is enough today but not on the due day', async () => {
        const user = await borrower({
            ...household,
            plan: { ...household.plan, extraMonthly: 47680 },
        });
        expect(states(user)).toEqual(['A due 5000', 'B due 50151']);
        await user.mark(user.row('B'));
        expect([isPaidOff(user.debt('B')), user.row('A').left]).toEqual([true, 5000]);
    });

    test('asks for no top-up of cents where it turns out lower', async () => {
        const user = await borrower(household, '2027-01-15');
        await user.mark(user.row('A'));
        await user.payment('B', { date: '2027-01-06', fill: 'full' }).save();
        expect(user.list().leftToPay).toBe(0);
    });
});

test('the target does not move while the month is being paid', async () => {
    const debts = [A_AND_B[1], { ...A_AND_B[0], balance: 52000 }];
    const user = await borrower({ debts, plan: { strategy: 'snowball', extraMonthly: 10000 } });
    await user.mark(user.row('A'));
    expect(states(user)).toEqual(['B due 12500', 'A paid 0']);
});

test('a plan that starts next month can be ticked off today, once', async () => {
    const user = await borrower({ plan: { extraMonthly: 10000 } });
    await user.editor('Loan', { originalBalance: '10000', apr: '12', term: '12' }).save();
    await user.mark(user.row('Loan'));
    expect(states(user)).toEqual(['Loan paid 0']);
    user.goTo('2027-02-06');
    expect(states(user)).toEqual(['Loan paid 0']);
});

describe('a one-off in the month before the plan’s first', () => {
    const withBonus = async () => {
        const oneOffs = [{ id: 'bonus', month: '2027-01', amount: 100000, yearly: false }];
        const user = await borrower({ plan: { oneOffs } });
        await user.editor('Loan', { originalBalance: '10000', apr: '12', term: '12' }).save();
        return user;
    };

    test('waits for that first month, and no longer', async () => {
        const user = await withBonus();
        expect(states(user)).toEqual(['Loan due 188849']);
        user.goTo('2027-02-06');
        expect(states(user)).toEqual(['Loan due 188849']);
        await user.payMonth();
        expect(states(user)).toEqual(['Loan due 88849']);
    });

    test('is not asked for again once it has been sent', async () => {
        const user = await withBonus();
        await user.payment('Loan', { amount: '600' }).save();
        expect(states(user)).toEqual(['Loan due 128849']);
        await user.payment('Loan', { amount: '600' }).save();
        user.goTo('2027-02-06');
        expect(states(user)).toEqual(['Loan due 88849']);
    });
});

test('paying the last bill but one leaves what was due this month', async () => {
    const user = await borrower({
        debts: [{ id: 'Car', balance: 57000, aprPercent: 6, payment: 45000 }],
    });
    await user.mark(user.row('Car'));
    expect(user.list().summary.due).toBe(45000);
});

test('no debt is due for more than its last payment', async () => {
    const user = await borrower({
        debts: [{ id: 'Car', balance: 12000, aprPercent: 6, payment: 45000 }],
    });
    expect(user.list().summary.due).toBe(12060);
});

describe('a mortgage of 300,000 at 6.5%', () => {
    const liveAYear = async (eachMonth) => {
        const saved = { ...MORTGAGE, dueDay: 1, startDate: '2026-12-01', clearsInTerm: true };
        const user = await borrower({ debts: [saved] });
        for (let month = 1; month <= 12; month++) {
            const day = (date) => `2027-${String(month).padStart(2, '0')}-${date}`;
            user.goTo(day('01'));
            await user.payment('Home').save();
            await eachMonth(user, day);
        }
        return user.debt('Home').ledger;
    };

    test('forgives no interest for 100 more on each 20th', async () => {
        const { balance, unpaidInterest } = await liveAYear(async (user, day) => {
            user.goTo(day('20'));
            await user.payment('Home', { amount: '100' }).save();
        });
        expect(Math.abs(balance - 29540000)).toBeLessThan(20000);
        expect(unpaidInterest).toBeGreaterThan(80000);
    });

    test('keeps one payoff month when paid on each due day', async () => {
        const dates = new Set();
        await liveAYear((user) => dates.add(projectDebt(user.debt('Home')).date));
        expect([...dates]).toEqual(['2056-12-01']);
    });
});

describe('after a gap', () => {
    const away = (plan) =>
        borrower({ debts: [{ ...LOAN, clearsInTerm: true }], plan }, '2027-04-06');
    const isStale = (user) => user.select(selectHousehold).outOfDate;

    test('logging the bills as paid restores the date', async () => {
        const user = await away();
        expect([isStale(user), user.debtFree()]).toEqual([true, '2028-03']);
        await user.must(entriesSaved(catchUpPayments(user.debt('Loan'), user.newId)));
        const dates = user.debt('Loan').entries.map(({ date }) => date);
        expect(dates).toEqual(['2027-01-15', '2027-02-15', '2027-03-15']);
        expect([isStale(user), user.debt('Loan').ledger.balance, user.debtFree()]).toEqual([
            false,
            760767,
            '2027-12',
        ]);
    });

    test('a new balance closes them', async () => {
        const user = await away();
        const form = user.balance('Loan', { balance: '7600', includesBill: true });
        await form.save();
        expect([form.texts.date, isStale(user), nextDue(user)]).toEqual([
            '2027-03-15',
            false,
            '2027-04-15',
        ]);
    });

    test.each([false, true])(
        'missed ones still earn their interest (by the month: %s)',
        async (byMonth) => {
            const user = await borrower({ debts: [{ ...LOAN, byMonth }] }, '2027-04-06');
            const bills = ['2027-01', '2027-02', '2027-03'];
            await user.must(billsMarked({ debtId: 'Loan', bills, missed: true }));
            expect(isStale(user)).toBe(false);
            const first = projectDebt(user.debt('Loan')).schedule.interest[1];
            // By the day, the 90 days to 15 March earn 295.69. April's month comes on top.
            const owed = byMonth ? 30000 : 29569;
            expect([user.debt('Loan').ledger.unpaidInterest, first]).toEqual([owed, owed + 10000]);
        },
    );

    test('a tick pays the oldest on its due day, and this month’s extra today', async () => {
        const user = await away({ extraMonthly: 100000 });
        expect(user.list().leftToPay).toBe(4 * 88849 + 100000);
        await user.mark(user.row('Loan'));
        expect(user.debt('Loan').entries).toMatchObject([
            { date: '2027-01-15', amount: 88849, bill: '2027-01' },
            { date: '2027-04-06', amount: 100000, bill: null },
        ]);
        expect(user.list().leftToPay).toBe(3 * 88849);
    });
});

test('a payoff that does not roll over leaves nothing to the next debt', async () => {
    const user = await borrower({ debts: [LOAN], plan: { extraMonthly: 10000, order: ['Loan'] } });
    await user.editor('Payday', { type: 'payday', originalBalance: '500', dueDay: '28' }).save();
    expect(user.row('Loan').left).toBe(98849);
});

test('a falling minimum goes by the balance before that month’s payments', async () => {
    const user = await borrower();
    const card = { originalBalance: '5000', apr: '24', formula: 'plusInterest', dueDay: '15' };
    await user.editor('Card', card).save();
    await user.payment('Card', { amount: '2000', bill: 'extra' }).save();
    expect(user.row('Card').bill.minimum).toBe(15000);
});

test('a bill left open is not folded into the term’s last payment', async () => {
    const user = await borrower();
    await user.editor('Loan', { type: 'medical', originalBalance: '328.85', term: '2' }).save();
    user.goTo('2027-03-30');
    expect(user.row('Loan')).toMatchObject({ own: 16443, overdue: 16442, clears: false });
});

test.each([
    ['the extra alone', 90000],
    ['the extra and that bill', 65000],
])(
    'a late bill is overdue, and its tick lowers what is left, where its debt is paid off by %s',
    async (_, extraMonthly) => {
        const store = { id: 'Store', balance: 80000, aprPercent: 0, termMonths: 8, payment: 10000 };
        const user = await borrower({
            debts: [store, LOAN],
            plan: { extraMonthly, order: ['Store'] },
        });
        user.goTo('2027-02-06');
        expect(user.row('Store')).toMatchObject({
            overdue: 10000,
            own: 10000,
            spare: 60000,
            clears: true,
        });
        const before = user.list().leftToPay;
        expect(before).toBe(2 * (10000 + 88849) + extraMonthly);
        await user.mark(user.row('Store'));
        expect(user.list().leftToPay).toBe(before - 10000);
    },
);

test('a debt that the month pays off keeps that month as its date', async () => {
    const user = await borrower({ plan: { extraMonthly: 90000 } }, '2027-01-02');
    const visa = { originalBalance: '2400', apr: '24.99', payment: '80', dueDay: '25' };
    await user.editor('Visa', { type: 'creditCard', ...visa }).save();
    await user
        .editor('Car', { originalBalance: '12000', apr: '7', term: '48', dueDay: '5' })
        .save();
    const months = new Set();
    const note = () => months.add(user.select(selectProjection).payoffs.get('Visa')?.date);
    for (let nth = 0; nth < 3; nth++) await user.payMonth(note);
    expect([...months]).toEqual(['2027-03-25', undefined]);
});

test('autopay logs a bill as it stands, with rounding up on', async () => {
    const debts = [{ ...LOAN, autopayFrom: '2027-01' }];
    const user = await borrower({ debts, settings: { roundUpTen: true } });
    expect(user.row('Loan')).toMatchObject({ automatic: 88849, left: 0 });
    await user.goTo('2027-01-15');
    expect([user.debt('Loan').entries[0].amount, user.list().leftToPay]).toEqual([88849, 0]);
});
