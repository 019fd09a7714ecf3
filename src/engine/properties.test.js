import * as fc from 'fast-check';
import {
    balances,
    check,
    extras,
    portfolios,
    rates,
    rollingStrategies,
} from '../../test/support/properties';
import {
    compareStrategies,
    extraToFinishBy,
    firstMonthPayments,
    MAX_EXTRA,
    monthOf,
    monthTotals,
    projectPlan,
    simulateDebt,
    simulatePlan,
    sumOf,
    trailMonths,
    trailRow,
} from '.';

const exactInterest = (balance, aprPercent) => {
    const rate = BigInt(aprPercent.toFixed(4).replace('.', ''));
    return Number((BigInt(balance) * rate + 6_000_000n) / 12_000_000n);
};

const rowsOf = (trail) =>
    Array.from({ length: trailMonths(trail) }, (_, i) => trailRow(trail, i + 1));

test('interest matches big-integer arithmetic, up to a runaway balance', () => {
    check(
        fc.property(balances, rates, (balance, aprPercent) => {
            const { schedule } = simulateDebt({ balance, aprPercent, payment: 1 });
            const openings = schedule.balances.slice(0, -1);
            expect(rowsOf(schedule).map(({ interest }) => interest)).toEqual(
                openings.map((opening) => exactInterest(opening, aprPercent)),
            );
        }),
    );
});

test('a finished plan’s payments equal its principal plus its interest', () => {
    check(
        fc.property(
            portfolios,
            fc.constantFrom('avalanche', 'snowball', 'minimum'),
            extras,
            (debts, strategy, extra) => {
                const { trails, totalInterest } = simulatePlan(debts, { strategy, extra });
                fc.pre(totalInterest !== null);
                expect(sumOf(trails.flatMap(rowsOf), 'payment')).toBe(
                    sumOf(debts, 'balance') + totalInterest,
                );
            },
        ),
    );
});

test('a plan spends its whole budget until its last month, and overruns only as a term ends', () => {
    check(
        fc.property(portfolios, rollingStrategies, extras, (debts, strategy, extra) => {
            const { trails, monthsRun } = simulatePlan(debts, { strategy, extra });
            const budget = sumOf(debts, 'payment') + extra;
            const wrongMonths = [];
            for (let month = 1; month < monthsRun; month++) {
                const ending = debts.filter(({ termMonths }) => termMonths === month);
                const over = monthTotals(trails, month).paid - budget;
                if (over < 0 || over > sumOf(ending, 'payment') / 20) wrongMonths.push(month);
            }
            expect(wrongMonths).toEqual([]);
        }),
    );
});

test('replanning from month k, with the freed payments added, gives the rest of the plan', () => {
    check(
        fc.property(
            portfolios,
            rollingStrategies,
            extras,
            fc.nat(),
            (debts, strategy, extra, pick) => {
                const whole = simulatePlan(debts, { strategy, extra });
                fc.pre(whole.months > 1);
                const k = 1 + (pick % (whole.months - 1));
                const later = debts.map((debt, i) => ({
                    ...debt,
                    balance: whole.trails[i].balances[k] ?? 0,
                    termMonths: debt.termMonths - k,
                    rest: whole.trails[i].paid.slice(k + 1),
                }));
                const open = later.filter(({ balance }) => balance > 0);
                const freed = sumOf(debts, 'payment') - sumOf(open, 'payment');
                const { trails } = simulatePlan(open, { strategy, extra: extra + freed });
                expect(trails.map(({ paid }) => paid.slice(1))).toEqual(
                    open.map(({ rest }) => rest),
                );
            },
        ),
    );
});

test('a debt alone and a plan of that one debt agree', () => {
    check(
        fc.property(portfolios, extras, ([debt], extra) => {
            const { trails, months, totalInterest } = simulatePlan([debt], {
                strategy: 'snowball',
                extra,
            });
            expect(simulateDebt(debt, extra)).toMatchObject({
                schedule: trails[0],
                months,
                totalInterest,
            });
        }),
    );
});

test('this month’s parts are never negative, and take no more than the extra', () => {
    check(
        fc.property(
            portfolios,
            rollingStrategies,
            extras,
            extras,
            (debts, strategy, extra, freed) => {
                const plan = { strategy, extra, freed, targetId: null };
                const comparison = compareStrategies(debts, plan);
                const { payments, total } = firstMonthPayments(debts, plan, comparison);
                expect(payments.filter((each) => each.extra < 0 || each.rolledOver < 0)).toEqual(
                    [],
                );
                expect(sumOf(payments, 'extra')).toBeLessThanOrEqual(extra);
                expect(total).toBe(monthTotals(comparison.active.trails, 1).paid);
            },
        ),
    );
});

test('a goal’s extra meets the date, and one unit less does not', () => {
    const answers = new Set();
    check(
        fc.property(
            portfolios,
            rollingStrategies,
            extras,
            fc.nat(80),
            (debts, strategy, freed, ahead) => {
                const month = monthOf('2027-01-01') + ahead;
                const meets = (extra) => {
                    const { date } = projectPlan(debts, { strategy, extra, freed });
                    return date !== null && monthOf(date) <= month;
                };
                const needed = extraToFinishBy(debts, { strategy, freed }, month);
                answers.add(needed && 'some');
                expect(meets(needed ?? MAX_EXTRA)).toBe(needed !== null);
                if (needed) expect([needed % 100, meets(needed - 100)]).toEqual([0, false]);
            },
        ),
    );
    expect(answers).toEqual(new Set([null, 0, 'some']));
});
