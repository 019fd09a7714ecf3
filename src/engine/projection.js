import { laterOf, monthOf, paymentDate } from './calendar';
import { MAX_MONTHS } from './limits';
import { simulateDebt } from './simulateDebt';
import { simulatePlan } from './simulatePlan';

// A projection is a simulation with dates. Its debts also carry `firstDue`.

const dated = (debt, months) => (months === null ? null : paymentDate(debt.firstDue, months));

export const projectDebt = (debt, extra = 0) => {
    const run = simulateDebt(debt, extra);
    return { ...run, date: dated(debt, run.months) };
};

/** Adds the debt-free `date`, and `payoffs` with each debt's own, in the order of `debts`. */
export const projectPlan = (debts, { strategy, extra, freed = 0, targetId }) => {
    const run = simulatePlan(debts, { strategy, extra: extra + freed, targetId });
    const payoffs = debts.map((debt, i) => {
        const months = run.clearedIn[debt.id];
        // A runaway balance cut the run short. The others still clear on their own payments.
        if (months === null && run.monthsRun < MAX_MONTHS) return projectDebt(debt);
        return { outcome: run.outcomes[i], months, date: dated(debt, months) };
    });
    const date =
        run.months === null ? null : payoffs.reduce((last, each) => laterOf(last, each.date), '');
    return { ...run, date, payoffs };
};

/** What a projection saves against another; null unless both finish. */
export const savings = (projection, baseline) =>
    projection.months === null || baseline.months === null
        ? null
        : {
              months: monthOf(baseline.date) - monthOf(projection.date),
              interest: baseline.totalInterest - projection.totalInterest,
          };
