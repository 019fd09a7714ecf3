import { monthOf } from '../basics/calendar';
import { asPlanned, comingBill, totalBalance } from '../ledger/debt';
import { lastPayoff, projectPlan, savings } from './projection';
import { sumOf } from '../basics/sums';
import { paymentIn } from '../ledger/terms';

/**
 * A whole month under a strategy, before the extra and any one-off: the open debts' `payments`,
 * what paid-off ones have `freed`, and the `escrow` that is paid besides.
 */
export const standingMoney = ({ debts, loans, paidOff }, strategy) => {
    const onMinimum = strategy === 'minimum';
    // A plan keeps paying what a falling minimum gives up. Minimum-only does not.
    const paymentOf = (loan, debt) =>
        loan.minimum && (onMinimum || !loan.rollsOver)
            ? asPlanned(debt, comingBill(debt).payment)
            : loan.payment;
    const rolling = onMinimum ? [] : paidOff.filter(({ rollsOver }) => rollsOver);
    return {
        payments: sumOf([...loans.keys()], (i) => paymentOf(loans[i], debts[i])),
        freed: sumOf(rolling, 'payment'),
        escrow: sumOf(debts, ({ saved }) => saved.escrow),
    };
};

export const monthlyTotal = ({ payments, freed }, { strategy, extraMonthly }) =>
    payments + freed + (strategy === 'minimum' ? 0 : extraMonthly);

/** The payment that a debt hands on to the others once a projection has cleared it. */
export const freedBy = (debt, { strategy }, { clearedIn, months, startMonth }) => {
    const month = clearedIn[debt.id];
    const handsOn = strategy !== 'minimum' && debt.saved.rollsOver;
    if (!handsOn || month === null || month === months) return 0;
    return asPlanned(debt, paymentIn(debt.saved, startMonth + month));
};

/** The debt that is most of the total, as a mortgage is, if there is one. */
export const dwarfingDebt = (debts) => {
    const total = totalBalance(debts);
    return debts.length > 1 ? debts.find(({ ledger }) => ledger.balance * 2 > total) : undefined;
};

/** The last payoff of every debt but one. */
export const payoffWithout = (debt, { debts }, { payoffs }) =>
    lastPayoff(payoffs.filter((_, i) => debts[i] !== debt));

export const isPastOneOff = ({ month, yearly }, { oneOffsFrom }) =>
    !yearly && monthOf(month) < oneOffsFrom;

/**
 * What one of a plan's one-offs does for its projection: the `saved` months and interest, or that
 * only with it the plan `finishes`.
 */
export const oneOffEffect = (household, plan, projection, { id }) => {
    const oneOffs = plan.oneOffs.filter((other) => other.id !== id);
    const without = projectPlan(household, { ...plan, oneOffs });
    return {
        saved: savings(projection, without),
        finishes: projection.date !== null && without.date === null,
    };
};
