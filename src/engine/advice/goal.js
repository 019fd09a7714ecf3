import { totalBalance } from '../ledger/debt';
import { byId } from '../basics/lists';
import { standingMoney } from '../plan/planMoney';
import { simulatedPlan } from '../plan/savedPlan';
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
 * The least extra or total, whichever a plan holds, with which it clears every debt by the end of a
 * calendar month: `{ holds, amount }`, or null when none is enough. Its order, one-offs and
 * later changes stay.
 */
export const amountToFinishBy = (household, plan, month) => {
    const { debts, loans, startMonth } = household;
    const lastMonth = Math.min(MAX_MONTHS, month - startMonth + 1);
    if (lastMonth < 1) return null;
    const { holds, payments } = standingMoney(household, plan);
    const options = { ...simulatedPlan(household, plan), lastMonth };
    const debtsById = byId(debts);
    const lived = loans.map((loan) => asLivedWith(loan, debtsById.get(loan.id)));
    // A total is no less than the payments, and above those it is a whole number of units too.
    const least = holds === 'total' ? payments : 0;
    const amountOf = (units) => (units === 0 ? least : (Math.floor(least / UNIT) + units) * UNIT);
    const meetsGoal = (units) =>
        [lived, loans].every(
            (each) => simulatePlan(each, { ...options, [holds]: amountOf(units) }).months !== null,
        );
    const answer = (units) => ({ holds, amount: amountOf(units) });
    if (meetsGoal(0)) return answer(0);

    // An even share of the balances is near the answer, which keeps the search short.
    const most = Math.floor((MAX_EXTRA - least) / UNIT);
    let tooLittle = 0;
    let enough = Math.min(most, Math.ceil(totalBalance(debts) / lastMonth / UNIT));
    while (enough < 1 || !meetsGoal(enough)) {
        if (enough === most) return null;
        tooLittle = enough;
        enough = Math.min(most, enough * 2);
    }
    return answer(leastEnough(tooLittle, enough, meetsGoal));
};
