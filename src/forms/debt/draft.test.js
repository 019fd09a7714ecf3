import { borrower } from '../../../test/support/borrower';
import { LOAN } from '../../../test/support/storedData';
import { earlierBills, isPaidOff, nextBill, projectDebt } from '../../engine';
import { selectProjection, selectTotals } from '../../store/selectors';

// What saving the editor does. Unless a test moves it, today is 6 January 2027.

const TWELVE = { originalBalance: '10000', apr: '12', term: '12' };
const COMPUTED = { ...LOAN, paymentIsManual: false };
const draft = async (fields, data) => (await borrower(data)).editor('Debt', fields);
const outcome = (debt) => {
    const { months, totalInterest, date } = projectDebt(debt);
    return { months, totalInterest, date };
};
const change = (kind, apr, fields) => ({ addChange: { kind, apr }, ...fields });

describe('the dates of a new debt', () => {
    test.each([
        ['left alone', {}, '2027-01-06', '2027-02-06'],
        ['due on the 18th', { dueDay: '18' }, '2026-12-18', '2027-01-18'],
        ['next paid on 18 January', { nextPayment: '2027-01-18' }, '2026-12-18', '2027-01-18'],
        ['still to be paid today', { nextPayment: '2027-01-06' }, '2026-12-06', '2027-01-06'],
    ])('%s', async (_, fields, startDate, due) => {
        const { texts, debt, errors } = await draft({ ...TWELVE, ...fields });
        expect([errors, texts.startDate, nextBill(debt).due, texts.payment]).toEqual([
            {},
            startDate,
            due,
            '888.49',
        ]);
    });

    test('a December statement leaves the 1 January bill open, and keeps the lender’s month', async () => {
        const user = await borrower();
        const statement = { currentBalance: '10000', balanceAsOf: '2026-12-15', dueDay: '1' };
        await user.editor('Car', { ...TWELVE, originalBalance: '20000', ...statement }).save();
        expect([user.row('Car').state, user.debtFree()]).toEqual(['overdue', '2027-12']);
    });

    test('an old start date with one balance asks whether that is then or today', async () => {
        const user = await borrower();
        const fields = {
            type: 'mortgage',
            originalBalance: '150000',
            dueDay: '1',
            startDate: '2019-05-20',
        };
        expect(user.editor('Home', fields).errors).toEqual({ balanceWas: 'Choose one' });
        await user.editor('Then', { ...fields, balanceWas: 'then' }).save();
        expect(earlierBills(user.debt('Then'))).toHaveLength(91);
        await user.editor('Home', { ...fields, balanceWas: 'today' }).save();
        expect([user.payment('Home').row.days, user.editor('Home', {}).errors]).toEqual([5, {}]);
    });
});

describe('opening a debt and saving changes nothing', () => {
    test.each([
        ['a plain loan', {}],
        ['a loan entered part-way', { currentBalance: '9000', dueDay: '7' }],
        ['a later first payment', { nextPayment: '2027-06-06' }],
        ['a falling minimum', { type: 'creditCard', formula: 'share' }],
        [
            'deferred interest',
            change('offer', '12', { new1Date: '2027-03-31', new1Defers: true, new1BuiltUp: '9' }),
        ],
        [
            'every other term',
            {
                rateBasis: 'effective',
                byMonth: true,
                escrow: '10',
                rollsOver: false,
                ...change('interestOnly', '', { new1Date: '2027-04-30' }),
            },
        ],
    ])('%s, that day or any later', async (_, fields) => {
        const user = await borrower();
        await user.editor('Debt', { ...TWELVE, ...fields }).save();
        await user.payment('Debt', { amount: '100' }).save();
        const stored = { ...user.backend.values };
        for (const day of [
            '2027-01-06',
            '2027-01-07',
            '2027-02-06',
            '2027-02-07',
            '2027-09-01',
            '2029-01-01',
        ]) {
            user.goTo(day);
            const { action, errors } = user.editor('Debt', {});
            expect([errors, action.payload.debt, action.payload.entry]).toEqual([
                {},
                JSON.parse(stored.debts).data[0],
                null,
            ]);
        }
    });
});

describe('a payment that was never typed', () => {
    test('stays while bills from earlier months are open', async () => {
        const user = await borrower({ debts: [COMPUTED] }, '2027-07-06');
        expect(user.editor('Loan', { apr: '11.9' }).texts).toMatchObject({
            payment: '888.49',
            term: '6',
        });
    });

    test('follows once a new balance has closed them', async () => {
        const user = await borrower({ debts: [COMPUTED] }, '2027-07-06');
        expect(user.editor('Loan', { apr: '0', currentBalance: '6000' }).texts.payment).toBe(
            '1000.00',
        );
    });

    test('is saved as it is, and previewed rounded up', async () => {
        const { action, debt } = await draft(TWELVE, { settings: { roundUpTen: true } });
        expect([action.payload.debt.payment, outcome(debt).totalInterest]).toEqual([88849, 66081]);
    });
});

describe('a new rate on a debt with payments', () => {
    const paidForAYear = async () => {
        const user = await borrower({
            debts: [{ id: 'Card', balance: 600000, aprPercent: 0, payment: 25000 }],
        });
        for (let month = 0; month < 12; month++) await user.payMonth();
        return user;
    };

    test('changes on a date, and leaves the past alone', async () => {
        const user = await paidForAYear();
        await user.editor('Card', { apr: '24.99' }).save();
        await user.editor('Card', { apr: '25.99' }).save();
        const { saved, ledger } = user.debt('Card');
        expect([ledger.balance, saved.aprPercent]).toEqual([300000, 0]);
        expect(saved.changes).toMatchObject([{ date: '2028-01-01', aprPercent: 25.99 }]);
    });

    test('replays the ledger if it was wrong from the start, and shows the new balance first', async () => {
        const user = await paidForAYear();
        expect(user.editor('Card', { apr: '24.99', rateWas: 'wrong' }).texts.currentBalance).toBe(
            '4313.52',
        );
    });
});

describe('a new current balance', () => {
    const card = { ...LOAN, id: 'Card', type: 'creditCard', balance: 300000 };

    test('may pass the original, which stays, as do past splits', async () => {
        const user = await borrower({ debts: [card] });
        await user.payment('Card', { date: '2027-01-02' }).save();
        const [split] = user.debt('Card').ledger.rows;
        await user.editor('Card', { currentBalance: '4200' }).save();
        const { saved, ledger } = user.debt('Card');
        expect([saved.originalBalance, ledger.balance, ledger.balanceDate]).toEqual([
            300000,
            420000,
            '2027-01-06',
        ]);
        expect([ledger.rows[0], user.editor('Card', { name: 'Visa' }).errors]).toEqual([split, {}]);
        expect(user.select(selectTotals).repaid.percent).toBe(0);
    });

    test('may be 0, which pays the debt off and keeps its payment', async () => {
        const user = await borrower({ debts: [COMPUTED] });
        await user.editor('Loan', { currentBalance: '0' }).save();
        expect([isPaidOff(user.debt('Loan')), user.debt('Loan').saved.payment]).toEqual([
            true,
            88849,
        ]);
    });
});

describe('debts as lenders write them', () => {
    test('a card on its minimum', async () => {
        const card = { type: 'creditCard', originalBalance: '5000', apr: '18' };
        const { debt } = await draft({ ...card, formula: 'plusInterest', floor: '15' });
        expect([debt.saved.payment, outcome(debt)]).toMatchObject([
            12500,
            { months: 273, totalInterest: 692314 },
        ]);
    });

    test('an offer with deferred interest', async () => {
        const offer = change('offer', '31.99', {
            new1Date: '2027-09-30',
            new1Defers: true,
            new1BuiltUp: '250',
        });
        const user = await borrower();
        await user
            .editor('Sofa', {
                type: 'storeCard',
                originalBalance: '2400',
                payment: '299.99',
                ...offer,
            })
            .save();
        expect(outcome(user.debt('Sofa'))).toMatchObject({ months: 10, totalInterest: 54426 });
        for (let month = 0; month < 8; month++) await user.payMonth();
        expect(user.debt('Sofa').ledger).toMatchObject({ balance: 53800, unpaidInterest: 0 });
    });

    test('a fixed rate that ends is given the payment that still ends it on time', async () => {
        const reset = change('fixedRate', '1.9', { new1Date: '2029-01-31', new1Apr: '5.2' });
        const { texts, debt } = await draft({
            type: 'mortgage',
            originalBalance: '200000',
            apr: '1.9',
            term: '300',
            ...reset,
        });
        expect([texts.payment, texts.new1Payment, outcome(debt).months]).toEqual([
            '838.01',
            '1164.51',
            300,
        ]);
    });

    test('interest only for two years', async () => {
        const period = change('interestOnly', '8.4', { new1Date: '2029-01-31' });
        const { texts, debt } = await draft({
            originalBalance: '50000',
            apr: '8.4',
            term: '144',
            ...period,
        });
        expect([texts.payment, texts.new1Payment, outcome(debt).months]).toEqual([
            '350.00',
            '617.26',
            144,
        ]);
    });

    test('a student loan in its grace period owes nothing yet, and holds its date', async () => {
        const user = await borrower();
        // 28,000 and five months of simple interest at 5.5%, over 120 months.
        const form = user.editor('Study', {
            type: 'student',
            originalBalance: '28000',
            nextPayment: '2027-07-06',
        });
        await form.save();
        const seen = ['2027-01-06', '2027-04-20', '2027-06-30'].map((day) => {
            user.goTo(day);
            return [user.list().summary.due, user.list().leftToPay, user.debtFree()];
        });
        expect([form.texts.payment, ...seen]).toEqual([
            '310.84',
            ...Array(3).fill([0, 0, '2037-06']),
        ]);
    });

    test('a first payment under two months away adds no month of interest', async () => {
        const { texts, debt } = await draft({
            ...TWELVE,
            startDate: '2027-01-06',
            nextPayment: '2027-02-18',
        });
        expect([texts.payment, outcome(debt)]).toEqual([
            '888.49',
            { months: 12, totalInterest: 66186, date: '2028-01-18' },
        ]);
    });

    test('a UK loan’s effective rate', async () => {
        const { texts } = await draft({
            originalBalance: '2000',
            apr: '99.9',
            term: '24',
            rateBasis: 'effective',
        });
        expect(texts).toMatchObject({ apr: '99.9', payment: '158.50' });
    });

    test.each(['2027-01-06', '2027-01-20', '2027-01-25'])(
        'a payday loan is cleared by its repayment on %s, and frees nothing',
        async (day) => {
            const user = await borrower();
            await user
                .editor('Payday', {
                    type: 'payday',
                    originalBalance: '500',
                    payment: '575',
                    dueDay: '20',
                })
                .save();
            await user
                .editor('Card', { originalBalance: '4500', apr: '29.99', payment: '110' })
                .save();
            user.goTo(day);
            expect(user.row('Payday')).toMatchObject({ left: 57500, clears: true });
            await user.payment('Payday').save();
            expect(user.debt('Payday').ledger.rows).toMatchObject([
                { interestPart: 7500, balanceAfter: 0 },
            ]);
            expect(user.select(selectProjection).outcome).toBe('never');
        },
    );
});

test.each([
    [
        'an offer that ends before the start',
        change('offer', '12', { new1Date: '2026-12-31' }),
        { new1Date: 'This must be after the start date, Jan 6, 2027' },
    ],
    [
        'an offer with no rate after it',
        change('offer', '0', { new1Date: '2027-06-30' }),
        { new1Apr: 'Enter the rate, or 0' },
    ],
    [
        'a change of nothing',
        change('change', '12', { new1Date: '2027-06-30' }),
        { new1Apr: 'Enter a new rate, a new payment or both' },
    ],
    [
        'a change with no date',
        change('change', '12', { new1Payment: '5' }),
        { new1Date: 'Choose a date' },
    ],
    [
        'two changes on one date',
        {
            added: [
                { key: 'a', kind: 'offer' },
                { key: 'b', kind: 'change' },
            ],
            aDate: '2027-06-30',
            aApr: '9',
            bDate: '2027-07-01',
            bApr: '8',
        },
        {
            aDate: 'Another change takes effect on Jul 1, 2027',
            bDate: 'Another change takes effect on Jul 1, 2027',
        },
    ],
    [
        'a minimum of 0',
        { formula: 'share', share: '0', floor: '0' },
        { share: 'Use a percent above 0, up to 100', floor: 'This must be above 0' },
    ],
    [
        'a next payment on the 31st',
        { nextPayment: '2027-01-31' },
        { nextPayment: 'Use day 28, which every month has' },
    ],
    [
        'a next payment before the start',
        { startDate: '2027-01-06', nextPayment: '2027-01-03' },
        { nextPayment: 'The first open bill is due Feb 3, 2027. Choose that day or later.' },
    ],
    ['a slip in the year', { startDate: '1027-01-01' }, { startDate: 'Check the year' }],
    [
        'a balance above the original',
        { currentBalance: '10000.01' },
        { currentBalance: 'This can’t be above the original balance' },
    ],
])('%s is named', async (_, fields, errors) => {
    expect((await draft({ ...TWELVE, ...fields })).errors).toEqual(errors);
});

test('a thirteenth change to come is refused', async () => {
    const added = Array.from({ length: 13 }, (_, i) => ({ key: `k${i}`, kind: 'change' }));
    const texts = added.flatMap(({ key }, i) => [
        [`${key}Date`, `2027-03-${10 + i}`],
        [`${key}Apr`, '9'],
    ]);
    const form = await draft({ ...TWELVE, added, ...Object.fromEntries(texts) });
    await expect(form.save()).rejects.toThrow('The limit is 12 changes');
});
