import { borrower } from '../../../test/support/borrower';
import { catchUpPayments, earlierBills, nextBill, projectDebt, whyNever } from '../../engine';
import { billsMarked } from '../../store/actions';
import { effectsOf } from './effects';

// Editing a debt that has been lived with. It is entered on 6 January 2027.

const BASE = { originalBalance: '10000', apr: '12', term: '12', dueDay: '15' };

const livedWith = async (months, fields) => {
    const user = await borrower();
    await user.editor('Loan', { ...BASE, ...fields }).save();
    for (let month = 0; month < months; month++) await user.payMonth();
    return user;
};
const edited = async (user, fields) => {
    await user.editor('Loan', fields).save();
    return user.debt('Loan');
};

describe('a later due day', () => {
    test('invents no bill in the past', async () => {
        const user = await livedWith(4);
        const debt = await edited(user, { dueDay: '20' });
        expect([earlierBills(debt), nextBill(debt).due, user.debtFree()]).toEqual([
            [],
            '2027-05-20',
            '2027-12',
        ]);
    });

    test('does not reopen a month that a balance closed', async () => {
        const user = await livedWith(0);
        user.goTo('2027-01-17');
        await user.balance('Loan', { balance: '9200', includesBill: true }).save();
        expect(nextBill(await edited(user, { dueDay: '20' })).due).toBe('2027-02-20');
    });

    test('on a debt just entered gives this month its bill', async () => {
        const debt = await edited(await livedWith(0, { dueDay: '6' }), { dueDay: '18' });
        expect([nextBill(debt).due, projectDebt(debt).months]).toEqual(['2027-01-18', 12]);
    });
});

describe('a computed payment still ends on the term', () => {
    test('with deferred interest unpaid', async () => {
        const offer = { addChange: { kind: 'offer', apr: '30' }, new1Date: '2027-06-30' };
        const user = await livedWith(6, { ...offer, new1Defers: true, new1BuiltUp: '1000' });
        expect(projectDebt(await edited(user, { apr: '29.9' })).date).toBe('2027-12-15');
    });

    test('after missed bills', async () => {
        const user = await livedWith(1, { apr: '24' });
        user.goTo('2027-07-01');
        const bills = ['02', '03', '04', '05', '06'].map((month) => `2027-${month}`);
        await user.must(billsMarked({ debtId: 'Loan', bills, missed: true }));
        expect(projectDebt(await edited(user, { term: '24' })).months).toBe(24);
    });

    test('as does the one that a warning proposes', async () => {
        const user = await livedWith(24, { apr: '24', term: '60', payment: '150' });
        const { payment, months } = whyNever(user.debt('Loan'), projectDebt(user.debt('Loan')));
        const debt = await edited(user, { payment: (payment / 100).toFixed(2) });
        expect([months, projectDebt(debt).months]).toEqual([36, 36]);
    });

    test('when a term that has run out is given one more month', async () => {
        const user = await livedWith(2, { term: '2', payment: '3000' });
        expect(projectDebt(await edited(user, { term: '1', payment: null })).months).toBe(1);
    });
});

describe('the wider allowance on a last payment', () => {
    test('is lost by a payment that is too low, however it was before', async () => {
        const debt = await edited(await livedWith(1), { payment: '825' });
        expect(projectDebt(debt).date).toBe('2028-01-15');
    });

    test('outlives an edit that leaves no more to pay', async () => {
        const user = await livedWith(0, { originalBalance: '300000', apr: '6.5', term: '360' });
        user.goTo('2027-01-18');
        await user.payment('Loan').save();
        expect(projectDebt(await edited(user, { escrow: '400' })).date).toBe('2056-12-15');
    });

    test('waits for a first payment', async () => {
        const user = await livedWith(0);
        await user.balance('Loan', { balance: '10300', keepsPayment: true }).save();
        expect(user.debtFree()).toBe('2028-01');
    });
});

describe('a new payment', () => {
    test('that is higher leaves overdue bills as they were', async () => {
        const user = await livedWith(0);
        user.goTo('2027-04-02');
        const debt = await edited(user, { payment: '1500' });
        const amounts = catchUpPayments(debt, user.newId).map(({ amount }) => amount);
        expect([amounts, user.row('Loan').own]).toEqual([[88849, 88849, 88849], 150000]);
    });

    test('that is lower meets a bill paid at it, which then stays paid', async () => {
        const user = await livedWith(0, { payment: '900' });
        await user.payment('Loan', { amount: '500' }).save();
        await edited(user, { payment: '500' });
        user.goTo('2027-02-01');
        expect(earlierBills(await edited(user, { payment: '600' }))).toEqual([]);
    });
});

test('a falling minimum drops the payments of later changes', async () => {
    const offer = { addChange: { kind: 'offer', apr: '20' }, new1Date: '2027-06-30' };
    const user = await livedWith(0, { ...offer, new1Payment: '900' });
    const [change] = (await edited(user, { formula: 'share' })).saved.changes;
    expect(change).toEqual({
        kind: 'offer',
        date: '2027-07-01',
        aprPercent: 20,
        paymentIsManual: false,
    });
});

test('the next payment cannot be moved past a bill that is part paid', async () => {
    const user = await livedWith(0);
    await user.payment('Loan', { amount: '300' }).save();
    expect(user.editor('Loan', { nextPayment: '2027-04-15' }).errors).toEqual({
        nextPayment: 'The bill of Jan 15, 2027 has a payment toward it, so it can’t be skipped',
    });
});

describe('a payment that was never typed, once payments are logged', () => {
    test('follows a new rate, and says so', async () => {
        const user = await livedWith(3);
        const form = user.editor('Loan', { apr: '6' });
        const dollars = (cents) => (cents / 100).toFixed(2);
        expect(effectsOf(form, dollars)).toEqual([
            `The payment goes from 888.49 to ${form.texts.payment}.`,
        ]);
        expect(projectDebt(form.debt).date).toBe('2027-12-15');
    });

    test('stays when the original balance is corrected', async () => {
        const debt = await edited(await livedWith(3), { originalBalance: '10100' });
        expect(debt.saved.payment).toBe(88849);
    });
});

test('a new escrow moves neither the balance nor the months left', async () => {
    const user = await livedWith(0, { escrow: '100' });
    await user.payment('Loan', { amount: '1500' }).save();
    const before = user.editor('Loan', {}).texts;
    expect(user.editor('Loan', { escrow: '300' }).texts).toEqual({ ...before, escrow: '300' });
});

describe('the payment after a fixed rate', () => {
    const reset = async (months) => {
        const user = await borrower({ plan: { extraMonthly: 50000 } });
        const home = {
            originalBalance: '200000',
            apr: '2',
            term: '240',
            byMonth: true,
            dueDay: '15',
        };
        const change = { addChange: { kind: 'fixedRate' }, new1Date: '2028-12-31', new1Apr: '6' };
        await user.editor('Loan', { ...home, ...change }).save();
        for (let month = 0; month < months; month++) await user.payMonth();
        return user;
    };

    test('is fixed from the real balance, and the editor shows that', async () => {
        const user = await reset(24);
        const { texts, action } = user.editor('Loan', {});
        expect([user.row('Loan').own, texts.payment]).toEqual([129774, '1297.74']);
        expect(action.payload.debt.changes).toMatchObject([{ payment: 139048, proposed: true }]);
    });

    test('is shown as the ledger has it while it is still to come', async () => {
        const { texts } = (await reset(12)).editor('Loan', {});
        expect(Number(texts.on20290101Payment)).toBeCloseTo(1343.6, 0);
    });

    test.each(['1400', null])(
        'is a plain figure once the payment is set to %s',
        async (payment) => {
            const [change] = (await edited(await reset(25), { payment })).saved.changes;
            expect([change.proposed, change.paymentIsManual]).toEqual([
                undefined,
                payment !== null,
            ]);
        },
    );

    test('is not proposed on a card', async () => {
        const offer = { addChange: { kind: 'offer', apr: '20' }, new1Date: '2027-06-30' };
        const { saved } = (await livedWith(0, { type: 'creditCard', ...offer })).debt('Loan');
        expect([saved.changes[0].payment, saved.clearsInTerm]).toEqual([undefined, false]);
    });
});

test('changes are saved, and then shown, earliest first', async () => {
    const added = [
        { key: 'new1', kind: 'change' },
        { key: 'new2', kind: 'offer' },
    ];
    const texts = { new1Date: '2027-09-01', new1Apr: '9', new2Date: '2027-03-31', new2Apr: '20' };
    const user = await livedWith(0, { added, ...texts });
    const { rows, debt } = user.editor('Loan', {});
    const dates = ['2027-04-01', '2027-09-01'];
    expect([
        debt.saved.changes.map(({ date }) => date),
        rows.map(({ change }) => change.date),
    ]).toEqual([dates, dates]);
    expect(projectDebt(debt).date).toBe('2027-12-15');
});

test.each([
    ['2027-01-06', '2027-01'],
    ['2027-01-16', '2027-02'],
])('autopay switched on, on %s, starts with the bill of %s', async (day, month) => {
    const user = await livedWith(0);
    await user.goTo(day);
    expect((await edited(user, { autopay: true })).saved.autopayFrom).toBe(month);
    expect((await edited(user, { autopay: false })).saved.autopayFrom).toBe(null);
});

test('a minimum chosen later budgets from today’s balance, not from an old high', async () => {
    const user = await livedWith(0, { type: 'creditCard', payment: '300' });
    await user.balance('Loan', { balance: '15000' }).save();
    await user.goTo('2027-01-10');
    await user.balance('Loan', { balance: '5000' }).save();
    await edited(user, { formula: 'share', byMonth: true });
    expect([user.debt('Loan').saved.formulaSince, user.list().leftToPay]).toEqual([
        '2027-01-10',
        10000,
    ]);
});

test('a minimum charged by the day is never under that of a lender who counts 31 days', async () => {
    const card = {
        type: 'creditCard',
        originalBalance: '8000',
        apr: '24',
        formula: 'plusInterest',
    };
    const { own } = (await livedWith(0, card)).row('Loan');
    expect(own).toBeGreaterThanOrEqual(24307);
});
