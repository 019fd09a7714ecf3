import { borrower } from '../../../test/support/borrower';
import { offerOf, putBack } from '../../../test/support/offers';
import { A_AND_B, LOAN, TWO_CARDS_AND_A_VAN } from '../../../test/support/storedData';
import { movedToId, standingMoney } from '../../engine';
import { amountSet } from '../../store/actions';
import {
    selectDebts,
    selectHousehold,
    selectProjection,
    selectTotals,
} from '../../store/selectors';
import { aprWithFees, leftAtOfferEnd, whyHigherRateWins } from './findings';
import { sourcesOf } from './putBack';

const CARDS = ['Visa', 'Store'];
const FIVE_YEARS = { apr: '13.5', months: '60' };
const TRANSFER = { kind: 'transfer', introMonths: '18', aprAfter: '26.99' };

const withPlan = (plan) => ({ ...TWO_CARDS_AND_A_VAN, plan });
const monthly = (user) => standingMoney(user.select(selectHousehold), user.data().plan);
const take = (user, ...offer) => user.must(offerOf(user, ...offer).action);

const outline = ({ months, cost }) => ({ months, cost });

describe('on the day of a statement, the screen gives the reference figures', () => {
    test('two cards into one loan, with a deducted fee', async () => {
        const user = await borrower(TWO_CARDS_AND_A_VAN, '2026-12-15');
        const fee = { feePercent: '6', feePaid: 'deducted' };
        const reading = offerOf(user, CARDS, { apr: '13.5', months: '36', ...fee });
        const { stay, take: taken, breakEvenMonth } = reading.columns;
        expect(reading.texts.payment).toBe('335.74');
        expect(outline(stay)).toEqual({ months: 30, cost: 424201 });
        expect(outline(taken)).toEqual({ months: 30, cost: 384260 });
        expect(breakEvenMonth).toBe(8);
        expect(aprWithFees(reading)).toBeCloseTo(17.93, 1);
    });

    test('part of a card to 0%', async () => {
        const [visa, , van] = TWO_CARDS_AND_A_VAN.debts;
        const user = await borrower({ ...TWO_CARDS_AND_A_VAN, debts: [visa, van] }, '2026-12-15');
        const fields = { ...TRANSFER, amount_Visa: '4,000', feePercent: '4', floor: '35' };
        const reading = offerOf(user, ['Visa'], fields);
        expect(outline(reading.columns.take)).toEqual({ months: 29, cost: 256723 });
        expect(leftAtOfferEnd(reading, 'take')).toMatchObject({ endsOn: '2028-06-15' });
    });

    test('a loan on its own terms saves nothing', async () => {
        const user = await borrower({ debts: [LOAN] }, '2026-12-15');
        const { stay, take: taken } = offerOf(user, [], { apr: '12', months: '12' }).columns;
        expect(outline(taken)).toEqual(outline(stay));
    });
});

describe('the month of the move', () => {
    test.each([
        ['an extra', { extraMonthly: 30000 }],
        ['a total', { monthlyTotal: 110000 }],
    ])('asks for the same under %s, whatever has been paid', async (_, plan) => {
        for (const paid of [[], ['Visa'], CARDS, [...CARDS, 'Van']]) {
            const user = await borrower(withPlan(plan), '2027-01-15');
            for (const id of paid) await user.mark(user.row(id));
            const { leftToPay } = user.list();
            await take(user, CARDS, FIVE_YEARS);
            expect(user.list().leftToPay).toBe(leftToPay);
            expect(user.select(selectProjection).shortfall).toBeNull();
        }
    });

    test('keeps the monthly total, and paying less lowers it by the difference', async () => {
        const user = await borrower(TWO_CARDS_AND_A_VAN);
        await take(user, CARDS, FIVE_YEARS);
        expect(monthly(user)).toMatchObject({ total: 108555, extra: 38858 });
        await putBack(user);
        await take(user, CARDS, { ...FIVE_YEARS, way: 'payLess' });
        expect(monthly(user)).toMatchObject({ total: 99697, extra: 30000 });
    });

    test('does not take paid bills for a shortfall when paying less under a total', async () => {
        const user = await borrower(withPlan({ monthlyTotal: 80000 }), '2027-01-15');
        for (const id of CARDS) await user.mark(user.row(id));
        await take(user, CARDS, { ...FIVE_YEARS, way: 'payLess' });
        expect(user.select(selectProjection).shortfall).toBeNull();
    });
});

describe('the plan', () => {
    test('gives the new debt the place of the first that it replaces', async () => {
        const user = await borrower(withPlan({ order: ['Van', 'Store', 'Visa'] }));
        await take(user, CARDS, FIVE_YEARS);
        expect(user.data().plan.order).toEqual(['Van', 'New', 'Store', 'Visa']);
    });

    test('moves a later extra too, and leaves a later total', async () => {
        const budgetChanges = [
            { id: 'a', month: '2027-06', holds: 'extra', amount: 10000 },
            { id: 'b', month: '2027-09', holds: 'total', amount: 90000 },
        ];
        const user = await borrower(withPlan({ extraMonthly: 30000, budgetChanges }));
        await take(user, CARDS, FIVE_YEARS);
        expect(user.data().plan.budgetChanges.map(({ amount }) => amount)).toEqual([18858, 90000]);
    });

    test('keeps the rollover of a debt that was paid off', async () => {
        const user = await borrower(TWO_CARDS_AND_A_VAN, '2027-01-15');
        await user
            .balance('Store', { balance: '0', includesBill: true, includesExtra: false })
            .save();
        const { total } = monthly(user);
        await take(user, ['Visa'], FIVE_YEARS);
        expect(monthly(user)).toMatchObject({ total, rollover: 8400 });
    });

    test('leaves a refinanced mortgage out, with its escrow, and Take pays what was paid', async () => {
        const home = { id: 'Home', type: 'mortgage', balance: 31000000, aprPercent: 7.25 };
        const terms = { termMonths: 324, payment: 218300, escrow: 45000, leftOut: true };
        const user = await borrower({ debts: [...A_AND_B, { ...home, ...terms }] }, '2026-12-15');
        const { plan } = user.data();
        const reading = offerOf(user, ['Home'], { apr: '6', months: '360' });
        expect(outline(reading.columns.take)).toEqual({ months: 249, cost: 23185542 });
        await user.must(reading.action);
        expect(user.debt('New').saved).toMatchObject({
            ...{ name: 'New Home', type: 'mortgage', leftOut: true },
            ...{ payment: 218300, escrow: 45000 },
        });
        expect(user.data().plan).toEqual(plan);
    });
});

test('a higher rate wins where its lower payment frees money for a dearer debt', async () => {
    const car = { id: 'Car', type: 'auto', balance: 1000000, aprPercent: 6, payment: 86066 };
    const card = { id: 'Card', balance: 1500000, aprPercent: 30, payment: 40000 };
    const user = await borrower({ debts: [car, card] });
    const reading = offerOf(user, ['Car'], { apr: '8', months: '60' });
    expect(whyHigherRateWins(reading)).toMatchObject({ cause: 'frees', debt: { id: 'Card' } });
    expect(whyHigherRateWins(offerOf(user, ['Car'], { apr: '5', months: '60' }))).toBeNull();
});

describe('putting the balances back', () => {
    test('keeps an extra that was typed since', async () => {
        const user = await borrower(TWO_CARDS_AND_A_VAN);
        await take(user, CARDS, FIVE_YEARS);
        await user.must(amountSet({ holds: 'extra', amount: 50000, month: user.list().month }));
        await putBack(user);
        expect(user.data().plan).toMatchObject({ extraMonthly: 50000, oneOffs: [] });
        expect(user.select(selectTotals).balance).toBe(2770000);
    });

    test('does not let autopay log the bills of the time away', async () => {
        const debts = A_AND_B.map((debt) => ({ ...debt, autopayFrom: '2027-01' }));
        const user = await borrower({ debts });
        await take(user, ['A'], FIVE_YEARS);
        await user.goTo('2027-02-20');
        await putBack(user);
        expect(user.debt('A').entries).toEqual([]);
        expect(user.debt('A').saved.autopayFrom).toBe('2027-03');
    });

    test('unwinds one offer after another, and only the last can go first', async () => {
        const user = await borrower(TWO_CARDS_AND_A_VAN);
        const before = user.data();
        await take(user, CARDS, FIVE_YEARS, 'First');
        const { leftToPay } = user.list();
        await take(user, ['First'], { apr: '9', months: '48', feePercent: '2' }, 'Second');
        expect(movedToId(user.debt('First'))).toBe('Second');
        expect(user.list().leftToPay).toBe(leftToPay);
        expect(user.select(selectTotals).repaid).toMatchObject({ amount: 0, original: 2770000 });
        expect(sourcesOf(user.debt('First'), user.select(selectDebts))).toEqual([]);
        await putBack(user, 'Second');
        await putBack(user, 'First');
        expect(user.data()).toEqual(before);
    });
});

test.each([
    ['a consolidation', CARDS, { ...FIVE_YEARS, feePercent: '3' }],
    ['a transfer', ['Visa'], { ...TRANSFER, amount_Visa: '4000', feePercent: '4' }],
    ['a refinance', ['Van'], { apr: '5', months: '60', way: 'payLess' }],
])('following the plan after %s ends in the month that was promised', async (_, ids, fields) => {
    const user = await borrower(TWO_CARDS_AND_A_VAN);
    const reading = offerOf(user, ids, fields);
    const promised = reading.columns[reading.texts.way].date.slice(0, 7);
    await user.must(reading.action);
    for (let month = 0; month < 12; month++) {
        await user.payMonth();
        expect(user.debtFree()).toBe(promised);
    }
});

describe('an offer that cannot be compared says why', () => {
    const errorsFor = async (ids, fields, data = TWO_CARDS_AND_A_VAN, today = undefined) => {
        const { errors, action } = offerOf(await borrower(data, today), ids, fields);
        expect(action).toBeUndefined();
        return errors;
    };

    test.each([
        [[], FIVE_YEARS, 'picks', 'Pick at least one debt'],
        [CARDS, { months: '36' }, 'apr', 'Enter the rate, or 0'],
        [CARDS, { apr: '9' }, 'months', 'Enter the months'],
        [CARDS, { apr: '9', months: '481' }, 'months', 'Use 1 to 480'],
        [CARDS, { ...FIVE_YEARS, feePercent: '100' }, 'feePercent', 'below 100'],
        [CARDS, { ...FIVE_YEARS, feeAmount: 'x' }, 'feeAmount', 'not a number'],
        [CARDS, { ...FIVE_YEARS, payment: '0' }, 'payment', 'above 0'],
        [CARDS, { ...FIVE_YEARS, payment: '100' }, 'hitch', 'never clears'],
        [
            CARDS,
            { ...FIVE_YEARS, amount_Store: '2,500' },
            'amount_Store',
            'below the balance of $2,100.00',
        ],
        [CARDS, { ...FIVE_YEARS, amount_Store: '0' }, 'amount_Store', 'above 0'],
        [CARDS, { ...FIVE_YEARS, feeAmount: '100,000,000' }, 'hitch', 'above 100,000,000'],
        [CARDS, { ...TRANSFER, aprAfter: '' }, 'aprAfter', 'Enter the rate'],
        [CARDS, { ...TRANSFER, introApr: '' }, 'introApr', 'Enter the rate'],
        [CARDS, { ...TRANSFER, share: '0' }, 'share', 'above 0'],
        [CARDS, { ...TRANSFER, formula: 'share' }, 'hitch', 'never clears'],
    ])('%j with %j', async (ids, fields, name, words) => {
        expect((await errorsFor(ids, fields))[name]).toContain(words);
    });

    test('and shows no payment for a part that cannot move', async () => {
        const fields = { ...FIVE_YEARS, amount_Store: '2,500' };
        expect(offerOf(await borrower(TWO_CARDS_AND_A_VAN), CARDS, fields).texts.payment).toBe('');
    });

    test('with open bills from earlier months', async () => {
        const { hitch } = await errorsFor(CARDS, FIVE_YEARS, TWO_CARDS_AND_A_VAN, '2027-02-03');
        expect(hitch).toMatch(/^Visa, Store and Van have open bills from earlier months/);
    });

    test('at the limit of debts', async () => {
        const debts = Array.from({ length: 100 }, (_, i) => ({ ...LOAN, id: `d${i}` }));
        expect((await errorsFor(['d0'], FIVE_YEARS, { debts })).hitch).toContain('100 debts');
    });
});
