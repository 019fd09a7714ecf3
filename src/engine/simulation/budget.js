import { changesOf } from './monthlyStep';

/**
 * How a plan's budget moves, as a list by month, with holes where it stays level. It is the extra,
 * that month's one-offs, and the payment in force of every loan that rolls over, cleared or not.
 * A loan that does not roll over pays for itself, outside the budget.
 */
export const budgetSteps = (loans, extra, oneOffs) => {
    const steps = [0, extra];
    const add = (month, amount) => (steps[month] = (steps[month] ?? 0) + amount);
    for (const loan of loans) {
        if (loan.rollsOver === false) continue;
        const { firstMonth = 1 } = loan;
        let inForce = loan.payment;
        add(firstMonth, inForce);
        for (const { month, payment = inForce } of changesOf(loan)) {
            add(Math.max(month, firstMonth), payment - inForce);
            inForce = payment;
        }
    }
    for (const { month, amount } of oneOffs) {
        add(month, amount);
        add(month + 1, -amount);
    }
    return steps;
};
