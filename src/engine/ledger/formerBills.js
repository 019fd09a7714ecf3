import { monthDueFrom, monthKey } from '../basics/calendar';
import { billIn, isOutOfDate, leftOnBill } from './bills';
import { isPayment } from './entries';
import { termsIn } from './terms';

/** A lower figure puts an open bill right. A higher one reaches only those that are not yet past. */
const keptOf = (before, after, month, isPast) => {
    const [was, now] = [billIn(before, month), billIn(after, month)];
    if (!was || !now) return null;
    const newlyDated =
        termsIn(before.saved, month).source.date !== termsIn(after.saved, month).source.date;
    const isPaid = leftOnBill(was) === 0;
    const holds = isPaid || (isPast && !newlyDated);
    const payment = holds ? Math.min(was.payment, now.payment) : now.payment;
    const lowest = isPast ? Math.min(was.escrow, now.escrow) : now.escrow;
    const escrow = isPaid ? was.escrow : Math.max(was.escrowPaid, lowest);
    if (payment === now.payment && escrow === now.escrow) return null;
    return { payment: holds ? was.payment : payment, escrow };
};

/**
 * The `formerBills` that keep a debt's paid and past bills as they were `before` an edit. `after`
 * is the edited debt with none. A debt that was only just entered is corrected whole.
 */
export const formerBillsFor = (before, after) => {
    const { saved, ledger, entries, today } = before;
    if (!entries.some(isPayment) && !isOutOfDate(before)) return [];
    const firstAhead = monthDueFrom(today, saved.dueDay);
    const last = Math.max(firstAhead - 1, ...ledger.bills.keys());
    const spans = [];
    for (let month = ledger.firstMonth; month <= last; month++) {
        const kept = keptOf(before, after, month, month < firstAhead);
        if (!kept) continue;
        const [from, until] = [monthKey(month), monthKey(month + 1)];
        const span = spans[spans.length - 1];
        const goesOn =
            span?.until === from && span.payment === kept.payment && span.escrow === kept.escrow;
        if (goesOn) span.until = until;
        else spans.push({ from, until, ...kept });
    }
    return spans;
};
