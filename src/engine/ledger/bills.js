import { daysBetween, monthDueAfter, monthDueFrom, monthKey, monthOf } from '../basics/calendar';
import { builtUpInterest } from './deferredInterest';
import { minimumPayment, minimumRule } from '../basics/interest';
import { sumOf } from '../basics/sums';
import { defersInterest, dueIn, firstMonthUnder, interestIn, isPaused, paymentIn } from './terms';

// Each function takes a debt's `saved` terms and its `ledger`, at any point of the replay.

/**
 * @typedef {object} Bill
 * @property {number} month
 * @property {string} due
 * @property {number} payment What it asks toward the debt.
 * @property {number} paid What it has had of that.
 * @property {number} escrow
 * @property {number} escrowPaid
 * @property {boolean} charged Whether a debt charged by the month has borne its interest.
 */

const NEXT_BILL_DAYS = 7;

export const leftOnBill = (bill) =>
    Math.max(0, bill.payment - bill.paid) + bill.escrow - bill.escrowPaid;

export const isMissed = (saved, month) => saved.missedBills.includes(monthKey(month));

/** The first month whose bill no balance entry has closed. */
export const firstUnclosedMonth = ({ saved, ledger }) =>
    Math.max(
        ledger.firstMonth,
        monthDueAfter(ledger.balanceDate, saved.dueDay),
        saved.billsFrom ? monthDueFrom(saved.billsFrom, saved.dueDay) : 0,
    );

/** The balance before the payments of a month and of any after it. */
export const openingBalance = ({ balance, months, lastMonthPaid }, month) => {
    let opening = balance;
    for (let at = month; at <= lastMonthPaid; at++) opening += months.get(at)?.principal ?? 0;
    return opening;
};

const paymentAsked = (debt, month) => {
    const { saved, ledger } = debt;
    if (!saved.minimum) return paymentIn(saved, month);
    const endingOffers = saved.changes.filter(
        (change) => defersInterest(change) && firstMonthUnder(saved, change) === month,
    );
    const opening = openingBalance(ledger, month);
    const interest =
        interestIn(saved, month, opening) +
        sumOf(endingOffers, (change) => builtUpInterest(debt, change, month));
    return minimumPayment(minimumRule(saved.minimum), opening, interest);
};

/** A month's bill, or null where it has none. */
export const billIn = (debt, month) => {
    const { saved, ledger } = debt;
    if (month < ledger.firstMonth || isPaused(saved, month)) return null;
    return (
        ledger.bills.get(month) ?? {
            month,
            due: dueIn(saved, month),
            // A paid bill stays as it was, whatever is edited later.
            payment: ledger.settledAt.get(month) ?? paymentAsked(debt, month),
            paid: 0,
            escrow: saved.escrow,
            escrowPaid: 0,
            charged: ledger.idleCharged.has(month),
        }
    );
};

/** 'paid', 'closed' by a balance entry, 'missed', or while it is open 'overdue', 'partPaid' or 'due'. */
export const billState = (debt, bill, today) => {
    if (leftOnBill(bill) === 0) return 'paid';
    if (bill.month < firstUnclosedMonth(debt)) return 'closed';
    if (isMissed(debt.saved, bill.month)) return 'missed';
    if (debt.ledger.balance === 0) return 'paid';
    if (bill.due < today) return 'overdue';
    return bill.paid > 0 ? 'partPaid' : 'due';
};

export const isOpenBill = (debt, bill) =>
    Boolean(bill) && ['overdue', 'partPaid', 'due'].includes(billState(debt, bill, bill.due));

/** The open bills from one month through another, oldest first. */
export const openBills = (debt, through, from = debt.ledger.openFrom) => {
    const bills = [];
    for (let month = Math.max(from, debt.ledger.openFrom); month <= through; month++) {
        const bill = billIn(debt, month);
        if (isOpenBill(debt, bill)) bills.push(bill);
    }
    return bills;
};

/** The oldest open bill from a month on; null once the debt is paid off. */
export const nextBill = (debt, from = 0) => {
    if (debt.ledger.balance === 0) return null;
    let month = Math.max(from, debt.ledger.openFrom);
    while (!isOpenBill(debt, billIn(debt, month))) month++;
    return billIn(debt, month);
};

/** The open bills from before this month. */
export const earlierBills = (debt) => openBills(debt, monthOf(debt.today) - 1);

/** Until the user says what became of its earlier bills, a debt's figures are out of date. */
export const isOutOfDate = (debt) => earlierBills(debt).length > 0;

/** Whether a payment is for a later month's bill: it comes close before it, and covers it. */
export const paysAhead = ({ date, amount }, due, owed) =>
    daysBetween(date, due) <= NEXT_BILL_DAYS && amount >= owed;

/** The bill that a payment counts toward unless the user says otherwise; null when it is extra. */
export const defaultBill = (debt, { date, amount }) => {
    const oldest = nextBill(debt);
    if (oldest && oldest.month <= monthOf(date)) return oldest;
    // A balance given later closed the bill that this payment was made for.
    const closed = date < debt.ledger.balanceDate && billIn(debt, monthOf(date));
    if (closed && billState(debt, closed, date) === 'closed') return closed;
    if (!oldest) return null;
    const owed = Math.min(leftOnBill(oldest), debt.ledger.balance);
    return paysAhead({ date, amount }, oldest.due, owed) ? oldest : null;
};
