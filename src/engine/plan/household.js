import { billIn, billState, isOutOfDate } from '../ledger/bills';
import { monthOf } from '../basics/calendar';
import { asPlanned, extraPaidIn, isActive, isPaidOff, roundedUpBy } from '../ledger/debt';
import { MAX_MONTHS } from '../basics/limits';
import { loanOf } from './loan';
import { sumOf } from '../basics/sums';
import { paymentIn } from '../ledger/terms';

/**
 * Every debt on one calendar, ready to be projected under any plan.
 *
 * @typedef {object} Household
 * @property {string} today
 * @property {number} startMonth The calendar month that is month 1 of every projection.
 * @property {number} oneOffsFrom One-offs before this month are past. In a plan's very first month,
 *     those since the debts were entered still count.
 * @property {Debt[]} all
 * @property {Debt[]} debts The open ones. `loans`, and a projection's lists, are in their order.
 * @property {Loan[]} loans
 * @property {Loan[]} paidOff
 * @property {{ month, amount }[]} spent What logged payments have taken from each month's budget.
 * @property {boolean} outOfDate Whether bills from earlier months are still open.
 */

/** What a debt's logged payments, or its closed bill, take from a month's budget. */
const takenFromBudget = (debt, month) => {
    const { saved, today } = debt;
    const extra = extraPaidIn(debt, month);
    const bill = billIn(debt, month);
    if (!bill) return extra;
    if (!saved.rollsOver) return Math.max(0, extra - roundedUpBy(debt, bill));
    const budgeted = asPlanned(debt, paymentIn(saved, month));
    const state = billState(debt, bill, today);
    if (state === 'closed' || state === 'missed') return budgeted + extra;
    // A payment that was edited after its bill was paid counts from the next one.
    const paidAsBilled = state === 'paid' && !saved.minimum && isActive(debt);
    return (paidAsBilled ? budgeted - roundedUpBy(debt, bill) : bill.paid) + extra;
};

const spentFrom = (debt, start) => {
    const { months, bills } = debt.ledger;
    const ahead = [...months.keys(), ...bills.keys()].filter((month) => month > start);
    return [...new Set([start, ...ahead])]
        .map((month) => ({ month: month - start + 1, amount: -takenFromBudget(debt, month) }))
        .filter(({ amount }) => amount !== 0);
};

export const householdOf = (all, today) => {
    const thisMonth = monthOf(today);
    const inPlan = all.filter(
        (debt) => isActive(debt) || debt.saved.rollsOver || debt.ledger.months.has(thisMonth),
    );
    const firstBill = Math.min(...inPlan.map(({ ledger }) => ledger.firstMonth));
    const startMonth = inPlan.length > 0 ? Math.max(thisMonth, firstBill) : thisMonth;
    const entered = inPlan.map(({ saved }) => monthOf(saved.enteredOn));
    const debts = all.filter(isActive);
    return {
        today,
        startMonth,
        oneOffsFrom: firstBill < thisMonth ? thisMonth : Math.min(thisMonth, ...entered),
        all,
        debts,
        loans: debts.map((debt) => loanOf(debt, startMonth)),
        paidOff: all.filter(isPaidOff).map((debt) => loanOf(debt, startMonth)),
        spent: all.flatMap((debt) => spentFrom(debt, startMonth)),
        outOfDate: debts.some(isOutOfDate),
    };
};

/**
 * Stored one-offs, `{ month: 'YYYY-MM', amount, yearly }`, as the plan months they fall in. One from
 * before month 1 joins it, less the extra payments made in the meantime.
 */
export const oneOffsByMonth = ({ all, startMonth, oneOffsFrom }, oneOffs) => {
    let sentAhead = 0;
    for (let month = oneOffsFrom; month < startMonth; month++) {
        sentAhead += sumOf(all, (debt) => extraPaidIn(debt, month));
    }
    return oneOffs.flatMap(({ month: first, amount, yearly }) => {
        const last = yearly ? startMonth + MAX_MONTHS : monthOf(first);
        const times = [];
        for (let month = monthOf(first); month <= last; month += 12) {
            if (month < oneOffsFrom) continue;
            const sent = month < startMonth ? Math.min(sentAhead, amount) : 0;
            sentAhead -= sent;
            times.push({ month: Math.max(1, month - startMonth + 1), amount: amount - sent });
        }
        return times.filter((time) => time.amount > 0);
    });
};

/** A stored plan's money, as `simulatePlan` and `cheapestOrder` take it. */
export const budgetOf = (household, { extraMonthly, oneOffs }) => ({
    extra: extraMonthly,
    oneOffs: [...oneOffsByMonth(household, oneOffs), ...household.spent],
    paidOff: household.paidOff,
});
