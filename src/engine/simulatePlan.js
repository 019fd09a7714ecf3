import { openAccount, outcomeOf, payMonth, payMore, trailMonths, trailOf } from './account';
import { MAX_MONTHS, RUNAWAY_BALANCE } from './limits';
import { priorityFor } from './order';
import { sumOf } from './sums';

// The loops use indexes: phones have no JIT, and iterators cost more there than the arithmetic.

/** A scan, not a sort: most months have one target. A tie keeps the debt entered first. */
const nextTarget = (open, priority) => {
    let target = null;
    for (let i = 0; i < open.length; i++) {
        const account = open[i];
        if (account.balance > 0 && (target === null || priority(account, target) < 0)) {
            target = account;
        }
    }
    return target;
};

const isOpen = (account) => account.balance > 0;
const hasRunAway = (account) => account.balance > RUNAWAY_BALANCE;

const run = (accounts, budget, priority, lastMonth) => {
    let open = accounts.filter(isOpen);
    let month = 0;
    while (open.length > 0 && month < lastMonth) {
        month++;
        let spare = budget;
        let needsReview = false;
        for (let i = 0; i < open.length; i++) {
            const account = open[i];
            spare -= payMonth(account, month);
            if (account.balance === 0 || account.balance > RUNAWAY_BALANCE) needsReview = true;
        }
        while (spare > 0) {
            const target = nextTarget(open, priority);
            if (target === null) break;
            spare -= payMore(target, month, spare);
            if (target.balance === 0) needsReview = true;
        }
        if (needsReview) {
            open = open.filter(isOpen);
            if (open.some(hasRunAway)) break;
        }
    }
    return month;
};

export const simulatePlan = (debts, { strategy, extra = 0, targetId, lastMonth = MAX_MONTHS }) => {
    const accounts = debts.map(openAccount);
    // With no budget nothing is ever spare, so minimum-only needs no loop of its own.
    const budget = strategy === 'minimum' ? 0 : sumOf(debts, 'payment') + extra;
    const monthsRun = run(accounts, budget, priorityFor({ strategy, targetId }), lastMonth);

    const outcomes = accounts.map(outcomeOf);
    const outcome = ['never', 'slow'].find((worst) => outcomes.includes(worst)) ?? 'cleared';
    const cleared = outcome === 'cleared';
    return {
        outcome,
        months: cleared ? monthsRun : null,
        totalInterest: cleared ? sumOf(accounts, 'totalInterest') : null,
        clearedIn: Object.fromEntries(
            accounts.map((account) => [account.id, isOpen(account) ? null : trailMonths(account)]),
        ),
        monthsRun,
        outcomes,
        trails: accounts.map(trailOf),
    };
};
