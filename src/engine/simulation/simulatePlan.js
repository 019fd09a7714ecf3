import { budgetSteps } from './budget';
import { MAX_MONTHS, RUNAWAY_BALANCE } from '../basics/limits';
import { outcomeOf, payMonth, payMore, startRun } from './monthlyStep';
import { goingFirst, targetFinder } from './targetOrder';
import { sumOf } from '../basics/sums';
import { longestTrail, trailMonths, trailOf } from './trail';

// The loops use indexes: phones have no JIT, and iterators cost more there than the arithmetic.

const isOpen = (run) => run.balance > 0;

/** Drops the cleared runs in place, and gives the largest balance left. */
const dropCleared = (runs) => {
    let kept = 0;
    let largest = 0;
    for (let i = 0; i < runs.length; i++) {
        const { balance } = runs[i];
        if (balance > largest) largest = balance;
        if (balance > 0) runs[kept++] = runs[i];
    }
    runs.length = kept;
    return largest;
};

const runTogether = (runs, steps, plan, lastMonth) => {
    const findTarget = targetFinder(plan.strategy);
    const first = goingFirst(runs, plan);
    const open = runs.filter(isOpen);
    let firstOpen = 0;
    let budget = 0;
    let month = 0;
    while (open.length > 0 && month < lastMonth) {
        month++;
        if (month < steps.length) budget += steps[month] ?? 0;
        let spare = budget;
        let needsReview = false;
        for (let i = 0, count = open.length; i < count; i++) {
            const run = open[i];
            const paid = payMonth(run, month);
            const { balance } = run;
            if (run.rollsOver) spare -= paid;
            if (balance === 0 || balance > RUNAWAY_BALANCE) needsReview = true;
        }
        while (spare > 0) {
            while (firstOpen < first.length && first[firstOpen].balance === 0) firstOpen++;
            const target = firstOpen < first.length ? first[firstOpen] : findTarget(open);
            if (target === null) break;
            spare -= payMore(target, month, spare);
            if (target.balance === 0) needsReview = true;
        }
        if (needsReview && dropCleared(open) > RUNAWAY_BALANCE) break;
    }
    return month;
};

/** Under minimum-only nothing is ever spare, so each loan runs alone. */
const runApart = (runs, lastMonth) => {
    for (const run of runs.filter(isOpen)) payMonth(run, 1, lastMonth);
    const runaways = runs.filter(({ balance }) => balance > RUNAWAY_BALANCE);
    return Math.min(longestTrail(runs), ...runaways.map(trailMonths));
};

/**
 * Every loan under one plan: `{ strategy, extra, order, oneOffs }`. `paidOff` are loans that are
 * gone but may still roll over, and `lastMonth` stops the run early.
 */
export const simulatePlan = (loans, plan) => {
    const { strategy, extra = 0, oneOffs = [], paidOff = [], lastMonth = MAX_MONTHS } = plan;
    const runs = loans.map(startRun);
    const monthsRun =
        strategy === 'minimum'
            ? runApart(runs, lastMonth)
            : runTogether(
                  runs,
                  budgetSteps(loans.concat(paidOff), extra, oneOffs),
                  plan,
                  lastMonth,
              );
    // One balance that runs away stops them all.
    if (monthsRun < longestTrail(runs))
        return simulatePlan(loans, { ...plan, lastMonth: monthsRun });

    const outcomes = runs.map(outcomeOf);
    const outcome = ['never', 'slow'].find((worst) => outcomes.includes(worst)) ?? 'cleared';
    const cleared = outcome === 'cleared';
    return {
        outcome,
        months: cleared ? monthsRun : null,
        totalInterest: cleared ? sumOf(runs, 'totalInterest') : null,
        clearedIn: Object.fromEntries(
            runs.map((run) => [run.id, isOpen(run) ? null : trailMonths(run)]),
        ),
        monthsRun,
        outcomes,
        trails: runs.map(trailOf),
    };
};
