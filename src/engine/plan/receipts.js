import { billIn } from '../ledger/bills';
import { extraPaidIn } from '../ledger/debt';
import { moneyByMonth } from '../simulation/budget';
import { receivedIn } from '../simulation/trail';
import { monthRows } from './monthList';
import { nameSpareMoney } from './monthSummary';
import { simulatedPlan } from './savedPlan';

/**
 * What a plan still has to send a debt in one month, without escrow.
 *
 * @typedef {object} Receipt
 * @property {number} total
 * @property {number} own Its bill. The rest is `extra`, `oneOff` and `rollover`.
 * @property {number} paid What has been logged toward that month already.
 * @property {number} overdue What bills from earlier months ask besides.
 */

const receiptOf = ({ own, spare, extra, oneOff, rollover, paid, overdue = 0 }) => ({
    total: own + spare,
    ...{ own, extra, oneOff, rollover, paid, overdue },
});

const byDebt = (rows) => new Map(rows.map((row) => [row.debt.id, receiptOf(row)]));

const projectedRows = (household, plan, { trails, clearedIn }, nth) => {
    const month = household.startMonth + nth - 1;
    const money = moneyByMonth(household.loans, simulatedPlan(household, plan)).findLast(
        (each) => each.month <= nth,
    );
    const rows = household.debts.map((debt) => {
        const bill = billIn(debt, month);
        const extraPaid = extraPaidIn(debt, month);
        const paid = (bill?.paid ?? 0) + extraPaid;
        return { debt, bill, extraPaid, paid, ...receivedIn(trails.get(debt.id), nth) };
    });
    // Money reaches a debt that it clears before the one that gets what is left.
    const clearsNow = (id) => Number(clearedIn[id] === nth);
    const order = rows.map(({ debt }) => debt.id).sort((a, b) => clearsNow(b) - clearsNow(a));
    return nameSpareMoney(rows, order, money);
};

/**
 * Each debt's Receipt in the `nth` month of a plan's projection, by id. The first month is the
 * Ladder's list, which counts the real days to a payoff.
 */
export const receiptsIn = (household, plan, projection, nth) =>
    byDebt(
        nth === 1
            ? monthRows(household, plan).rows
            : projectedRows(household, plan, projection, nth),
    );
