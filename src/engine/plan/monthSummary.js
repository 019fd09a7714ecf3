import { sumOf } from '../basics/sums';
import { isActive, roundedUpBy } from '../ledger/debt';
import { dueThisMonth } from './dueThisMonth';
import { payoffDrift } from './spent';

const sentBeyondBill = ({ debt, bill, extraPaid }) => extraPaid - roundedUpBy(debt, bill);

const isInPlan = ({ debt }) => !debt.saved.leftOut;

/** Gives a function that names money as the extra first, then as one-offs, and then as rollover. */
const namer = (money) => {
    const left = { extra: money.skipped ? 0 : Math.max(0, money.extra), oneOff: money.oneOff };
    return (amount) => {
        const extra = Math.min(amount, left.extra);
        const oneOff = Math.min(amount - extra, left.oneOff);
        left.extra -= extra;
        left.oneOff -= oneOff;
        return { extra, oneOff, rollover: amount - extra - oneOff };
    };
};

/** The rows, each with its spare money by name. What has been sent already is named first. */
export const nameSpareMoney = (rows, order, money) => {
    const name = namer(money);
    name(sumOf(rows.filter(isInPlan), sentBeyondBill));
    const place = (row) => order.indexOf(row.debt.id);
    const names = new Map(
        [...rows].sort((a, b) => place(a) - place(b)).map((row) => [row, name(row.spare)]),
    );
    return rows.map((row) => ({ ...row, ...names.get(row) }));
};

const billedBy = (row) => row.paid - sentBeyondBill(row) + row.own + row.escrow;

const isAsked = ({ bill, own, escrow, state }) =>
    own + escrow > 0 || (bill?.paid > 0 && state !== 'missed' && state !== 'closed');

/** What the month's payments leave of the budget, which is all that rollover can be. */
const freedBy = (rows, money) => {
    if (money.skipped) return 0;
    const paying = rows.filter(
        ({ debt }) => isInPlan({ debt }) && (money.holdsTotal || debt.saved.rollsOver),
    );
    const own = sumOf(paying, (row) => (row.bill?.paid ?? 0) + row.own);
    return Math.max(0, money.payments + money.rollover - money.charges - own);
};

/**
 * The month told once. These always add up:
 * due − notAsked + payoffs + overdue + extra + oneOff + rollover − paid − automatic = left.
 *
 * `due` is the sum of the open debts' payments. `notAsked` is the part with no open or paid bill in
 * the month. `payoffs` is what final payments add to it, and may be negative. `setAside` is what
 * the plan keeps, or has saved, because a payoff comes before its due day.
 */
export const monthSummary = (rows, money, month) => {
    const dues = new Map(rows.map((row) => [row, isActive(row.debt) ? dueThisMonth(row.debt) : 0]));
    const due = sumOf(rows, (row) => dues.get(row));
    const notAsked = sumOf(rows, (row) =>
        isAsked(row) ? 0 : Math.max(0, dues.get(row) - billedBy(row)),
    );
    const beyond = sumOf(rows, (row) => sentBeyondBill(row) + row.spare);
    const named = namer(money)(beyond);
    const rollover = Math.min(named.rollover, freedBy(rows, money));
    return {
        due,
        notAsked,
        payoffs: sumOf(rows, billedBy) - due + notAsked,
        overdue: sumOf(rows, 'overdue'),
        extra: beyond - named.oneOff - rollover,
        oneOff: named.oneOff,
        rollover,
        paid: sumOf(rows, 'paid'),
        automatic: sumOf(rows, 'automatic'),
        left: sumOf(rows, 'left'),
        setAside: sumOf(rows, (row) => row.setAside + payoffDrift(row.debt, month).early),
        skipped: money.skipped,
    };
};
