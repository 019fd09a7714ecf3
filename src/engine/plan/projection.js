import { monthOf } from '../basics/calendar';
import { byId } from '../basics/lists';
import { simulatedPlan } from './savedPlan';
import { MAX_MONTHS } from '../basics/limits';
import { firstProjectedMonth, loanOf } from './loan';
import { simulateDebt } from '../simulation/simulateDebt';
import { simulatePlan } from '../simulation/simulatePlan';
import { dueIn, lastMonthOfTerm } from '../ledger/terms';

// A projection is a simulation with dates: its `startMonth`, and the `date` of its last payment.

/** The due date of a projection's month. */
export const dateOfMonth = ({ saved }, { startMonth }, month) =>
    dueIn(saved, startMonth + month - 1);

const dated = (debt, calendar, months) =>
    months === null ? null : dateOfMonth(debt, calendar, months);

/** A debt's own calendar starts with its next bill, or with what its term's last bill left. */
export const ownLoanOf = (debt) => {
    const thisMonth = monthOf(debt.today);
    const next = firstProjectedMonth(debt, thisMonth);
    const lastOfTerm = lastMonthOfTerm(debt.saved);
    const startMonth = lastOfTerm >= thisMonth ? Math.min(next, lastOfTerm) : next;
    return { startMonth, loan: loanOf(debt, startMonth) };
};

export const projectLoan = (debt, own, extra, lumpSum) => {
    const run = simulateDebt(own.loan, extra, lumpSum);
    return { ...run, ...own, date: dated(debt, own, run.months) };
};

/** One open debt on its own payment, with any `extra` each month and a `lumpSum` at once. */
export const projectDebt = (debt, extra, lumpSum) =>
    projectLoan(debt, ownLoanOf(debt), extra, lumpSum);

/** The latest of some payoffs. One that never comes is the latest of all. */
export const lastPayoff = (payoffs) =>
    payoffs.find(({ outcome }) => outcome === 'never') ??
    payoffs.find(({ date }) => date === null) ??
    payoffs.reduce((last, payoff) => (payoff.date > last.date ? payoff : last), payoffs[0]);

/** A household under a SavedPlan. `payoffs` has each open debt's `outcome` and `date`, by id. */
export const projectPlan = (household, plan, leastOutlays) => {
    const { debts, loans, startMonth } = household;
    const run = simulatePlan(loans, { ...simulatedPlan(household, plan), leastOutlays });
    const payoffs = byId(debts, (debt) => {
        const months = run.clearedIn[debt.id];
        // A runaway balance cut the run short. The others still clear on their own payments.
        if (months === null && run.monthsRun < MAX_MONTHS) return projectDebt(debt);
        return { outcome: run.outcomes.get(debt.id), date: dated(debt, household, months) };
    });
    const date = run.months ? lastPayoff([...payoffs.values()]).date : null;
    return { ...run, startMonth, payoffs, date };
};

/** What a projection saves against another, which may be negative; null unless both finish. */
export const savings = (projection, baseline) =>
    projection.date === null || baseline.date === null
        ? null
        : {
              months: monthOf(baseline.date) - monthOf(projection.date),
              interest: baseline.totalInterest - projection.totalInterest,
          };
