import { byId } from '../basics/lists';
import { hasSpareMoney } from './budget';
import { payMonth, startRun } from './monthlyStep';

export const STRATEGIES = ['avalanche', 'snowball', 'minimum'];

// Each finds the open run that spare money reaches first; a full tie keeps the one entered first.
// They scan, as most months have one target, and make no call for each run.

const highestRate = (runs) => {
    let best = null;
    for (let i = 0, count = runs.length, most = -1; i < count; i++) {
        const run = runs[i];
        if (run.rate < most || run.balance === 0) continue;
        if (run.rate > most || run.opening < best.opening) most = (best = run).rate;
    }
    return best;
};

const smallestBalance = (runs) => {
    let best = null;
    for (let i = 0, count = runs.length, least = Infinity; i < count; i++) {
        const run = runs[i];
        if (run.opening > least || run.balance === 0) continue;
        if (run.opening < least || run.rate > best.rate) least = (best = run).opening;
    }
    return best;
};

export const targetFinder = (strategy) => (strategy === 'snowball' ? smallestBalance : highestRate);

const sameRate = (run, target) => run.rate === target.rate;
const anyRun = () => true;

/** Tells whether a run would take the target's place by having the smaller balance. */
export const rivalTest = (strategy) => (strategy === 'snowball' ? anyRun : sameRate);

export const noRival = () => false;

/** The runs, or debts, that a plan's `order` puts ahead of its strategy. Minimum-only has none. */
export const goingFirst = (runs, plan) => {
    const { order = [] } = plan;
    if (!hasSpareMoney(plan) || order.length === 0) return [];
    const named = byId(runs);
    return [...new Set(order)].map((id) => named.get(id)).filter(Boolean);
};

/** The loans' ids in the order that spare money reaches them in month 1. */
export const targetOrder = (loans, plan) => {
    const runs = loans.map(startRun);
    for (const run of runs) {
        payMonth(run, 1, 1);
        // One that its own payment clears keeps its place.
        run.balance = 1;
    }
    const findTarget = targetFinder(plan.strategy);
    const first = goingFirst(runs, plan);
    return runs.map((_, place) => {
        const target = first[place] ?? findTarget(runs);
        target.balance = 0;
        return target.id;
    });
};

/** Minimum-only has no order, so giving it one switches to avalanche. */
export const orderingStrategy = (plan) => (hasSpareMoney(plan) ? plan.strategy : 'avalanche');
