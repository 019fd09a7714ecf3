import { budgetSteps } from './budget';
import { MAX_MONTHS, RUNAWAY_BALANCE } from './limits';
import { outcomeOf, payMonth, payMore, startRun } from './monthlyStep';
import { goingFirst, strategyPriority } from './order';
import { sumOf } from './sums';
import { trailMonths, trailOf } from './trail';

// The loops use indexes: phones have no JIT, and iterators cost more there than the arithmetic.

/** A scan, not a sort: most months have one target. A tie keeps the debt entered first. */
const nextTarget = (first, open, priority) => {
    for (let i = 0; i < first.length; i++) if (first[i].balance > 0) return first[i];
    let target = null;
    for (let i = 0; i < open.length; i++) {
        const run = open[i];
        if (run.balance > 0 && (target === null || priority(run, target) < 0)) target = run;
    }
    return target;
};

const isOpen = (run) => run.balance > 0;
const hasRunAway = (run) => run.balance > RUNAWAY_BALANCE;

const runMonths = (runs, steps, plan) => {
    const { lastMonth = MAX_MONTHS } = plan;
    const priority = strategyPriority(plan.strategy);
    let first = goingFirst(runs, plan);
    let open = runs.filter(isOpen);
    let budget = 0;
    let month = 0;
    while (open.length > 0 && month < lastMonth) {
        month++;
        if (month < steps.length) budget += steps[month] ?? 0;
        let spare = budget;
        let needsReview = false;
        for (let i = 0; i < open.length; i++) {
            const run = open[i];
            const paid = payMonth(run, month);
            if (run.rollsOver) spare -= paid;
            if (run.balance === 0 || run.balance > RUNAWAY_BALANCE) needsReview = true;
        }
        while (spare > 0) {
            const target = nextTarget(first, open, priority);
            if (target === null) break;
            spare -= payMore(target, month, spare);
            if (target.balance === 0) needsReview = true;
        }
        if (needsReview) {
            open = open.filter(isOpen);
            first = first.filter(isOpen);
            if (open.some(hasRunAway)) break;
        }
    }
    return month;
};

/**
 * Every loan under one plan: `{ strategy, extra, order, oneOffs }`. `paidOff` are loans that are
 * gone but may still roll over, and `lastMonth` stops the run early.
 */
export const simulatePlan = (loans, plan) => {
    const { strategy, extra = 0, oneOffs = [], paidOff = [] } = plan;
    const runs = loans.map(startRun);
    // With no budget nothing is ever spare, so minimum-only needs no loop of its own.
    const steps = strategy === 'minimum' ? [] : budgetSteps(loans.concat(paidOff), extra, oneOffs);
    const monthsRun = runMonths(runs, steps, plan);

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
