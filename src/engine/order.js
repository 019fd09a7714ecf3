import { openAccount } from './account';

export const STRATEGIES = ['avalanche', 'snowball', 'minimum'];

const highestRate = (a, b) => b.rate - a.rate || a.opening - b.opening;
const smallestBalance = (a, b) => a.opening - b.opening || b.rate - a.rate;

/** Compares accounts: below zero when `a` is paid down first, zero on a full tie. */
export const priorityFor = ({ strategy, targetId }) => {
    const byStrategy = strategy === 'snowball' ? smallestBalance : highestRate;
    if (!targetId || strategy === 'minimum') return byStrategy;
    return (a, b) => (b.id === targetId) - (a.id === targetId) || byStrategy(a, b);
};

/** The debts in the order that spare money reaches them this month. */
export const targetOrder = (debts, plan) => {
    const priority = priorityFor(plan);
    return debts
        .map((debt, index) => ({ debt, index, account: openAccount(debt) }))
        .sort((a, b) => priority(a.account, b.account) || a.index - b.index)
        .map(({ debt }) => debt);
};
