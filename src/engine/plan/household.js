import { monthOf } from '../basics/calendar';
import { isOutOfDate } from '../ledger/bills';
import { isActive, isPaidOff, rollsOver } from '../ledger/debt';
import { loanOf } from './loan';
import { spentFrom } from './spent';

/**
 * Every debt on one calendar, ready to be projected under any plan.
 *
 * @typedef {object} Household
 * @property {string} today
 * @property {number} startMonth The calendar month that is month 1 of every projection.
 * @property {number} oneOffsFrom One-offs before this month are past. In a plan's very first month,
 *     those since the debts were entered still count.
 * @property {Debt[]} all
 * @property {Debt[]} debts The open ones in the plan.
 * @property {Debt[]} leftOut The open ones that are left out of it.
 * @property {Loan[]} loans Those of `debts`.
 * @property {Loan[]} paidOff
 * @property {object[]} spent What logged payments have taken from each month's money.
 * @property {boolean} outOfDate Whether debts in the plan have open bills from earlier months.
 */

export const householdOf = (all, today) => {
    const thisMonth = monthOf(today);
    const counted = all.filter(
        (debt) => isActive(debt) || rollsOver(debt) || debt.ledger.months.has(thisMonth),
    );
    const firstBill = Math.min(...counted.map(({ ledger }) => ledger.firstMonth));
    const startMonth = counted.length > 0 ? Math.max(thisMonth, firstBill) : thisMonth;
    const entered = counted.map(({ saved }) => monthOf(saved.enteredOn));
    const inPlan = all.filter(({ saved }) => !saved.leftOut);
    const debts = inPlan.filter(isActive);
    return {
        today,
        startMonth,
        oneOffsFrom: firstBill < thisMonth ? thisMonth : Math.min(thisMonth, ...entered),
        all,
        debts,
        leftOut: all.filter((debt) => debt.saved.leftOut && isActive(debt)),
        loans: debts.map((debt) => loanOf(debt, startMonth)),
        paidOff: inPlan.filter(isPaidOff).map((debt) => loanOf(debt, startMonth)),
        spent: inPlan.flatMap((debt) => spentFrom(debt, startMonth)),
        outOfDate: debts.some(isOutOfDate),
    };
};
