import { borrower } from '../../../test/support/borrower';
import { catchUpPayments, earlierBills, nextBill, projectDebt, whyNever } from '../../engine';
import { billsMarked } from '../../store/actions';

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
        await user.balance('Loan', { balance: '9200' }).save();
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
        await user.balance('Loan', { balance: '10300' }).save();
        expect(user.debtFree()).toBe('2028-01');
    });
});

describe('a new payment', () => {
    test('that is higher leaves overdue bills as they were', async () => {
        const user = await livedWith(0);
        user.goTo('2027-04-02');
        const debt = await edited(user, { payment: '1500' });
        const amounts = catchUpPayments(debt, user.newId).map(({ amount }) => amount);
        expect([amounts, user.row('Loan').left]).toEqual([[88849, 88849, 88849], 150000]);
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
