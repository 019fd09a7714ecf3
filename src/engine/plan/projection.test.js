import * as fc from 'fast-check';
import { check, extras, portfolios, rollingStrategies } from '../../../test/support/properties';
import {
    storedDebt,
    storedEntry,
    storedPlan as planOf,
    TODAY,
} from '../../../test/support/storedData';
import {
    compareStrategies,
    debtOn,
    amountToFinishBy,
    householdOf,
    MAX_EXTRA,
    monthList,
    monthOf,
    monthTotals,
    projectDebt,
    projectPlan,
    savings,
    sumOf,
} from '..';

const debtOf = (terms, entries = []) =>
    debtOn(storedDebt(terms), entries.map(storedEntry), { today: TODAY });
const homeOf = (...debts) =>
    householdOf(
        debts.map((debt) => (debt.saved ? debt : debtOf(debt))),
        TODAY,
    );
const extraToFinishBy = (...given) => amountToFinishBy(...given)?.amount ?? null;

const slow = { id: 'slow', balance: 1000000, aprPercent: 0, payment: 1000 };
const runaway = { id: 'runaway', balance: 50000, aprPercent: 390, payment: 1000 };
const home = { id: 'home', balance: 30000000, aprPercent: 6.5, termMonths: 360, payment: 189620 };
const small = { id: 'small', balance: 3000, aprPercent: 0, payment: 1000 };
const fromFebruary = { startDate: '2027-01-03', dueDay: 3 };
const minimum = planOf({ strategy: 'minimum' });

test('an unfinished run is slow only while every balance is falling', () => {
    expect(projectPlan(homeOf(slow, home), minimum)).toMatchObject({ outcome: 'slow', date: null });
    expect(projectPlan(homeOf(slow, runaway), minimum)).toMatchObject({
        outcome: 'never',
        date: null,
    });
});

test('a runaway debt does not take the payoff date from its neighbours', () => {
    const { payoffs, monthsRun } = projectPlan(homeOf(runaway, home), minimum);
    expect(monthsRun).toBe(60);
    expect([...payoffs.values()].map(({ date }) => date)).toEqual([null, '2056-12-15']);
});

test('plan months are calendar months, whenever each debt’s bills begin', () => {
    const household = homeOf({ ...small, id: 'late', ...fromFebruary }, small);
    expect(projectPlan(household, minimum)).toMatchObject({ months: 4, date: '2027-04-03' });
});

test('months saved go by dates, not by counts of payments', () => {
    const [late, early] = [{ ...small, ...fromFebruary }, small].map((debt) =>
        projectDebt(debtOf(debt)),
    );
    expect([late.months, early.months, savings(early, late).months]).toEqual([3, 3, 1]);
});

test('an unfinished run is never the cheapest, and nothing is saved against it', () => {
    const { cheapest } = compareStrategies(homeOf(slow), planOf({ extraMonthly: 5000 }));
    expect(cheapest).toEqual(['avalanche', 'snowball']);
    expect(savings(projectDebt(debtOf(slow), 5000), projectDebt(debtOf(slow)))).toBeNull();
});

describe('a paid-off debt’s payment', () => {
    const payoff = [{ id: 'p', date: '2026-12-15', amount: 3000, bill: null }];
    const withFreed = (terms) =>
        homeOf({ ...slow, balance: 24000 }, debtOf({ ...small, ...terms }, payoff));

    test('is in the plan, its list and its goal', () => {
        const projection = projectPlan(withFreed(), planOf());
        expect(projection.date).toBe('2027-12-15');
        expect(monthList(withFreed(), planOf(), projection).rows).toMatchObject([
            { left: 2000, own: 1000, extra: 0, rollover: 1000 },
        ]);
        expect(extraToFinishBy(withFreed(), planOf(), monthOf('2027-06'))).toBe(2000);
    });

    test('is not, once its rollover is off', () => {
        const off = withFreed({ rollsOver: false });
        expect(projectPlan(off, planOf()).date).toBe('2028-12-15');
        expect(extraToFinishBy(off, planOf(), monthOf('2027-06'))).toBe(3000);
    });
});

test('a one-off counts in its month, a yearly one every year, and neither as rolled over', () => {
    const household = homeOf({ ...slow, balance: 100000 });
    const oneOffs = [
        { month: '2026-01', amount: 20000, yearly: true },
        { month: '2026-11', amount: 50000, yearly: false },
        { month: '2027-03', amount: 7000, yearly: false },
    ];
    const plan = planOf({ extraMonthly: 500, oneOffs });
    const projection = projectPlan(household, plan);
    const paid = [1, 2, 3, 13, 15].map(
        (month) => monthTotals(projection.trails.values(), month).paid,
    );
    expect(paid).toEqual([21500, 1500, 8500, 21500, 1500]);
    expect(monthList(household, plan, projection).rows).toMatchObject([
        { own: 1000, extra: 500, oneOff: 20000, rollover: 0 },
    ]);
});

test('the list’s parts are never negative, take no more than the extra, and add up', () => {
    check(
        fc.property(portfolios, rollingStrategies, extras, (debts, strategy, extraMonthly) => {
            const [household, plan] = [homeOf(...debts), planOf({ strategy, extraMonthly })];
            const { rows, leftToPay } = monthList(household, plan, projectPlan(household, plan));
            const parts = rows.flatMap(({ own, extra, rollover }) => [own, extra, rollover]);
            expect(parts.filter((part) => part < 0)).toEqual([]);
            expect(sumOf(rows, 'extra')).toBeLessThanOrEqual(extraMonthly);
            expect(sumOf(parts, Number)).toBe(leftToPay);
        }),
    );
});

test('a goal’s extra meets the date, and by the month one unit less does not', () => {
    const answers = new Set();
    check(
        fc.property(
            portfolios,
            rollingStrategies,
            fc.nat(80),
            fc.boolean(),
            (debts, strategy, ahead, byMonth) => {
                const household = homeOf(...debts.map((debt) => ({ ...debt, byMonth })));
                const month = monthOf('2026-12') + ahead;
                const meets = (extraMonthly) => {
                    const { date } = projectPlan(household, planOf({ strategy, extraMonthly }));
                    return date !== null && monthOf(date) <= month;
                };
                const needed = extraToFinishBy(household, planOf({ strategy }), month);
                answers.add(needed && 'some');
                if (needed !== null || byMonth)
                    expect(meets(needed ?? MAX_EXTRA)).toBe(needed !== null);
                if (needed && byMonth)
                    expect([needed % 100, meets(needed - 100)]).toEqual([0, false]);
            },
        ),
    );
    expect(answers).toEqual(new Set([null, 0, 'some']));
});

test('a goal leaves room for three more days of interest on a debt charged by the day', () => {
    const loan = { id: 'Loan', balance: 1000000, aprPercent: 12, payment: 10000 };
    const needed = (byMonth) =>
        extraToFinishBy(homeOf({ ...loan, byMonth }), planOf(), monthOf('2027-01'));
    // 10,000 and its 100 of interest, less the payment; three days are 9.86 more.
    expect([needed(true), needed(false)]).toEqual([1000000, 1001000]);
});

test('a minimum that falls toward a card’s new charges never clears it', () => {
    const rule = { percent: 1, plusInterest: true, floor: 2500 };
    const card = { id: 'Card', balance: 1200000, aprPercent: 24, payment: 36000, minimum: rule };
    const outcome = (spending) => projectDebt(debtOf({ ...card, spending })).outcome;
    expect([outcome(5000), outcome(0)]).toEqual(['never', 'cleared']);
});
