import { borrower } from '../../../test/support/borrower';
import { AUTO_AND_HOME, VISA_AMEX_AND_CAR } from '../../../test/support/offerData';
import { offerOf } from '../../../test/support/offers';
import { aprWithFees } from './findings';

const onJan10 = (terms = {}, settings = undefined) => {
    const debts = VISA_AMEX_AND_CAR.debts.map((debt) => ({ ...debt, ...terms[debt.id] }));
    return borrower({ debts, settings }, '2027-01-10');
};

describe('a balloon', () => {
    const OFFER = { apr: '6.9', months: '60' };

    test('that only Stay needs is named, and the money is not the same', async () => {
        const { take, payLess } = offerOf(await borrower(AUTO_AND_HOME), ['Auto'], OFFER).columns;
        expect(take.isSameMoney).toBe(false);
        for (const { balloons } of [take, payLess]) {
            expect(balloons).toMatchObject([{ debt: { id: 'Auto' }, date: '2030-01-15' }]);
            expect(balloons[0].amount).toBeCloseTo(900000, -2);
        }
    });

    test('is not named where the plan clears it first, or Take needs it too', async () => {
        const user = await borrower({ ...AUTO_AND_HOME, plan: { extraMonthly: 60000 } });
        expect(offerOf(user, ['Auto'], OFFER).columns.take.balloons).toEqual([]);
        const home = offerOf(await borrower(AUTO_AND_HOME), ['Home'], { apr: '4', months: '200' });
        expect(home.columns.take).toMatchObject({ balloons: [], isSameMoney: true });
    });
});

describe('the APR with fees', () => {
    const OFFER = { apr: '7', months: '48' };

    test('goes by the payments that are made, and a rate that they imply is offered', async () => {
        const user = await onJan10();
        const typed = offerOf(user, ['Car'], { ...OFFER, payment: '400' });
        expect(aprWithFees(typed)).toBeCloseTo(7, 2);
        expect(typed.offer.otherRate).toBeCloseTo(12.46, 2);
        const apr = String(typed.offer.otherRate);
        const taken = offerOf(user, ['Car'], { ...OFFER, payment: '400', apr });
        expect([taken.alone.months, taken.offer.otherRate]).toEqual([48, null]);
        expect(aprWithFees(taken)).toBeCloseTo(12.46, 2);
    });

    test('is quoted as the rate is', async () => {
        const user = await onJan10({ Car: { rateBasis: 'effective' } });
        expect(aprWithFees(offerOf(user, ['Car'], OFFER))).toBeCloseTo(7, 2);
    });

    test('is the lender’s, whatever is rounded up', async () => {
        const fields = { ...OFFER, feePercent: '3' };
        const rounded = offerOf(await onJan10({}, { roundUpTen: true }), ['Car'], fields);
        expect(aprWithFees(rounded)).toBe(aprWithFees(offerOf(await onJan10(), ['Car'], fields)));
    });
});

describe('a month in all', () => {
    test('has a card’s new charges on both sides', async () => {
        const user = await onJan10({ Visa: { spending: 6000 } });
        const fields = { apr: '24', months: '47', payment: '210' };
        const { stay, take } = offerOf(user, ['Visa'], fields).columns;
        expect([stay.total, take.total, stay.raise]).toEqual([74328, 74328, 7000]);
        for (const { planned, raise } of [stay.outlays[2], take.outlays[2]]) {
            expect(planned + raise).toBe(74328);
        }
    });

    test.each([[['Car']], [['Car', 'Visa']]])('has the escrow when %j moves', async (ids) => {
        const user = await onJan10({ Car: { escrow: 50000 } });
        const { stay, take } = offerOf(user, ids, { apr: '7', months: '60' }).columns;
        expect([stay.total, take.total]).toEqual([117328, 117328]);
    });
});

test.each([
    ['6000', undefined],
    ['6,050', undefined],
    ['7000', undefined],
    ['5999.99', 599999],
    ['6082.79', 608279],
    ['', 608279],
])('typing "%s" as the part moves that or nothing', async (text, moved) => {
    const fields = { apr: '10', months: '36', amount_Visa: text };
    const { action, offer } = offerOf(await onJan10(), ['Visa'], fields);
    expect(action && offer.saved.fromOffer.moved).toBe(moved);
});
