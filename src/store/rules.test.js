import { borrower } from '../../test/support/borrower';
import { A_AND_B, LOAN, storedPayments } from '../../test/support/storedData';
import { monthOf, rollsOver } from '../engine';
import { badgesOf } from './badges';
import {
    budgetChangeSaved,
    debtDeleted,
    entriesDeleted,
    debtPutFirst,
    oneOffSaved,
    strategyChosen,
} from './actions';
import { selectLastPayment, selectPlan, selectRungs, selectUnlocks } from './selectors';

const payOff = async (user, id) => {
    const form = user.payment(id, { fill: 'full' });
    await form.save();
    return form.context.id;
};
const ids = ({ unlocked }) => unlocked.map(({ badgeId }) => badgeId);
const ladder = (user) => user.select(selectRungs).map(({ debt }) => debt.id);
const nextMonth = (user, id) => {
    user.goTo('2027-02-01');
    return user.row(id);
};

test('rollover ends when every debt is paid, unless that payment is undone', async () => {
    const user = await borrower({ debts: A_AND_B });
    await payOff(user, 'B');
    await user.must(entriesDeleted([await payOff(user, 'A')]));
    expect(nextMonth(user, 'A').rollover).toBe(2500);
    await payOff(user, 'A');
    await user.editor('New', { originalBalance: '5000', dueDay: '15' }).save();
    user.goTo('2027-03-01');
    expect(user.row('New').rollover).toBe(0);
});

test('a card that is used again after every debt was paid rolls over again, alone', async () => {
    const user = await borrower({ debts: A_AND_B });
    await payOff(user, 'A');
    await payOff(user, 'B');
    await user.balance('A', { balance: '300' }).save();
    expect(['A', 'B'].map(user.debt).map(rollsOver)).toEqual([true, false]);
    await user.balance('B', { balance: '300' }).save();
    expect(rollsOver(user.debt('B'))).toBe(true);
});

test('a rollover that the user switched off stays off when the debt is used again', async () => {
    const user = await borrower({ debts: [{ ...LOAN, rollsOver: false }] });
    await payOff(user, 'Loan');
    await user.balance('Loan', { balance: '12' }).save();
    expect(user.debt('Loan').saved.rollsOver).toBe(false);
});

test('rollover ends when its debt is deleted', async () => {
    const user = await borrower({ debts: A_AND_B });
    await payOff(user, 'B');
    await user.must(debtDeleted('B'));
    expect(nextMonth(user, 'A')).toMatchObject({ own: 5000, spare: 0 });
});

test.each([
    ['choosing a strategy', strategyChosen('avalanche')],
    ['deleting its debt', debtDeleted('B')],
])('an order is cleared by %s', async (_, change) => {
    const user = await borrower({ debts: A_AND_B });
    await user.must(debtPutFirst('B'));
    expect(ladder(user)).toEqual(['B', 'A']);
    await user.must(change);
    expect(user.select(selectPlan).order).toEqual([]);
});

test('undoing a payoff puts the debt back in its place, without its badges', async () => {
    const user = await borrower({ debts: A_AND_B, plan: { order: ['B'] } });
    await payOff(user, 'A');
    const shown = () => badgesOf(user.debt('A'), user.select(selectUnlocks)).map(({ id }) => id);
    expect(shown()).toEqual(['firstPayment', 'firstRetired']);
    const payments = [user.debt('A').entries[0].id, await payOff(user, 'B')];
    await user.must(entriesDeleted(payments));
    expect([ladder(user), shown(), user.select(selectUnlocks).length]).toEqual([['B', 'A'], [], 6]);
});

test('badges count payments but not balance entries, unlock once, and outlive their debt', async () => {
    const user = await borrower({ debts: A_AND_B, payments: storedPayments(8, ['A']) });
    expect(ids(await user.balance('A', { balance: '990' }).save())).toEqual(['firstPayment']);
    expect(ids(await user.payment('B', { amount: '1' }).save())).toEqual([]);
    expect(ids(await user.payment('B', { amount: '1' }).save())).toEqual(['payments10']);
    await user.must(debtDeleted('B'));
    expect(user.data().badges.map(({ debtId }) => debtId)).toEqual(['A', 'B']);
});

test('a debt entered at 64% repaid unlocks its badges at once', async () => {
    const user = await borrower();
    const saved = await user
        .editor('Car', { originalBalance: '10000', currentBalance: '3600' })
        .save();
    expect(ids(saved)).toEqual(['repaid25', 'repaid50']);
});

test('a share is repaid only once its last cent is', async () => {
    const user = await borrower({ debts: [LOAN] }, '2026-12-15');
    expect(ids(await user.payment('Loan', { amount: '2499.99' }).save())).toEqual(['firstPayment']);
    expect(ids(await user.payment('Loan', { amount: '0.01' }).save())).toEqual(['repaid25']);
});

test('the last payment is the latest by date, then the last entered', async () => {
    const user = await borrower({ debts: A_AND_B });
    await user.payment('B', { date: '2027-01-02' }).save();
    await user.payment('A', { date: '2027-01-02' }).save();
    await user.payment('B', { date: '2026-12-20' }).save();
    expect(user.select(selectLastPayment).entry.debtId).toBe('A');
});

test('the 50th one-off is kept and the next refused', async () => {
    const oneOff = (id) => ({
        id: String(id),
        month: '2027-04',
        amount: 100,
        yearly: false,
        name: null,
        sent: [],
    });
    const user = await borrower({
        plan: { oneOffs: Array.from({ length: 49 }, (_, i) => oneOff(i)) },
    });
    await user.must(oneOffSaved(oneOff('50th')));
    expect((await user.dispatch(oneOffSaved(oneOff('51st')))).error).toContain('50 one-off extras');
});

test('an edit made on a debt that has since changed, or gone, is refused', async () => {
    const user = await borrower({ debts: [LOAN] });
    const [rename, payment] = [user.editor('Loan', { name: 'Renamed' }), user.payment('Loan')];
    await user.editor('Loan', { apr: '9' }).save();
    await expect(rename.save()).rejects.toThrow('changed elsewhere');
    await user.must(debtDeleted('Loan'));
    for (const form of [rename, payment])
        await expect(form.save()).rejects.toThrow('has been deleted');
});

test('a new debt leaves the rollover of a paid-off one as it is', async () => {
    const user = await borrower({ debts: A_AND_B });
    await payOff(user, 'B');
    await user.editor('New', { originalBalance: '5000', apr: '1', dueDay: '15' }).save();
    expect(nextMonth(user, 'A').rollover).toBe(2500);
});

test('an extra paid to a debt that does not roll over comes out of the month’s extra', async () => {
    const [A, B] = A_AND_B;
    const debts = [A, { ...B, rollsOver: false }];
    const user = await borrower({ debts, plan: { extraMonthly: 10000 } });
    await user.payment('B', { amount: '60', bill: 'extra' }).save();
    expect(user.row('A').spare).toBe(4000);
});

test.each([
    ['978.61', 0],
    ['978.60', 989],
])('after %s of a planned 988.49, the top-up asked for is %i', async (amount, left) => {
    const user = await borrower({ debts: [LOAN], plan: { extraMonthly: 10000 } });
    await user.payment('Loan', { amount }).save();
    expect(user.row('Loan').left).toBe(left);
});

test('data that is over a limit takes an action that does not make it worse', async () => {
    const oneOff = (id) => ({ id: String(id), month: '2027-04', amount: 100, yearly: false });
    const oneOffs = Array.from({ length: 52 }, (_, i) => oneOff(i));
    const user = await borrower({ plan: { oneOffs } });
    const [first] = user.select(selectPlan).oneOffs;
    await user.must(oneOffSaved({ ...first, amount: 200 }));
    const { error } = await user.dispatch(oneOffSaved({ ...first, id: 'more' }));
    expect(error).toContain('50 one-off extras');
});

test('the 12th change of the extra is kept and the next refused', async () => {
    const user = await borrower({ debts: [LOAN] });
    const change = (i) => ({ id: `c${i}`, month: `${2028 + i}-01`, holds: 'extra', amount: i });
    for (let i = 0; i < 12; i++) await user.must(budgetChangeSaved(change(i)));
    expect((await user.dispatch(budgetChangeSaved(change(12)))).error).toContain('12 changes');
});

test('a line that is paid off while interest only hands on that payment, as the plan said', async () => {
    const oneOffs = [{ id: 'sale', month: '2027-01', amount: 4000000, yearly: false }];
    const home = { id: 'Home', balance: 20000000, aprPercent: 5, payment: 107364, termMonths: 360 };
    const user = await borrower({ debts: [home], plan: { oneOffs } });
    const line = { type: 'homeEquity', originalBalance: '40000', apr: '8.5', dueDay: '15' };
    const period = { addChange: { kind: 'interestOnly' }, new1Date: '2027-12-31' };
    await user.editor('Line', { ...line, term: '60', ...period }).save();
    const promised = user.debtFree();
    await user.payMonth();
    expect(user.debtFree()).toBe(promised);
    while (user.list().month < monthOf('2028-03')) await user.payMonth();
    expect(user.row('Home').rollover).toBe(28333);
});

test('a one-off sent early, and a little short, is not taken for that month’s extra', async () => {
    const sent = [{ month: '2027-04', on: '2027-01' }];
    const oneOffs = [{ id: 'refund', month: '2027-04', amount: 200000, yearly: false, sent }];
    const user = await borrower({ debts: [LOAN], plan: { extraMonthly: 30000, oneOffs } });
    await user.payment('Loan', { amount: '1900', bill: 'extra' }).save();
    expect(user.row('Loan').spare).toBe(30000);
});

test('a payday loan that its own payment clears is not the target', async () => {
    const user = await borrower({ debts: [LOAN], plan: { extraMonthly: 10000 } });
    await user.editor('Payday', { type: 'payday', originalBalance: '500', dueDay: '28' }).save();
    const targets = user.select(selectRungs).map(({ debt, isTarget }) => [debt.id, isTarget]);
    expect(targets).toEqual([
        ['Payday', false],
        ['Loan', true],
    ]);
});
