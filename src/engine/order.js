import { payMonth, startRun } from './monthlyStep';

export const STRATEGIES = ['avalanche', 'snowball', 'minimum'];

const highestRate = (a, b) => b.rate - a.rate || a.opening - b.opening;
const smallestBalance = (a, b) => a.opening - b.opening || b.rate - a.rate;

/** Compares runs within a month: below zero when `a` is paid down first, zero on a full tie. */
export const strategyPriority = (strategy) =>
    strategy === 'snowball' ? smallestBalance : highestRate;

/** The runs that a plan's `order` puts ahead of its strategy. Minimum-only has none. */
export const goingFirst = (runs, { strategy, order = [] }) => {
    if (strategy === 'minimum' || order.length === 0) return [];
    const byId = new Map(runs.map((run) => [run.id, run]));
    return order.map((id) => byId.get(id)).filter(Boolean);
};

/** The loans' ids in the order that spare money reaches them in month 1. */
export const targetOrder = (loans, plan) => {
    const runs = loans.map(startRun);
    for (const run of runs) payMonth(run, 1);
    const priority = strategyPriority(plan.strategy);
    const byStrategy = runs
        .map((run, index) => ({ run, index }))
        .sort((a, b) => priority(a.run, b.run) || a.index - b.index)
        .map(({ run }) => run);
    return [...new Set([...goingFirst(runs, plan), ...byStrategy])].map(({ id }) => id);
};

/** A stored plan with a new extra, and one debt first in its order. */
export const aimedAt = (plan, { debtId, extraMonthly }) => ({
    ...plan,
    extraMonthly,
    strategy: plan.strategy === 'minimum' ? 'avalanche' : plan.strategy,
    order: [debtId, ...plan.order.filter((id) => id !== debtId)],
});
