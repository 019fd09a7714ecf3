import { daysBetween, laterOf, monthKey } from '../basics/calendar';
import { byId } from '../basics/lists';
import { sumOf } from '../basics/sums';
import { payoffOn } from '../ledger/accrual';
import { nextBill } from '../ledger/bills';
import { isActive, isPaidOff, rollsOver } from '../ledger/debt';
import { DAYS_AHEAD } from '../ledger/defaultBill';
import { askedByBill, isLastBill } from '../ledger/asking';
import { paymentEntry } from '../ledger/payments';
import { isOnAutopay } from '../ledger/terms';
import { aimedOneOffs } from '../simulation/aimedOneOffs';
import { spareOf } from '../simulation/budget';
import { targetOrder } from '../simulation/targetOrder';
import { paidIn, trailMonths } from '../simulation/trail';
import { loanOf } from './loan';
import { askPayoff, finishedRow, ownRow } from './monthRow';
import { monthSummary, nameSpareMoney } from './monthSummary';
import { firstMonthMoney } from './planMoney';
import { simulatedPlan } from './savedPlan';
import { payoffDrift } from './spent';

/**
 * Sends the month's spare money down the `targets`. Payoffs go by the ledger's days, which a
 * projection's equal months do not count. `paidSlack` is that of the payoffs already made.
 * Gives what such days take the month over its money.
 */
const shareOut = (targets, money, paidSlack, aimed) => {
    const inBudget = ({ debt }) => money.holdsTotal || rollsOver(debt);
    const ownTaken = sumOf(targets.filter(inBudget), 'own');
    const planned = spareOf(money, ownTaken);
    let spare = planned - sumOf(targets, 'spare');
    for (const { id, amount } of aimed) {
        const row = targets.find(({ debt, clears }) => debt.id === id && !clears);
        if (row) spare -= row.spare = Math.max(0, Math.min(amount, spare, row.least));
    }
    // Days of interest on one payoff must not turn another into a remainder.
    let slack = paidSlack + sumOf(targets, (row) => (row.clears ? row.slack : 0));
    for (const row of targets) {
        if (row.clears || spare <= 0) continue;
        if (row.own + row.spare + row.ofEarlier + spare + slack >= row.least) {
            const { own } = row;
            spare += row.spare;
            askPayoff(row);
            spare -= row.spare + (inBudget(row) && !money.skipped ? row.own - own : 0);
            slack += row.slack;
        } else {
            [row.spare, spare] = [row.spare + spare, 0];
        }
    }
    return Math.max(0, -spare - Math.max(0, -planned));
};

/** Once the plan's extra has gone out, a few cents of drift are not worth another payment. */
const dropSmallTopUps = (rows, { budget, spent }) => {
    if (!rows.some((row) => row.extraPaid > 0 || (row.paid > 0 && isPaidOff(row.debt)))) return;
    for (const row of rows) {
        const isTopUp = row.paid > 0 && !row.clears && !row.isOpen;
        if (isTopUp && row.spare * 100 < budget + spent) row.spare = 0;
    }
};

/**
 * An open debt's first bill after the list's month, as `{ debt, bill, due, amount, automatic }`,
 * with what the plan will send to it. From two weeks before, it has a `tick`.
 */
const billAfter = (row, month, trail) => {
    const { debt } = row;
    if (isPaidOff(debt) || row.clears) return null;
    const bill = nextBill(debt, month + 1);
    const nth = bill.month - month + 1;
    const escrow = bill.escrow - bill.escrowPaid;
    const planned = Math.max(askedByBill(debt, bill) - escrow, trail ? paidIn(trail, nth) : 0);
    const payoff = payoffOn(debt, debt.today);
    const cleared = trail?.balances[Math.min(nth, trailMonths(trail))] === 0;
    const clears = cleared || planned >= payoff || isLastBill(debt, bill, payoff);
    const automatic = isOnAutopay(debt.saved, bill.month);
    const isNear = daysBetween(debt.today, bill.due) <= DAYS_AHEAD;
    const canTick = isNear && !automatic && row.left + row.automatic === 0;
    const last = canTick ? payoff : trail ? paidIn(trail, nth) : payoffOn(debt, bill.due);
    const amount = clears ? last : planned + escrow;
    if (amount === 0) return null;
    const payment = {
        date: laterOf(debt.today, debt.ledger.since),
        bill: monthKey(bill.month),
        amount,
        ...(clears && { payoff: 'ours' }),
    };
    return {
        debt,
        bill,
        due: bill.due,
        amount,
        clears,
        automatic,
        spare: trail?.spare[nth] ?? 0,
        tick: canTick ? [payment] : [],
    };
};

/** The rows of a plan's first month, by due day, and the MonthMoney that they share. */
export const monthRows = (household, plan) => {
    const { all, loans, leftOut, startMonth: month } = household;
    const loansById = byId([...loans, ...leftOut.map((debt) => loanOf(debt, month))]);
    const own = byId(all, (debt) => ownRow(debt, loansById.get(debt.id), month));
    for (const row of own.values()) if (row.clearsAlone) askPayoff(row);

    const money = firstMonthMoney(household, plan);
    const order = targetOrder(loans, plan);
    const targets = order.map((id) => own.get(id)).filter((row) => !row.endsEarlier);
    const paidSlack = sumOf(all, (debt) => payoffDrift(debt, month).slack);
    const aimed = money.oneOff > 0 ? aimedOneOffs(loans, simulatedPlan(household, plan)) : [];
    const over = shareOut(targets, money, paidSlack, aimed);
    dropSmallTopUps([...own.values()], money);

    const rows = [...own.values()]
        .filter((row) => isActive(row.debt) || row.paid > 0)
        .map(finishedRow)
        .sort((a, b) => a.debt.saved.dueDay - b.debt.saved.dueDay);
    // The extra is named first, so a row with a one-off of its own is named last.
    const naming = [
        ...order.filter((id) => !aimed.some((each) => each.id === id)),
        ...aimed.map(({ id }) => id),
    ];
    return { rows: nameSpareMoney(rows, naming, money), money, over };
};

/**
 * What a plan asks for in its first `month`: a MonthRow for each open debt and each that the month
 * has paid off, with the bill that comes `next` for it; their `summary`, with what a payoff's days of interest take the month `over` its money; `leftToPay`; and the
 * `next` bill of all after the month.
 */
export const monthList = (household, plan, { trails }) => {
    const { startMonth: month } = household;
    const { rows: listed, money, over } = monthRows(household, plan);
    const rows = listed.map((row) => ({
        ...row,
        next: billAfter(row, month, trails.get(row.debt.id)),
    }));
    const summary = { ...monthSummary(rows, money, month), over };
    return {
        month,
        rows,
        summary,
        leftToPay: summary.left,
        next: rows
            .flatMap(({ next }) => next ?? [])
            .reduce((first, next) => (first && first.due <= next.due ? first : next), null),
    };
};

/** The entries that a tick logs, for a row or for its `next` bill. */
export const paymentsForRow = ({ debt, tick }, newId) =>
    tick.map((payment) => paymentEntry(debt, { id: newId(), ...payment }));

/** Whether an amount is what the plan sends with this month's bill or the next, beyond that bill. */
export const isPlannedAmount = ({ paid, extraPaid, own, escrow, spare, next }, amount) =>
    (spare + extraPaid > 0 && amount === paid + own + escrow + spare) ||
    (amount === next?.amount && next.spare > 0);
