import {
    A_AND_B,
    LOAN,
    storedData,
    storedDebt,
    storedPayments,
} from '../../test/support/storedData';
import { launchStore } from '../../test/support/stores';
import { projectDebt } from '../engine';
import {
    debtDeleted,
    debtSaved,
    entryDeleted,
    extraAimed,
    paymentSaved,
    strategyChosen,
} from './changes';
import { selectDebt, selectFreed, selectLastPayment, selectTargetId } from './selectors';
import { sessionChanged } from './session';

const pay = (debtId, amount, date = '2026-12-15') =>
    paymentSaved({
        id: `${debtId} ${date} ${amount}`,
        debtId,
        date,
        amount,
        contractual: amount,
        note: null,
    });
const launch = (data) => launchStore(storedData(data));
const badgesOf = ({ unlocked }) => unlocked.map(({ badgeId }) => badgeId);

test('rollover ends when every debt is paid, unless that payment is undone', async () => {
    const app = await launch({ debts: A_AND_B });
    const last = pay('A', 100000);
    await app.dispatch(pay('B', 50000));
    await app.dispatch(last);
    await app.dispatch(entryDeleted(last.payload.id));
    expect(app.select(selectFreed)).toBe(2500);
    await app.dispatch(last);
    await app.dispatch(debtSaved({ debt: storedDebt(LOAN), entry: null }));
    expect(app.select(selectFreed)).toBe(0);
});

test('rollover ends when its debt is deleted', async () => {
    const app = await launch({ debts: A_AND_B });
    await app.dispatch(pay('B', 50000));
    await app.dispatch(debtDeleted('B'));
    expect(app.select(selectFreed)).toBe(0);
});

test.each([
    ['choosing a strategy', strategyChosen('avalanche')],
    ['paying it off', pay('B', 50000)],
    ['deleting it', debtDeleted('B')],
])('a target is cleared by %s', async (_, change) => {
    const app = await launch({ debts: A_AND_B });
    await app.dispatch(extraAimed({ debtId: 'B', extraMonthly: 100 }));
    expect(app.select(selectTargetId)).toBe('B');
    await app.dispatch(change);
    expect(app.select(selectTargetId)).toBeNull();
});

test('badges count payments but not balance entries, unlock once, and outlive their debt', async () => {
    const stated = {
        id: 'stated',
        debtId: 'A',
        date: '2026-12-15',
        setBalance: 100000,
        opening: false,
    };
    const app = await launch({ debts: A_AND_B, payments: [stated, ...storedPayments(8, ['A'])] });
    expect(badgesOf(await app.dispatch(pay('B', 1)))).toEqual(['firstPayment']);
    expect(badgesOf(await app.dispatch(pay('B', 2)))).toEqual(['payments10']);
    await app.dispatch(debtDeleted('B'));
    expect(app.data().badges.map(({ debtId }) => debtId)).toEqual(['B', 'B']);
});

test('a share is repaid only once its last cent is', async () => {
    const app = await launch({ debts: [LOAN] });
    expect(badgesOf(await app.dispatch(pay('Loan', 249999)))).toEqual(['firstPayment']);
    expect(badgesOf(await app.dispatch(pay('Loan', 1)))).toEqual(['repaid25']);
});

test('the last payment is the latest by date, not the last entered', async () => {
    const app = await launch({ debts: A_AND_B });
    await app.dispatch(pay('A', 5000, '2027-01-02'));
    await app.dispatch(pay('B', 2500, '2026-12-20'));
    expect(app.select(selectLastPayment).name).toBe('A');
});

describe.each([
    ['a year’s loan', LOAN, '2027-12-15'],
    [
        'a car loan',
        { ...LOAN, balance: 2000000, aprPercent: 7, termMonths: 48, payment: 47892 },
        '2030-12-15',
    ],
    [
        'an interest-free loan',
        { ...LOAN, balance: 100000, aprPercent: 0, termMonths: 3, payment: 33333 },
        '2027-03-15',
    ],
])('the payoff date of %s', (_, debt, date) => {
    test.each(['10', '12', '15', '18', '19'])(
        'stays when January’s payment is logged on day %s',
        async (day) => {
            const app = await launch({ debts: [debt] });
            expect(projectDebt(app.select(selectDebt, 'Loan')).date).toBe(date);
            app.dispatch(sessionChanged({ today: `2027-01-${day}` }));
            await app.dispatch(pay('Loan', debt.payment, `2027-01-${day}`));
            expect(projectDebt(app.select(selectDebt, 'Loan')).date).toBe(date);
        },
    );
});

test.each([
    [{ balance: 700000, aprPercent: 24, termMonths: 36, payment: 27463 }, '2027-01-18', 3344],
    [{ balance: 30000000, aprPercent: 6.5, termMonths: 360, payment: 189620 }, '2027-01-15', 21444],
    [
        { balance: 30000000, aprPercent: 6.5, termMonths: 360, payment: 189620 },
        '2027-01-18',
        133429,
    ],
])(
    'extra days of interest that outgrow the allowance add a last one: %j on %s',
    async (terms, date, last) => {
        const app = await launch({ debts: [{ id: 'Loan', ...terms }] });
        await app.dispatch(pay('Loan', terms.payment, date));
        const { months, schedule } = projectDebt(app.select(selectDebt, 'Loan'));
        expect([months, schedule.paid.at(-1)]).toEqual([terms.termMonths, last]);
    },
);
