import { storedDebt, storedPlan, TODAY } from '../../../test/support/storedData';
import {
    balloonOf,
    debtOn,
    householdOf,
    offersAtRisk,
    projectDebt,
    projectPlan,
    wayToMeetOffer,
    whyNever,
} from '..';

const debtOf = (terms) => debtOn(storedDebt(terms), [], { today: TODAY });

const planned = (debts, fields) => {
    const [household, plan] = [householdOf(debts.map(debtOf), TODAY), storedPlan(fields)];
    const projection = projectPlan(household, plan);
    const risks = offersAtRisk(household, projection);
    return { household, projection, risks, way: () => wayToMeetOffer(household, plan, risks[0]) };
};

const offer = (date, aprPercent, deferredInterest) => ({
    kind: 'offer',
    date,
    aprPercent,
    ...(deferredInterest !== undefined && { deferredInterest, deferredFrom: '2027-01' }),
});
const sofa = (...changes) => ({
    id: 'Sofa',
    balance: 240000,
    aprPercent: 0,
    payment: 6000,
    changes,
});
const DEFERRED = sofa(offer('2027-08-16', 31.99, 25000));

describe('a card that never clears', () => {
    const card = { id: 'Visa', balance: 500000, aprPercent: 24, payment: 20000, termMonths: 36 };
    const why = (terms) => whyNever(debtOf(terms), projectDebt(debtOf(terms)));

    test('names its new charges, and proposes the instalment on top of them', () => {
        expect(why({ ...card, spending: 15000 })).toEqual({
            cause: 'charges',
            interest: 10000,
            charges: 15000,
            payment: 19616 + 15000,
            months: 36,
            from: null,
        });
        expect(why({ ...card, payment: 10000 })).toMatchObject({ cause: 'interest' });
    });

    test.each([6, 36, 37, 120])('clears as promised, with %i months of term', (termMonths) => {
        for (const balance of [123456, 500000, 987654]) {
            const terms = { ...card, balance, termMonths, spending: 25000 };
            const { payment, months } = why(terms);
            expect(projectDebt(debtOf({ ...terms, payment })).months).toBe(months);
        }
    });
});

describe('a balloon', () => {
    const car = { id: 'Car', balance: 2100000, aprPercent: 0, payment: 100000, termMonths: 12 };
    const balloon = (extraMonthly, terms) => {
        const debts = [{ ...car, balloon: 1000000, ...terms }];
        const { household, projection } = planned(debts, { extraMonthly });
        return balloonOf(household.all[0], projection);
    };

    test('is what the plan has left by its date', () => {
        expect(balloon(0)).toEqual({ date: '2027-12-15', amount: 1000000, left: 1000000 });
        expect([balloon(20000).left, balloon(100000).left]).toEqual([780000, 0]);
    });

    test('is whole on a debt that is left out, and null where there is none', () => {
        expect(balloon(20000, { leftOut: true }).left).toBe(1000000);
        expect(balloon(0, { balloon: 0 })).toBeNull();
    });
});

describe('an offer left unpaid', () => {
    test('is priced, with the payment that clears it in time', () => {
        const debts = [sofa(offer('2027-09-01', 31.99, 25000))];
        const { risks, way } = planned(debts, { extraMonthly: 23999 });
        expect(risks).toMatchObject([
            { endsOn: '2027-08-31', balance: 8, deferred: 53792, interest: 54426 },
        ]);
        expect(way()).toMatchObject({ payment: 30000, bills: 8, beyondPlan: 1 });
        expect(planned(debts, { extraMonthly: 24000 }).risks).toEqual([]);
    });

    test('is no risk where the month that it ends in clears it', () => {
        const debts = [sofa(offer('2027-08-11', 31.99, 25000))];
        expect(planned(debts, { extraMonthly: 24000 }).risks).toEqual([]);
        expect(planned(debts, { extraMonthly: 23999 }).way().payment).toBe(30000);
    });

    test('is listed soonest first, on a debt that is left out too', () => {
        const { risks } = planned([
            { ...sofa(offer('2027-06-01', 20)), id: 'June' },
            { ...sofa(offer('2027-09-01', 20)), id: 'September' },
            { ...sofa(offer('2027-03-01', 20)), id: 'March', leftOut: true },
        ]);
        expect(risks.map(({ debt }) => debt.id)).toEqual(['March', 'June', 'September']);
    });

    const visa = { id: 'Visa', balance: 900000, aprPercent: 29, payment: 30000 };

    test('is worth meeting where the plan then costs less at the same total', () => {
        const { projection, way } = planned([visa, DEFERRED], { extraMonthly: 30000 });
        const moved = planned([visa, { ...DEFERRED, payment: 30000 }], { extraMonthly: 6000 });
        expect(moved.risks).toEqual([]);
        expect(way()).toEqual({
            payment: 30000,
            bills: 8,
            costsLess: true,
            saves: projection.totalInterest - moved.projection.totalInterest,
            beyondPlan: 0,
        });
    });

    test.each([30000, 0])('is not where dearer debts would wait, with %i extra', (extraMonthly) => {
        const { way } = planned([visa, sofa(offer('2027-08-16', 9))], { extraMonthly });
        expect(way()).toMatchObject({ payment: 30000, costsLess: false });
    });

    test.each([
        ['alone', []],
        ['beside a debt that never clears', [{ ...visa, payment: 10000, rollsOver: false }]],
    ])('is worth more money than the plan has, %s', (_, others) => {
        const deferred = sofa(offer('2027-08-16', 60, 250000));
        expect(planned([deferred, ...others]).way()).toMatchObject({
            costsLess: true,
            beyondPlan: 24000,
        });
    });

    test('says what it needs beyond minimum-only', () => {
        const short = { ...visa, id: 'Short', balance: 20000 };
        const { way } = planned([short, DEFERRED], { strategy: 'minimum', extraMonthly: 50000 });
        expect(way()).toMatchObject({ costsLess: true, beyondPlan: 24000 });
    });
});
