import { totalBalance } from '../ledger/debt';
import { budgetOf } from '../plan/household';
import { MAX_EXTRA, MAX_MONTHS, UNIT } from '../basics/limits';
import { simulatePlan } from '../simulation/simulatePlan';
import { leastEnough } from '../basics/sums';

// A goal met to the cent would slip on the first long month.
const SPARE_DAYS = 3;

/** A loan as it will be once its payments are being logged. */
const asLivedWith = (loan, { saved, ledger }) => {
    const byDay = !saved.byMonth && !ledger.hasFlatFee;
    const firstDays = loan.logged.firstDays + (byDay ? SPARE_DAYS : 0);
    return { ...loan, logged: { ...loan.logged, firstDays, endsOnTerm: saved.clearsInTerm } };
};

/**
 * The extra, in whole units, with which a plan's strategy and one-offs clear every debt by the end
 * of a calendar month. It is 0 when none is needed and null when none is enough.
 */
export const extraToFinishBy = (household, plan, month) => {
    const { debts, startMonth } = household;
    const lastMonth = Math.min(MAX_MONTHS, month - startMonth + 1);
    if (lastMonth < 1) return null;
    const options = { ...budgetOf(household, plan), strategy: plan.strategy, lastMonth };
    const lived = household.loans.map((loan, i) => asLivedWith(loan, debts[i]));
    const finishes = (loans, units) =>
        simulatePlan(loans, { ...options, extra: units * UNIT }).months !== null;
    const meetsGoal = (units) => finishes(lived, units) && finishes(household.loans, units);
    if (meetsGoal(0)) return 0;

    // An even share of the balances is near the answer, which keeps the search short.
    const most = MAX_EXTRA / UNIT;
    let tooLittle = 0;
    let enough = Math.min(most, Math.ceil(totalBalance(debts) / lastMonth / UNIT));
    while (!meetsGoal(enough)) {
        if (enough === most) return null;
        tooLittle = enough;
        enough = Math.min(most, enough * 2);
    }
    return leastEnough(tooLittle, enough, meetsGoal) * UNIT;
};
