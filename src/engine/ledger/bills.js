import { monthDueFrom, monthOf } from '../basics/calendar';
import { askedIn, openingBalance } from './formulas';
import { dueIn, formerBillIn, interestIn, isBalloonMonth, isMissed, isPaused } from './terms';

// Each function takes a debt's `saved` terms and its `ledger`, at any point of the replay.

/**
 * @typedef {object} Bill
 * @property {number} month
 * @property {string} due
 * @property {number} payment What it asks toward the debt.
 * @property {number} [minimum] The exact falling minimum, where `payment` is a safe estimate of it.
 * @property {number} paid What it has had of `payment`.
 * @property {number} escrow
 * @property {number} escrowPaid
 * @property {boolean} charged Whether a debt charged by the month has borne its interest.
 */

export const leftOnBill = (bill) =>
    Math.max(0, bill.payment - bill.paid) + bill.escrow - bill.escrowPaid;

/** The least that meets a bill: all that is left, or nine tenths of an estimate. */
export const leastToMeet = (bill) =>
    leftOnBill(bill.minimum ? { ...bill, payment: Math.ceil((bill.payment * 9) / 10) } : bill);

/** The first month whose bill no balance entry has closed. */
export const firstUnclosedMonth = ({ saved, ledger }) =>
    Math.max(
        ledger.firstMonth,
        ledger.closedBefore,
        saved.billsFrom ? monthDueFrom(saved.billsFrom, saved.dueDay) : 0,
    );

const balloonAsked = ({ saved, ledger }, month) => {
    const opening = openingBalance(ledger, month);
    return { payment: opening + ledger.carried + interestIn(saved, month, opening) };
};

const untouchedBill = (debt, month) => {
    const { saved, ledger } = debt;
    const asked = isBalloonMonth(saved, month) ? balloonAsked(debt, month) : askedIn(debt, month);
    const former = formerBillIn(saved, month);
    const isCapped = former?.payment < asked.payment;
    return {
        month,
        due: dueIn(saved, month),
        payment: isCapped ? former.payment : asked.payment,
        minimum: isCapped ? undefined : asked.minimum,
        paid: 0,
        escrow: (former ?? saved).escrow,
        escrowPaid: 0,
        charged: month < ledger.chargedBefore && isMissed(saved, month),
    };
};

/** A month's bill, or null where it has none. */
export const billIn = (debt, month) => {
    if (month < debt.ledger.firstMonth || isPaused(debt.saved, month)) return null;
    return debt.ledger.bills.get(month) ?? untouchedBill(debt, month);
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
export const isOutOfDate = (debt) => nextBill(debt)?.month < monthOf(debt.today);
