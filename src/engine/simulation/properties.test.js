import * as fc from 'fast-check';
import { referenceBalances } from '../../../test/support/plainReference';
import {
    anyPortfolios,
    balances,
    budgets,
    check,
    extras,
    oneOffLists,
    portfolios,
    rates,
    rollingStrategies,
} from '../../../test/support/properties';
import {
    impliedRate,
    instalment,
    monthTotals,
    paidIn,
    simulateDebt,
    simulatePlan,
    STRATEGIES,
    sumOf,
    trailMonths,
    trailRow,
} from '..';

const exactInterest = (balance, aprPercent) => {
    const rate = BigInt(aprPercent.toFixed(4).replace('.', ''));
    return Number((BigInt(balance) * rate + 6_000_000n) / 12_000_000n);
};

const planOf = (debts, plan) => {
    const run = simulatePlan(debts, plan);
    return { ...run, trails: [...run.trails.values()] };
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

test('any plan gives the balances of a plain big-integer statement of the rules', () => {
    const plans = fc.record({
        strategy: fc.constantFrom(...STRATEGIES),
        oneOffs: oneOffLists,
        order: fc.shuffledSubarray(['d0', 'd1', 'd2', 'gone']),
    });
    check(
        fc.property(anyPortfolios, plans, budgets, (debts, ordering, budget) => {
            const plan = { ...ordering, ...budget };
            const { trails } = planOf(debts, plan);
            expect(trails.map((trail) => trail.balances.slice(1))).toEqual(
                referenceBalances(debts, plan),
            );
        }),
    );
});

test('a finished plan’s payments equal its principal, its interest and its new charges', () => {
    check(
        fc.property(
            anyPortfolios,
            fc.constantFrom(...STRATEGIES),
            extras,
            (debts, strategy, extra) => {
                const { trails, totalInterest } = planOf(debts, { strategy, extra });
                fc.pre(totalInterest !== null);
                expect(sumOf(trails.flatMap(rowsOf), 'payment')).toBe(
                    sumOf(debts, 'balance') +
                        totalInterest +
                        sumOf(
                            trails.flatMap(({ charges }) => charges),
                            Number,
                        ),
                );
            },
        ),
    );
});

test('a plan spends its whole budget until its last month, and overruns only as a term ends', () => {
    check(
        fc.property(portfolios, rollingStrategies, extras, (debts, strategy, extra) => {
            const { trails, monthsRun } = planOf(debts, { strategy, extra });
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
                const whole = planOf(debts, { strategy, extra });
                fc.pre(whole.months > 1);
                const k = 1 + (pick % (whole.months - 1));
                const later = debts.map((debt, i) => ({
                    ...debt,
                    balance: whole.trails[i].balances[k] ?? 0,
                    termMonths: debt.termMonths - k,
                    rest: rowsOf(whole.trails[i]).slice(k),
                }));
                const open = later.filter(({ balance }) => balance > 0);
                const freed = sumOf(debts, 'payment') - sumOf(open, 'payment');
                const { trails } = planOf(open, { strategy, extra: extra + freed });
                expect(trails.map(rowsOf)).toEqual(open.map(({ rest }) => rest));
            },
        ),
    );
});

test('a debt alone and a plan of that one debt agree, where its payment stays in the budget', () => {
    check(
        fc.property(anyPortfolios, extras, ([loan], extra) => {
            // A plan goes on paying what a falling minimum gives up.
            const debt = { ...loan, rollsOver: !loan.minimum };
            const plan = planOf([debt], { strategy: 'snowball', extra });
            const { schedule, months, totalInterest } = simulateDebt(debt, extra);
            fc.pre(debt.termMonths !== months);
            expect([schedule, months, totalInterest]).toEqual([
                plan.trails[0],
                plan.months,
                plan.totalInterest,
            ]);
        }),
    );
});

test.each([
    ['5% of a payment', {}, 10_500, 1],
    ['a cent over 5%', {}, 10_501, 2],
    ['under one payment, once payments are logged', { endsOnTerm: true }, 19_999, 1],
    ['one whole payment, once payments are logged', { endsOnTerm: true }, 20_000, 2],
])('a last payment that would leave %s', (_, logged, balance, months) => {
    const fresh = { opening: balance, unpaidInterest: 0, firstDays: 0, settled: [], ownLeft: {} };
    const loan = { balance, aprPercent: 0, payment: 10_000, termMonths: 1 };
    const run = simulateDebt({ ...loan, logged: { ...fresh, lastMonth: 1, ...logged } });
    expect([run.months, paidIn(run.schedule, 1)]).toEqual([
        months,
        months === 1 ? balance : 10_000,
    ]);
});

test('the instalment matches the exact fraction, and implies its own rate', () => {
    const terms = fc.record({
        balance: balances,
        aprPercent: rates.filter((rate) => rate > 0),
        termMonths: fc.integer({ min: 1, max: 480 }),
    });
    check(
        fc.property(terms, ({ balance, aprPercent, termMonths }) => {
            const [scale, rate] = [12_000_000n, BigInt(Math.round(aprPercent * 10_000))];
            const [grown, level] = [scale + rate, scale].map((base) => base ** BigInt(termMonths));
            const [over, under] = [BigInt(balance) * rate * grown, scale * (grown - level)];
            const payment = instalment({ balance, aprPercent, termMonths });
            expect(payment).toBe(Number((2n * over + under) / (2n * under)));

            const impliedBy = (paid) => impliedRate({ balance, termMonths, payment: paid });
            expect(impliedBy(payment - 1) ?? 0).toBeLessThanOrEqual(aprPercent);
            expect(impliedBy(payment + 1) ?? 999).toBeGreaterThanOrEqual(aprPercent);
        }),
        2000,
    );
});
