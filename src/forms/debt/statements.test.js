import { borrower } from '../../../test/support/borrower';
import { STATEMENTS, typedFrom } from '../../../test/support/statements';
import { comingBill, nextBill, payoffOn, projectDebt, whyNever } from '../../engine';
import { earlierBalanceDay } from './balanceFields';
import { otherRateOf, otherTermOf } from './crossChecks';
import { editDebtDraft } from './edits';

// Whatever a statement shows is enough, and no default gives a believable wrong figure.

const TODAY = '2027-01-10';
const TWELVE = { originalBalance: '10000', apr: '12', term: '12' };

const draft = async (fields, { today = TODAY, data } = {}) =>
    (await borrower(data, today)).editor('Debt', fields);
const endOf = ({ debt }) => projectDebt(debt).date?.slice(0, 7);
const offer = (apr, fields) => ({ addChange: { kind: 'offer', apr }, ...fields });

test.each(STATEMENTS.map((each) => [each.type, each]))(
    'a statement is enough: %s',
    async (_, statement) => {
        const user = await borrower({}, TODAY);
        await user.editor('Debt', typedFrom(statement)).save();
        const { payment, escrow } = nextBill(user.debt('Debt'));
        expect([payment + escrow, user.debtFree()]).toEqual([statement.bill, statement.ends]);
    },
);

describe('a first payment under two months away', () => {
    test('leaves a UK loan its lender’s payment', async () => {
        const loan = { originalBalance: '2000', apr: '99.9', term: '24', rateBasis: 'effective' };
        const { texts } = await draft({ ...loan, nextPayment: '2027-02-15' });
        expect([texts.payment, texts.startDate]).toEqual(['158.50', TODAY]);
    });

    test.each([{}, { originalBalance: '350000', currentBalance: '300000' }])(
        'leaves a mortgage that is paid ahead its usual payment, with %j',
        async (balances) => {
            const home = { type: 'mortgage', originalBalance: '300000', ...balances };
            const form = await draft(
                { ...home, nextPayment: '2027-03-01' },
                { today: '2027-01-28' },
            );
            expect([form.texts.payment, endOf(form)]).toEqual(['1896.20', '2057-02']);
        },
    );

    test('adds no interest on any day, and one of two months away does', async () => {
        const user = await borrower({}, TODAY);
        const paymentOn = (nextPayment) =>
            user.editor('Debt', { ...TWELVE, nextPayment }).texts.payment;
        const days = ['01-10', '01-11', '01-28', '02-01', '02-10', '02-11', '02-28', '03-09'];
        expect(days.map((day) => paymentOn(`2027-${day}`))).toEqual(days.map(() => '888.49'));
        expect(paymentOn('2027-03-10')).toBe('897.37');
    });
});

test.each(['2027-01-24', '2027-02-14', '2027-03-14', '2027-06-01'])(
    'a payday loan due on %s costs only its fee',
    async (nextPayment) => {
        const loan = { type: 'payday', originalBalance: '500', payment: '575', nextPayment };
        const { debt, errors } = await draft(loan);
        expect([errors, projectDebt(debt)]).toMatchObject([
            {},
            { totalInterest: 7500, date: nextPayment },
        ]);
    },
);

describe('working out the rate', () => {
    const SHOP = { originalBalance: '5000', apr: null, term: '24', payment: '230' };

    test.each([
        ['a plain loan', {}, '9.6857'],
        ['a balloon', { balloon: '280' }, '10.5005'],
        ['payments that only add up to the balance', { payment: '250', term: '20' }, '0'],
        [
            'a bill with fees in it',
            { payment: '240', escrow: '10', includesEscrow: true },
            '9.6857',
        ],
    ])('for %s', async (_, fields, apr) => {
        const { texts, errors, action } = await draft({ ...SHOP, ...fields });
        expect([errors, texts.apr, action.payload.debt.aprPercent]).toEqual([{}, apr, Number(apr)]);
    });

    test.each([
        ['an effective rate', { rateBasis: 'effective' }],
        ['a later first payment', { nextPayment: '2027-09-10' }],
        ['a balance part-way', { originalBalance: '9000', currentBalance: '5000' }],
    ])('gives the payment back under %s', async (_, fields) => {
        const { apr } = (await draft({ ...SHOP, ...fields })).texts;
        const { payment, ...rest } = SHOP;
        expect((await draft({ ...rest, ...fields, apr })).texts.payment).toBe('230.00');
    });

    test('asks for the term and the payment, and guesses neither', async () => {
        const { texts, errors } = await draft({ originalBalance: '5000', apr: null });
        expect([texts.apr, texts.term, texts.payment, errors]).toEqual([
            ...['', '', ''],
            { term: 'Enter the months left', payment: 'Enter the payment' },
        ]);
    });

    test('keeps a payday loan’s one month', async () => {
        const loan = { type: 'payday', originalBalance: '500', apr: null, payment: '575' };
        const { texts, errors, debt } = await draft(loan);
        expect([texts.term, texts.apr, errors]).toEqual(['1', '180', {}]);
        expect(projectDebt(debt).totalInterest).toBe(7500);
    });

    test.each(['200', '9000'])('says when no rate fits a payment of %s', async (payment) => {
        expect((await draft({ ...SHOP, payment })).errors).toEqual({
            apr: 'No rate from 0 to 999 fits. Check the balance, payment and months left.',
        });
    });

    test('ends when the debt becomes a card, which has no term', async () => {
        const { texts, errors } = await draft({ ...SHOP, type: 'creditCard' });
        expect([texts.apr, errors]).toEqual(['22', {}]);
    });

    test('on a saved debt goes by its payment', async () => {
        const user = await borrower({}, TODAY);
        await user.editor('Debt', { ...SHOP, apr: '12' }).save();
        await user.editor('Debt', { apr: null }).save();
        expect(user.debt('Debt').saved).toMatchObject({ aprPercent: 9.6857, payment: 23000 });
    });

    test('is suggested only where the typed payment and term clearly differ from the APR', async () => {
        const rateFor = async (fields) => otherRateOf(await draft({ ...SHOP, ...fields }));
        expect([
            await rateFor({ apr: '12' }),
            await rateFor({ apr: '9.7' }),
            await rateFor({ apr: '12', type: 'creditCard' }),
        ]).toEqual([9.6857, null, null]);
    });
});

describe('a typed payment with a typical term', () => {
    const HOME = { originalBalance: '200000', apr: '1.9', payment: '838.01' };

    test('is told its own term, with a few cents folded into the last month', async () => {
        const form = await draft({ originalBalance: '10000', apr: '12', payment: '888.45' });
        expect([otherTermOf(form), otherRateOf(form)]).toEqual([12, null]);
    });

    test.each([
        ['a balloon', { balloon: '50000' }],
        [
            'a proposed payment',
            { addChange: { kind: 'fixedRate' }, new1Date: '2029-01-31', new1Apr: '5.2' },
        ],
    ])('cannot carry %s', async (_, fields) => {
        expect((await draft({ ...HOME, ...fields })).errors).toEqual({
            term: 'The payment doesn’t fit this typical term. Enter yours.',
        });
        expect((await draft({ ...HOME, ...fields, term: '300' })).errors).toEqual({});
    });
});

describe('a mortgage’s whole bill as the payment', () => {
    // 200,000 at 6.5% from 2019 pays 1,264.14, and has 177,915.31 and 266 months to go.
    const HOME = { type: 'mortgage', originalBalance: '177915.31', apr: '6.5', payment: '1714.14' };
    const split = (form) => [form.debt.saved.payment, form.debt.saved.escrow, endOf(form)];

    test('is asked about, and then asked for the escrow or the term', async () => {
        expect((await draft(HOME)).errors).toEqual({ includesEscrow: 'Choose one' });
        const { errors, complete } = await draft({ ...HOME, includesEscrow: true });
        expect([errors, complete]).toEqual([
            { escrow: 'Enter the escrow, or the months left' },
            false,
        ]);
    });

    test('is split by either, and again when the term is corrected', async () => {
        const said = { ...HOME, includesEscrow: true };
        const right = [126414, 45000, '2049-03'];
        expect(split(await draft({ ...said, escrow: '450' }))).toEqual(right);
        expect(split(await draft({ ...said, term: '266' }))).toEqual([126413, 45001, '2049-03']);
        expect(split(await draft({ ...said, term: '300' }))).toEqual([120130, 51284, '2052-01']);
    });

    test('is not suspected in what the original balance has always paid', async () => {
        const home = { ...HOME, originalBalance: '200000', currentBalance: '177915.31' };
        const form = await draft({ ...home, payment: '1264.14' });
        expect([form.errors, otherTermOf(form)]).toEqual([{}, 266]);
    });

    test('is not split at a typical rate', async () => {
        const { apr, ...rest } = HOME;
        const { errors } = await draft({ ...rest, term: '266', includesEscrow: true });
        expect(errors).toEqual({ escrow: 'Enter the escrow' });
    });

    test.each(['mortgage', 'personal'])(
        'is asked about with the escrow typed too: %s',
        async (type) => {
            const both = { ...HOME, type, term: '266', escrow: '450' };
            expect((await draft(both)).errors).toEqual({ includesEscrow: 'Choose one' });
            expect(split(await draft({ ...both, includesEscrow: true }))[0]).toBe(126414);
            expect(split(await draft({ ...both, includesEscrow: false }))[0]).toBe(171414);
            expect((await draft({ ...both, payment: '1264.14' })).errors).toEqual({});
        },
    );

    test('is asked about when the escrow is added later, or the bill rises', async () => {
        const user = await borrower({}, TODAY);
        await user.editor('Home', { ...HOME, term: '266', includesEscrow: false }).save();
        expect(user.editor('Home', { escrow: '450' }).errors).toEqual({
            includesEscrow: 'Choose one',
        });
        await user.editor('Home', { escrow: '450', includesEscrow: true }).save();
        await user.editor('Home', { payment: '1750', includesEscrow: true }).save();
        expect(user.debt('Home').saved).toMatchObject({ payment: 126414, escrow: 48586 });
    });
});

describe('the two balances', () => {
    test('a loan that has grown gets the spec’s message, and one edit goes on', async () => {
        const loan = {
            type: 'student',
            originalBalance: '20000',
            currentBalance: '23100',
            startDate: '2022-09-01',
        };
        expect((await draft(loan)).errors).toEqual({
            currentBalance: 'This can’t be above the original balance',
        });
        const { errors, debt } = await draft({ ...loan, startFromCurrent: true });
        expect([errors, debt.ledger.balance, nextBill(debt).due]).toEqual([
            {},
            2310000,
            '2027-02-10',
        ]);
    });

    test('the original follows the current one where only that is typed', async () => {
        const { errors, action } = await draft({ currentBalance: '5000' });
        expect([errors, action.payload.debt.originalBalance, action.payload.entry]).toEqual([
            {},
            500000,
            null,
        ]);
    });

    test('with neither, the one that comes first is asked for', async () => {
        const errors = [(await draft({})).errors, (await draft({ type: 'storeCard' })).errors];
        expect(errors).toEqual([
            { originalBalance: 'Enter the balance' },
            { currentBalance: 'Enter the balance' },
        ]);
    });
});

describe('the day of a new card’s balance', () => {
    const VISA = { type: 'creditCard', currentBalance: '6000', nextPayment: '2027-01-25' };
    const standing = (form) => [
        form.errors,
        earlierBalanceDay(form),
        form.debt.ledger.balanceDate,
        nextBill(form.debt).due,
    ];

    test('is the last due day, unless the user says otherwise and means it', async () => {
        const usual = [{}, '2026-12-25', '2026-12-25', '2027-01-25'];
        expect(standing(await draft(VISA))).toEqual(usual);
        const { typed } = await draft({ ...VISA, balanceIsToday: true });
        expect(standing(await draft(editDebtDraft(typed, 'balanceIsToday', false)))).toEqual(usual);
    });

    test.each([
        {},
        { originalBalance: '8000' },
        { originalBalance: '8000', balanceAsOf: '2026-12-28' },
        { originalBalance: '8000', startDate: '2020-01-01' },
        { startDate: '2026-12-01' },
        { startDate: '2020-01-01' },
    ])('can be today, with no interest yet, beside %j', async (fields) => {
        const form = await draft({ ...VISA, ...fields, balanceIsToday: true });
        expect(standing(form)).toEqual([{}, undefined, TODAY, '2027-01-25']);
        expect([payoffOn(form.debt, TODAY), form.debt.saved.startDate]).toEqual([
            600000,
            fields.startDate ?? TODAY,
        ]);
    });
});

describe('removing a saved offer', () => {
    const withOffer = async () => {
        const user = await borrower({}, TODAY);
        const card = { type: 'creditCard', currentBalance: '3000', payment: '200' };
        await user
            .editor('Visa', { ...card, ...offer('24.99', { new1Date: '2027-06-30' }) })
            .save();
        return user;
    };
    const removed = async (user) => {
        await user.editor('Visa', { removeChange: 'on20270701' }).save();
        return user.debt('Visa').saved;
    };

    test('brings the usual APR back', async () => {
        expect(await removed(await withOffer())).toMatchObject({ aprPercent: 24.99, changes: [] });
    });

    test('from today, where payments were made under it', async () => {
        const user = await withOffer();
        await user.payMonth();
        const { aprPercent, changes } = await removed(user);
        expect([aprPercent, changes]).toMatchObject([
            0,
            [{ date: '2027-03-01', aprPercent: 24.99 }],
        ]);
        expect(user.debt('Visa').ledger.balance).toBe(280000);
    });

    test('once it has ended, too', async () => {
        const user = await withOffer();
        await user.goTo('2027-08-01');
        expect(await removed(user)).toMatchObject({ aprPercent: 24.99, changes: [] });
    });

    test('or one just added, at the rate as it was corrected', async () => {
        const { texts } = await draft({
            ...TWELVE,
            ...offer('12', { new1Apr: '14' }),
            removeChange: 'new1',
        });
        expect(texts.apr).toBe('14');
    });
});

describe('deferred interest left blank', () => {
    const SOFA = { type: 'storeCard', currentBalance: '2400', payment: '100' };
    const deferred = offer('30', { new1Date: '2027-06-30', new1Defers: true });
    const changeOf = async (fields) =>
        (await draft({ ...SOFA, ...deferred, ...fields })).debt.saved.changes[0];

    test('is estimated from the start, on a balance that fell evenly', async () => {
        // 2.5% of 3,000, 2,900, 2,800, 2,700, 2,600 and 2,500.
        expect(await changeOf({ originalBalance: '3000', startDate: '2026-07-10' })).toMatchObject({
            deferredInterest: 41250,
            builtUpEstimated: true,
        });
    });

    test('or from the day that the offer began', async () => {
        expect((await changeOf({ new1Began: '2026-07-10' })).deferredInterest).toBe(6 * 6000);
    });

    test('but not for a new offer, or over a typed figure', async () => {
        const changes = [
            await changeOf({}),
            await changeOf({ new1Began: '2026-07-10', new1BuiltUp: '0' }),
        ];
        expect(changes.map((each) => [each.deferredInterest, each.builtUpEstimated])).toEqual([
            [0, undefined],
            [0, undefined],
        ]);
    });
});

describe('typing that is undone', () => {
    const keys = (name, texts) =>
        texts
            .slice(1)
            .reduce((typed, text, i) => editDebtDraft(typed, name, text, texts[i]), TWELVE);

    test.each([
        ['a key and its backspace', ['888.49', '888.495', '888.49']],
        ['an undo', ['888.49', '5', '50', '888.49']],
        ['an emptied field', ['888.49', '5', '']],
    ])('lets the payment follow the APR again: %s', async (_, texts) => {
        const { undo, ...typed } = keys('payment', texts);
        const { errors, debt } = await draft({ ...typed, apr: '0' });
        expect([errors, debt.saved]).toMatchObject([
            {},
            { payment: 83333, paymentIsManual: false },
        ]);
    });

    test.each(['currentBalance', 'escrow', 'new1Payment'])('frees %s too', (name) => {
        expect(keys(name, ['100', '1005', '100'])).toEqual(TWELVE);
    });

    test('leaves a typed rate typed, so that a type does not replace it', () => {
        expect(keys('apr', ['22', '2', '22']).apr).toBe('22');
    });
});

test('a currency with no minor unit has whole payments', async () => {
    const data = { settings: { currencyCode: 'JPY', currencySymbol: '¥' } };
    const reset = { addChange: { kind: 'fixedRate' }, new1Date: '2029-01-31', new1Apr: '2' };
    const home = { originalBalance: '30000000', apr: '1.4', term: '420', ...reset };
    const form = await draft(home, { data });
    expect([form.texts.payment, form.debt.saved.payment, endOf(form)]).toEqual([
        '90393',
        9039300,
        '2062-01',
    ]);
    expect(form.texts.new1Payment).toMatch(/^\d+$/);
});

describe('a balloon', () => {
    const CAR = { type: 'auto', originalBalance: '16400', apr: '8.9', term: '37', balloon: '7200' };

    test.each([
        [{ term: '1' }, 'This needs 2 or more months left'],
        [{ balloon: '25000' }, 'This is more than the balance will come to'],
    ])('with %j is refused', async (fields, balloon) => {
        expect((await draft({ ...CAR, ...fields })).errors).toMatchObject({ balloon });
    });

    test('leaves the instalment alone when the rate is edited in its own month', async () => {
        const user = await borrower({}, TODAY);
        await user.editor('Car', { ...CAR, term: '3' }).save();
        const { payment } = user.debt('Car').saved;
        await user.payMonth();
        await user.payMonth();
        await user.editor('Car', { apr: '9' }).save();
        expect(user.debt('Car').saved.payment).toBe(payment);
    });
});

describe('new charges', () => {
    const VISA = { type: 'creditCard', currentBalance: '5000', apr: '24', spending: '150' };

    test('come on top of a computed payment, which still meets the goal', async () => {
        const form = await draft(VISA);
        expect([form.texts.payment, projectDebt(form.debt).months]).toEqual(['346.16', 36]);
    });

    test('are named where they outrun the payment', async () => {
        const { debt } = await draft({ ...VISA, payment: '240' });
        expect(whyNever(debt, projectDebt(debt))).toMatchObject({
            cause: 'charges',
            charges: 15000,
        });
    });

    test('change from today once a payment is logged', async () => {
        const user = await borrower({}, TODAY);
        await user.editor('Visa', VISA).save();
        await user.payMonth();
        const { balance } = user.debt('Visa').ledger;
        await user.editor('Visa', { spending: '' }).save();
        const debt = user.debt('Visa');
        expect([debt.ledger.balance, debt.saved.changes, comingBill(debt).payment]).toMatchObject([
            balance,
            [{ date: '2027-03-01', spending: 0 }],
            34616,
        ]);
    });

    test('can be a change of terms by themselves', async () => {
        const stop = { addChange: { kind: 'change' }, new1Date: '2027-06-01', new1Spending: '0' };
        const { errors, debt } = await draft({ ...VISA, ...stop });
        expect([errors, debt.saved.changes[0].spending]).toEqual([{}, 0]);
    });
});
