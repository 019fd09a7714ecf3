import { monthDueFrom, monthOf } from '../../../engine/basics/calendar';
import { monthInterest, toRate } from '../../../engine/basics/interest';
import { sumOf } from '../../../engine/basics/sums';
import { deferringOffers, interestIn, isMissed, isPaused, paymentIn, rateOn } from './terms';

// What format 2's bills asked, at any point of the replay in ledger.js.

/** An offer's deferred interest when it ends. */
export const deferredBy = (
    { debt, firstMonth, rows },
    { date, deferredInterest, deferredFrom },
) => {
    let interest = deferredInterest;
    const end = monthDueFrom(date, debt.dueDay);
    for (let month = Math.max(monthOf(deferredFrom), firstMonth); month < end; month++) {
        const balance = rows.findLast((row) => row.month < month)?.balanceAfter;
        interest += monthInterest(balance ?? debt.originalBalance, rateOn(debt, date));
    }
    return interest;
};

const minimumIn = (ledger, month) => {
    const { debt } = ledger;
    const { percent, plusInterest, floor } = debt.minimum;
    let opening = ledger.balance;
    for (const [paidIn, principal] of ledger.principalIn) if (paidIn >= month) opening += principal;
    const ending = deferringOffers(debt).filter(
        ({ date }) => monthDueFrom(date, debt.dueDay) === month,
    );
    const interest =
        interestIn(debt, month, opening) + sumOf(ending, (offer) => deferredBy(ledger, offer));
    return Math.max(
        floor,
        monthInterest(opening, 12 * toRate(percent)) + (plusInterest ? interest : 0),
    );
};

/** A month's bill, or null where it has none. One that has had no payment takes `escrow`. */
export const billIn = (ledger, month, escrow = ledger.debt.escrow) => {
    const { debt, firstMonth, bills, settled } = ledger;
    if (month < firstMonth || isPaused(debt, month)) return null;
    if (bills.has(month)) return bills.get(month);
    const payment =
        settled.get(month) ?? (debt.minimum ? minimumIn(ledger, month) : paymentIn(debt, month));
    return { month, payment, paid: 0, escrow, escrowPaid: 0 };
};

/** Whether a month that no balance entry has closed still asks for something. */
export const isOpen = (ledger, month) => {
    const bill = !isMissed(ledger.debt, month) && billIn(ledger, month);
    return Boolean(bill) && (bill.paid < bill.payment || bill.escrowPaid < bill.escrow);
};
