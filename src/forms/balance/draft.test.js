import { borrower } from '../../../test/support/borrower';
import { comingBill, openBills, projectDebt, termsToday } from '../../engine';
import { moneyFormatter } from '../../utils/money';
import { effectsOf } from '../debt/effects';

// A new balance, by both routes. Each debt is entered on 10 January 2027.

const money = moneyFormatter({ currencyCode: 'USD', currencySymbol: '$' });

const ROUTES = {
    'Update balance': (user, fields) => user.balance('Debt', fields),
    'the editor': (user, { balance, date, ...answers }) =>
        user.editor('Debt', {
            currentBalance: balance,
            ...(date && { balanceAsOf: date }),
            ...answers,
        }),
};

const CARD = { type: 'creditCard', currentBalance: '3200', apr: '24.99', dueDay: '15' };
const CAR = { type: 'auto', originalBalance: '20000', apr: '7.5', term: '60', dueDay: '15' };

const entered = async (fields, extraMonthly = 0) => {
    const user = await borrower({ plan: { extraMonthly } }, '2027-01-10');
    await user.editor('Debt', fields).save();
    return user;
};
const text = (cents) => (cents / 100).toFixed(2);
const billOf = (user) => comingBill(user.debt('Debt'));

describe.each(Object.entries(ROUTES))('through %s', (_, restate) => {
    test('a card’s balance on its due day asks about that bill, and presumes nothing', async () => {
        const user = await entered({ ...CARD, payment: '130' });
        await user.goTo('2027-01-15');
        expect(restate(user, { balance: '3300' }).errors).toEqual({ includesBill: 'Choose one' });
        const paid = restate(user, { balance: '3300', includesBill: true });
        expect(comingBill(paid.debt).due).toBe('2027-02-15');
        await restate(user, { balance: '3300', includesBill: false }).save();
        expect(user.row('Debt')).toMatchObject({ state: 'due', left: 13000 });
    });

    test('only the latest of several open bills stays open', async () => {
        const user = await entered({ ...CARD, payment: '130' });
        await user.goTo('2027-03-20');
        await restate(user, { balance: '3100', includesBill: false }).save();
        const debt = user.debt('Debt');
        expect(openBills(debt, billOf(user).month).map(({ due }) => due)).toEqual(['2027-03-15']);
    });

    test('a bill that was paid after the balance’s date is not in it', async () => {
        const user = await entered({ ...CARD, payment: '130' });
        await user.goTo('2027-01-20');
        await user.payment('Debt', { amount: '130' }).save();
        await restate(user, { balance: '3300', date: '2027-01-17' }).save();
        const { ledger } = user.debt('Debt');
        expect([ledger.rows[1].extraPart, user.row('Debt').state]).toEqual([0, 'paid']);
    });

    test('the target’s balance asks about the extra too, which is then not asked for again', async () => {
        const user = await entered({ ...CARD, payment: '130' }, 30000);
        await user.goTo('2027-01-16');
        const paid = { balance: '2835', includesBill: true };
        expect(restate(user, paid).errors).toEqual({ includesExtra: 'Choose one' });
        await restate(user, { ...paid, includesExtra: true }).save();
        expect(user.list().leftToPay).toBe(0);
    });

    test('extra that was logged, before or after, is counted once', async () => {
        const user = await entered({ ...CARD, payment: '130' }, 30000);
        await user.goTo('2027-01-20');
        await user.payment('Debt', { amount: '230', date: '2027-01-15' }).save();
        await user.payment('Debt', { amount: '50' }).save();
        const form = restate(user, { balance: '2850', date: '2027-01-18', includesExtra: true });
        expect([form.balance.asks.extra, form.balance.entry.extraSent]).toEqual([15000, 25000]);
    });

    test('a balance that has not fallen leaves the extra to pay, unasked', async () => {
        const user = await entered({ ...CARD, payment: '130' }, 30000);
        await restate(user, { balance: '3250' }).save();
        expect(user.list().leftToPay).toBe(43000);
    });

    test('a payment of that day is in the balance, unless the user says otherwise', async () => {
        const user = await entered({ ...CARD, apr: '0', payment: '130' });
        await user.goTo('2027-01-15');
        await user.payment('Debt', { amount: '130' }).save();
        expect(restate(user, { balance: '3300' }).debt.ledger.balance).toBe(330000);
        await restate(user, { balance: '3300', includesPayment: false }).save();
        expect([user.debt('Debt').ledger.balance, user.row('Debt').state]).toEqual([
            317000,
            'paid',
        ]);
        await restate(user, { balance: '3150' }).save();
        expect([user.debt('Debt').ledger.balance, user.row('Debt').state]).toEqual([
            315000,
            'paid',
        ]);
    });

    test('a car loan corrected by 1 after 5,000 extra keeps its bill, and is offered the computed one', async () => {
        const user = await entered(CAR);
        await user.payment('Debt', { amount: '5000', bill: null }).save();
        const balance = text(user.debt('Debt').ledger.balance - 100);
        const form = restate(user, { balance });
        expect(form.payment).toMatchObject({ offersComputed: true, amount: 40076 });
        const taken = restate(user, { balance, keepsPayment: false });
        expect(effectsOf(taken, money)[1]).toBe(
            `The payment goes from $400.76 to ${money(form.payment.computed)}.`,
        );
        await form.save();
        expect(billOf(user).payment).toBe(40076);
    });

    test('a card that has outgrown its computed payment takes the new one', async () => {
        const user = await entered(CARD);
        await user.payMonth();
        expect(billOf(user).payment).toBe(12721);
        const kept = restate(user, { balance: '6500', keepsPayment: true });
        expect(projectDebt(kept.debt).outcome).toBe('never');
        await restate(user, { balance: '6500' }).save();
        expect([billOf(user).payment, user.debtFree()]).toEqual([26339, '2029-12']);
    });

    test('until a payment is logged, a computed one follows the balance', async () => {
        const user = await entered(CAR);
        await restate(user, { balance: '10000' }).save();
        expect(billOf(user).payment).toBe(20038);
    });

    test('but not one that holds a bill and extra, which were payments all the same', async () => {
        const user = await entered(CAR, 500000);
        await user.goTo('2027-01-16');
        await restate(user, {
            balance: '14724.24',
            includesBill: true,
            includesExtra: true,
        }).save();
        expect(billOf(user).payment).toBe(40076);
    });

    test('a typed payment stays, whatever the balance', async () => {
        const user = await entered({ ...CARD, payment: '130' });
        await restate(user, { balance: '6500' }).save();
        expect(billOf(user).payment).toBe(13000);
    });

    test('a falling minimum rises with it, and the extra stays on top', async () => {
        const card = { ...CARD, currentBalance: '5000', apr: '22.99', formula: 'plusInterest' };
        const user = await entered(card, 5000);
        await user.payMonth();
        await restate(user, { balance: '7000' }).save();
        // 1% of 7,000 and a month's interest. The Ladder asks a little more, out of the extra.
        expect([billOf(user).minimum, user.list().leftToPay]).toEqual([20411, 25411]);
    });

    test('an interest-only payment follows it', async () => {
        const period = { addChange: { kind: 'interestOnly' }, new1Date: '2029-01-31' };
        const user = await entered({ type: 'homeEquity', originalBalance: '20000', ...period });
        await user.payMonth();
        await restate(user, { balance: '40000' }).save();
        const { texts } = user.editor('Debt', {});
        expect([billOf(user).payment, texts.payment, user.debtFree()]).toEqual([
            28333,
            '283.33',
            '2037-01',
        ]);
    });

    test('an opening balance is corrected in place, but never to above the original', async () => {
        const user = await entered({ ...CAR, currentBalance: '15000' });
        const { date } = user.debt('Debt').entries[0];
        await restate(user, { balance: '16000', date }).save();
        await restate(user, { balance: '21000', date }).save();
        expect(user.debt('Debt').entries).toMatchObject([
            { opening: true, setBalance: 1600000 },
            { opening: false, setBalance: 2100000 },
        ]);
    });

    test('a date in the future is refused', async () => {
        const form = restate(await entered(CAR), { balance: '19000', date: '2027-03-01' });
        expect(Object.values(form.errors)).toEqual(['This can’t be in the future']);
    });
});

test('a statement that agrees with the ledger is still recorded', async () => {
    const user = await entered(CAR);
    const { saved } = user.debt('Debt');
    await user.balance('Debt', { balance: '20000' }).save();
    const debt = user.debt('Debt');
    expect([debt.entries.length, debt.saved, termsToday(debt).payment]).toEqual([1, saved, 40076]);
});
